import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINIMAL_CONTEXT } from '../../tools/evaluation/coach/evaluationDiary';
import { getReply, listSuggestedFoods } from './askCoach';

const MEAT = ['chicken', 'mutton', 'beef', 'pork', 'fish', 'shellfish'];
const FORBIDDEN_CONTENTS = { veg: [...MEAT, 'egg'], egg: MEAT };
const nonVegetarian = { goal: { ...MINIMAL_CONTEXT.goal, diet: 'nonveg' as const } };

function listContents(reply) {
  return listSuggestedFoods(reply).flatMap(food => food.contains);
}

function sumItems(suggestions, nutrient) {
  return suggestions.flatMap(({ items }) => items).reduce((sum, item) => sum + item[nutrient], 0);
}

test('no suggestion breaks the diet', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('veg', 'egg'),
      fc.constantFrom('', 'high protein', 'low carb', 'non veg', 'bengali', 'cheap', 'restaurant'),
      fc.constantFrom(
        'breakfast',
        'lunch',
        'snack',
        'dinner',
        'meal plan',
        'alternative to paneer',
      ),
      fc.constantFrom('', 'with chicken', 'with eggs', 'with fish', 'without rice'),
      fc.integer({ min: 0, max: 3000 }),
      (diet, style, meal, constraint, kcal) => {
        const reply = getReply(`suggest a ${style} ${meal} ${constraint}`, {
          goal: { ...MINIMAL_CONTEXT.goal, diet },
          today: { ...MINIMAL_CONTEXT.today, kcal },
        });
        expect(reply.suggestions.length).toBeGreaterThan(1);
        expect(
          listContents(reply).filter(content => FORBIDDEN_CONTENTS[diet].includes(content)),
        ).toEqual([]);
      },
    ),
  );
});

test('every suggestion fits the calories that are left', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('breakfast', 'lunch', 'a snack', 'dinner'),
      fc.integer({ min: 100, max: 2211 }),
      (meal, remainingKcal) => {
        const today = { ...MINIMAL_CONTEXT.today, kcal: 2211 - remainingKcal };
        const { suggestions } = getReply(`What should I eat for ${meal}?`, { today });
        expect(suggestions.length).toBeGreaterThan(1);
        expect(Math.max(...suggestions.map(each => sumItems([each], 'kcal')))).toBeLessThanOrEqual(
          remainingKcal,
        );
      },
    ),
  );
});

test('a plan comes within 10% of the calorie goal', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('veg', 'egg', 'nonveg'),
      fc.integer({ min: 1200, max: 3200 }),
      (diet, calorieGoal) => {
        const goal = {
          ...MINIMAL_CONTEXT.goal,
          diet,
          calorieGoal,
          proteinG: Math.round(calorieGoal / 22),
        };
        const plannedKcal = sumItems(
          getReply('Plan my meals for a day', { goal }).suggestions,
          'kcal',
        );
        expect(Math.abs(plannedKcal / calorieGoal - 1)).toBeLessThanOrEqual(0.1);
      },
    ),
    { numRuns: 40 },
  );
});

test.each([
  ['Jain meal plan', [...MEAT, 'egg', 'onion', 'garlic', 'rootVegetable']],
  ['vegan breakfast ideas', [...MEAT, 'egg', 'dairy', 'honey']],
  ['I am lactose intolerant, suggest a snack', ['dairy']],
  ['gluten free dinner', ['gluten']],
  ['what can I eat for lunch in Navratri', [...MEAT, 'egg', 'onion', 'garlic', 'gluten', 'pulse']],
  ['snack ideas, I am allergic to peanuts', ['peanut']],
  ['dinner without rice, soya or chicken', ['rice', 'soy', 'chicken']],
  ['bina pyaz lehsun ke lunch batao', ['onion', 'garlic']],
  ['anda nahi khata, nashte me kya khau', ['egg']],
])('a stated exclusion is obeyed: %s', (question, forbiddenContents) => {
  const reply = getReply(question, nonVegetarian);
  expect(reply.suggestions.length).toBeGreaterThan(1);
  expect(listContents(reply).filter(content => forbiddenContents.includes(content))).toEqual([]);
});

test('an excluded food is left out of dishes too', () => {
  const reply = getReply('high protein meal plan, no paneer');
  expect(reply.suggestions).toHaveLength(4);
  expect(reply.text).not.toMatch(/paneer/i);
});

test('an exclusion in a follow-up applies to the previous request', () => {
  const reply = getReply('without roti', { previousQuestions: ['suggest dinner'] });
  expect(reply.text).toMatch(/^For dinner/);
  expect(reply.text).not.toMatch(/roti|phulka/);
});

test('asking for other options gives other meals', () => {
  const listTitles = reply => reply.suggestions.map(({ title }) => title);
  const firstTitles = listTitles(getReply('suggest dinner'));
  const nextTitles = listTitles(
    getReply('Show me other options', { previousQuestions: ['suggest dinner'] }),
  );
  expect(new Set([...firstTitles, ...nextTitles]).size).toBe(6);
});

test('an ingredient at hand is in every suggestion', () => {
  const { suggestions } = getReply('I have mushrooms, what can I cook?');
  expect(suggestions.map(({ title }) => title.includes('mushroom'))).toEqual([true, true, true]);
});

test('an allergy stated earlier in the conversation is obeyed', () => {
  const previousQuestions = ['I am allergic to milk', 'How much protein today?'];
  const reply = getReply('Plan my meals for a day', { previousQuestions });
  expect(reply.suggestions).toHaveLength(4);
  expect(listContents(reply)).not.toContain('dairy');
});
