import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(import.meta.dirname, '../../../../shared/data');

/** Real files that other people published lie beside the checkout. Tests skip without them. */
export const hasSharedData = existsSync(FOLDER);

export const sharedDataPath = (...parts: string[]) => join(FOLDER, ...parts);

/** The real notice bodies. Their pictures are on real hosts, so each is swapped for the stand-in's. */
export function realBodies() {
  const files = hasSharedData ? readdirSync(sharedDataPath('bodies')) : [];
  return files
    .filter(file => file.endsWith('.html'))
    .map(file => ({
      file,
      body: readFileSync(sharedDataPath('bodies', file), 'utf8').replace(
        /\b(src|srcset)=(["'])(?!data:).*?\2/gi,
        '$1="/files/picture.png"',
      ),
    }));
}
