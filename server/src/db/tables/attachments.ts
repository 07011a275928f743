export interface PictureRow {
  token: string;
  noticeId: string;
  /** A picture has its address on the school's site, or the bytes that were pasted into the body. */
  url: string | null;
  bytes: Buffer | null;
}

export interface AttachmentTables {
  pictures: PictureRow;
}
