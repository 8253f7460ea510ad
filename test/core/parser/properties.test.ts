import { getAllFoods } from '@katori/core/foods/foodTable';
import { parseMeal } from '@katori/core/parser/parseMeal';
import { FILLER_WORDS } from '@katori/core/parser/vocabulary/fillerWords';
import { FUNCTION_WORDS } from '@katori/core/parser/vocabulary/functionWords';
import { NUMBER_WORDS } from '@katori/core/parser/vocabulary/numberWords';
import { UNIT_WORDS } from '@katori/core/parser/vocabulary/unitWords';
import { detectedItemSchema } from '@katori/core/schemas/analysis.schemas';
import { splitList } from '@katori/core/search/wordList';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeItems } from './parserHelpers';

const parsedItemSchema = detectedItemSchema.omit({ id: true, edited: true });

const keywords = [FILLER_WORDS, FUNCTION_WORDS, NUMBER_WORDS, UNIT_WORDS].map(entries =>
  fc.constantFrom(...entries.flatMap(([, phrases]) => splitList(phrases).slice(0, 4))),
);
const fragments = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...getAllFoods().map(({ name }) => name)) },
  ...keywords,
  fc.constantFrom(...',.:-/()\n½🥚&%'),
  fc.nat(400).map(String),
  fc.double().map(String),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const wordSalad = fc.array(fragments, { maxLength: 25, size: 'max' }).map(parts => parts.join(' '));

const weighedFoods = fc.uniqueArray(
  fc.record({
    name: fc.constantFrom('dal', 'rice', 'paneer', 'curd', 'poha', 'rajma', 'upma'),
    grams: fc.integer({ min: 1, max: 3000 }),
  }),
  { minLength: 1, selector: ({ name }) => name },
);

test('any text gives only items that pass their schema', () => {
  fc.assert(
    fc.property(fc.oneof(wordSalad, fc.string({ unit: 'binary' })), text => {
      parseMeal(text).items.forEach(item => parsedItemSchema.parse(item));
    }),
    { numRuns: 1000 },
  );
});

test('weights reach their foods in either order and with any separator', () => {
  fc.assert(
    fc.property(
      weighedFoods,
      fc.boolean(),
      fc.constantFrom(' ', ', ', ' and ', '\n', ' + '),
      (foods, isWeightFirst, separator) => {
        const phrases = foods.map(({ name, grams }) =>
          isWeightFirst ? `${grams}g ${name}` : `${name} ${grams} gm`,
        );
        expect(describeItems(phrases.join(separator))).toEqual(
          foods.map(({ name, grams }) => `${grams} g ${name}`),
        );
      },
    ),
  );
});

test('an unknown entry of a list is reported and changes no other item', () => {
  fc.assert(
    fc.property(
      weighedFoods,
      fc.nat(7),
      fc.stringMatching(/^zq[bxj]{3,8}$/),
      (foods, position, unknownWord) => {
        const phrases = foods.map(({ name, grams }) => `${grams} g ${name}`);
        const text = phrases.toSpliced(position, 0, unknownWord).join(', ');
        expect(parseMeal(text).unmatched).toEqual([unknownWord]);
        expect(describeItems(text)).toEqual(phrases);
      },
    ),
  );
});

test.each(['1 ', '9', 'a ', 'no ', 'chicken ', 'thali with ', '(', '½', 'र', '🥚', '\n', 'zq '])(
  'text of the maximum length made of %j is parsed',
  fragment => {
    const { items } = parseMeal(`${fragment.repeat(2000).slice(0, 1995)} roti`);
    expect(items.every(item => parsedItemSchema.safeParse(item).success)).toBe(true);
  },
);
