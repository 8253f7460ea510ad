/** Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam digits. */
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
/** Every Indic block has its zero at a code point that ends in hexadecimal 6. */
const INDIC_ZERO_OFFSET = 6;
/** Arabic-Indic, Urdu and full-width digits, whose zeros end in hexadecimal 0. */
const ALIGNED_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Replaces the digits of other scripts in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(INDIC_DIGIT, digit => String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET))
    .replace(ALIGNED_DIGIT, digit => String(digit.charCodeAt(0) % 16));
}
