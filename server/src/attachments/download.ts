import { MOST_FILE_BYTES } from '../convert/limits';
import { SourceError } from '../sites/errors';
import { parsePage } from '../sites/pages/page';
import { whyMissing } from '../sites/pages/refusal';
import type { BoardLocation, SiteReader } from '../sites/types';
import { digestOf } from '../util/digest';

const BYTES_OF_A_PAGE = 150_000;
const WEB_PAGE =
  /^\s*<(!doctype html|!--|html|head|body|meta|script|div|\?xml[^]*<html)/i;

/** Where a notice's files are asked for. */
export interface FileOrigin {
  reader: SiteReader;
  location: BoardLocation;
  postUrl: string;
}

export interface Download {
  bytes: Buffer;
  digest: string;
  validator: string | null;
}

/** Null when the file still has the validator. A page that a site sends in a file's place is a failure. */
export async function downloadIfChanged(
  { reader, location, postUrl }: FileOrigin,
  url: string,
  validator: string | null,
): Promise<Download | null> {
  const file = await reader.readFile(
    location,
    { url, postUrl, validator },
    MOST_FILE_BYTES,
  );
  if (file && WEB_PAGE.test(file.bytes.toString('utf8', 0, 2000))) {
    throw whyMissing(
      parsePage({ url, bytes: file.bytes.subarray(0, BYTES_OF_A_PAGE) }),
      'file',
    );
  }
  return file && { ...file, digest: await digestOf(file.bytes) };
}

export async function download(
  origin: FileOrigin,
  url: string,
): Promise<Download> {
  const file = await downloadIfChanged(origin, url, null);
  if (!file) {
    throw new SourceError('siteDown', 'The site sent no file.');
  }
  return file;
}
