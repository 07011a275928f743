import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { MEGABYTE } from '../convert/limits';
import { overBytes } from '../convert/unreadable';

/** The national directory is about 4 MB. */
export const MOST_CSV_BYTES = 100 * MEGABYTE;

/** A file that is named on the command line. */
export async function readGivenFile(
  file: string,
  mostBytes: number,
): Promise<Buffer> {
  const facts = existsSync(file) && (await stat(file));
  if (!facts || facts.isDirectory()) {
    throw new Error(`There is no file at ${file}.`);
  }
  if (facts.size > mostBytes) {
    throw overBytes(file, mostBytes);
  }
  return readFile(file);
}
