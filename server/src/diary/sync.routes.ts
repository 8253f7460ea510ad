import type { MealData } from '@katori/core/schemas/meal.schemas';
import {
  MAX_PUSH_ROW_COUNT,
  syncRequestSchema,
  syncResponseSchema,
  syncRowSchema,
} from '@katori/core/schemas/sync.schemas';
import { z } from 'zod';
import type { App } from '../http/http.types';
import { compilePlainSerializer } from '../http/validation';
import type { DiaryRepository } from './DiaryRepository';
import { pushRows } from './pushRows';

/** Holds a full push of the largest valid meals. */
const MAX_BODY_BYTES = 8 * 1024 * 1024;

const documentedBodySchema = syncRequestSchema.extend({
  rows: z.array(syncRowSchema).max(MAX_PUSH_ROW_COUNT).optional(),
});

interface SyncDependencies {
  diary: DiaryRepository;
  /** Called after photo meals or meal deletions (`data` is `null`) are stored. */
  onMealsChanged?: (
    accountId: string,
    meals: { id: string; data: MealData | null }[],
  ) => Promise<void>;
}

export function registerSyncRoutes(app: App, { diary, onMealsChanged }: SyncDependencies): void {
  app.post(
    '/sync',
    {
      config: { documentedBodySchema },
      bodyLimit: MAX_BODY_BYTES,
      serializerCompiler: compilePlainSerializer,
      schema: {
        summary: 'Push changed rows and pull one page of changes',
        description: 'An invalid row gets the result `rejected` and blocks no other row.',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    async request => {
      const { accountId, body } = request;
      const { results, writtenRows } = await pushRows(diary, accountId, body.rows);

      const changedMeals = writtenRows
        .filter(row => row.collection === 'meals')
        .filter(meal => meal.data === null || meal.data.photoKey !== null);
      if (changedMeals.length > 0) {
        // The rows are committed, so a failure here must not fail the sync.
        await onMealsChanged?.(accountId, changedMeals).catch((error: unknown) => {
          request.log.error({ err: error }, 'onMealsChanged failed');
        });
      }

      const page = await diary.findChangedRows(accountId, body.cursor, body.pageSize);
      return {
        results,
        rows: page.map(stored => stored.row),
        cursor: page.at(-1)?.version ?? body.cursor,
        hasMore: page.length === body.pageSize,
      };
    },
  );
}
