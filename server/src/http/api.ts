import type { Locale } from '@notice-board/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface KnownDevice {
  key: number;
  locale: Locale;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on device routes only. */
    device: KnownDevice;
  }
}
