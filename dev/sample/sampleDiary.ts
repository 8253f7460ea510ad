import { addDaysToDate, getLocalDate } from '@katori/core/days/localDate';
import { type LocalDate, type MealType, mealTypeSchema } from '@katori/core/schemas/common.schemas';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import {
  createMealRow,
  createMilestoneRow,
  createOnboardingRows,
  createWaterRow,
  createWeightRow,
} from './rows';

const PAST_DAY_COUNT = 14;
const CELEBRATED_MILESTONES = [3, 7, 14];
const START_WEIGHT_KG = 80;
/** One weight every second day. */
const LATER_WEIGHTS_KG = [80.1, 79.7, 79.6, 79.7, 79.3, 79.2, 79];
const WATER_TIMES = [
  '07:15',
  '09:30',
  '11:00',
  '12:30',
  '14:00',
  '15:30',
  '16:30',
  '18:00',
  '19:30',
  '21:00',
  '22:00',
];
const GLASS_COUNTS = [11, 9, 10, 11, 7, 11];

/** The lists differ in length, so that no two days of the fortnight are the same. */
const MENUS: Record<MealType, Record<string, number>[]> = {
  breakfast: [
    { poha: 1, chai: 1, banana: 1 },
    { idli: 4, sambar: 1, coconut_chutney: 2, filter_coffee: 1 },
    { moong_dal_chilla: 3, curd: 1, chai: 1 },
    { aloo_paratha: 2, curd: 1, chai: 1 },
    { upma: 1, milk: 1, almonds: 8 },
  ],
  lunch: [
    { roti: 3, dal: 1, bhindi_masala: 1, curd: 1, salad: 1 },
    { rajma: 2, rice: 2, onion_salad: 1 },
    { roti: 3, chole: 1.5, cucumber_raita: 1 },
    { kadhi: 2, jeera_rice: 1.5, aloo_gobi: 1 },
  ],
  snack: [
    { chai: 1, roasted_chana: 1, guava: 1 },
    { sprouts_salad: 1, buttermilk: 1, apple: 1 },
    { samosa: 1, chai: 1 },
  ],
  dinner: [
    { roti: 3, palak_paneer: 1.5, salad: 1 },
    { khichdi: 2, curd: 1 },
    { roti: 3, dal: 1.5, mixed_veg: 1 },
    { masala_dosa: 1, sambar: 1 },
    { roti: 3, paneer_bhurji: 1, dal: 1 },
    { veg_biryani: 1.5, boondi_raita: 1, gulab_jamun: 2 },
    { roti: 2, matar_paneer: 1.5, rice: 1 },
  ],
};

function createDayRows(date: LocalDate, dayIndex: number): SyncRow[] {
  const mealRows = mealTypeSchema.options.map(type => {
    const menus = MENUS[type];
    return createMealRow(date, type, menus[dayIndex % menus.length] ?? {});
  });
  const glassCount = GLASS_COUNTS[dayIndex % GLASS_COUNTS.length];
  const waterRows = WATER_TIMES.slice(0, glassCount).map(time => createWaterRow(date, 250, time));
  return [...mealRows, ...waterRows];
}

/** Returns the rows of a user who has logged every day for two weeks, up to `now`. */
export function createSampleDiary(now: Date): SyncRow[] {
  const firstDate = addDaysToDate(getLocalDate(now, 0), -PAST_DAY_COUNT);
  const getDate = (dayIndex: number) => addDaysToDate(firstDate, dayIndex);
  const dates = Array.from({ length: PAST_DAY_COUNT + 1 }, (_, dayIndex) => getDate(dayIndex));
  const rows = [
    ...createOnboardingRows(firstDate, { weightKg: START_WEIGHT_KG }),
    ...LATER_WEIGHTS_KG.map((kg, index) => createWeightRow(getDate(2 * (index + 1)), kg)),
    ...CELEBRATED_MILESTONES.map(dayCount => createMilestoneRow(getDate(dayCount - 1), dayCount)),
    ...dates.flatMap(createDayRows),
  ];
  return rows.filter(row => row.updatedAt <= now.toISOString());
}
