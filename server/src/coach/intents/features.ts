import { stemmer } from 'stemmer';
import { findKeywordMatches } from '../guidance/keywordMatches';
import { findMatchingKeys } from '../language/patterns';
import type { Question } from '../language/question.types';
import { isVocabularyWord } from '../language/spelling';
import { listBigrams, listCharacterGrams } from '../logisticModel';
import { TAG_PATTERNS } from '../suggestions/mealTemplates';

/** Words that play the same part in a question share one token. */
const WORD_CLASSES: [RegExp, string][] = [
  [/^[\d.]+$/, '_number'],
  [/^(calorie|protein|carb|fat|fiber|sugar|sodium|salt|water|macro|nutrition)$/, '_nutrient'],
  [/^(iron|calcium|zinc|magnesium|potassium|vitamin|cholesterol|caffeine)$/, '_nutrient'],
  [/^(yesterday|kal|weekend|(mon|tues|wednes|thurs|fri|satur|sun)day)$/, '_day'],
  [/^(breakfast|lunch|dinner|snack)$/, '_meal'],
  [
    /^(g|ml|(katori|bowl|plate|cup|piece|slice|scoop|spoon|serving)s?|glass(es)?|tbsp|tsp)$/,
    '_unit',
  ],
  [/^(vegetarian|nonveg|vegan|jain)$/, '_diet'],
  [/^(diabetes|thyroid|pcos|bp|acidity|constipation|uric|liver)$/, '_condition'],
];

/** Tokens that are paired with every other token, because Hindi word order is free. */
const ANCHOR_TOKENS = ['_food', '_nutrient'];

const NUTRITION_PATTERN =
  /\b(eat|ate|drink|food|diet|meal|breakfast|lunch|dinner|snack|munch|hungry|calorie|protein|carb|fat|fiber|macro|weight\w*|healthy|workout|_excluded)\b/;

export function isAboutNutrition({ maskedGloss }: Question): boolean {
  return NUTRITION_PATTERN.test(maskedGloss);
}

/** Counts the words that neither the glossary nor any guidance question uses. */
export function countForeignWords({ maskedGloss }: Question): number {
  return maskedGloss.split(' ').filter(word => /^[a-z]/.test(word) && !isVocabularyWord(word))
    .length;
}

function getToken(word: string): string {
  return WORD_CLASSES.find(([pattern]) => pattern.test(word))?.[1] ?? stemmer(word);
}

/** Returns the distinct features of `question` for the intent classifier. */
export function extractFeatures(question: Question): string[] {
  const words = question.maskedGloss.split(' ');
  const tokens = words.map(getToken);
  const anchorPairs = ANCHOR_TOKENS.filter(anchor => tokens.includes(anchor)).flatMap(anchor =>
    tokens.map(token => `${anchor}&${token}`),
  );
  const foodCount = Math.min(question.foods.length, 2);
  const slotPattern = [question.nutrients, question.periods, question.mealTypes]
    .map(slot => Math.min(slot.length, 1))
    .join('');
  const [keywordMatch] = findKeywordMatches(question);
  const foreignWordCount = countForeignWords(question);
  const hasNutritionWord = isAboutNutrition(question);

  return [
    ...new Set([
      ...words.filter(word => !/^\d/.test(word)).map(stemmer),
      ...tokens,
      ...listBigrams(tokens),
      ...anchorPairs,
      ...tokens.flatMap(listCharacterGrams),
      `@foods=${foodCount}`,
      `@mealTag=${findMatchingKeys(TAG_PATTERNS, question.gloss).length > 0}`,
      `@domain=${Math.min(foreignWordCount, 3)},${hasNutritionWord},${foodCount > 0},${keywordMatch !== undefined}`,
      `@topical=${hasNutritionWord || foodCount > 0 || keywordMatch !== undefined}`,
      `@slots=${foodCount}${slotPattern}`,
      `@periods=${Math.min(question.periods.length, 2)}`,
      `@keywords=${keywordMatch?.groupCount ?? 0},${keywordMatch?.isAboutFood ?? false}`,
    ]),
  ];
}
