import type { Format } from '../formatOf';
import type { PrintedLetter } from '../layout/parts';
import { readHwp } from './hwp/readHwp';
import { readHwpx } from './hwpx/readHwpx';

/** Reads any file of the Hangul word processor. */
export async function readHangul(
  bytes: Buffer,
  format: Format,
): Promise<PrintedLetter> {
  if (format === 'hwpx') {
    return readHwpx(bytes);
  }
  return (
    (format === 'hwp' && readHwp(bytes)) ||
    readHwpx((await import('./toHwpx')).toHwpx(bytes))
  );
}
