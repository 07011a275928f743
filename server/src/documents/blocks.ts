export interface TextFormat {
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  script?: 'sup' | 'sub';
  color?: string;
  highlight?: string;
  href?: string;
  align?: 'center' | 'right';
  heading?: boolean;
  keepsLineBreaks?: boolean;
}

/** Unlike a spread, it gives every format the same shape, which V8 reads and copies many times faster. */
export const copyOfFormat = (format: TextFormat): TextFormat =>
  ({
    bold: format.bold,
    italic: format.italic,
    underline: format.underline,
    strike: format.strike,
    script: format.script,
    color: format.color,
    highlight: format.highlight,
    href: format.href,
    align: format.align,
    heading: format.heading,
    keepsLineBreaks: format.keepsLineBreaks,
  }) satisfies Record<keyof TextFormat, unknown>;

export const NO_FORMAT = copyOfFormat({});

/** What holds for a whole line. */
export type LineFormat = Pick<TextFormat, 'align' | 'heading'>;

export interface Image {
  address: string;
  width?: number;
  height?: number;
}

export interface Picture extends Image {
  alt: string;
  /** A very tall picture is shown as these, from top to bottom. */
  strips?: Image[];
  /** Where its line has words. If it turns out to be an icon, it rejoins them. */
  words?: ('before' | 'after')[];
}

export interface Run {
  text: string;
  format: TextFormat;
  /** A picture no larger than a letter, which stands in the line. Its run has no text. */
  icon?: Picture;
}

export interface Cell {
  header: boolean;
  colspan: number;
  rowspan: number;
  shade: string | undefined;
  blocks: Block[];
}

/** All that a cleaned body or a letter can hold. */
export type Block =
  | ({ type: 'text'; lines: Run[][] } & LineFormat)
  | ({ type: 'picture' } & Picture)
  | { type: 'rule' }
  | { type: 'quote'; blocks: Block[] }
  | {
      type: 'list';
      /** Missing where the items have bullets. */
      start: number | undefined;
      /** One for each item, unless they simply count on from `start`. */
      markers?: string[];
      items: Block[][];
    }
  | { type: 'table'; rows: Cell[][] };
