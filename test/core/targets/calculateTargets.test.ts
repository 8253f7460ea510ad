import { targetsSchema } from '@katori/core/schemas/profile.schemas';
import { calculateTargets } from '@katori/core/targets/calculateTargets';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const MAN = {
  sex: 'male',
  age: 30,
  heightCm: 175,
  weightKg: 80,
  activity: 'moderate',
  goal: 'lose',
};

test('a moderately active man who wants to lose weight gets every target from the formula', () => {
  // (800 + 1093.75 - 150 + 5) × 1.55 - 500 = 2210.56
  expect(calculateTargets(MAN)).toEqual({
    targets: {
      calorieGoal: 2211,
      proteinG: 96,
      carbsG: 319,
      fatG: 61,
      fiberG: 31,
      waterGoalMl: 2750,
    },
    appliedRules: [],
  });
});

// Resting energy: 600 + 1000 - 200 - 161 = 1239 kcal.
test.each([
  ['sedentary', 1487],
  ['light', 1704],
  ['moderate', 1920],
  ['active', 2137],
  ['very_active', 2354],
])('a woman with %s activity maintains her weight on %i kcal', (activity, expected) => {
  const woman = { sex: 'female', age: 40, heightCm: 160, weightKg: 60, activity, goal: 'maintain' };
  expect(calculateTargets(woman).targets.calorieGoal).toBe(expected);
});

test.each([
  ['maintain', 2711],
  ['gain', 3011],
  ['muscle', 2961],
])('the %s goal gives %i kcal', (goal, expected) => {
  expect(calculateTargets({ ...MAN, goal }).targets.calorieGoal).toBe(expected);
});

test('the muscle goal gives 1.6 g of protein per kg', () => {
  expect(calculateTargets({ ...MAN, goal: 'muscle' }).targets.proteinG).toBe(128);
});

test('a result under 1200 kcal is raised to the floor and reported', () => {
  const woman = {
    sex: 'female',
    age: 60,
    heightCm: 150,
    weightKg: 50,
    activity: 'sedentary',
    goal: 'lose',
  };
  expect(calculateTargets(woman)).toMatchObject({
    targets: { calorieGoal: 1200 },
    appliedRules: ['calorieFloor'],
  });
});

test('a minor gets no deficit', () => {
  // (800 + 1093.75 - 85 + 5) × 1.55 = 2811.3
  expect(calculateTargets({ ...MAN, age: 17 })).toMatchObject({
    targets: { calorieGoal: 2811 },
    appliedRules: ['minor'],
  });
});

test('an underweight adult gets no deficit', () => {
  // (550 + 1093.75 - 150 + 5) × 1.55 = 2323.1
  expect(calculateTargets({ ...MAN, weightKg: 55 })).toMatchObject({
    targets: { calorieGoal: 2323 },
    appliedRules: ['underweight'],
  });
});

test('the default water goal stops at 5000 ml', () => {
  expect(calculateTargets({ ...MAN, weightKg: 200 }).targets.waterGoalMl).toBe(5000);
});

test('every valid profile gives targets that can be stored', () => {
  const inputs = fc.record({
    sex: fc.constantFrom('male', 'female'),
    age: fc.integer({ min: 13, max: 100 }),
    heightCm: fc.double({ min: 100, max: 250, noNaN: true }),
    weightKg: fc.double({ min: 25, max: 300, noNaN: true }),
    activity: fc.constantFrom('sedentary', 'light', 'moderate', 'active', 'very_active'),
    goal: fc.constantFrom('lose', 'maintain', 'gain', 'muscle'),
  });
  fc.assert(
    fc.property(inputs, value => targetsSchema.safeParse(calculateTargets(value).targets).success),
    { numRuns: 1000 },
  );
});
