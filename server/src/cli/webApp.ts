import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';
import { builtPath } from '../util/builtPath';

const WEB_APP_FOLDER = builtPath('web');

// The digest of no text: react-native-web adds an empty <style>, and fills it by script.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";
const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  styleSrc: [SELF, EMPTY_STYLE],
  // Pictures that are kept for offline reading are data addresses.
  imgSrc: [SELF, 'data:'],
  fontSrc: [SELF],
  connectSrc: [SELF],
  manifestSrc: [SELF],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

export function builtWebApp(): string | undefined {
  return existsSync(WEB_APP_FOLDER) ? WEB_APP_FOLDER : undefined;
}

/** An asset's name changes with its content. All else is checked on each visit, so an upgrade shows at once. */
function cacheControlOf(path: string): string {
  return basename(dirname(path)) === 'assets'
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

/** Serves the app's browser build from the API's origin, in a scope of its own, so that API calls pay nothing for it. */
export function serveWebApp(api: Api, folder: string): void {
  void api.register(async scope => {
    await scope.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
      frameguard: { action: 'deny' },
      // That promise is for whoever holds the certificate to make.
      hsts: false,
    });
    await scope.register(fastifyStatic, {
      root: folder,
      wildcard: false,
      preCompressed: true,
      globIgnore: ['**/*.gz'],
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader('cache-control', cacheControlOf(path));
        response.setHeader('vary', 'accept-encoding');
      },
    });
    scope.get('/app/*', { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile('index.html'),
    );
  });
}
