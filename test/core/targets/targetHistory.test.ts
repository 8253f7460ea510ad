import { getTargetsForDate } from '@katori/core/targets/targetHistory';
import { expect, test } from 'vitest';

const HISTORY = [
  { date: '2027-02-01', calorieGoal: 1800 },
  { date: '2027-01-01', calorieGoal: 2200 },
];

test('a day before a change keeps the earlier targets', () => {
  expect(getTargetsForDate(HISTORY, '2027-01-31').calorieGoal).toBe(2200);
});

test('new targets apply from their own date', () => {
  expect(getTargetsForDate(HISTORY, '2027-02-01').calorieGoal).toBe(1800);
});

test('a day before the first targets uses the first targets', () => {
  expect(getTargetsForDate(HISTORY, '2026-12-25').calorieGoal).toBe(2200);
});
