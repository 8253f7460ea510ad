import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Load balancers and phones poll these routes, so they are logged at debug level. */
const POLLED_ROUTES = new Set(['/health', '/reachability']);

/** Logs one line per request, with the route's pattern and without the URL or the client's address. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` logs the request.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      ...(error && { err: error }),
    };
    const level = POLLED_ROUTES.has(fields.route ?? '') ? 'debug' : 'info';
    reply.log[level](fields, 'Request completed');
  }
}
