import { randomUUID } from 'node:crypto';
import { getYear } from '@katori/core/body/age';
import { getInstantOnDate } from '@katori/core/days/localDate';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import { createMeal } from '@katori/core/meals/createMeal';
import type { LocalDate, MealType } from '@katori/core/schemas/common.schemas';
import type { Profile, Targets } from '@katori/core/schemas/profile.schemas';
import { PROFILE_ROW_ID, type SyncRow } from '@katori/core/schemas/sync.schemas';
import { calculateTargets, getTargetInputs } from '@katori/core/targets/calculateTargets';

// Clock times in this file are in the time zone of the Node process.
const MEAL_TIMES = { breakfast: '08:30', lunch: '12:45', snack: '17:00', dinner: '20:30' };

function getTimestamp(date: LocalDate, clockTime: string): string {
  return getInstantOnDate(date, clockTime, 0).toISOString();
}

export function createWeightRow(date: LocalDate, kg: number): SyncRow {
  const updatedAt = getTimestamp(date, '00:00');
  return { collection: 'weightLogs', id: date, updatedAt, data: { kg, date } };
}

export function createWaterRow(date: LocalDate, ml: number, clockTime = '09:00'): SyncRow {
  const loggedAt = getTimestamp(date, clockTime);
  return {
    collection: 'waterLogs',
    id: randomUUID(),
    updatedAt: loggedAt,
    data: { ml, date, loggedAt },
  };
}

/** `quantities` maps food ids to quantities in each food's default unit. */
export function createMealRow(
  date: LocalDate,
  type: MealType,
  quantities: Record<string, number>,
): SyncRow {
  const eatenAt = getTimestamp(date, MEAL_TIMES[type]);
  const amounts = Object.entries(quantities).map(([foodId, qty]) =>
    createFoodAmount(getFood(foodId), { qty }),
  );
  const { id, ...data } = createMeal(amounts, { type, date, eatenAt }, randomUUID);
  return { collection: 'meals', id, updatedAt: eatenAt, data };
}

/** Marks the streak milestone of `dayCount` days as celebrated on `date`. */
export function createMilestoneRow(date: LocalDate, dayCount: number): SyncRow {
  const updatedAt = getTimestamp(date, '00:00');
  return { collection: 'milestones', id: String(dayCount), updatedAt, data: { dayCount } };
}

interface OnboardingAnswers {
  profile?: Partial<Profile>;
  targets?: Partial<Targets>;
  weightKg?: number;
}

/**
 * Returns the profile, targets and first weight of a user who onboarded on `date`. The defaults
 * are a moderately active vegetarian man of 30 years, 175 cm and 80 kg who wants to lose weight.
 */
export function createOnboardingRows(date: LocalDate, answers: OnboardingAnswers = {}): SyncRow[] {
  const { weightKg = 80 } = answers;
  const updatedAt = getTimestamp(date, '00:00');
  const profile: Profile = {
    sex: 'male',
    birthYear: getYear(date) - 30,
    heightCm: 175,
    activity: 'moderate',
    goal: 'lose',
    diet: 'veg',
    remindersOn: false,
    remindStart: '08:00',
    remindEnd: '22:00',
    remindEveryMin: 120,
    dayStartHour: 0,
    units: { weight: 'kg', height: 'cm', volume: 'ml' },
    portionSizes: {},
    createdAt: updatedAt,
    ...answers.profile,
  };
  const { targets } = calculateTargets(getTargetInputs(profile, weightKg, date));
  const datedTargets = { ...targets, ...answers.targets, date, edited: Boolean(answers.targets) };
  return [
    { collection: 'profile', id: PROFILE_ROW_ID, updatedAt, data: profile },
    { collection: 'targets', id: date, updatedAt, data: datedTargets },
    createWeightRow(date, weightKg),
  ];
}
