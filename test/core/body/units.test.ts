import {
  convertFromKg,
  convertToCm,
  convertToFeetAndInches,
  convertToKg,
  convertToMl,
} from '@katori/core/body/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('233 lb is 105.69 kg', () => {
  expect(convertToKg(233, 'lb')).toBeCloseTo(105.69, 2);
});

test('233 lb survives a round trip', () => {
  expect(convertFromKg(convertToKg(233, 'lb'), 'lb')).toBeCloseTo(233, 9);
});

test('5 ft 7 in is 170.18 cm', () => {
  expect(convertToCm({ feet: 5, inches: 7 })).toBeCloseTo(170.18, 9);
});

test('every height in feet and inches survives a round trip', () => {
  const heights = fc.record({
    feet: fc.integer({ min: 3, max: 8 }),
    inches: fc.integer({ min: 0, max: 11 }),
  });
  fc.assert(
    fc.property(heights, height => {
      expect(convertToFeetAndInches(convertToCm(height))).toEqual(height);
    }),
  );
});

test('a height just under 6 ft is not displayed as 5 ft 12 in', () => {
  expect(convertToFeetAndInches(182.7)).toEqual({ feet: 6, inches: 0 });
});

test('8 fl oz is 237 ml', () => {
  expect(convertToMl(8, 'floz')).toBe(237);
});
