import { join } from 'node:path';

/** A path under `dist`. The bundled command lies as deep in the package as this file does in the checkout. */
export function builtPath(path: string): string {
  return join(import.meta.dirname, '../../../dist', path);
}
