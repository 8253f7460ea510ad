import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account. Empty on a public route. */
    accountId: string;
  }

  interface FastifyContextConfig {
    /** Routes require a bearer token unless this is true. */
    isPublic?: boolean;
    /** Documents a multipart body in OpenAPI. The handler reads it with `readUpload`. */
    formSchema?: z.ZodType;
    /** Replaces `schema.body` in OpenAPI when the handler validates part of the body itself. */
    documentedBodySchema?: z.ZodType;
  }
}
