import { isUtf8 } from 'node:buffer';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { ApiError } from './errors';

/** JSON in, checked by zod, and JSON out. */
export function speakJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) {
        // Many clients name the type on every call, also on a DELETE.
        done(null, undefined);
      } else if (isUtf8(body)) {
        parse(request, body.toString(), done);
      } else {
        done(new ApiError('invalid_request', 'body: must be UTF-8'));
      }
    },
  );
  api.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and fill OpenAPI; running them would only cost time.
  api.setSerializerCompiler(() => answer => JSON.stringify(answer));
}
