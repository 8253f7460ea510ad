import { createWeeklyReview } from '@katori/core/targets/weeklyReview';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const getDate = dayIndex => `2027-01-${String(dayIndex + 1).padStart(2, '0')}`;

/** Four weeks with a constant intake and a linear weight change. The formula predicts 2711 kcal. */
function createInputs({ kcal = 2000, weeklyChangeKg = -0.5, calorieGoal = 2211, body = {} } = {}) {
  return {
    today: getDate(28),
    inputs: {
      sex: 'male',
      age: 30,
      heightCm: 175,
      weightKg: 80,
      activity: 'moderate',
      goal: 'lose',
      ...body,
    },
    currentTargets: { date: getDate(0), calorieGoal, proteinG: 150, waterGoalMl: 3000 },
    weights: [0, 1, 2, 3, 4].map(week => ({
      date: getDate(week * 7),
      kg: 82 + week * weeklyChangeKg,
    })),
    summaries: Array.from({ length: 28 }, (_, index) => ({ date: getDate(index), kcal })),
  };
}

test('losing 0.5 kg a week on 2000 kcal means an expenditure of 2550 kcal', () => {
  expect(createWeeklyReview(createInputs()).expenditureKcal).toBe(2550);
});

test('the offer applies the deficit to the estimate', () => {
  expect(createWeeklyReview(createInputs()).offer.targets.calorieGoal).toBe(2050);
});

test('the offer keeps the protein and water targets', () => {
  expect(createWeeklyReview(createInputs()).offer.targets).toMatchObject({
    proteinG: 150,
    waterGoalMl: 3000,
  });
});

test('one offer lowers the goal by at most 200 kcal', () => {
  expect(createWeeklyReview(createInputs({ weeklyChangeKg: 0 })).offer.targets.calorieGoal).toBe(
    2011,
  );
});

test('a goal that matches the estimate gets no offer', () => {
  expect(createWeeklyReview(createInputs({ calorieGoal: 2040 }))).toMatchObject({
    status: 'ready',
    offer: undefined,
  });
});

test('targets set within the last week get no offer', () => {
  const inputs = createInputs();
  inputs.currentTargets.date = getDate(22);
  expect(createWeeklyReview(inputs)).toMatchObject({ status: 'ready', offer: undefined });
});

test('a partly logged day does not lower the mean intake', () => {
  const inputs = createInputs();
  inputs.summaries[3].kcal = 300;
  expect(createWeeklyReview(inputs).intakeKcal).toBe(2000);
});

test('two weigh-ins are too little data', () => {
  const inputs = createInputs();
  inputs.weights.splice(1, 3);
  expect(createWeeklyReview(inputs)).toEqual({
    status: 'insufficientData',
    loggedDayCount: 28,
    weighInCount: 2,
  });
});

test('logging every other day is too little data', () => {
  const inputs = createInputs();
  inputs.summaries = inputs.summaries.filter((_, index) => index % 2 === 0);
  expect(createWeeklyReview(inputs).status).toBe('insufficientData');
});

test('a mistyped weight gives no estimate', () => {
  const inputs = createInputs();
  inputs.weights[4].kg = 60;
  expect(createWeeklyReview(inputs).status).toBe('implausible');
});

test('a minor who under-logs is not offered less than maintenance', () => {
  const inputs = createInputs({ weeklyChangeKg: 0, calorieGoal: 2811, body: { age: 17 } });
  expect(createWeeklyReview(inputs)).toMatchObject({ status: 'ready', offer: undefined });
});

test('no offer is under 1200 kcal', () => {
  const body = { sex: 'female', age: 60, heightCm: 150, weightKg: 55, activity: 'sedentary' };
  fc.assert(
    fc.property(
      fc.integer({ min: 900, max: 1500 }),
      fc.integer({ min: 1280, max: 1600 }),
      (kcal, calorieGoal) => {
        const { offer } = createWeeklyReview(
          createInputs({ kcal, calorieGoal, weeklyChangeKg: 0, body }),
        );
        expect(offer.targets.calorieGoal).toBeGreaterThanOrEqual(1200);
      },
    ),
  );
});
