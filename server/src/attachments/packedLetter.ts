import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Letter } from '../convert/types';

type Words = Pick<Letter, 'html' | 'text'>;

/** Together, since the text then takes almost no room. */
export function packLetter({ html, text }: Words): Buffer {
  return deflateRawSync(JSON.stringify({ html, text }));
}

export function unpackLetter(packed: Buffer): Words {
  return JSON.parse(inflateRawSync(packed).toString());
}
