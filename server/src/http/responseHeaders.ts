import helmet from '@fastify/helmet';
import type { App } from './http.types';

/** Adds security headers to every response and keeps it out of caches. */
export async function registerResponseHeaders(app: App): Promise<void> {
  // The API serves no pages, so it has no use for a content security policy.
  await app.register(helmet, { contentSecurityPolicy: false });

  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    // A connection that was busy when shutdown began would delay it by the keep-alive timeout.
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
