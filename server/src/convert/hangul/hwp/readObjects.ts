import {
  boxOf,
  cellOf,
  gridOf,
  type GridCell,
  type Part,
  type Size,
} from '../../layout/parts';
import type { Manuscript } from '../manuscript';
import type { Anchor } from '../paragraphWriter';
import { cropOf, inGroupOrder, wordArt, type GroupMember } from '../shapes';
import { points } from '../styles';
import { readBrush } from './readStyles';
import {
  bits,
  dataOf,
  nameAt,
  stringAt,
  TAG,
  tagged,
  type HwpRecord,
} from './records';

const CAPTION_BELOW = 3;
const MATRIX_BYTES = 48;
const BRUSHED_SHAPES = ['$rec', '$ell', '$pol', '$cur', '$arc'];

interface Reader {
  manuscript: Manuscript;
  readParts(records: HwpRecord[]): Part[];
}

const sizeAt = (data: Buffer, at: number): Size => ({
  width: points(data.readUInt32LE(at)),
  height: points(data.readUInt32LE(at + 4)),
});

export function anchorOf(control: Buffer): Anchor {
  const flags = control.readUInt32LE(4);
  return {
    isInline: bits(flags, 0, 1) === 1,
    from: ['PAPER', 'PAGE', 'PARA'][bits(flags, 3, 2)],
    isFromTop: bits(flags, 5, 3) === 0,
    offset: points(control.readInt32LE(8)),
    height: sizeAt(control, 16).height,
  };
}

/** A cell's paragraphs follow its record, as its siblings. */
function readCells(
  records: HwpRecord[],
  { manuscript, readParts }: Reader,
): GridCell[] {
  const cells: { data: Buffer; content: HwpRecord[] }[] = [];
  for (const record of records) {
    if (record.tag === TAG.list) {
      cells.push({ data: record.data, content: [] });
    }
    cells.at(-1)?.content.push(record);
  }
  return cells.map(({ data, content }) =>
    cellOf(
      manuscript.filled(
        readParts(content),
        sizeAt(data, 16),
        manuscript.styles.fill(data.readUInt16LE(32)),
      ),
      {
        row: data.readUInt16LE(10),
        column: data.readUInt16LE(8),
        rowspan: data.readUInt16LE(14) || 1,
        colspan: data.readUInt16LE(12) || 1,
      },
    ),
  );
}

function readPicture(
  data: Buffer,
  size: Size,
  turn: number,
  manuscript: Manuscript,
): Part {
  const word = (at: number): number =>
    at + 4 <= data.length ? data.readInt32LE(at) : 0;
  // The whole picture's size follows its effects, which vary in length.
  const hasEffects = word(78) !== 0;
  const crop = hasEffects
    ? undefined
    : cropOf(
        { left: word(44), top: word(48), right: word(52), bottom: word(56) },
        { width: word(82), height: word(86) },
      );
  return manuscript.figure(size, String(data.readUInt16LE(71)), { crop, turn });
}

function readShape(
  shape: HwpRecord,
  reader: Reader,
  outerSize?: Size,
): GroupMember {
  const { data, children } = shape;
  const { manuscript, readParts } = reader;
  // Outside a group, a shape's name is stored twice.
  const base = outerSize ? 8 : 4;
  const size = outerSize ?? sizeAt(data, base + 20);
  const picture = dataOf(shape, TAG.picture);
  const art = dataOf(shape, TAG.wordArt);
  const partsOf = (): Part[] => {
    if (picture) {
      return [
        readPicture(picture, size, data.readInt16LE(base + 32), manuscript),
      ];
    }
    if (art) {
      return wordArt(stringAt(art, 32));
    }
    if (dataOf(shape, TAG.embedded)) {
      return [manuscript.figure(size)];
    }
    if (!BRUSHED_SHAPES.includes(nameAt(data, 0))) {
      return inGroupOrder(
        tagged(children, TAG.shape).map(member => readShape(member, reader)),
      );
    }
    const lineAt =
      base + 44 + MATRIX_BYTES * (1 + 2 * data.readUInt16LE(base + 42));
    const ruled = bits(data[lineAt + 8] ?? 0, 0, 6) > 0;
    return [
      boxOf(
        manuscript.filled(readParts(children), size, {
          ruled,
          ...readBrush(data, lineAt + 13),
        }),
      ),
    ];
  };
  return {
    left: points(data.readInt32LE(base)),
    top: points(data.readInt32LE(base + 4)),
    parts: partsOf(),
  };
}

/** A table or a drawing, with its caption. */
export function readObject(
  { data, children }: HwpRecord,
  reader: Reader,
): Part[] {
  const start = children.findIndex(
    ({ tag }) => tag === TAG.table || tag === TAG.shape,
  );
  const object = children[start];
  if (!object) {
    return [];
  }
  const caption = reader.readParts(children.slice(0, start));
  const parts =
    object.tag === TAG.table
      ? [gridOf(readCells(children.slice(start), reader))]
      : readShape(object, reader, sizeAt(data, 16)).parts;
  const isBelow =
    bits(tagged(children, TAG.list)[0]?.data[8] ?? 0, 0, 2) === CAPTION_BELOW;
  return isBelow ? [...parts, ...caption] : [...caption, ...parts];
}
