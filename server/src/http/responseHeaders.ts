import helmet from '@fastify/helmet';
import type { App } from './http.types';

/** Adds security headers to every response and keeps it out of caches. */
export async function registerResponseHeaders(app: App): Promise<void> {
  await app.register(helmet);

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
