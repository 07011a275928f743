import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';

/** Serves the app's browser build from the API's own origin. */
export function serveWebApp(api: Api, folder: string): void {
  void api.register(fastifyStatic, { root: folder, wildcard: false });
}
