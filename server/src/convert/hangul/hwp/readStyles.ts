import { memoize } from 'es-toolkit';
import { copyOfFormat } from '../../../documents/blocks';
import { shade, vivid } from '../../../documents/colours';
import { NUMERALS_NAMES } from '../numbering';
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
import {
  bits,
  colourOf,
  stringAt,
  TAG,
  tagged,
  type HwpRecord,
} from './records';

const NUMBER_LEVELS = 7;
// Files carry the 3D line shapes after this one on text that is not struck out.
const LAST_STRIKE_SHAPE = 12;
const [SOLID, PICTURE, GRADIENT] = [1, 2, 4];

function readCharacterStyle(
  data: Buffer,
  inkOf: (colour: number) => string | undefined,
): CharacterStyle {
  const flags = data.readUInt32LE(46);
  return {
    size: points(data.readInt32LE(42)),
    format: copyOfFormat({
      italic: bits(flags, 0, 1) === 1,
      bold: bits(flags, 1, 1) === 1,
      underline: bits(flags, 2, 2) === 1,
      script: ([undefined, 'sup', 'sub'] as const)[bits(flags, 15, 2)],
      strike: bits(flags, 18, 3) > 0 && bits(flags, 26, 4) <= LAST_STRIKE_SHAPE,
      color: inkOf(data.readUInt32LE(52)),
      highlight: inkOf(data.readUInt32LE(60)),
    }),
  };
}

function readParagraphStyle(data: Buffer): ParagraphStyle {
  const flags = data.readUInt32LE(0);
  const kind = HEAD_KINDS[bits(flags, 23, 2) - 1];
  return {
    align: ([undefined, undefined, 'right', 'center'] as const)[
      bits(flags, 2, 3)
    ],
    // Margins are stored doubled.
    indent: points(data.readInt32LE(4) + Math.max(0, data.readInt32LE(12))) / 2,
    head: kind && {
      kind,
      id: data.readUInt16LE(30),
      level: bits(flags, 25, 3),
    },
  };
}

export function readBrush(data: Buffer, at: number): Omit<Fill, 'ruled'> {
  const kinds = at + 4 <= data.length ? data.readUInt32LE(at) : 0;
  const isSolid = Boolean(kinds & SOLID);
  return {
    shade: isSolid ? shade(colourOf(data.readUInt32LE(at + 4))) : undefined,
    pictureId:
      kinds & PICTURE && !(kinds & GRADIENT)
        ? String(data.readUInt16LE(at + (isSolid ? 20 : 8)))
        : undefined,
  };
}

const readFill = (data: Buffer): Fill => ({
  ruled: isRuled([2, 8, 14, 20].map(at => data.readUInt8(at) > 0)),
  ...readBrush(data, 32),
});

function readNumbering(data: Buffer): NumberLevel[] {
  let at = 0;
  return Array.from({ length: NUMBER_LEVELS }, () => {
    const numerals = NUMERALS_NAMES[bits(data.readUInt32LE(at), 5, 4)] ?? '';
    const pattern = stringAt(data, at + 12);
    at += 14 + 2 * pattern.length;
    return { numerals, pattern };
  }).map((level, index) => {
    // Older files end before the levels' own starts.
    const startAt = at + 2 + 4 * index;
    return {
      ...level,
      start: (startAt + 4 <= data.length && data.readUInt32LE(startAt)) || 1,
    };
  });
}

export function readStyles(records: HwpRecord[]): Styles {
  const table = <Style>(
    tag: number,
    firstId: number,
    read: (data: Buffer) => Style,
  ): StyleTable<Style> => {
    const entries = tagged(records, tag);
    return memoize((id: number) => {
      const entry = entries[id - firstId];
      return entry && read(entry.data);
    });
  };
  const inkOf = memoize((colour: number) => vivid(colourOf(colour)));
  return {
    character: table(TAG.characterShape, 0, data =>
      readCharacterStyle(data, inkOf),
    ),
    paragraph: table(TAG.paragraphShape, 0, readParagraphStyle),
    fill: table(TAG.borderFill, 1, readFill),
    numbering: table(TAG.numbering, 1, readNumbering),
    bullet: table(TAG.bullet, 1, data => data.toString('utf16le', 12, 14)),
  };
}
