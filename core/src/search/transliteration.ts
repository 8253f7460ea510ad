/*
 * The Unicode blocks of Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and
 * Malayalam share one layout, so the tables below are indexed by the offset within a block.
 */
const BLOCK_SIZE = 0x80;
const FIRST_CODE_POINT = 0x900;
const LAST_CODE_POINT = 0xd7f;
/** Scripts before Odia do not pronounce the inherent vowel at the end of a word. */
const ODIA_CODE_POINT = 0xb00;
const TELUGU_CODE_POINT = 0xc00;

const ANUSVARA_OFFSET = 0x02;
const NUKTA_OFFSET = 0x3c;
const VIRAMA_OFFSET = 0x4d;

function createTable(firstOffset: number, letters: string): Map<number, string> {
  return new Map(letters.split(' ').map((letter, index) => [firstOffset + index, letter]));
}

const VOWELS = createTable(0x05, 'a aa i ee u oo ri li e e e ai o o o au');
const VOWEL_SIGNS = createTable(0x3e, 'a i i u u ri ri e e e ai o o o au');
const CONSONANTS = createTable(
  0x15,
  'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l zh v sh sh s h',
);
/** Letters that only one script has: Bengali khanda ta, Gurmukhi tippi and rra, Malayalam chillus. */
const SCRIPT_LETTERS = new Map([
  ...createTable(0x9ce, 't'),
  ...createTable(0xa5c, 'r'),
  ...createTable(0xa70, 'n'),
  ...createTable(0xd7a, 'n n r l l k'),
]);

/** Marks an inherent vowel until `deleteSilentVowels` decides whether it is pronounced. */
const INHERENT_VOWEL = 'A';

/** Read as "m" at the end of a word and before p, b or m, and otherwise as "n". */
const SOUTHERN_ANUSVARA = 'M';

/** Applies Hindi schwa deletion: राजमा is "rajma", not "rajama". */
function deleteSilentVowels(word: string): string {
  return word
    .replace(/([aeiouA].*)A$/, '$1')
    .replace(/([aeiouA][^aeiouA]h?)A(?=[^aeiouA]h?[aeiouA])/g, '$1');
}

function getSignLetter(codePoint: number): string {
  const offset = codePoint % BLOCK_SIZE;
  if (offset <= ANUSVARA_OFFSET) {
    return codePoint >= TELUGU_CODE_POINT ? SOUTHERN_ANUSVARA : 'n';
  }
  return SCRIPT_LETTERS.get(codePoint) ?? VOWELS.get(offset) ?? '';
}

/** Converts a word in an Indic script to the informal Latin spelling that people type. */
export function transliterateWord(word: string): string {
  let latin = '';
  for (const character of word) {
    const codePoint = character.charCodeAt(0);
    const offset = codePoint % BLOCK_SIZE;
    if (codePoint < FIRST_CODE_POINT || codePoint > LAST_CODE_POINT || offset === NUKTA_OFFSET) {
      continue;
    }
    const consonant = CONSONANTS.get(offset);
    if (consonant) {
      latin += consonant + INHERENT_VOWEL;
    } else if (offset === VIRAMA_OFFSET || VOWEL_SIGNS.has(offset)) {
      const stem = latin.endsWith(INHERENT_VOWEL) ? latin.slice(0, -1) : latin;
      latin = stem + (VOWEL_SIGNS.get(offset) ?? '');
    } else {
      latin += getSignLetter(codePoint);
    }
  }
  return (
    word.charCodeAt(0) < ODIA_CODE_POINT
      ? deleteSilentVowels(latin)
      : latin.replace(/M(?=[^pbm])/g, 'n')
  ).toLowerCase();
}
