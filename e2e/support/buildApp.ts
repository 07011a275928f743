import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

/** Builds the server's worker and the app for the browser once per run, and gives the clean-up. */
export default async function buildApp() {
  await import('../../scripts/bundleCommand');
  const outDir = await mkdtemp(join(tmpdir(), 'notice-board-web-'));
  await build({
    configFile: join(import.meta.dirname, '../../app/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  });
  process.env.WEB_APP_FOLDER = outDir;
  return () => rm(outDir, { recursive: true });
}
