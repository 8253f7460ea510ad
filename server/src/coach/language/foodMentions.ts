import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { findFood, getFood } from '@katori/core/foods/foodTable';
import { CONFIDENCE } from '@katori/core/parser/confidence';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParsedItem, TextSpan } from '@katori/core/parser/parser.types';
import type { PortionSizes } from '@katori/core/schemas/profile.schemas';
import { getFoodIndex, getNameKey, getNameWords } from '@katori/core/search/foodIndex';
import { normalizeText } from '@katori/core/search/normalizeText';
import { createWordSet } from '@katori/core/search/wordList';
import { glossText, joinWords } from './glossText';
import type { FoodMention, Term } from './question.types';
import {
  correctSpelling,
  isCommonEnglishWord,
  isEnglishWord,
  isFoodWord,
  isVocabularyWord,
} from './spelling';
import { isDevanagari, tokenizeText } from './tokenizeText';

export const MAX_FOOD_COUNT = 10;
const PLAIN_FOOD_IDS = new Map([
  ['chicken', 'boiled_chicken'],
  ['fish', 'steamed_fish'],
]);
const NAME_LENGTHS = [1, 2, 3, 4];
const MIN_MISSPELT_FOOD_LENGTH = 5;

/** Known words that the meal parser needs in order to read an amount. */
const AMOUNT_WORDS = createWordSet(
  `a, an, of, and, with, aur, ka, ki, ke, one, two, three, four, five, six, seven, eight, nine,
  ten, twelve, fifteen, twenty, thirty, forty, fifty, hundred, half, quarter, dozen, couple, ek, do,
  teen, tin, char, chaar, paanch, panch, das, aadha, adha, aadhi, small, medium, large, big, full,
  g, gm, gms, gram, grams, kg, kilo, ml, l, litre, liter, oz, ounce, ounces, pound, piece, pieces,
  slice, slices, katori, bowl, bowls, plate, plates, cup, cups, glass, glasses, tbsp, tsp, spoon,
  spoons, tablespoon, tablespoons, teaspoon, teaspoons, ladle, handful, scoop, scoops, packet, pack,
  bottle, peg, pegs, pint, serving, servings, raw, cooked, dry, uncooked, kacha, kaccha, restaurant,
  homemade, fried, grilled, boiled, roasted, steamed, baked, chammach, gilas, per`,
);

/** A number before one of these is no amount of food. */
const NON_FOOD_UNIT_PATTERN =
  /^([ap]m|baje|(hour|hr|minute|min|day|week|month|year|time|rupee|calorie|k?cal)s?|baar|din)$/;

/** Words that name a food in a meal log but a nutrient, a meal or nothing in a question. */
const NON_FOOD_PATTERN =
  /^((water|protein|fat|salt|sugar|snack|meal|food|drink|breakfast|lunch|dinner|diet|vegetarian|vegan|plant|nonveg|tiffin|energy|indian|south|north|healthy|hot|cold|light|high|low|free|vrat|equal|munch|pan|white|brown|red|green|black|weight|gain|mass|liver|kidney|heart|thigh|leg|breast|date|\d+|a|and|with|in|of|me|i|do|what|eat|should|good|day|kal|my|is|for|not|no|without|more|less|left)( |$))*$/;
/** Otherwise "sugar" is the nutrient, or diabetes. */
const SUGAR_AS_FOOD_PATTERN =
  /\b(jaggery|honey|(?<!(high|low|rich|reduce|higher) )in sugar|sugar (in|me) how much|(spoons?|tsp|tbsp|teaspoons?|tablespoons?|chammach|\d g) (of )?sugar)\b/;

