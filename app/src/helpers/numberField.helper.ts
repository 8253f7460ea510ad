import { parseNumber } from '@katori/core/numbers/parseNumber';
import type { NumberRange } from '@katori/core/schemas/limits';
import { z } from 'zod';

interface NumberFieldRules {
  label: string;
  range: NumberRange;
  unit?: string;
  isInteger?: boolean;
}

function findNumberError(
  text: string,
  { label, range, unit, isInteger }: NumberFieldRules,
): string | undefined {
  const rangeMessage = `${label} must be between ${range.min} and ${range.max}${unit ? ` ${unit}` : ''}.`;
  if (text.trim() === '') {
    return rangeMessage;
  }
  const value = parseNumber(text);
  if (value === undefined) {
    return `“${text.trim()}” is not a number we can read. ${rangeMessage}`;
  }
  if (value < range.min || value > range.max) {
    return rangeMessage;
  }
  return isInteger && !Number.isInteger(value) ? `${label} must be a whole number.` : undefined;
}

/** Parses the text of a required number field, with error messages worded for users. */
export function createNumberFieldSchema(rules: NumberFieldRules): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const message = findNumberError(text, rules);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
    return parseNumber(text) ?? z.NEVER;
  });
}

/** Like `createNumberFieldSchema`, but blank text gives `null`. */
export function createOptionalNumberFieldSchema(
  rules: NumberFieldRules,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(createNumberFieldSchema(rules).nullable());
}
