import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const outdir = 'dist/server/cli';

await rm(outdir, { recursive: true, force: true });
// The workspaces are not published, so they go into the bundle. Libraries stay outside it.
await build({
  entryPoints: {
    main: 'server/src/cli/main.ts',
    worker: 'server/src/convert/worker.ts',
    watchdog: 'server/src/convert/watchdog.ts',
    checkpointer: 'server/src/db/checkpointer.ts',
  },
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
