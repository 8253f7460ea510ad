import type { Activity, Sex } from '../schemas/profile.schemas';

const SEX_OFFSET_KCAL: Record<Sex, number> = { male: 5, female: -161 };

const ACTIVITY_FACTORS: Record<Activity, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very_active: 1.9,
};

export interface BodyMeasurements {
  sex: Sex;
  age: number;
  heightCm: number;
  weightKg: number;
  activity: Activity;
}

/** Returns kcal per day: the Mifflin-St Jeor resting energy (1990) times an activity factor. */
export function predictExpenditure(body: BodyMeasurements): number {
  const restingKcal =
    10 * body.weightKg + 6.25 * body.heightCm - 5 * body.age + SEX_OFFSET_KCAL[body.sex];
  return restingKcal * ACTIVITY_FACTORS[body.activity];
}
