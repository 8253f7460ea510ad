import { createDiaryCsv } from '@katori/core/export/diaryCsv';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { buildItem, buildMealRow } from '../../server/support/rows';

const EMPTY_DIARY = { meals: [], waterLogs: [], weightLogs: [] };

function createCsvForName(name: string) {
  const meal = buildMealRow({ items: [buildItem({ name })] }).data;
  return createDiaryCsv({ ...EMPTY_DIARY, meals: [meal] });
}

function getFoodCell(name: string) {
  const options = { header: true, delimiter: ',', newline: '\r\n' } as const;
  return Papa.parse<{ Food: string }>(createCsvForName(name), options).data[0]!.Food;
}

it('writes a byte order mark and the header for an empty diary', () => {
  expect(createDiaryCsv(EMPTY_DIARY)).toBe(
    '\uFEFFDate,Time,Entry,Food,Quantity,Unit,Amount (g),Energy (kcal),Protein (g),Carbs (g),' +
      'Fat (g),Fiber (g),Sugar (g),Sodium (mg),Water (ml),Body weight (kg)\r\n',
  );
});

it('rounds nutrients and leaves unknown ones empty', () => {
  const amount = { name: 'दाल, तड़का', qty: 1.5, unit: 'katori', grams: 225, kcal: 270.04 };
  const nutrients = {
    proteinG: 12.26,
    carbsG: 36,
    fatG: 0,
    fiberG: 7,
    sugarG: null,
    sodiumMg: 9.6,
  };
  const eatenAt = new Date('2026-03-10T13:05').toISOString();
  const meal = buildMealRow({ eatenAt, items: [buildItem({ ...amount, ...nutrients })] }).data;

  const lines = createDiaryCsv({ ...EMPTY_DIARY, meals: [meal] }).split('\r\n');

  expect(lines[1]).toBe('2026-03-10,13:05,lunch,"दाल, तड़का",1.5,katori,225,270,12.3,36,0,7,,10,,');
});

it("sorts by date and totals each day's water", () => {
  const csv = createDiaryCsv({
    meals: [],
    waterLogs: [
      { date: '2026-03-11', ml: 250 },
      { date: '2026-03-09', ml: 300 },
      { date: '2026-03-11', ml: 500 },
    ],
    weightLogs: [{ date: '2026-03-10', kg: 70.5 }],
  });

  expect(csv.split('\r\n').slice(1, -1)).toEqual([
    '2026-03-09,,water,,,,,,,,,,,,300,',
    '2026-03-10,,weight,,,,,,,,,,,,,70.5',
    '2026-03-11,,water,,,,,,,,,,,,750,',
  ]);
});

it.each(['=1+1', '+91 thali', '-2+3', '@SUM(A1)', ' =1+1', '＝1+1', '=1+1\nsecond line'])(
  'makes the name %j text instead of a formula',
  name => expect(getFoodCell(name)).toBe(`'${name}`),
);

it('starts no cell with a formula sign when semicolons separate the cells', () => {
  const characterArbitrary = fc.constantFrom(...'=+-@;" \n\ta1');
  fc.assert(
    fc.property(fc.string({ unit: characterArbitrary, minLength: 1 }), name => {
      for (const cell of createCsvForName(name).split(/[;\n]/)) {
        expect(cell).not.toMatch(/^[\s"]*[=+\-@]/);
      }
    }),
  );
});

it('keeps any other name unchanged', () => {
  const characterArbitrary = fc.constantFrom(...'रोटी",; \n🍛a');
  fc.assert(
    fc.property(fc.string({ unit: characterArbitrary }), suffix => {
      expect(getFoodCell(`घी${suffix}`)).toBe(`घी${suffix}`);
    }),
  );
});
