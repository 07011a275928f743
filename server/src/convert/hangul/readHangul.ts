import type { Format } from '../formatOf';
import type { PrintedLetter } from '../layout/parts';
import { lockedFile } from '../unreadable';
import { readHwp } from './hwp/readHwp';
import { readHwpx } from './hwpx/readHwpx';

const HWP3_PASSWORD_AT = 126;

/** Reads any file of the Hangul word processor. */
export async function readHangul(
  bytes: Buffer,
  format: Format,
): Promise<PrintedLetter> {
  if (format === 'hwp3' && bytes.readUInt16LE(HWP3_PASSWORD_AT) !== 0) {
    throw lockedFile();
  }
  if (format === 'hwpx') {
    return readHwpx(bytes);
  }
  const letter = format === 'hwp' && readHwp(bytes);
  if (letter) {
    return letter;
  }
  const { saveAgain } = await import('./saveAgain');
  // rhwp's HWPX would lose a distribution copy's tracked deletions.
  return (
    (format === 'hwp' && readHwp(saveAgain(bytes, 'Hwp'))) ||
    readHwpx(saveAgain(bytes, 'Hwpx'))
  );
}
