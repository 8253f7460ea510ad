import { getFood } from '@katori/core/foods/foodTable';
import { expect, test } from 'vitest';
import { MINIMAL_CONTEXT } from '../../tools/evaluation/coach/evaluationDiary';
import { askCoach, getReply } from './askCoach';

function getUnitKcal(foodId: string) {
  const { per100g, portions } = getFood(foodId);
  return (per100g.kcal * portions[0].grams) / 100;
}

test('a fact is scaled to the stated weight', () => {
  const expectedGrams = Math.round(getFood('paneer').per100g.proteinG! * 3);
  expect(askCoach('protein in 300g paneer')).toContain(
    `300 g paneer has about ${expectedGrams} g protein`,
  );
});

test('several foods are added up', () => {
  const expectedKcal = Math.round(2 * getUnitKcal('roti') + getUnitKcal('dal'));
  expect(askCoach('2 roti aur ek katori dal me kitni calorie')).toContain(
    `about ${expectedKcal} kcal`,
  );
});

test('a weighed staple is stated as cooked', () => {
  expect(askCoach('calories in 100 g rice')).toMatch(/^100 g cooked rice/);
});

test.each(['calories in zorblax', 'protein in a glorp cutlet'])(
  'an unknown food gets no number: %s',
  question => {
    expect(askCoach(question)).not.toMatch(/\d/);
  },
);

test('an unknown food beside a known one is named as not counted', () => {
  expect(askCoach('calories in 2 roti and 1 zorblax')).toMatch(/zorblax.*not counted/);
});

test('the amount that yields a nutrient is computed from the table', () => {
  const expectedGrams = Math.round(3000 / getFood('tofu').per100g.proteinG!);
  expect(askCoach('How much tofu gives 30 g protein?')).toContain(`${expectedGrams} g of tofu`);
});

test('a food fits when it is within the remaining calories', () => {
  const expectedKcal = 871 - Math.round(getUnitKcal('samosa'));
  expect(askCoach('Can I have a samosa now?')).toMatch(
    new RegExp(`^Yes.*leaves ${expectedKcal} kcal`),
  );
});

test('a food does not fit when it exceeds the remaining calories', () => {
  const today = { ...MINIMAL_CONTEXT.today, kcal: 2150 };
  expect(askCoach('Can I have a samosa now?', { today })).toMatch(/^It does not fit/);
});

test('a comparison puts both foods on one basis', () => {
  expect(askCoach('apple vs banana')).toMatch(/100 g apple.*100 g banana/s);
});

test('similar foods are called similar', () => {
  expect(askCoach('ghee or butter?')).toContain('little difference');
});

test('a deep-fried food is judged as occasional', () => {
  expect(askCoach('Is kachori healthy?')).toMatch(/^Kachori is best kept occasional/);
});

test('a dish with dairy is not vegan', () => {
  expect(askCoach('Is kadhi vegan?')).toMatch(/^Kadhi is not vegan.*dairy/);
});

test('"it" refers to the food of the previous question', () => {
  const previousQuestions = ['calories in 2 idli'];
  expect(askCoach('how much protein is in it', { previousQuestions })).toMatch(
    /^2 idli .* g protein/,
  );
});

test('a food fact can be logged in the stated amount', () => {
  expect(getReply('calories in 4 idli').suggestions).toMatchObject([
    { items: [{ foodId: 'idli', qty: 4 }] },
  ]);
});

test('a comparison of three foods does not hide the one that differs', () => {
  expect(askCoach('paneer vs tofu vs soya chunks')).not.toContain('little difference');
});

test('two packaged snacks are compared per 100 g', () => {
  expect(askCoach('protein bar vs chikki')).toMatch(/100 g protein bar.*100 g chikki/s);
});
