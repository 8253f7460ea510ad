import { createDaySummary } from '@katori/core/days/daySummary';
import { compareByDate, countDaysBetween } from '@katori/core/days/localDate';
import { localDateSchema, type LocalDate } from '@katori/core/schemas/common.schemas';
import { daySummarySchema, waterLogSchema } from '@katori/core/schemas/diary.schemas';
import { mealSchema } from '@katori/core/schemas/meal.schemas';
import type { DatedTargets } from '@katori/core/schemas/profile.schemas';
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

type Day = z.infer<typeof daySchema>;
type DayEntries = Omit<Day, 'summary'>;

function groupEntriesByDate(rows: SyncRow[]): Map<LocalDate, DayEntries> {
  const entriesByDate = new Map<LocalDate, DayEntries>();
  function getEntries(date: LocalDate): DayEntries {
    const entries = entriesByDate.get(date) ?? { meals: [], waterLogs: [] };
    entriesByDate.set(date, entries);
    return entries;
  }
  selectEntries(rows, 'meals').forEach(meal => getEntries(meal.date).meals.push(meal));
  selectEntries(rows, 'waterLogs').forEach(log => getEntries(log.date).waterLogs.push(log));
  return entriesByDate;
}

function createDay(date: LocalDate, entries: DayEntries, targetHistory: DatedTargets[]): Day {
  // Without targets, no day meets its goal.
  const calorieGoal = getTargetsForDate(targetHistory, date)?.calorieGoal ?? NaN;
  return {
    summary: createDaySummary({ date, ...entries, calorieGoal }),
    meals: entries.meals.toSorted((first, second) => first.eatenAt.localeCompare(second.eatenAt)),
    waterLogs: entries.waterLogs,
  };
}

/** Returns the days that have a meal or water in `rows`, oldest first. */
function createDays(rows: SyncRow[]): Day[] {
  const targetHistory = selectEntries(rows, 'targets');
  return [...groupEntriesByDate(rows)]
    .map(([date, entries]) => createDay(date, entries, targetHistory))
    .sort((first, second) => compareByDate(first.summary, second.summary));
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
      const [day] = createDays(await diary.findRowsInDateRange(request.accountId, date, date));
      return day ?? createDay(date, { meals: [], waterLogs: [] }, []);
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
      return { days: createDays(rows).map(day => day.summary) };
    },
  );
}
