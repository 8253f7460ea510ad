import { createDaySummary, isGoalMet } from '@katori/core/days/daySummary';
import { countDaysBetween } from '@katori/core/days/localDate';
import { localDateSchema, type LocalDate } from '@katori/core/schemas/common.schemas';
import {
  daySummarySchema,
  waterLogSchema,
  type DaySummary,
} from '@katori/core/schemas/diary.schemas';
import { mealSchema } from '@katori/core/schemas/meal.schemas';
import type { DatedTargets } from '@katori/core/schemas/profile.schemas';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import { getTargetsForDate } from '@katori/core/targets/targetHistory';
import { z } from 'zod';
import type { App } from '../http/http.types';
import { compilePlainSerializer } from '../http/validation';
import type { DateTotals } from './diary.types';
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

/** Returns NaN when there are no targets, so that no day meets its goal. */
function getCalorieGoal(targetHistory: DatedTargets[], date: LocalDate): number {
  return getTargetsForDate(targetHistory, date)?.calorieGoal ?? NaN;
}

function createDay(rows: SyncRow[], date: LocalDate): z.infer<typeof daySchema> {
  const meals = selectEntries(rows, 'meals').sort((first, second) =>
    first.eatenAt.localeCompare(second.eatenAt),
  );
  const waterLogs = selectEntries(rows, 'waterLogs');
  const calorieGoal = getCalorieGoal(selectEntries(rows, 'targets'), date);
  return { summary: createDaySummary({ date, meals, waterLogs, calorieGoal }), meals, waterLogs };
}

function createDaySummaries(dateTotals: DateTotals[]): DaySummary[] {
  const targetHistory = dateTotals.flatMap(totals => totals.targets ?? []);
  return dateTotals
    .filter(totals => totals.entryCount > 0)
    .map(({ entryCount, targets, ...totals }) => ({
      ...totals,
      goalMet: isGoalMet(totals.kcal, getCalorieGoal(targetHistory, totals.date)),
    }));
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
      return createDay(await diary.findDayRows(request.accountId, date), date);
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
      return { days: createDaySummaries(await diary.findDateTotals(request.accountId, from, to)) };
    },
  );
}