export function isOverlapping(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

function isQuestionWord(word: string): boolean {
  return isCommonEnglishWord(word) || isVocabularyWord(correctSpelling(word));
}

function isAmountWord(word: string): boolean {
  return !/\p{L}/u.test(word) || AMOUNT_WORDS.has(normalizeText(word));
}

function isFoodName(words: string[]): boolean {
  const nameWords = getNameWords(words);
  if (!nameWords.every(isFoodWord)) {
    return false;
  }
  // English words must match exactly, because a phonetic key also joins unrelated ones.
  const names = getFoodIndex().namesByKey.get(getNameKey(nameWords)) ?? [];
  return names.some(
    name => !nameWords.every(isEnglishWord) || name.words.join('') === nameWords.join(''),
  );
}

/** Returns the tokens that, as typed or corrected, spell a whole name in the food table. */
function findFoodNameTokens(tokens: Term[], isSugarFood: boolean): Set<Term> {
  const spellings = [
    tokens.map(token => normalizeText(token.text)),
    tokens.map(token => normalizeText(correctSpelling(token.text))),
  ];
  const phrases = tokens.flatMap((_token, start) =>
    NAME_LENGTHS.filter(length =>
      spellings.some(words => isFoodName(words.slice(start, start + length))),
    ).map(length => tokens.slice(start, start + length)),
  );
  return new Set(
    phrases
      .filter(phrase => isFoodGloss(joinWords(glossText(joinWords(phrase))), isSugarFood))
      .flat(),
  );
}

function isFoodGloss(gloss: string, isSugarFood: boolean): boolean {
  return gloss === 'sugar' ? isSugarFood : !NON_FOOD_PATTERN.test(gloss);
}

/**
 * Replaces the words that belong to no food or amount with commas, keeping all offsets. The meal
 * parser would read some of them as misspelt foods, and others as part of an unknown dish.
 */
function removeQuestionWords(text: string, isSugarFood: boolean): string {
  const tokens = tokenizeText(text);
  const foodNameTokens = findFoodNameTokens(tokens, isSugarFood);
  let mealText = text;
  for (const [index, token] of tokens.entries()) {
    const { text: word, start, end } = token;
    const isOtherNumber =
      isAmountWord(word) && NON_FOOD_UNIT_PATTERN.test(tokens[index + 1]?.text ?? '');
    const isContainer = word === 'can' && tokens[index + 1]?.text === 'of';
    if (
      isOtherNumber ||
      (!isAmountWord(word) && !isContainer && !foodNameTokens.has(token) && isQuestionWord(word))
    ) {
      mealText = mealText.slice(0, start) + ','.padEnd(end - start) + mealText.slice(end);
    }
  }
  return mealText;
}

/** True when the parser read an English, Devanagari or short unknown word as a misspelt food. */
function isFalseMatch({ span, confidence }: ParsedItem, text: string): boolean {
  return tokenizeText(text.slice(span.start, span.end)).every(({ text: word }) => {
    const isGuess =
      (word.length < MIN_MISSPELT_FOOD_LENGTH || isDevanagari(word)) &&
      confidence < CONFIDENCE.variant;
    return !isFoodWord(correctSpelling(word)) && (isEnglishWord(word) || isGuess);
  });
}

/** In a meal log "chicken" is a curry. Weighed, or as a source of protein, it is the plain meat. */
function choosePlainFood(mention: FoodMention, questionGloss: string): FoodMention {
  const { item, gloss } = mention;
  const food = findFood(PLAIN_FOOD_IDS.get(gloss) ?? '');
  const isWeighed = item.unit === 'portion';
  if (
    !food ||
    !(isWeighed || (!item.hasStatedAmount && /\b(protein|versus|or|than)\b/.test(questionGloss)))
  ) {
    return mention;
  }
  const amount = createFoodAmount(food, { grams: (isWeighed && item.grams) || 100 });
  return { gloss, food, item: { ...item, ...amount, foodId: food.id } };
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
  const isSugarFood = SUGAR_AS_FOOD_PATTERN.test(joinWords(terms));
  const { items, unmatched } = parseMeal(removeQuestionWords(text, isSugarFood), { portionSizes });
  const mentions = items
    .filter(item => !isFalseMatch(item, text))
    .map(item => ({
      item,
      food: getFood(item.foodId),
      gloss: joinWords(terms.filter(term => isOverlapping(term, item.span))),
    }))
    .filter(mention => isFoodGloss(mention.gloss, isSugarFood))
    .map(mention => choosePlainFood(mention, joinWords(terms)));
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
