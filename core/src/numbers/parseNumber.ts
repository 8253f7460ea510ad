import { normalizeDigits } from './digits';

/** Thousands in Western (1,200,000) or Indian (12,00,000) grouping, by comma or space. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([,\s]\d{2,3})*[,\s]\d{3}(\.\d+)?$/;
const DECIMAL_NUMBER = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a non-negative number as typed into a field. A comma before exactly three digits groups
 * thousands; any other comma is a decimal separator. Returns `undefined` for any other `text`,
 * including signs and exponents.
 */
export function parseNumber(text: string): number | undefined {
  const normalizedText = normalizeDigits(text).trim();
  const ungroupedText = GROUPED_NUMBER.test(normalizedText)
    ? normalizedText.replace(/[,\s]/g, '')
    : normalizedText;
  const value = Number(ungroupedText.replace(',', '.'));
  return DECIMAL_NUMBER.test(ungroupedText) && Number.isFinite(value) ? value : undefined;
}
