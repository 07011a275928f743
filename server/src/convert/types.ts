/** A JPEG that a phone can show whole: a picture, or one strip of a very tall one. */
export interface Strip {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface PreparedPicture {
  /** From top to bottom. */
  strips: Strip[];
  /** The web addresses in its QR codes. */
  links: string[];
}

export type FileKind = 'hwp' | 'hwpx' | 'pdf' | 'image';

export interface Content {
  kind: FileKind;
  html: string;
  text: string;
  pageCount: number;
  /** Only a PDF has them. */
  pages: Strip[];
  /** Reflow would scramble a table, or the pages are scans. */
  pagesLead: boolean;
}

export interface Letter extends Content {
  /** The web addresses in its QR codes. */
  links: string[];
  /** `html` shows each at the caller's prefix followed by its index. */
  pictures: Strip[];
}

/** Measured from the top left corner. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
