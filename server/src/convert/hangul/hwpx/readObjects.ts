import {
  boxOf,
  gridOf,
  type GridCell,
  type Part,
  type Size,
} from '../../layout/parts';
import type { Manuscript } from '../manuscript';
import type { Anchor } from '../paragraphWriter';
import { cropOf, inGroupOrder, wordArt } from '../shapes';
import { points } from '../styles';
import { readBrush } from './readStyles';
import { childOf, childrenOf, numberOf, type XmlElement } from './xml';

interface Reader {
  manuscript: Manuscript;
  /** Reads the paragraphs that an element holds. */
  readParts(holder: XmlElement | undefined): Part[];
}

/** In a group a shape has only its present size, or only its first. */
function sizeOf(object: XmlElement): Size {
  const size = ['cellSz', 'sz', 'curSz', 'orgSz']
    .map(name => childOf(object, name))
    .find(stated => numberOf(stated, 'width'));
  return {
    width: points(numberOf(size, 'width')),
    height: points(numberOf(size, 'height')),
  };
}

export function anchorOf(object: XmlElement): Anchor {
  const position = childOf(object, 'pos');
  const {
    treatAsChar = '1',
    vertRelTo,
    vertAlign = 'TOP',
  } = position?.attributes ?? {};
  return {
    isInline: treatAsChar === '1',
    from: vertRelTo,
    isFromTop: vertAlign === 'TOP',
    offset: points(numberOf(position, 'vertOffset')),
    height: sizeOf(object).height,
  };
}

function readCell(
  cell: XmlElement,
  { manuscript, readParts }: Reader,
): GridCell {
  const [address, span] = [
    childOf(cell, 'cellAddr'),
    childOf(cell, 'cellSpan'),
  ];
  return {
    column: Math.max(0, numberOf(address, 'colAddr')),
    row: Math.max(0, numberOf(address, 'rowAddr')),
    colspan: Math.max(1, numberOf(span, 'colSpan')),
    rowspan: Math.max(1, numberOf(span, 'rowSpan')),
    ...manuscript.filled(
      readParts(cell),
      sizeOf(cell),
      manuscript.styles.fill(numberOf(cell, 'borderFillIDRef')),
    ),
  };
}

function readPicture(picture: XmlElement, manuscript: Manuscript): Part {
  const edge = (side: string): number =>
    numberOf(childOf(picture, 'imgClip'), side);
  const whole = childOf(picture, 'imgDim');
  return manuscript.figure(
    sizeOf(picture),
    childOf(picture, 'img')?.attributes.binaryItemIDRef,
    {
      crop: cropOf(
        {
          left: edge('left'),
          top: edge('top'),
          right: edge('right'),
          bottom: edge('bottom'),
        },
        {
          width: numberOf(whole, 'dimwidth'),
          height: numberOf(whole, 'dimheight'),
        },
      ),
      turn: numberOf(childOf(picture, 'rotationInfo'), 'angle'),
    },
  );
}

function readShape(shape: XmlElement, reader: Reader): Part[] {
  const { manuscript, readParts } = reader;
  switch (shape.name) {
    case 'tbl':
      return [
        gridOf(
          childrenOf(shape, 'tr')
            .flatMap(row => childrenOf(row, 'tc'))
            .map(cell => readCell(cell, reader)),
        ),
      ];
    case 'pic':
      return [readPicture(shape, manuscript)];
    case 'textart':
      return wordArt(shape.attributes.text ?? '');
    case 'ole':
    case 'chart':
      return [manuscript.figure(sizeOf(shape))];
    case 'container':
      return inGroupOrder(
        childrenOf(shape).flatMap(member => {
          const offset = childOf(member, 'offset');
          return offset
            ? {
                left: points(numberOf(offset, 'x')),
                top: points(numberOf(offset, 'y')),
                parts: readShape(member, reader),
              }
            : [];
        }),
      );
    default: {
      const ruled =
        (childOf(shape, 'lineShape')?.attributes.style ?? 'NONE') !== 'NONE';
      return [
        boxOf(
          manuscript.filled(
            readParts(childOf(shape, 'drawText')),
            sizeOf(shape),
            { ruled, ...readBrush(shape) },
          ),
        ),
      ];
    }
  }
}

/** A table or a drawing, with its caption. */
export function readObject(object: XmlElement, reader: Reader): Part[] {
  const holder = childOf(object, 'caption');
  const [caption, parts] = [
    reader.readParts(holder),
    readShape(object, reader),
  ];
  return holder?.attributes.side === 'BOTTOM'
    ? [...parts, ...caption]
    : [...caption, ...parts];
}
