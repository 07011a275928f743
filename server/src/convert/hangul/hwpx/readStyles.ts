import { memoize } from 'es-toolkit';
import { copyOfFormat } from '../../../documents/blocks';
import { shade, vivid } from '../../../documents/colours';
import {
  HEAD_KINDS,
  isRuled,
  points,
  type CharacterStyle,
  type Fill,
  type NumberLevel,
  type ParagraphStyle,
  type Styles,
  type StyleTable,
} from '../styles';
import { childOf, childrenOf, numberOf, textIn, type XmlElement } from './xml';

function readCharacterStyle(style: XmlElement): CharacterStyle {
  const has = (name: string): boolean => Boolean(childOf(style, name));
  return {
    size: points(numberOf(style, 'height')),
    format: copyOfFormat({
      italic: has('italic'),
      bold: has('bold'),
      underline: childOf(style, 'underline')?.attributes.type === 'BOTTOM',
      script: has('supscript') ? 'sup' : has('subscript') ? 'sub' : undefined,
      // Files carry the 3D line shapes on text that is not struck out.
      strike: !/NONE|3D/.test(
        childOf(style, 'strikeout')?.attributes.shape ?? 'NONE',
      ),
      color: vivid(style.attributes.textColor),
      highlight: vivid(style.attributes.shadeColor),
    }),
  };
}

function readParagraphStyle(style: XmlElement): ParagraphStyle {
  const setting = (name: string): XmlElement | undefined =>
    [
      style,
      ...childrenOf(style, 'switch').map(choice => childOf(choice, 'case')),
    ]
      .map(holder => childOf(holder, name))
      .find(Boolean);
  const [heading, margin] = [setting('heading'), setting('margin')];
  const kind = HEAD_KINDS.find(name => name === heading?.attributes.type);
  const align = setting('align')?.attributes.horizontal?.toLowerCase();
  return {
    align: align === 'center' || align === 'right' ? align : undefined,
    indent: points(
      numberOf(childOf(margin, 'left'), 'value') +
        Math.max(0, numberOf(childOf(margin, 'intent'), 'value')),
    ),
    head: kind && {
      kind,
      id: numberOf(heading, 'idRef'),
      level: numberOf(heading, 'level'),
    },
  };
}

export function readBrush(owner: XmlElement): Omit<Fill, 'ruled'> {
  const brush = childOf(owner, 'fillBrush');
  return {
    shade: shade(childOf(brush, 'winBrush')?.attributes.faceColor),
    pictureId: childOf(brush, 'imgBrush', 'img')?.attributes.binaryItemIDRef,
  };
}

const readFill = (fill: XmlElement): Fill => ({
  ruled: isRuled(
    ['left', 'right', 'top', 'bottom'].map(
      side =>
        (childOf(fill, `${side}Border`)?.attributes.type ?? 'NONE') !== 'NONE',
    ),
  ),
  ...readBrush(fill),
});

const readNumbering = (numbering: XmlElement): NumberLevel[] =>
  childrenOf(numbering, 'paraHead').map(level => ({
    pattern: textIn(level),
    numerals: level.attributes.numFormat ?? '',
    start: numberOf(level, 'start') || 1,
  }));

export function readStyles(head: XmlElement): Styles {
  const table = <Style>(
    list: string,
    read: (entry: XmlElement) => Style,
  ): StyleTable<Style> => {
    const entries = new Map(
      childrenOf(childOf(head, 'refList', list)).map(entry => [
        numberOf(entry, 'id'),
        entry,
      ]),
    );
    return memoize((id: number) => {
      const entry = entries.get(id);
      return entry && read(entry);
    });
  };
  return {
    character: table('charProperties', readCharacterStyle),
    paragraph: table('paraProperties', readParagraphStyle),
    fill: table('borderFills', readFill),
    numbering: table('numberings', readNumbering),
    bullet: table('bullets', bullet => bullet.attributes.char ?? ''),
  };
}
