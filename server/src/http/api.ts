import type { Role } from '@exam-results/core/constants';
import { errorSchema } from '@exam-results/core/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Caller } from '../features/auth/caller';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is closed to everyone. */
    roles?: 'anyone' | readonly Role[];
  }
  interface FastifyRequest {
    /** Set on every route that names roles. */
    caller: Caller;
  }
}

/** A route's answers: this one, or an error. */
export function answers<T extends z.ZodType>(
  schema: T,
): { 200: T; '4xx': typeof errorSchema; '5xx': typeof errorSchema } {
  return { 200: schema, '4xx': errorSchema, '5xx': errorSchema };
}

export const OK = { ok: true } as const;
