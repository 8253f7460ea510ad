import { getAge, isMinor } from '../body/age';
import { calculateBmi, classifyBmi } from '../body/bmi';
import { clampNumber } from '../numbers/clampNumber';
import { roundToMultiple } from '../numbers/roundNumber';
import type { LocalDate } from '../schemas/common.schemas';
import { RANGES } from '../schemas/limits';
import type { Goal, Profile, Targets } from '../schemas/profile.schemas';
import { type BodyMeasurements, predictExpenditure } from './energyExpenditure';

const GOAL_ADJUSTMENT_KCAL: Record<Goal, number> = {
  lose: -500,
  maintain: 0,
  gain: 300,
  muscle: 250,
};
const FAT_ENERGY_SHARE = 0.25;
const FIBER_G_PER_1000_KCAL = 14;
const WATER_ML_PER_KG = 35;
const WATER_STEP_ML = 250;
const MAX_DEFAULT_WATER_ML = 5000;

export interface TargetInputs extends BodyMeasurements {
  goal: Goal;
}

/** A safety rule that raised the calorie goal. */
export type SafetyRule = 'minor' | 'underweight' | 'calorieFloor';

export interface CalculatedTargets {
  targets: Targets;
  appliedRules: SafetyRule[];
}

export function getTargetInputs(
  {
    sex,
    birthYear,
    heightCm,
    activity,
    goal,
  }: Pick<Profile, 'sex' | 'birthYear' | 'heightCm' | 'activity' | 'goal'>,
  weightKg: number,
  today: LocalDate,
): TargetInputs {
  return { sex, age: getAge(birthYear, today), heightCm, weightKg, activity, goal };
}

/** Returns the rule that forbids a calorie deficit for this body, if any. */
export function findNoDeficitRule(inputs: BodyMeasurements): SafetyRule | undefined {
  if (isMinor(inputs.age)) {
    return 'minor';
  }
  const category = classifyBmi(calculateBmi(inputs.weightKg, inputs.heightCm));
  return category === 'under' ? 'underweight' : undefined;
}

/** Derives fat, carbohydrate and fiber from `calorieGoal` unrounded, then rounds each once. */
export function deriveMacroTargets(
  calorieGoal: number,
  proteinG: number,
): Omit<Targets, 'waterGoalMl'> {
  const fatKcal = calorieGoal * FAT_ENERGY_SHARE;
  const carbsG = (calorieGoal - fatKcal - proteinG * 4) / 4;
  return {
    calorieGoal,
    proteinG: Math.round(proteinG),
    carbsG: clampNumber(Math.round(carbsG), RANGES.carbsG.min, RANGES.carbsG.max),
    fatG: Math.round(fatKcal / 9),
    fiberG: Math.round((calorieGoal * FIBER_G_PER_1000_KCAL) / 1000),
  };
}

function calculateWaterGoal(weightKg: number): number {
  return Math.min(roundToMultiple(weightKg * WATER_ML_PER_KG, WATER_STEP_ML), MAX_DEFAULT_WATER_ML);
}

/** `expenditureKcal` replaces the formula's prediction when the diary gives an estimate. */
export function calculateTargets(
  inputs: TargetInputs,
  expenditureKcal: number = predictExpenditure(inputs),
): CalculatedTargets {
  const noDeficitRule = inputs.goal === 'lose' ? findNoDeficitRule(inputs) : undefined;
  const appliedRules = noDeficitRule ? [noDeficitRule] : [];
  const adjustmentKcal = noDeficitRule ? 0 : GOAL_ADJUSTMENT_KCAL[inputs.goal];
  const adjustedKcal = Math.round(expenditureKcal + adjustmentKcal);
  if (adjustedKcal < RANGES.calorieGoal.min) {
    appliedRules.push('calorieFloor');
  }
  const calorieGoal = clampNumber(adjustedKcal, RANGES.calorieGoal.min, RANGES.calorieGoal.max);
  const proteinG = inputs.weightKg * (inputs.goal === 'muscle' ? 1.6 : 1.2);
  const waterGoalMl = calculateWaterGoal(inputs.weightKg);
  return { targets: { ...deriveMacroTargets(calorieGoal, proteinG), waterGoalMl }, appliedRules };
}
