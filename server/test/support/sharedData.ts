import { existsSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(import.meta.dirname, '../../../../shared/data');

/** Real files that other people published lie beside the checkout. Tests skip without them. */
export const hasSharedData = existsSync(FOLDER);

export const sharedDataPath = (...parts) => join(FOLDER, ...parts);
