import { getAllFoods } from '@katori/core/foods/foodTable';
import { splitWords } from '@katori/core/search/normalizeText';
import { splitList } from '@katori/core/search/wordList';
import { PROPER_NAMES } from './properNames';

/** The parts of a spoken meal: "I had | two | bowls of | dal | and | rice | for lunch". */
export const PHRASE_CLASSES = [
  'opening',
  'number',
  'unit',
  'food',
  'connector',
  'occasion',
  'properName',
] as const;
export type PhraseClass = (typeof PHRASE_CLASSES)[number];

export interface SpokenPhrase {
  phraseClass: PhraseClass;
  words: string[];
  /** The relative frequency within the class. */
  weight: number;
}

const COMMON_WEIGHT = 30;
const RARE_WEIGHT = 4;
/** Indexed by a food's popularity. */
const FOOD_WEIGHTS = [0, 1, 5, 25];
const ALIAS_DECAY = 1.6;
const PLURAL_SHARE = 0.5;

function listUnitForms(units: string): string {
  const forms = splitList(units).flatMap(unit => [
    unit,
    `${unit}${unit.endsWith('s') ? 'es' : 's'}`,
  ]);
  return forms.flatMap(form => [form, `${form} of`]).join(',');
}

const GRAMMAR_PHRASES: [PhraseClass, number, string][] = [
  ['opening', COMMON_WEIGHT, 'i had, i ate'],
  ['opening', RARE_WEIGHT, 'had, ate, i drank, i have, i just had, i am having, we had, no'],
  ['number', COMMON_WEIGHT, 'a, one, two, three, four, half'],
  [
    'number',
    RARE_WEIGHT,
    `an, some, a little, a few, five, six, seven, eight, ten, twelve, twenty, fifty, half a, one and a half,
     hundred, one hundred, two hundred, a small, a large, a big, one small, one large, ek, teen, aadha`,
  ],
  [
    'number',
    2,
    `nine, eleven, fifteen, twenty five, thirty, forty, sixty, seventy, eighty, ninety, quarter, one fifty,
     two fifty, one hundred and fifty, two hundred and fifty, three hundred, four hundred, five hundred`,
  ],
  ['unit', COMMON_WEIGHT, listUnitForms('bowl, plate, cup, glass, piece, katori')],
  [
    'unit',
    RARE_WEIGHT,
    listUnitForms(
      'slice, spoon, tablespoon, teaspoon, scoop, packet, handful, bottle, gram, milliliter, liter',
    ),
  ],
  ['unit', RARE_WEIGHT, 'ml, ml of'],
  ['connector', COMMON_WEIGHT, 'and, with'],
  [
    'connector',
    1,
    'without, no, with no, but no, only, just, then, and then, along with, plus, with extra',
  ],
  ['occasion', COMMON_WEIGHT, 'for breakfast, for lunch, for dinner'],
  [
    'occasion',
    RARE_WEIGHT,
    'today, in the morning, in the evening, at night, after lunch, after dinner, as a snack',
  ],
  ['properName', COMMON_WEIGHT, PROPER_NAMES],
];

/** Moonshine writes Latin letters only, so names in other scripts are left out. */
function listFoodPhrases(): SpokenPhrase[] {
  return getAllFoods().flatMap(food =>
    [food.name, ...food.aliases]
      .filter(name => /^[a-z][^\d]*$/i.test(name))
      .flatMap((name, position): SpokenPhrase[] => {
        // Aliases are listed from the most to the least used.
        const share = Math.max(1, position) ** -ALIAS_DECAY;
        const weight = (FOOD_WEIGHTS[food.popularity] ?? 1) * share;
        const singular: SpokenPhrase = { phraseClass: 'food', words: splitWords(name), weight };
        const hasPlural = food.portions[0].unit === 'piece' && /[a-df-rt-z]$/.test(name);
        return hasPlural
          ? [
              singular,
              { ...singular, words: splitWords(`${name}s`), weight: weight * PLURAL_SHARE },
            ]
          : [singular];
      }),
  );
}

export function listSpokenPhrases(): SpokenPhrase[] {
  const grammarPhrases = GRAMMAR_PHRASES.flatMap(([phraseClass, weight, phrases]) =>
    splitList(phrases).map(phrase => ({ phraseClass, weight, words: phrase.split(' ') })),
  );
  return [...grammarPhrases, ...listFoodPhrases()];
}
