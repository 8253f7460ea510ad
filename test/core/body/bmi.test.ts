import { calculateBmi, classifyBmi } from '@katori/core/body/bmi';
import { expect, test } from 'vitest';

test('72 kg at 170 cm is a BMI of 24.9', () => {
  expect(calculateBmi(72, 170)).toBe(24.9);
});

test('a BMI of 22.96 is classified as the displayed 23.0', () => {
  expect(classifyBmi(calculateBmi(91.84, 200))).toBe('over');
});

test.each([
  [18.4, 'under'],
  [18.5, 'normal'],
  [22.9, 'normal'],
  [23, 'over'],
  [24.9, 'over'],
  [25, 'obese'],
])('a BMI of %d is %s', (bmi, expected) => {
  expect(classifyBmi(bmi)).toBe(expected);
});
