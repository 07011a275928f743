import { join } from 'node:path';
import { build } from 'vite';
import buildCommand from '../../server/test/support/buildCommand';

const CHECKOUT = join(import.meta.dirname, '../..');

/** Builds the server's worker and the app for the browser, once per run. */
export default async function buildApp() {
  await buildCommand();
  if (!process.env.ALREADY_BUILT) {
    await build({
      configFile: join(CHECKOUT, 'app/vite.config.mts'),
      logLevel: 'error',
    });
  }
  process.env.WEB_APP_FOLDER = join(CHECKOUT, 'dist/web');
}
