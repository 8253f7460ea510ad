import { getYear } from '@katori/core/body/age';
import {
  convertFromKg,
  convertFromMl,
  convertToCm,
  convertToFeetAndInches,
  convertToKg,
  convertToMl,
} from '@katori/core/body/units';
import { roundNumber } from '@katori/core/numbers/roundNumber';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { type NumberRange, RANGES } from '@katori/core/schemas/limits';
import type { DisplayUnits } from '@katori/core/schemas/profile.schemas';
import { z } from 'zod';
import { getVolumeUnitLabel } from './measurement.helper';
import { createNumberFieldSchema, createOptionalNumberFieldSchema } from './numberField.helper';

// Each schema reads text in the display unit and outputs the metric value that is stored.

interface HeightText {
  cm: string;
  feet: string;
  inches: string;
}

/** Rounds inwards to one decimal, so that every accepted value is within the range in kg. */
export function getWeightRange(unit: DisplayUnits['weight']): NumberRange {
  return {
    min: Math.ceil(convertFromKg(RANGES.weightKg.min, unit) * 10) / 10,
    max: Math.floor(convertFromKg(RANGES.weightKg.max, unit) * 10) / 10,
  };
}

export function getWeightText(kg: number, unit: DisplayUnits['weight']): string {
  return String(roundNumber(convertFromKg(kg, unit), 1));
}

export function createWeightSchema(unit: DisplayUnits['weight']): z.ZodType<number, string> {
  return createNumberFieldSchema({ label: 'Weight', range: getWeightRange(unit), unit }).transform(
    weight => convertToKg(weight, unit),
  );
}

export function getVolumeText(ml: number, unit: DisplayUnits['volume']): string {
  // Two decimals of a fluid ounce convert back to the same whole millilitre.
  return String(roundNumber(convertFromMl(ml, unit), 2));
}

export function createVolumeSchema(
  label: string,
  rangeMl: NumberRange,
  unit: DisplayUnits['volume'],
): z.ZodType<number, string> {
  const range = {
    min: Number(getVolumeText(rangeMl.min, unit)),
    max: Number(getVolumeText(rangeMl.max, unit)),
  };
  return createNumberFieldSchema({ label, range, unit: getVolumeUnitLabel(unit) }).transform(
    volume => convertToMl(volume, unit),
  );
}

export function getHeightText(cm: number): HeightText {
  const { feet, inches } = convertToFeetAndInches(cm);
  return { cm: String(roundNumber(cm, 1)), feet: String(feet), inches: String(inches) };
}

export function createHeightSchema(unit: DisplayUnits['height']): z.ZodType<number, HeightText> {
  if (unit === 'cm') {
    const cm = createNumberFieldSchema({ label: 'Height', range: RANGES.heightCm, unit });
    return z.object({ cm, feet: z.string(), inches: z.string() }).transform(height => height.cm);
  }
  return z
    .object({
      cm: z.string(),
      feet: createNumberFieldSchema({ label: 'Feet', range: { min: 3, max: 8 }, isInteger: true }),
      inches: createOptionalNumberFieldSchema({ label: 'Inches', range: { min: 0, max: 11.9 } }),
    })
    .transform(({ feet, inches }) => convertToCm({ feet, inches: inches ?? 0 }))
    .refine(cm => cm >= RANGES.heightCm.min && cm <= RANGES.heightCm.max, {
      path: ['feet'],
      message: 'Height must be between 3 ft 4 in and 8 ft 2 in.',
    });
}

export function getBirthYearRange(today: LocalDate): NumberRange {
  return { min: getYear(today) - RANGES.age.max, max: getYear(today) - RANGES.age.min };
}

export function createBirthYearSchema(today: LocalDate): z.ZodType<number, string> {
  const unit = `(age ${RANGES.age.min} to ${RANGES.age.max})`;
  return createNumberFieldSchema({
    label: 'Birth year',
    range: getBirthYearRange(today),
    unit,
    isInteger: true,
  });
}
