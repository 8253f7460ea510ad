import { normalizeText, splitWords } from '@katori/core/search/normalizeText';
import { getPhoneticKey } from '@katori/core/search/phoneticKey';
import { getSingular } from '@katori/core/search/wordForms';
import { expect, test } from 'vitest';

test.each([
  ['Sautéed', 'sauteed'],
  ['ＤＡＬ', 'dal'],
  ['ro\u200bti', 'roti'],
  ['२ राजमा', '2 rajma'],
  ['पनीर', 'panir'],
  ['ভাত', 'bhat'],
  ['ದೋಸೆ', 'dose'],
  ['అన్నం', 'annam'],
])('"%s" is normalised to "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('both encodings of a letter with a nukta give the same text', () => {
  expect(normalizeText('सब्\u095bी')).toBe(normalizeText('सब्\u091c\u093cी'));
});

test('words are split at punctuation and digits, but not at apostrophes', () => {
  expect(splitWords('McDonald’s 7up/Parle-G')).toEqual(['mcdonalds', '7', 'up', 'parle', 'g']);
});

test.each([
  ['biryani', 'biriyani'],
  ['daal', 'dhal'],
  ['sabzi', 'sabjee'],
  ['chole', 'chholey'],
  ['idli', 'iddly'],
])('"%s" and "%s" share a phonetic key', (first, second) => {
  expect(getPhoneticKey(first)).toBe(getPhoneticKey(second));
});

test('"ch" and "k" stay distinct in phonetic keys', () => {
  expect(getPhoneticKey('chola')).not.toBe(getPhoneticKey('cola'));
});

test.each([
  ['rotis', 'roti'],
  ['idlies', 'idli'],
  ['tomatoes', 'tomato'],
  ['sandwiches', 'sandwich'],
  ['strawberries', 'strawberry'],
  ['cookies', 'cookie'],
  ['glass', 'glass'],
  ['fries', 'fries'],
])('the singular of "%s" is "%s"', (word, expected) => {
  expect(getSingular(word)).toBe(expected);
});
