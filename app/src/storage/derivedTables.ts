import { sumMeals } from '@katori/core/nutrition/totals';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { getPartition, parsePartition } from './partitions';
import { getEntities } from './rowEntities';
import {
  type DayTotals,
  defineQueueTable,
  defineRowTable,
  defineTotalsTable,
  INDEX_TABLE,
} from './tableDefinitions';
import type { Transaction } from './Transaction';

const DAY_SUFFIXES = Array.from({ length: 31 }, (_, bit) => `-${String(bit + 1).padStart(2, '0')}`);

function encodeDayMask(days: DayTotals[]): number {
  return days.reduce((mask, { date }) => mask | (1 << (Number(date.slice(-2)) - 1)), 0);
}

/** Returns the dates whose bit is set, in ascending order. */
export function decodeDayMasks(masksByPartition: Record<string, number>): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const partition of Object.keys(masksByPartition).sort()) {
    const month = parsePartition(partition).period;
    const dayMask = masksByPartition[partition] ?? 0;
    DAY_SUFFIXES.forEach((suffix, bit) => {
      if (dayMask & (1 << bit)) {
        dates.push(month + suffix);
      }
    });
  }
  return dates;
}

async function updateDayTotals(transaction: Transaction, month: string): Promise<DayTotals[]> {
  const mealRows = await transaction.getRecords(defineRowTable(getPartition('meals', month)));
  const waterRows = await transaction.getRecords(defineRowTable(getPartition('waterLogs', month)));
  const meals = getEntities('meals', mealRows);
  const waterLogs = getEntities('waterLogs', waterRows);
  const dates = [...new Set(meals.map(meal => meal.date))].sort();
  const days = dates.map(date => ({
    date,
    ...sumMeals(meals.filter(meal => meal.date === date)),
    waterMl: waterLogs.reduce((total, log) => (log.date === date ? total + log.ml : total), 0),
  }));
  (await transaction.openTable(defineTotalsTable(month))).replaceRecords(days);
  return days;
}

/** Recomputes the day totals and the index entry of each partition that `transaction` changed. */
export async function updateDerivedTables(transaction: Transaction): Promise<void> {
  for (const partition of transaction.changedPartitions) {
    const { collection, period } = parsePartition(partition);
    const hasTotals = collection === 'meals' || collection === 'waterLogs';
    const days = hasTotals ? await updateDayTotals(transaction, period) : [];
    const queue = await transaction.getRecords(defineQueueTable(partition));
    const errorCount = queue.filter(entry => entry.error !== null).length;
    (await transaction.openTable(INDEX_TABLE)).putRecord({
      partition,
      mealDayMask: collection === 'meals' ? encodeDayMask(days) : undefined,
      pendingCount: queue.length - errorCount || undefined,
      errorCount: errorCount || undefined,
    });
  }
}
