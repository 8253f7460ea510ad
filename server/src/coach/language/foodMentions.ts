import { getFood } from '@katori/core/foods/foodTable';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { TextSpan } from '@katori/core/parser/parser.types';
import type { PortionSizes } from '@katori/core/schemas/profile.schemas';
import { normalizeText } from '@katori/core/search/normalizeText';
import { createWordSet } from '@katori/core/search/wordList';
import { joinWords } from './glossText';
import type { FoodMention, Term } from './question.types';
import {
  correctSpelling,
  isCommonEnglishWord,
  isEnglishWord,
  isFoodWord,
  isVocabularyWord,
} from './spelling';
import { tokenizeText } from './tokenizeText';

const MAX_FOOD_COUNT = 10;

/** Known words that the meal parser needs in order to read an amount. */
const AMOUNT_WORDS = createWordSet(
  `a, an, of, and, with, aur, ka, ki, ke, one, two, three, four, five, six, seven, eight, nine,
  ten, twelve, fifteen, twenty, thirty, forty, fifty, hundred, half, quarter, dozen, couple, ek, do,
  teen, tin, char, chaar, paanch, panch, das, aadha, adha, aadhi, small, medium, large, big, full,
  g, gm, gms, gram, grams, kg, kilo, ml, l, litre, liter, oz, ounce, ounces, pound, piece, pieces,
  slice, slices, katori, bowl, bowls, plate, plates, cup, cups, glass, glasses, tbsp, tsp, spoon,
  spoons, tablespoon, tablespoons, teaspoon, teaspoons, ladle, handful, scoop, scoops, packet, pack,
  bottle, peg, pegs, pint, serving, servings, raw, cooked, dry, uncooked, kacha, kaccha, restaurant`,
);

/** Words that name a food in a meal log but a nutrient, a meal or nothing in a question. */
const NON_FOOD_PATTERN =
  /^((water|protein|fat|salt|sugar|snack|meal|food|drink|breakfast|lunch|dinner|diet|vegetarian|nonveg|tiffin|energy|indian|south|north|healthy|hot|cold|light|high|low|free|vrat|weight|mass|\d+|a|and|with|in|of|me|i|do|what|eat|should|good|day|kal|my|is|for|not|no|without|more|less|left)( |$))*$/;
const SWEETENER_PATTERN = /\b(jaggery|honey)\b/;
const SUGAR_AS_FOOD_PATTERN = /\bin sugar\b|\bsugar (in|me) how much\b/;

export function isOverlapping(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

function isQuestionWord(word: string): boolean {
  return isCommonEnglishWord(word) || isVocabularyWord(correctSpelling(word));
}

function isAmountWord(word: string): boolean {
  return !/\p{L}/u.test(word) || AMOUNT_WORDS.has(normalizeText(word));
}

/**
 * Replaces the words that belong to no food or amount with commas, keeping all offsets, because
 * the meal parser's fuzzy matching would read some of them as foods.
 */
function removeQuestionWords(text: string): string {
  let mealText = text;
  for (const { text: word, start, end } of tokenizeText(text)) {
    if (!isAmountWord(word) && !isFoodWord(word) && isQuestionWord(word)) {
      mealText = mealText.slice(0, start) + ','.padEnd(end - start) + mealText.slice(end);
    }
  }
  return mealText;
}

function isFoodMention({ gloss, item }: FoodMention, questionGloss: string): boolean {
  if (gloss === 'sugar') {
    return (
      item.hasStatedAmount ||
      SWEETENER_PATTERN.test(questionGloss) ||
      SUGAR_AS_FOOD_PATTERN.test(questionGloss)
    );
  }
  return !NON_FOOD_PATTERN.test(gloss);
}

/** True when the parser matched only by reading ordinary English words as misspelt foods. */
function isFalseMatch(phrase: string): boolean {
  return tokenizeText(phrase).every(({ text }) => isEnglishWord(text) && !isFoodWord(text));
}

interface FoundFoods {
  mentions: FoodMention[];
  unknownPhrases: string[];
}

/** Finds the foods in `text`, whose glossed terms are `terms`. */
export function findFoods(
  text: string,
  terms: readonly Term[],
  portionSizes?: PortionSizes,
): FoundFoods {
  const questionGloss = joinWords(terms);
  const { items, unmatched } = parseMeal(removeQuestionWords(text), { portionSizes });
  const mentions = items
    .filter(({ span }) => !isFalseMatch(text.slice(span.start, span.end)))
    .map(item => ({
      item,
      food: getFood(item.foodId),
      gloss: joinWords(terms.filter(term => isOverlapping(term, item.span))),
    }))
    .filter(mention => isFoodMention(mention, questionGloss));
  const unknownPhrases = unmatched.filter(phrase =>
    tokenizeText(phrase).some(({ text: word }) => !isQuestionWord(word) && !isAmountWord(word)),
  );
  return {
    mentions: mentions.slice(0, MAX_FOOD_COUNT),
    unknownPhrases: [
      ...unknownPhrases,
      ...mentions.slice(MAX_FOOD_COUNT).map(({ gloss }) => gloss),
    ],
  };
}
