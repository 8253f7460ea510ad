import { roundNumber } from '../numbers/roundNumber';

export type BmiCategory = 'under' | 'normal' | 'over' | 'obese';

/** Returns the BMI to one decimal, which is the value that is both displayed and classified. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundNumber(weightKg / (heightCm / 100) ** 2, 1);
}

/** Applies the adult cut-offs for Asian populations (WHO Western Pacific Region, 2000). */
export function classifyBmi(bmi: number): BmiCategory {
  if (bmi < 18.5) {
    return 'under';
  }
  if (bmi < 23) {
    return 'normal';
  }
  return bmi < 25 ? 'over' : 'obese';
}
