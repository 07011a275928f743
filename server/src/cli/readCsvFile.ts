import { readFile, stat } from 'node:fs/promises';

const MOST_MEGABYTES = 100;

export async function readCsvFile(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MOST_MEGABYTES * 1e6) {
    throw new Error(
      `${file} is over ${MOST_MEGABYTES} MB. The national file is about 4 MB.`,
    );
  }
  return readFile(file);
}
