import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../database/database';
import type { App } from '../http/http.types';
import type { Models } from '../startModels';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 30];

interface MetricsOptions {
  host: string;
  port: number;
  database: Database;
  models: Models;
}

/** Serves Prometheus metrics of `app` on a separate port, so that they are never public with the API. */
export function registerMetrics(app: App, { host, port, database, models }: MetricsOptions): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'katori_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers,
  });
  const databaseWaitCount = new Gauge({
    name: 'katori_database_waiting_queries',
    help: 'Queries waiting for a pooled connection',
    registers,
  });
  const inferenceQueueSize = new Gauge({
    name: 'katori_inference_queue_size',
    help: 'Tasks waiting for an inference worker; absent for a model that did not load',
    labelNames: ['model'],
    registers,
  });

  app.addHook('onResponse', async (request, reply) => {
    const route = request.routeOptions.url ?? 'unknown';
    const labels = { method: request.method, route, status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });

  const metricsApp = Fastify();
  metricsApp.get('/metrics', (_request, reply) => {
    databaseWaitCount.set(database.$client.waitingCount);
    for (const [model, workerPool] of Object.entries(models)) {
      if (workerPool) {
        inferenceQueueSize.set({ model }, workerPool.getQueueSize());
      }
    }
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook('onReady', async () => {
    const address = await metricsApp.listen({ host, port });
    app.log.info({ metricsUrl: `${address}/metrics` }, 'Serving metrics');
  });
  app.addHook('onClose', () => metricsApp.close());
}
