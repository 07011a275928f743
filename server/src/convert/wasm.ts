import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** An installed package's WebAssembly, which it would otherwise fetch. */
export const readWasm = (path: string): Buffer<ArrayBuffer> =>
  readFileSync(createRequire(import.meta.url).resolve(path));
