/** Spellings of one sound. `C` stands for "ch", which must stay distinct from "c" read as "k". */
const SOUNDS: Record<string, string> = {
  tch: 'C',
  cch: 'C',
  chh: 'C',
  ch: 'C',
  sh: 's',
  zh: 'l',
  ph: 'f',
  kh: 'k',
  gh: 'g',
  jh: 'j',
  th: 't',
  dh: 'd',
  bh: 'b',
  wh: 'v',
  ce: 'se',
  ci: 'si',
  cy: 'si',
  ee: 'i',
  oo: 'u',
  au: 'o',
  ou: 'o',
  c: 'k',
  q: 'k',
  x: 'ks',
  z: 'j',
  w: 'v',
  y: 'i',
};
const SOUND_PATTERN = new RegExp(Object.keys(SOUNDS).join('|'), 'g');

/** Consonants that regional spellings exchange, as in idli/itli, vada/bada and dosa/thosai. */
const CONSONANT_CLASSES: Record<string, string> = { g: 'k', d: 't', b: 'p', v: 'p', f: 'p' };

/**
 * Maps the transliterations of a normalised `word` to one key: "biriyani" and "biryani", "daal"
 * and "dhal", or "sabzi" and "sabjee" each share theirs.
 */
export function getPhoneticKey(word: string): string {
  return word
    .replace(/([ae])h$|(e)y$|(o)w(?![aeiou])/, '$1$2$3')
    .replace(SOUND_PATTERN, spelling => SOUNDS[spelling] ?? spelling)
    .replace(/(\D)\1+/g, '$1');
}

/** Reduces a phonetic `key` to its consonant classes. */
export function getConsonantKey(key: string): string {
  return key.replace(/[aeiouhgdbvf]/g, letter => CONSONANT_CLASSES[letter] ?? '');
}
