import { getAllFoods, getFood } from '@katori/core/foods/foodTable';
import { parseMeal } from '@katori/core/parser/parseMeal';
import { WORDS_BY_EMOJI } from '@katori/core/parser/vocabulary/emoji';
import { getFoodIndex } from '@katori/core/search/foodIndex';
import { describe, expect, test } from 'vitest';
import { describeItems, parseFoodIds, parseOnlyItem } from './parserHelpers';

describe('names', () => {
  test('every name in the table parses to its own food', () => {
    const misread = getAllFoods().filter(({ id, name }) => parseFoodIds(name).join() !== id);
    expect(misread.map(({ name }) => name)).toEqual([]);
  });

  test.each([
    ['  PALAK   Paneer ', 'palak_paneer'],
    ['panner butter masla', 'paneer_butter_masala'],
    ['chiken biriyani', 'biryani'],
    ['smaosa', 'samosa'],
    ['gulabjamun', 'gulab_jamun'],
    ['water melon', 'watermelon'],
    ['spinach parathas', 'palak_paratha'],
    ['aloo ke parathe', 'aloo_paratha'],
    ['पालक पनीर', 'palak_paneer'],
    ['ಇಡ್ಲಿ', 'idli'],
    ['shimla mirch aloo', 'aloo_shimla_mirch'],
    ['kaccha paneer', 'paneer'],
    ['naan bread', 'naan'],
    ['curd (dahi)', 'curd'],
  ])('"%s" is confidently %s', (text, foodId) => {
    const item = parseOnlyItem(text);
    expect(item.foodId).toBe(foodId);
    expect(item.confidence).toBeGreaterThanOrEqual(0.5);
  });

  test('every food emoji gives a food', () => {
    expect([...WORDS_BY_EMOJI.keys()].filter(emoji => parseFoodIds(emoji).length !== 1)).toEqual(
      [],
    );
  });

  test('repeated emoji are counted', () => {
    expect(describeItems('🥚🥚🥚')).toEqual(['3 piece boiled_egg']);
  });

  test('an emoji beside a named food adds nothing', () => {
    expect(parseFoodIds('chai ☕')).toEqual(['chai']);
  });

  test("an item's span covers the words of its name", () => {
    expect(parseOnlyItem('had 2 masala dosas today').span).toEqual({ start: 6, end: 18 });
  });
});

describe('dishes and lists', () => {
  test.each([
    ['1 bowl rajma chawal', ['1 bowl rajma_chawal']],
    ['rajma 1 bowl chawal 1 plate', ['1 bowl rajma', '1 plate rice']],
    ['1 plate idli sambar', ['1 plate idli_sambar']],
    ['4 idli sambar', ['4 piece idli', '1 katori sambar']],
    ['2 aloo and 1 gobi paratha', ['2 piece aloo_paratha', '1 piece gobi_paratha']],
    ['gobhi ke teen parathe', ['3 piece gobi_paratha']],
    ['2 roti and a half bowl of dal', ['2 piece roti', '0.5 bowl dal']],
    ['2 scoops optimum nutrition gold standard whey', ['2 scoop whey_protein']],
    ['4 thin rotis', ['4 piece roti']],
    ['2 samosa for 30 rs', ['2 piece samosa']],
    ['omelette of 3 eggs', ['3 piece omelette']],
  ])('"%s" gives %j', (text, expected) => {
    expect(describeItems(text)).toEqual(expected);
  });

  test.each([
    ['roti bhindi salad', ['roti', 'bhindi_masala', 'salad']],
    ['roti dal sabzi', ['roti', 'dal', 'mixed_veg']],
    ['pav bhaji with 4 pav', ['bhaji_for_pav', 'pav']],
    ['kiwi raita', ['raita']],
    ['sabzi (bhindi)', ['bhindi_masala']],
    ['khichdi with ghee', ['khichdi', 'ghee']],
    ['tea with milk and sugar', ['chai']],
    ['tea with 2 tsp sugar', ['chai_without_sugar', 'sugar']],
    ['salad with cucumber and tomato', ['salad']],
    ['thali with 3 roti, dal and curd', ['roti', 'dal', 'curd']],
  ])('"%s" counts each food once', (text, expected) => {
    expect(parseFoodIds(text)).toEqual(expected);
  });
});

describe('negation', () => {
  test.each([
    'no rice, 2 roti',
    '2 roti without rice',
    "didn't eat rice, had 2 roti",
    '2 roti, not the rice',
    '2 roti instead of rice',
    'chawal nahi khaye, 2 roti',
    'chawal ki jagah 2 roti',
  ])('"%s" excludes the rice', text => {
    expect(parseMeal(text)).toMatchObject({
      items: [{ foodId: 'roti', qty: 2 }],
      excludedFoodIds: ['rice'],
    });
  });

  test.each([
    'tea without sugar',
    'bina chini ki chai',
    'chini ke bina chai',
    'sugar-free chai',
    'chai, no sugar',
  ])('"%s" is the unsweetened food', text => {
    expect(parseFoodIds(text)).toEqual(['chai_without_sugar']);
  });

  test('a sweet without sugar is flagged, because the table has no such version', () => {
    expect(parseOnlyItem('jalebi without sugar').confidence).toBeLessThan(0.5);
  });

  test('a negation of something else excludes no food', () => {
    expect(parseFoodIds("wasn't hungry, did not sleep, had an apple")).toEqual(['apple']);
  });
});

