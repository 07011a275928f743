import { once } from 'es-toolkit';
import type { Format } from '../formatOf';
import type { PrintedLetter } from '../layout/parts';
import { lockedFile } from '../unreadable';

const HWP3_PASSWORD_AT = 126;

// A worker loads only the libraries of the files that it meets.
const loadHwp = once(() => import('./hwp/readHwp'));
const loadHwpx = once(() => import('./hwpx/readHwpx'));

/** Reads any file of the Hangul word processor. */
export async function readHangul(
  bytes: Buffer,
  format: Format,
): Promise<PrintedLetter> {
  if (format === 'hwp3' && bytes.readUInt16LE(HWP3_PASSWORD_AT) !== 0) {
    throw lockedFile();
  }
  if (format === 'hwpx') {
    return (await loadHwpx()).readHwpx(bytes);
  }
  const { readHwp } = await loadHwp();
  const letter = format === 'hwp' && readHwp(bytes);
  if (letter) {
    return letter;
  }
  const { saveAgain } = await import('./saveAgain');
  // rhwp's HWPX would lose a distribution copy's tracked deletions.
  return (
    (format === 'hwp' && readHwp(saveAgain(bytes, 'Hwp'))) ||
    (await loadHwpx()).readHwpx(saveAgain(bytes, 'Hwpx'))
  );
}
