import chardet from 'chardet';
import { decodeBuffer, getEncoding } from 'encoding-sniffer';
import type { Answer } from '../http/types';

// The HTML standard's answer for no label, an unknown one such as MS949, and Java's default.
const UNLABELLED = 'windows-1252';
const SAMPLE_BYTES = 16 * 1024;

/** chardet takes a few Korean words amid much markup for a Western text, so it only chooses between these two. */
function detect(bytes: Buffer): string {
  const start = bytes.findIndex(byte => byte > 0x7f);
  return chardet.detect(bytes.subarray(start, start + SAMPLE_BYTES)) === 'UTF-8'
    ? 'utf-8'
    : 'euc-kr';
}

export function decode({ bytes, contentType = '' }: Answer): string {
  const labelled = getEncoding(bytes, {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    maxBytes: 8192,
  });
  return decodeBuffer(bytes, {
    userEncoding: labelled === UNLABELLED ? detect(bytes) : labelled,
    // The page has been searched for its label already.
    maxBytes: 0,
  });
}