describe('variants', () => {
  test.each([
    ['100 g rice', 'rice'],
    ['100 g raw rice', 'raw_rice'],
    ['rice 100 g uncooked', 'raw_rice'],
    ['palak paneer at a restaurant', 'restaurant_palak_paneer'],
    ['200 g chicken', 'boiled_chicken'],
    ['machli 150g', 'steamed_fish'],
    ['100 g mutton', 'cooked_mutton'],
    ['200 g raw chicken', 'raw_chicken'],
    ['200 g chicken curry', 'chicken_curry'],
    ['1 katori chicken (150 g)', 'chicken_curry'],
    ['homemade palak paneer', 'palak_paneer'],
  ])('"%s" is %s', (text, foodId) => {
    expect(parseFoodIds(text)).toEqual([foodId]);
  });

  test('"less oil" lowers the fat', () => {
    expect(parseOnlyItem('bhindi with less oil').fatG).toBeLessThan(parseOnlyItem('bhindi').fatG);
  });

  test('the other state of a food is its first alternative', () => {
    expect(parseOnlyItem('100 g rice').alternatives[0]).toMatchObject({
      foodId: 'raw_rice',
      grams: 100,
    });
  });

  test('the curry is the first alternative to weighed meat', () => {
    expect(parseOnlyItem('200 g chicken').alternatives[0].foodId).toBe('chicken_curry');
  });

  test('ingredients are raw', () => {
    expect(describeItems('1 cup rice, 2 onions, 2 aloo', { mode: 'ingredients' })).toEqual([
      '1 cup raw_rice',
      '2 piece onion',
      '2 piece potato',
    ]);
  });

  test('an ingredient that is called cooked stays cooked', () => {
    expect(parseFoodIds('2 cups cooked rice', { mode: 'ingredients' })).toEqual(['rice']);
  });
});

describe('unknown words', () => {
  test.each([
    ['paneer zorbani', 'paneer'],
    ['zorbani dosa', 'breakfast'],
    ['zucchini halwa', 'sweet'],
  ])('"%s" resembles a %s dish and is flagged', (text, category) => {
    const item = parseOnlyItem(text);
    expect(getFood(item.foodId).category).toBe(category);
    expect(item.confidence).toBeLessThan(0.5);
  });

  test.each([
    'aloo tikka',
    'kaju biryani',
    'paneer tikka kebab',
    'soya tikka',
    'jain biryani',
    'mushroom rogan josh',
  ])('"%s" never resembles a meat dish', text => {
    expect(getFood(parseOnlyItem(text).foodId).diet).toBe('veg');
  });

  test('an unknown food is reported as typed, with its amount', () => {
    expect(parseMeal('2 roti and 1 bowl Zibzab')).toMatchObject({
      items: [{ foodId: 'roti' }],
      unmatched: ['1 bowl Zibzab'],
    });
  });

  test('a word in an unsupported script is reported', () => {
    expect(parseMeal('2 roti, 寿司').unmatched).toEqual(['寿司']);
  });

  test.each([
    'Today for lunch I just had 2 hot rotis at the office',
    'I went for a walk today',
    'maine aaj subah 2 roti khayi',
  ])('the filler of "%s" is not reported', text => {
    expect(parseMeal(text).unmatched).toEqual([]);
  });

  test.each([
    '',
    '...',
    '42',
    'good morning',
    'we have a strong union in our state',
    'I paid the price in the park',
    'the date of the meeting is not fixed',
    'constructor __proto__',
  ])('"%s" gives no items', text => {
    expect(parseFoodIds(text)).toEqual([]);
  });
});

describe("the user's own foods", () => {
  function createIndex(name) {
    return getFoodIndex([
      { ...getFood('dal'), id: 'own', name, aliases: [], category: 'user', variantIds: {} },
    ]);
  }

  test.each([
    "Mummy's dal",
    'My morning shake',
    'Protein lassi 200ml',
    'Oats and seeds mix',
    'नानी का अचार',
    'Dal',
  ])('"%s" is found by its name', name => {
    expect(describeItems(`2 katori ${name}`, { index: createIndex(name) })).toEqual([
      '2 katori own',
    ]);
  });

  test('are found without their brand and pack size', () => {
    const index = createIndex('ON Gold Standard whey 2 kg');
    expect(describeItems('2 katori gold standard whey', { index })).toEqual(['2 katori own']);
  });

  test('are the first alternative to a table food that shares their name', () => {
    const index = createIndex('ON Gold Standard whey');
    expect(parseOnlyItem('1 scoop whey', { index }).alternatives[0].foodId).toBe('own');
  });

  test('named like a filler word are found only where that word stands alone', () => {
    const options = { index: createIndex('Lunch') };
    expect(parseFoodIds('lunch, 2 roti for lunch', options)).toEqual(['own', 'roti']);
  });

  test('do not reach the shared index', () => {
    createIndex('Zibzab');
    expect(parseFoodIds('zibzab')).toEqual([]);
  });
});
