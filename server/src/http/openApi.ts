import swagger from '@fastify/swagger';
import { DEVICE_ID_HEADER, errorBodySchema } from '@notice-board/contract';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Describes the routes that are added after it. */
export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School Notice Board', version: '1' },
      components: {
        securitySchemes: {
          device: { type: 'apiKey', in: 'header', name: DEVICE_ID_HEADER },
        },
      },
    },
    transform: route =>
      jsonSchemaTransform({ ...route, schema: withErrorAnswer(route.schema) }),
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}

export function describeAsDeviceRoutes(scope: Api): void {
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ device: [] }] };
  });
}

function withErrorAnswer(schema: FastifySchema = {}): FastifySchema {
  return {
    ...schema,
    response: { ...(schema.response as object), default: errorBodySchema },
  };
}
