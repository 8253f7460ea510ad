import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/database';
import type { Models } from '../startModels';
import type { App } from './http.types';
import { noContentSchema } from './openApi';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  unavailableModels: z.array(z.string()),
});

interface HealthDependencies {
  database: Database;
  models: Models;
}

export function registerHealthRoutes(app: App, { database, models }: HealthDependencies): void {
  const unavailableModels = Object.entries(models).flatMap(([name, model]) => (model ? [] : name));

  // A missing model still gives 200: a load balancer must keep sending diary requests here.
  app.get(
    '/health',
    {
      config: { isPublic: true, rateLimit: false },
      schema: { summary: 'Check the database and the models', response: { 200: healthSchema } },
    },
    async () => {
      await database.execute(sql`select 1`);
      const status = unavailableModels.length === 0 ? 'ok' : 'degraded';
      return { status, unavailableModels } as const;
    },
  );

  app.get(
    '/reachability',
    {
      config: { isPublic: true, rateLimit: false },
      schema: {
        summary: "Answer the phone's connectivity check",
        response: { 204: noContentSchema },
      },
    },
    (_request, reply) => reply.status(204).send(),
  );
}
