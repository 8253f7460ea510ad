import { findWeightTargetOffer } from '@katori/core/targets/weightTargetOffer';
import { expect, test } from 'vitest';

function findOfferAt(weightKg, targets) {
  const inputs = {
    sex: 'male',
    age: 30,
    heightCm: 175,
    weightKg,
    activity: 'moderate',
    goal: 'lose',
  };
  const weights = [
    { date: '2027-01-01', kg: 80 },
    { date: '2027-02-01', kg: weightKg },
  ];
  return findWeightTargetOffer(inputs, { date: '2027-01-01', ...targets }, weights);
}

test('a loss of 4 kg offers a goal that is 62 kcal lower', () => {
  expect(findOfferAt(76, { calorieGoal: 2211, edited: false }).calorieGoal).toBe(2149);
});

test('a daily fluctuation offers nothing', () => {
  expect(findOfferAt(80.6, { calorieGoal: 2211, edited: false })).toBeUndefined();
});

test('edited targets get no offer while the weight is unchanged', () => {
  expect(findOfferAt(80, { calorieGoal: 1900, edited: true })).toBeUndefined();
});

test('edited targets get an offer after a weight change', () => {
  expect(findOfferAt(76, { calorieGoal: 1900, edited: true }).calorieGoal).toBe(2149);
});
