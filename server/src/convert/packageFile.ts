import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** An installed package's font, or its WebAssembly, which it would otherwise fetch. */
export const readPackageFile = (path: string): Buffer<ArrayBuffer> =>
  readFileSync(createRequire(import.meta.url).resolve(path));
