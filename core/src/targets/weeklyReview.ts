import { calculateWeightSlope } from '../body/weightTrend';
import { addDaysToDate, countDaysBetween } from '../days/localDate';
import { clampNumber } from '../numbers/clampNumber';
import { roundToMultiple } from '../numbers/roundNumber';
import { sumNutrients } from '../nutrition/totals';
import type { LocalDate } from '../schemas/common.schemas';
import type { DaySummary, WeightLog } from '../schemas/diary.schemas';
import type { DatedTargets } from '../schemas/profile.schemas';
import {
  type CalculatedTargets,
  calculateTargets,
  deriveMacroTargets,
  findNoDeficitRule,
  type TargetInputs,
} from './calculateTargets';
import { predictExpenditure } from './energyExpenditure';

export const REVIEW_WINDOW_DAYS = 28;
export const MIN_LOGGED_DAY_COUNT = 10;
export const MIN_WEIGH_IN_COUNT = 3;
const MIN_WEIGH_IN_SPAN_DAYS = 12;
const MIN_LOGGED_SHARE = 0.7;
/** A day under this share of the calorie goal is treated as partly logged. */
const COMPLETE_DAY_SHARE = 0.5;
const KCAL_PER_KG = 7700;
/** An estimate further than this share from the formula indicates missing or wrong entries. */
const MAX_DEVIATION_SHARE = 0.35;
const MIN_OFFER_CHANGE_KCAL = 75;
const MAX_WEEKLY_CHANGE_KCAL = 200;
const OFFER_INTERVAL_DAYS = 7;

interface ReviewInputs {
  today: LocalDate;
  inputs: TargetInputs;
  currentTargets: DatedTargets;
  /** Oldest first. */
  weights: readonly WeightLog[];
  summaries: readonly DaySummary[];
}

export type WeeklyReview =
  | { status: 'insufficientData'; loggedDayCount: number; weighInCount: number }
  | { status: 'implausible' }
  | {
      status: 'ready';
      loggedDayCount: number;
      intakeKcal: number;
      weeklyChangeKg: number;
      expenditureKcal: number;
      offer: CalculatedTargets | undefined;
    };

function findOffer(
  { today, inputs, currentTargets }: ReviewInputs,
  expenditureKcal: number,
): CalculatedTargets | undefined {
  if (countDaysBetween(currentTargets.date, today) < OFFER_INTERVAL_DAYS) {
    return undefined;
  }
  // Under-logging lowers the estimate, which must not become a deficit where none is allowed.
  const isDeficitForbidden = findNoDeficitRule(inputs) !== undefined;
  const minExpenditureKcal = isDeficitForbidden ? predictExpenditure(inputs) : 0;
  const { targets, appliedRules } = calculateTargets(
    inputs,
    Math.max(expenditureKcal, minExpenditureKcal),
  );
  const maxIncreaseKcal = isDeficitForbidden ? Infinity : MAX_WEEKLY_CHANGE_KCAL;
  const changeKcal = clampNumber(
    targets.calorieGoal - currentTargets.calorieGoal,
    -MAX_WEEKLY_CHANGE_KCAL,
    maxIncreaseKcal,
  );
  if (Math.abs(changeKcal) < MIN_OFFER_CHANGE_KCAL) {
    return undefined;
  }
  const macroTargets = deriveMacroTargets(
    currentTargets.calorieGoal + changeKcal,
    currentTargets.proteinG,
  );
  return { targets: { ...macroTargets, waterGoalMl: currentTargets.waterGoalMl }, appliedRules };
}

/** Estimates daily expenditure as mean intake minus the energy of the weight trend's slope. */
export function createWeeklyReview(review: ReviewInputs): WeeklyReview {
  const windowStart = addDaysToDate(review.today, -REVIEW_WINDOW_DAYS);
  const weights = review.weights.filter(weight => weight.date >= windowStart);
  const minKcal = review.currentTargets.calorieGoal * COMPLETE_DAY_SHARE;
  const completeDays = review.summaries.filter(
    day => day.date >= windowStart && day.date < review.today && day.kcal >= minKcal,
  );

  // A weigh-in reflects what was eaten up to the day before it.
  const firstDate = weights[0]?.date ?? review.today;
  const lastDate = weights.at(-1)?.date ?? review.today;
  const spanDays = countDaysBetween(firstDate, lastDate);
  const days = completeDays.filter(day => day.date >= firstDate && day.date < lastDate);
  const hasEnoughWeights =
    weights.length >= MIN_WEIGH_IN_COUNT && spanDays >= MIN_WEIGH_IN_SPAN_DAYS;
  if (
    !hasEnoughWeights ||
    days.length < Math.max(MIN_LOGGED_DAY_COUNT, spanDays * MIN_LOGGED_SHARE)
  ) {
    return {
      status: 'insufficientData',
      loggedDayCount: completeDays.length,
      weighInCount: weights.length,
    };
  }

  const intakeKcal = sumNutrients(days).kcal / days.length;
  const slopeKgPerDay = calculateWeightSlope(weights);
  const expenditureKcal = roundToMultiple(intakeKcal - slopeKgPerDay * KCAL_PER_KG, 10);
  if (Math.abs(expenditureKcal / predictExpenditure(review.inputs) - 1) > MAX_DEVIATION_SHARE) {
    return { status: 'implausible' };
  }
  return {
    status: 'ready',
    loggedDayCount: days.length,
    intakeKcal,
    weeklyChangeKg: slopeKgPerDay * 7,
    expenditureKcal,
    offer: findOffer(review, expenditureKcal),
  };
}
