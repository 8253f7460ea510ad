import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyRequest } from 'fastify';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import type { RateLimitCounters, WindowCount } from './RateLimitCounters';

const DEFAULT_REQUESTS_PER_MINUTE = 1200;
const FLUSH_INTERVAL_MS = 1000;
/** Limits up to this size are counted exactly, because a burst could exceed them between flushes. */
const MAX_EXACT_LIMIT = 30;

type StoreCallback = Parameters<FastifyRateLimitStore['incr']>[1];

function createRateLimitError(remainingMs: number): HttpError {
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  const delay = formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
  return new HttpError(429, 'rate_limited', `Too many attempts. Try again in ${delay}.`, seconds);
}

/** Signed-in requests count per account, because a mobile carrier puts many users on one address. */
function getRouteKey(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url} ${request.accountId || normalizeIP(request.ip)}`;
}

/** Limits every route. A route sets its own limit in `config.rateLimit`. */
export async function registerRateLimits(
  app: App,
  counters: RateLimitCounters,
  multiplier: number,
): Promise<void> {
  // Dividing the count scales every limit in one place. The first request always counts as 1.
  function reportCount(callback: StoreCallback, { count, resetsAt }: WindowCount): void {
    const current = Math.floor((count - 1) / multiplier) + 1;
    callback(null, { current, ttl: resetsAt.getTime() - Date.now() });
  }

  class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: StoreCallback, windowMs: number, max: number): void {
      if (max > MAX_EXACT_LIMIT) {
        reportCount(callback, counters.addBuffered(key, windowMs));
      } else {
        counters.addExact(key, windowMs, 1).then(count => reportCount(callback, count), callback);
      }
    }

    decr(key: string, callback: StoreCallback, windowMs: number): void {
      counters.addExact(key, windowMs, -1).then(count => reportCount(callback, count), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await app.register(rateLimit, {
    store: PostgresStore,
    max: DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: getRouteKey,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });

  const flushTimer = setInterval(() => {
    counters
      .flushCounters()
      .catch(error => app.log.warn({ err: error }, 'Rate limit flush failed'));
  }, FLUSH_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(flushTimer));
}

/** Counts `request` against a limiter made by `app.createRateLimit`, and throws 429 past its limit. */
export async function enforceRateLimit(
  limiter: ReturnType<App['createRateLimit']>,
  request: FastifyRequest,
): Promise<void> {
  const result = await limiter(request);
  if (!result.isAllowed && result.isExceeded) {
    throw createRateLimitError(result.ttl);
  }
}
