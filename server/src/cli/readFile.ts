import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import { Converter } from '../convert/converter';
import { MOST_FILE_BYTES } from '../convert/limits';
import type { Letter } from '../convert/types';
import { readGivenFile } from './readGivenFile';

/** A PDF's pages, or the pictures of any other file. */
async function savePages(
  { kind, pages, pictures }: Letter,
  folder: string,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const [index, { bytes }] of (kind === 'pdf'
    ? pages
    : pictures
  ).entries()) {
    const name = kind === 'pdf' ? `page-${index + 1}` : `picture-${index}`;
    await writeFile(join(folder, `${name}.jpg`), bytes);
  }
}

/** What the server makes of an attachment, by the same workers and under the same limits. */
export async function readFile(
  file: string,
  pagesFolder?: string,
): Promise<object> {
  const bytes = await readGivenFile(file, MOST_FILE_BYTES);
  const converter = new Converter();
  const letter = await converter
    .run('readFile', [bytes, 'picture-'])
    .finally(() => converter.close());
  if (pagesFolder) {
    await savePages(letter, pagesFolder);
  }
  return pick(letter, [
    'kind',
    'html',
    'text',
    'pageCount',
    'links',
    'pagesLead',
  ]);
}
