import { getInsights } from '@katori/core/insights/insights';
import { expect, test } from 'vitest';

const TARGETS = {
  date: '2026-12-01',
  calorieGoal: 2000,
  proteinG: 80,
  carbsG: 290,
  fatG: 56,
  fiberG: 28,
  waterGoalMl: 2500,
};

function createDays(dayNumbers, overrides = {}) {
  return dayNumbers.map(day => ({
    date: `2027-01-0${day}`,
    kcal: 2000,
    proteinG: 80,
    carbsG: 290,
    fatG: 56,
    fiberG: 28,
    waterMl: 2500,
    goalMet: true,
    ...overrides,
  }));
}

function getWarnings(summaries, overrides = {}) {
  const inputs = {
    today: '2027-01-09',
    diet: 'veg',
    summaries,
    meals: [],
    targetHistory: [TARGETS],
    ...overrides,
  };
  return getInsights(inputs).filter(insight => insight.tone === 'warning');
}

test('counts the days with protein under target', () => {
  const summaries = [...createDays([2, 3, 4, 5], { proteinG: 50 }), ...createDays([6, 7, 8])];
  expect(getWarnings(summaries).map(warning => warning.finding)).toEqual([
    'Protein under target 4 of last 7 days',
  ]);
});

test('ignores today and days more than a week ago', () => {
  expect(getWarnings(createDays([1, 9], { proteinG: 10 }))).toEqual([]);
});

test('one low day in a week gives no warning', () => {
  expect(getWarnings([...createDays([2], { fiberG: 5 }), ...createDays([3, 4, 5])])).toEqual([]);
});

test('a target raised today does not change past days', () => {
  const targetHistory = [TARGETS, { ...TARGETS, date: '2027-01-09', proteinG: 150 }];
  expect(getWarnings(createDays([7, 8]), { targetHistory })).toEqual([]);
});

test('a vegetarian is not told to eat egg, meat or fish', () => {
  expect(getWarnings(createDays([8], { proteinG: 20 }))[0].suggestion).not.toMatch(
    /egg|chicken|fish/,
  );
});

test('a calorie excess names the food that added the most', () => {
  const items = [
    { foodId: 'samosa', name: 'Samosa', kcal: 500 },
    { foodId: 'rice', name: 'Rice', kcal: 700 },
    { foodId: 'samosa', name: 'Samosa', kcal: 500 },
  ];
  const warnings = getWarnings(createDays([8], { kcal: 2600, goalMet: false }), {
    meals: [{ date: '2027-01-08', items }],
  });
  expect(warnings[0].suggestion).toContain('Samosa');
});

test('untracked water gives no warning', () => {
  expect(getWarnings(createDays([7, 8], { waterMl: 0 }))).toEqual([]);
});
