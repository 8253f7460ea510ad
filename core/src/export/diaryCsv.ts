import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { compareByDate } from '../days/localDate';
import { roundNumber } from '../numbers/roundNumber';
import type { WaterLog, WeightLog } from '../schemas/diary.schemas';
import type { MealData } from '../schemas/meal.schemas';

export interface DiaryEntries {
  meals: readonly MealData[];
  waterLogs: readonly Pick<WaterLog, 'date' | 'ml'>[];
  weightLogs: readonly WeightLog[];
}

/** Without it, Excel reads UTF-8 in the system's legacy code page and garbles Devanagari. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Where Excel's list separator is a semicolon, it starts a new cell there even inside quotes. */
const EMBEDDED_FORMULA_PATTERN = /([;\t\r\n][ "]*)(?=[=+\-@＝＋－＠])/g;

/** The columns that follow the date. */
const COLUMNS = [
  'Time',
  'Entry',
  'Food',
  'Quantity',
  'Unit',
  'Amount (g)',
  'Energy (kcal)',
  'Protein (g)',
  'Carbs (g)',
  'Fat (g)',
  'Fiber (g)',
  'Sugar (g)',
  'Sodium (mg)',
  'Water (ml)',
  'Body weight (kg)',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>> & { date: string };

/** An unknown value stays `null`, which is written as an empty cell. */
function roundKnownValue(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundNumber(value, decimalCount);
}

function escapeEmbeddedFormulas(text: string): string {
  return text.replace(EMBEDDED_FORMULA_PATTERN, "$1'");
}

function createMealRows(meal: MealData): CsvRow[] {
  const time = lightFormat(meal.eatenAt, 'HH:mm');
  return meal.items.map(item => ({
    date: meal.date,
    Time: time,
    Entry: meal.type,
    Food: escapeEmbeddedFormulas(item.name),
    Quantity: roundNumber(item.qty, 2),
    Unit: escapeEmbeddedFormulas(item.unit),
    'Amount (g)': roundKnownValue(item.grams, 1),
    'Energy (kcal)': roundNumber(item.kcal, 1),
    'Protein (g)': roundKnownValue(item.proteinG, 1),
    'Carbs (g)': roundKnownValue(item.carbsG, 1),
    'Fat (g)': roundKnownValue(item.fatG, 1),
    'Fiber (g)': roundKnownValue(item.fiberG, 1),
    'Sugar (g)': roundKnownValue(item.sugarG, 1),
    'Sodium (mg)': roundKnownValue(item.sodiumMg, 0),
  }));
}

function createWaterRows(waterLogs: DiaryEntries['waterLogs']): CsvRow[] {
  const totalsByDate = new Map<string, number>();
  for (const { date, ml } of waterLogs) {
    totalsByDate.set(date, (totalsByDate.get(date) ?? 0) + ml);
  }
  return [...totalsByDate].map(([date, ml]) => ({ date, Entry: 'water', 'Water (ml)': ml }));
}

/** Returns one row for each food eaten, each day's water and each weight, oldest day first. */
export function createDiaryCsv({ meals, waterLogs, weightLogs }: DiaryEntries): string {
  const rows: CsvRow[] = [
    ...[...meals]
      .sort((first, second) => Date.parse(first.eatenAt) - Date.parse(second.eatenAt))
      .flatMap(createMealRows),
    ...createWaterRows(waterLogs),
    ...weightLogs.map(({ date, kg }) => ({
      date,
      Entry: 'weight',
      'Body weight (kg)': roundNumber(kg, 2),
    })),
  ];
  const cells = rows
    .sort(compareByDate)
    .map(row => [row.date, ...COLUMNS.map(column => row[column])]);
  const csv = Papa.unparse([['Date', ...COLUMNS], ...cells], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
