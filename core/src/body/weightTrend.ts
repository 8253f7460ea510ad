import { countDaysBetween } from '../days/localDate';
import type { WeightLog } from '../schemas/diary.schemas';

/** The share of the gap between the trend and a weigh-in that closes per day. */
const DAILY_SMOOTHING = 0.1;

export interface TrendPoint extends WeightLog {
  trendKg: number;
}

/**
 * Adds an exponential moving average to `weights` (oldest first). A weigh-in after a gap of n days
 * counts as much as n daily ones, so the trend also follows someone who weighs in monthly.
 */
export function calculateWeightTrend(weights: readonly WeightLog[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const weight of weights) {
    const previous = points.at(-1) ?? { date: weight.date, trendKg: weight.kg };
    const smoothing = 1 - (1 - DAILY_SMOOTHING) ** countDaysBetween(previous.date, weight.date);
    points.push({
      ...weight,
      trendKg: previous.trendKg + smoothing * (weight.kg - previous.trendKg),
    });
  }
  return points;
}

/** Returns the least-squares slope in kg per day. `weights` must hold at least two dates. */
export function calculateWeightSlope(weights: readonly WeightLog[]): number {
  const points = weights.map(({ date, kg }) => ({ day: countDaysBetween('1970-01-01', date), kg }));
  const meanDay = points.reduce((total, point) => total + point.day, 0) / points.length;
  let covariance = 0;
  let variance = 0;
  for (const { day, kg } of points) {
    covariance += (day - meanDay) * kg;
    variance += (day - meanDay) ** 2;
  }
  return covariance / variance;
}
