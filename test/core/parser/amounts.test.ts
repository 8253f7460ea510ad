import { parseMeal } from '@katori/core/parser/parseMeal';
import { describe, expect, test } from 'vitest';
import { describeItems, parseOnlyItem } from './parserHelpers';

describe('counts', () => {
  test.each([
    ['3 roti', 3],
    ['3roti', 3],
    ['roti 3', 3],
    ['roti x3', 3],
    ['roti - 3 nos', 3],
    ['roti (3)', 3],
    ['a roti', 1],
    ['1.5 roti', 1.5],
    ['1,5 roti', 1.5],
    ['1 1/2 roti', 1.5],
    ['1½ roti', 1.5],
    ['half a roti', 0.5],
    ['three and a half rotis', 3.5],
    ['half a dozen rotis', 6],
    ['3-4 roti', 3.5],
    ['3 to 5 roti', 4],
    ['do teen roti', 2.5],
    ['३ रोटी', 3],
    ['৩ roti', 3],
    ['तीन रोटी', 3],
    ['aadhi roti', 0.5],
    ['dedh roti', 1.5],
    ['dhai roti', 2.5],
    ['saade teen roti', 3.5],
    ['paune do roti', 1.75],
    ['moonu chapathi', 3],
    ['nalugu chapati', 4],
    ['tinte ruti', 3],
    ['tran rotli', 3],
    ['1 roti, then 2 more', 3],
    ['2 roti, sorry 3', 3],
  ])('"%s" is %d rotis', (text, qty) => {
    expect(parseOnlyItem(text)).toMatchObject({ foodId: 'roti', qty, unit: 'piece' });
  });

  test('a count above 20 becomes one weighed portion', () => {
    const oneAlmondGrams = parseOnlyItem('1 almond').grams;
    expect(parseOnlyItem('25 almonds')).toMatchObject({
      qty: 1,
      unit: 'portion',
      grams: expect.closeTo(25 * oneAlmondGrams),
    });
  });

  test('the count of an egg dish is its number of eggs', () => {
    expect(parseOnlyItem('3 egg omelette').grams).toBe(3 * parseOnlyItem('1 egg omelette').grams);
  });

  test('a food without an amount is marked as such', () => {
    expect(parseMeal('dal and 2 roti').items.map(item => item.hasStatedAmount)).toEqual([
      false,
      true,
    ]);
  });
});

describe('units', () => {
  test.each([
    ['200g paneer', 200],
    ['paneer 200 gms', 200],
    ['0,2 kg paneer', 200],
    ['two hundred and fifty grams of paneer', 250],
    ['two fifty grams paneer', 250],
    ['dhai sau gram paneer', 250],
    ['aadha kilo paneer', 500],
    ['2 x 100g paneer', 200],
    ['paneer, about 120 g', 120],
    ['3 idlis of 50 g each', 150],
    ['2 rotis (70 g)', 70],
    ['1,000 ml water', 1000],
  ])('"%s" weighs %d g', (text, grams) => {
    expect(parseOnlyItem(text).grams).toBeCloseTo(grams);
  });

  test.each([
    ['a bowl of dal', '1 bowl dal'],
    ['dal 2 katoris', '2 katori dal'],
    ['ek vati dal', '1 katori dal'],
    ['a cup and a half of milk', '1.5 cup milk'],
    ['1 spoon ghee', '1 tsp ghee'],
    ['1 bada chammach ghee', '1 tbsp ghee'],
    ['2 glss milk', '2 glass milk'],
    ['tea twice', '2 cup chai'],
  ])('"%s" is %s', (text, expected) => {
    expect(describeItems(text)).toEqual([expected]);
  });

  test('a size word scales the weight and keeps the quantity', () => {
    expect(parseOnlyItem('2 small bowls of dal')).toMatchObject({
      qty: 2,
      grams: expect.closeTo(0.7 * parseOnlyItem('2 bowls of dal').grams),
    });
  });

  test("a katori has the user's own size", () => {
    const defaultGrams = parseOnlyItem('1 katori dal').grams;
    expect(parseOnlyItem('1 katori dal', { portionSizes: { katoriMl: 300 } }).grams).toBe(
      2 * defaultGrams,
    );
  });

  test('a unit without a weight in the table flags the item', () => {
    expect(parseOnlyItem('a bottle of roti').confidence).toBeLessThan(0.5);
  });
});

describe('assignment to foods', () => {
  test.each([
    '3 roti 1 bowl dal 100g curd',
    'roti 3 dal 1 bowl curd 100g',
    '3 roti dal 1 bowl curd 100g',
    'roti: 3\ndal: 1 bowl\ncurd: 100 g',
    '1. 3 roti\n2. a bowl of dal\n3. curd (100 g)',
  ])('%j gives each food its own amount', text => {
    expect(describeItems(text)).toEqual(['3 piece roti', '1 bowl dal', '100 g curd']);
  });

  test('a list keeps its order when its last food has no amount', () => {
    expect(describeItems('dal 3 katori rice 2 katori papad')).toEqual([
      '3 katori dal',
      '2 katori rice',
      '1 piece papad',
    ]);
  });

  test('"each" applies to every food of the sentence', () => {
    expect(describeItems('dal and curd, 2 bowls each')).toEqual(['2 bowl dal', '2 bowl curd']);
  });

  test.each([
    'a samosa at 4',
    'at 4 samosa',
    '4 pm samosa',
    '4:30 samosa',
    'shaam 4 baje samosa',
    'around 4 I had samosa',
    'Rs 15 samosa',
    'samosa for ₹15',
    'samosa with 3 friends',
    'Meal 2: samosa',
    '12/01/2027 samosa',
  ])('the number in "%s" is no quantity', text => {
    expect(describeItems(text)).toEqual(['1 piece samosa']);
  });
});

describe('limits', () => {
  test.each([
    ['5 kg rice', '5 kg rice (more than 3000 g)'],
    ['999 samosas', '999 samosas (more than 3000 g)'],
    ['0 roti', '0 roti (the amount is zero)'],
    ['1/0 roti', '1/0 roti (the number is unclear)'],
    ['7..5 roti', '7..5 roti (the number is unclear)'],
    ['1e2 g rice', '1e2 g rice (the number is unclear)'],
  ])('"%s" is reported with its cause', (text, expected) => {
    expect(parseMeal(text)).toMatchObject({ items: [], unmatched: [expected] });
  });

  test('3000 g is within the limit', () => {
    expect(parseOnlyItem('3 kg rice').grams).toBe(3000);
  });

  test('foods after the fiftieth are reported', () => {
    const { items, unmatched } = parseMeal(`${'roti, '.repeat(50)}2 idli`);
    expect(items).toHaveLength(50);
    expect(unmatched).toEqual(['2 idli (more than 50 items)']);
  });
});
