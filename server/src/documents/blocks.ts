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

export interface Run {
  text: string;
  format: TextFormat;
}

export interface Cell {
  header: boolean;
  colspan: number;
  rowspan: number;
  shade: string | undefined;
  blocks: Block[];
}

/** All that a cleaned body can hold. */
export type Block =
  | ({ type: 'text'; lines: Run[][] } & Pick<TextFormat, 'align' | 'heading'>)
  | {
      type: 'picture';
      address: string;
      alt: string;
      width?: number;
      height?: number;
    }
  | { type: 'rule' }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'list'; start: number | undefined; items: Block[][] }
  | { type: 'table'; rows: Cell[][] };
