import { sortBy } from 'es-toolkit';
import { withCommonGlyphs } from '../../documents/glyphs';
import { isBlank, paragraphOf, type Part, type Size } from '../layout/parts';
import type { Area } from '../types';

const WORD_ART_SIZE = 20;
// Shapes whose tops are about this close stand in one row.
const ROW_HEIGHT = 12;

export interface GroupMember {
  left: number;
  top: number;
  parts: Part[];
}

/** A group lists its shapes from back to front, which is not how they are read. */
export const inGroupOrder = (members: GroupMember[]): Part[] =>
  sortBy(members, [({ top }) => Math.round(top / ROW_HEIGHT), 'left'])
    .flatMap(({ parts }) => parts)
    .filter(part => !isBlank(part));

export const wordArt = (text: string): Part[] =>
  text.split(/[\r\n␍␊]+/).map(line => ({
    ...paragraphOf([
      {
        text: withCommonGlyphs(line),
        format: { bold: true },
        size: WORD_ART_SIZE,
      },
    ]),
    align: 'center',
  }));

/** The part of a picture that the writer kept, in shares of the whole. */
export function cropOf(kept: Area, { width, height }: Size): Area | undefined {
  const crop = {
    left: Math.max(0, kept.left / width),
    top: Math.max(0, kept.top / height),
    right: Math.min(1, kept.right / width),
    bottom: Math.min(1, kept.bottom / height),
  };
  return crop.right > crop.left && crop.bottom > crop.top ? crop : undefined;
}
