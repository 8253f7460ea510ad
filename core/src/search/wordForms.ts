import { createWordSet } from './wordList';

/** Words whose singular names something else: "fries" are not a "fry". */
const INVARIANT_WORDS = createWordSet('fries, greens, lays, sweets, meals, rawas, chaas, chhaas');

const ENGLISH_PLURALS: [RegExp, string][] = [
  [/(lea|loa|hal)ves$/, '$1f'],
  [/(err|rr|str|nd|tt|av)ies$/, '$1y'],
  [/(ook|own|ooth|gg|nk|lor|^p)ies$/, '$1ie'],
  [/(i|o|ch|sh|ss|x)es$/, '$1'],
  [/([^s])s$/, '$1'],
];

/** Hindi, Marathi, Telugu, Tamil, Kannada and Malayalam plural, genitive and conjunctive endings. */
const INDIC_INFLECTIONS: [RegExp, string][] = [
  [/i?yaa?n?$|iyon$/, 'i'],
  [/ey?$/, 'a'],
  [/(lu|galu|kal|gal|um|yum|vum)$/, ''],
  [/^(.{4,}?)y?(a|i)ch[aie]$/, '$1$2'],
];

/** Returns the singular of a normalised English `word`, or `word` itself. */
export function getSingular(word: string): string {
  if (word.length < 4 || !word.endsWith('s') || INVARIANT_WORDS.has(word)) {
    return word;
  }
  const rule = ENGLISH_PLURALS.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}

/** Returns what `word` could be an inflection of, such as "roti" for "rotiyan". */
export function getIndicStems(word: string): string[] {
  return INDIC_INFLECTIONS.filter(([pattern]) => pattern.test(word))
    .map(rule => word.replace(...rule))
    .filter(stem => stem.length >= 3);
}
