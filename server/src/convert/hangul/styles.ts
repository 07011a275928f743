import type { TextFormat } from '../../documents/blocks';
import type { Span } from '../layout/parts';

/** The word processor measures in hundredths of a point. */
export const points = (units: number): number => units / 100;

export type CharacterStyle = Pick<Span, 'format' | 'size'>;

export interface ParagraphStyle {
  align?: TextFormat['align'];
  indent: number;
  /** Its automatic number or bullet. Levels count from 0. */
  head?: { kind: 'OUTLINE' | 'NUMBER' | 'BULLET'; id: number; level: number };
}

export interface Fill {
  ruled: boolean;
  shade?: string;
  pictureId?: string;
}

export interface NumberLevel {
  /** Such as `^1.`, where `^1` stands for the count of the first level. */
  pattern: string;
  numerals: string;
  start: number;
}

export type StyleTable<Style> = (id: number) => Style | undefined;

/** What HWP and HWPX both declare ahead of the text, by id. */
export interface Styles {
  character: StyleTable<CharacterStyle>;
  paragraph: StyleTable<ParagraphStyle>;
  fill: StyleTable<Fill>;
  numbering: StyleTable<NumberLevel[]>;
  bullet: StyleTable<string>;
}

export const HEAD_KINDS = ['OUTLINE', 'NUMBER', 'BULLET'] as const;

/** A cell with fewer lines is only underlined, or borders on another. */
export const isRuled = (sides: boolean[]): boolean =>
  sides.filter(Boolean).length >= 2;
