import type {
  AttachmentContent,
  AttachmentStatus,
  UnreadableReason,
} from '@notice-board/contract';

/** The columns of a notice that only its own page tells. */
export interface ContentColumns {
  /** The title on its own page, which tells an edit from a list that shortens titles. */
  pageTitle: string;
  author: string;
  /** Each picture is one `img` at `/pictures/{id of its attachment row}`. */
  bodyHtml: string;
  bodyText: string;
  bodyPending: number;
  /** The body is only the start of the post's, or nothing of it. */
  bodyTooLarge: number;
  hasUnlistedFiles: number;
  contentKey: string;
  /** A digest of the post before cleaning. While it stays, the words were not corrected. */
  sourceKey: string;
  /** A digest of the id and address that the post had at that read. */
  addressKey: string;
  preview: string;
}

/** A file of a notice, or a picture in its body. Other bytes get another row. */
export interface AttachmentRow {
  /** Unguessable, since it is the permission to see the row's pictures. */
  id: string;
  noticeId: string;
  role: 'file' | 'picture';
  position: number;
  name: string;
  /** Empty for a picture that was pasted into the body. */
  url: string;
  host: string;
  status: AttachmentStatus;
  reason: UnreadableReason | null;
  /** Of its bytes, once we have had them. */
  digest: string | null;
  /** What the site needs to answer "not modified". */
  validator: string | null;
  size: number;
  /** When the site was last asked for it. */
  checkedAt: number;
  failures: number;
  /** Null while nobody wants it fetched. During a fetch, the end of the lease. */
  fetchAt: number | null;
  /** The key of the device that waits for it. */
  wantedBy: number | null;
  /** Tells it from what stood in its place, if a correction brought it. */
  correctionKey: string | null;
}

/** A piece of a pasted picture, which has no address to be fetched from again. */
export interface PastedPictureRow {
  attachmentId: string;
  start: number;
  storedAt: number;
  bytes: Buffer;
}

/** What some bytes were read as, for all the attachments that have them. */
export interface ConversionRow {
  digest: string;
  usedAt: number;
  kind: NonNullable<AttachmentContent['kind']>;
  pagesLead: number;
  /** JSON: the addresses in its QR codes. */
  links: string;
  /** JSON: the `[width, height]` of each. */
  pictures: string;
  pages: string;
  /** Its HTML and text, deflated. The HTML has its pictures at `/pictures/{index}`. */
  packed: Buffer;
}

export interface NoticeTextRow {
  noticeId: string;
  /** Of its body, the names of its files and the text of its letters. */
  searchForm: string;
}

/** Lets a search pass over a notice without reading it. Every notice with a body has one. */
export interface NoticeSketchRow {
  boardId: string;
  noticeId: string;
  sketch: Buffer;
}

export interface AttachmentTables {
  attachments: AttachmentRow;
  pastedPictures: PastedPictureRow;
  conversions: ConversionRow;
  noticeTexts: NoticeTextRow;
  noticeSketches: NoticeSketchRow;
}
