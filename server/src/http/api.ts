import type { Locale } from '@notice-board/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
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

/** Each lets a request in, or rejects with an `ApiError`. */
export interface Admission {
  device(request: FastifyRequest): Promise<void>;
  registration(request: FastifyRequest, id: string): Promise<void>;
}

declare module 'fastify' {
  interface FastifyInstance {
    admit: Admission;
  }
  interface FastifyContextConfig {
    /** The route's requests wait for pushes. */
    isHeld?: boolean;
  }
  interface FastifyRequest {
    /** Set on device routes only. */
    device: KnownDevice;
  }
}
