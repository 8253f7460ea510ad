import { parseNumber } from '@katori/core/numbers/parseNumber';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['70.5', 70.5],
  ['70,5', 70.5],
  ['७०.५', 70.5],
  ['৭০', 70],
  ['௭௦', 70],
  [' 72 ', 72],
  ['72.', 72],
  ['.5', 0.5],
  ['0,250', 0.25],
  ['1,200', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1,20,000', 120000],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '.', '7..5', '1e2', '-5', '0x10', '1,2,3', '7 5', 'Infinity'])(
  'refuses "%s"',
  text => {
    expect(parseNumber(text)).toBeUndefined();
  },
);

test('reads back every number in Indian grouping', () => {
  fc.assert(fc.property(fc.nat(), value => parseNumber(value.toLocaleString('en-IN')) === value));
});

test('never returns a value that is not finite', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0159.,- e५') });
  fc.assert(
    fc.property(texts, text => Number.isFinite(parseNumber(text) ?? 0)),
    { numRuns: 2000 },
  );
});
