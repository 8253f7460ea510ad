import { addDaysToDate } from '@katori/core/days/localDate';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import { createMealRow, createWaterRow, createWeightRow } from '../../../dev/sample/rows';

export const ONE_MONTH_DAY_COUNT = 31;
export const TEN_YEAR_DAY_COUNT = 3653;

/** Four three-item meals, eight glasses of water and a weight on each day up to `lastDate`. */
export function createLongDiary(dayCount: number, lastDate: string): SyncRow[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(lastDate, index + 1 - dayCount),
  ).flatMap(date => [
    createMealRow(date, 'breakfast', { idli: 3, sambar: 1, chai: 1 }),
    createMealRow(date, 'lunch', { roti: 2, rajma: 1, curd: 1 }),
    createMealRow(date, 'snack', { banana: 1, samosa: 1, chai: 1 }),
    createMealRow(date, 'dinner', { roti: 2, palak_paneer: 1, curd: 1 }),
    ...Array.from({ length: 8 }, () => createWaterRow(date, 250)),
    createWeightRow(date, 80),
  ]);
}
