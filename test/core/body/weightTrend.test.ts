import { calculateWeightSlope, calculateWeightTrend } from '@katori/core/body/weightTrend';
import { expect, test } from 'vitest';

test('a jump of 2 kg in one day moves the trend by 0.2 kg', () => {
  const trend = calculateWeightTrend([
    { date: '2027-01-01', kg: 70 },
    { date: '2027-01-02', kg: 72 },
  ]);
  expect(trend[1].trendKg).toBeCloseTo(70.2);
});

test('after a gap of three months the trend equals the new weight', () => {
  const trend = calculateWeightTrend([
    { date: '2027-01-01', kg: 70 },
    { date: '2027-04-01', kg: 65 },
  ]);
  expect(trend[1].trendKg).toBeCloseTo(65);
});

test('the slope accounts for uneven gaps between weigh-ins', () => {
  const weights = [
    { date: '2027-01-01', kg: 70 },
    { date: '2027-01-02', kg: 69.9 },
    { date: '2027-01-11', kg: 69 },
  ];
  expect(calculateWeightSlope(weights)).toBeCloseTo(-0.1, 6);
});
