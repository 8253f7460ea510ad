import { createDaySummary, isGoalMet } from '@katori/core/days/daySummary';
import { expect, test } from 'vitest';

test.each([
  [1799, false],
  [1800, true],
  [2200, true],
  [2200.4, true],
  [2201, false],
])('%d kcal against a goal of 2000 gives goalMet %s', (kcal, expected) => {
  expect(isGoalMet(kcal, 2000)).toBe(expected);
});

test('a day sums the known nutrients of all meals and the water', () => {
  const roti = { kcal: 120, proteinG: 3.5, carbsG: 20, fatG: 3, fiberG: 3 };
  const quickAdd = { kcal: 300, proteinG: 10, carbsG: null, fatG: null, fiberG: null };
  const meals = [{ items: [roti, roti] }, { items: [quickAdd] }];
  expect(
    createDaySummary({
      date: '2027-01-08',
      meals,
      waterLogs: [{ ml: 250 }, { ml: 400 }],
      calorieGoal: 2000,
    }),
  ).toEqual({
    date: '2027-01-08',
    kcal: 540,
    proteinG: 17,
    carbsG: 40,
    fatG: 6,
    fiberG: 6,
    waterMl: 650,
    goalMet: false,
  });
});
