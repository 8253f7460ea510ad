import { findArpabet } from './dictionary';

/*
 * A pronunciation is a string with one character per phoneme. It ignores the distinctions that
 * Indian English and the transliteration of dish names do not keep, such as v/w and t/th.
 */

/** Height and backness, each from 0 to 1. `x` is a schwa, `Y` is "ai" and `W` is "au". */
const VOWELS: Record<string, [number, number]> = {
  i: [1, 0],
  e: [0.55, 0.1],
  A: [0.15, 0.25],
  Y: [0.4, 0.25],
  x: [0.45, 0.5],
  a: [0.1, 0.6],
  W: [0.3, 0.8],
  o: [0.5, 1],
  u: [1, 0.9],
};

/** Each row is a manner of articulation, from the lips backwards. */
const CONSONANT_MANNERS = ['pbtdkg', 'Cj', 'fsSzh', 'mn', 'vlry'];
const CONSONANT_PLACES = ['pbfvm', 'tdszlrn', 'CjSy', 'kgh'];
const VOICED_CONSONANTS = 'bdgjzmnvlry';
const WEAK_CONSONANTS = 'hryvl';

export const PHONEMES = [...Object.keys(VOWELS), ...CONSONANT_MANNERS.join('')];

/** Edit costs in nats. */
const EDIT_COSTS = {
  vowel: 0.6,
  vowelDistance: 2,
  consonant: 1,
  manner: 1.3,
  place: 1.5,
  voicing: 0.8,
  vowelForWeakConsonant: 2.8,
  vowelForConsonant: 8,
  insertion: { vowel: 2.5, weak: 1.8, consonant: 3.5 },
  deletion: { vowel: 2.5, weak: 2.5, consonant: 3.5 },
};

const ARPABET_PHONEMES: Record<string, string> = {
  AH0: 'x',
  AE: 'A',
  AO: 'o',
  AW: 'W',
  AY: 'Y',
  ER: 'xr',
  OY: 'oi',
  CH: 'C',
  SH: 'S',
  ZH: 'j',
  W: 'v',
};

const SPELLED_PHONEMES: Record<string, string> = {
  chh: 'C',
  ch: 'C',
  sh: 'S',
  zh: 'l',
  ph: 'f',
  ee: 'i',
  oo: 'u',
  ai: 'Y',
  au: 'W',
  ou: 'W',
  c: 'k',
  q: 'k',
  x: 'ks',
  w: 'v',
};

function convertArpabet(symbol: string): string {
  return (
    ARPABET_PHONEMES[symbol] ??
    ARPABET_PHONEMES[symbol.replace(/\d/, '')] ??
    symbol.charAt(0).toLowerCase()
  );
}

/** Reads `word` as a transliteration of an Indian word. */
function pronounceSpelling(word: string): string {
  return word
    .replace(/([bdgjkt])h|'/g, '$1')
    .replace(/([^aeiou])e?y$/, '$1i')
    .replace(
      /chh|[cszp]h|ee|oo|ai|[ao]u|[cqxw]/g,
      spelling => SPELLED_PHONEMES[spelling] ?? spelling,
    )
    .replace(/(.)\1+/g, '$1');
}

export function getPronunciation(word: string): string {
  if (word === 'ml') {
    return 'emel';
  }
  return (
    findArpabet(word)
      ?.match(/[A-Z]+\d?/g)
      ?.map(convertArpabet)
      .join('') ?? pronounceSpelling(word)
  );
}

function areInSameGroup(groups: string[], first: string, second: string): boolean {
  return groups.some(group => group.includes(first) && group.includes(second));
}

function getSubstitutionCost(spoken: string, heard: string): number {
  const [spokenVowel, heardVowel] = [VOWELS[spoken], VOWELS[heard]];
  if (spoken === heard) {
    return 0;
  }
  if (spokenVowel && heardVowel) {
    const distance = Math.hypot(spokenVowel[0] - heardVowel[0], spokenVowel[1] - heardVowel[1]);
    return EDIT_COSTS.vowel + EDIT_COSTS.vowelDistance * distance;
  }
  if (spokenVowel ?? heardVowel) {
    const isWeak = WEAK_CONSONANTS.includes(spokenVowel ? heard : spoken);
    return isWeak ? EDIT_COSTS.vowelForWeakConsonant : EDIT_COSTS.vowelForConsonant;
  }
  return (
    EDIT_COSTS.consonant +
    (areInSameGroup(CONSONANT_MANNERS, spoken, heard) ? 0 : EDIT_COSTS.manner) +
    (areInSameGroup(CONSONANT_PLACES, spoken, heard) ? 0 : EDIT_COSTS.place) +
    (VOICED_CONSONANTS.includes(spoken) === VOICED_CONSONANTS.includes(heard)
      ? 0
      : EDIT_COSTS.voicing)
  );
}

const substitutionCostsByHeard = new Map<string, number[]>();

/** Returns the cost of hearing each of PHONEMES as `heard`. */
export function getSubstitutionCosts(heard: string): number[] {
  const costs =
    substitutionCostsByHeard.get(heard) ??
    PHONEMES.map(spoken => getSubstitutionCost(spoken, heard));
  substitutionCostsByHeard.set(heard, costs);
  return costs;
}

/** The cost of hearing a `phoneme` that was not spoken, or of missing one that was. */
export function getGapCost(edit: 'insertion' | 'deletion', phoneme: string): number {
  if (VOWELS[phoneme]) {
    return EDIT_COSTS[edit].vowel;
  }
  return WEAK_CONSONANTS.includes(phoneme) ? EDIT_COSTS[edit].weak : EDIT_COSTS[edit].consonant;
}
