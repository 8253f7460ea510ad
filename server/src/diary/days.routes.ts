import { createDaySummary } from '@katori/core/days/daySummary';
import { countDaysBetween } from '@katori/core/days/localDate';
import { localDateSchema, type LocalDate } from '@katori/core/schemas/common.schemas';
import { daySummarySchema, waterLogSchema } from '@katori/core/schemas/diary.schemas';
import { mealSchema } from '@katori/core/schemas/meal.schemas';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import { getTargetsForDate } from '@katori/core/targets/targetHistory';
import { z } from 'zod';
import type { App } from '../http/http.types';
import { compilePlainSerializer } from '../http/validation';
import type { DiaryRepository } from './DiaryRepository';
import { selectEntries } from './selectEntries';

const MAX_RANGE_DAYS = 366;

const daySchema = z.object({
  summary: daySummarySchema,
  meals: z.array(mealSchema.extend({ id: z.uuid() })),
  waterLogs: z.array(waterLogSchema.extend({ id: z.uuid() })),
});

const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    error: `"from" to "to" must cover 1 to ${MAX_RANGE_DAYS} days.`,
  });

function createDay(rows: SyncRow[], date: LocalDate): z.infer<typeof daySchema> {
  const meals = selectEntries(rows, 'meals')
    .filter(meal => meal.date === date)
    .sort((first, second) => first.eatenAt.localeCompare(second.eatenAt));
  const waterLogs = selectEntries(rows, 'waterLogs').filter(log => log.date === date);
  const calorieGoal = getTargetsForDate(selectEntries(rows, 'targets'), date)?.calorieGoal ?? NaN;
  return { summary: createDaySummary({ date, meals, waterLogs, calorieGoal }), meals, waterLogs };
}

export function registerDayRoutes(app: App, { diary }: { diary: DiaryRepository }): void {
  app.get(
    '/days/:date',
    {
      serializerCompiler: compilePlainSerializer,
      schema: {
        summary: "Get a day's totals, meals and water",
        params: z.object({ date: localDateSchema }),
        response: { 200: daySchema },
      },
    },
    async request => {
      const { date } = request.params;
      return createDay(await diary.findRowsInDateRange(request.accountId, date, date), date);
    },
  );

  app.get(
    '/days',
    {
      serializerCompiler: compilePlainSerializer,
      schema: {
        summary: 'Get the totals of each day with a meal or water in a date range',
        querystring: dateRangeSchema,
        response: { 200: z.object({ days: z.array(daySummarySchema) }) },
      },
    },
    async request => {
      const { from, to } = request.query;
      const rows = await diary.findRowsInDateRange(request.accountId, from, to);
      const entries = [...selectEntries(rows, 'meals'), ...selectEntries(rows, 'waterLogs')];
      const dates = [...new Set(entries.map(entry => entry.date))].sort();
      return { days: dates.map(date => createDay(rows, date).summary) };
    },
  );
}
