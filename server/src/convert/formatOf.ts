import { MOST_FILE_BYTES } from './limits';
import { overBytes, unknownFormat, UnreadableFile } from './unreadable';

// No SVG, which can carry scripts and name other files.
const PICTURE_TYPES = ['jpg', 'png', 'apng', 'gif', 'webp', 'bmp', 'tif'];

const SIGNATURES = [
  ['hwp', /^\xd0\xcf.\xe0/],
  ['hwp3', /^HWP Document File V3/],
  ['hwpx', /^PK\p{Cc}{2}/u],
  ['pdf', /^[^<]*?%PDF-\d/],
] as const;

export type Format = (typeof SIGNATURES)[number][0] | 'image';

export async function pictureTypeOf(
  bytes: Uint8Array,
): Promise<string | undefined> {
  const type = await (await import('file-type')).fileTypeFromBuffer(bytes);
  return PICTURE_TYPES.find(name => name === type?.ext);
}

async function isLoginPage(bytes: Buffer): Promise<boolean> {
  const { decodeBuffer } = await import('encoding-sniffer');
  const page = decodeBuffer(bytes.subarray(0, 500_000), {
    defaultEncoding: 'utf-8',
  });
  return (
    /^\s*</.test(page) &&
    /type=["']?password|login|로그인|권한이 없/i.test(page)
  );
}

/** Told from the bytes, since names lie. */
export async function formatOf(bytes: Buffer): Promise<Format> {
  if (bytes.length === 0) {
    throw new UnreadableFile('empty', 'The file is empty.');
  }
  if (bytes.length > MOST_FILE_BYTES) {
    throw overBytes('The file', MOST_FILE_BYTES);
  }
  const start = bytes.toString('latin1', 0, 1024);
  const [format] =
    SIGNATURES.find(([, signature]) => signature.test(start)) ?? [];
  if (format || (await pictureTypeOf(bytes))) {
    return format ?? 'image';
  }
  throw (await isLoginPage(bytes))
    ? new UnreadableFile('loginNeeded', 'This is a login page, not the file.')
    : unknownFormat();
}
