import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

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
    reply.log.info(fields, 'Request completed');
  }
}
