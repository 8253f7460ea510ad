import { getFood } from '@katori/core/foods/foodTable';
import { CONFIDENCE } from '@katori/core/parser/confidence';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParsedItem } from '@katori/core/parser/parser.types';
import { splitWords } from '@katori/core/search/normalizeText';
import { getSingular } from '@katori/core/search/wordForms';
import { createWordSet } from '@katori/core/search/wordList';

const TOPIC_WORDS = createWordSet(`
  eat, ate, eaten, eating, drink, drank, food, dish, cuisine, meal, breakfast, lunch, dinner, snack,
  sweet, sweets, dessert, cook, cooked, cooking, prepare, prepared, recipe, ingredient, fry, fried,
  boil, boiled, soak, serve, taste, tasty, delicious, spicy, spice, kitchen, restaurant, grocery,
  packet, kilo, gram, bowl, plate, calorie, protein, carb, diet, healthy, hungry
`);

const MIN_DISTINCTIVE_NAME_LENGTH = 5;

/** The bias can invent a short or rare food, but seldom a long, common one or a name of several words. */
function isDistinctive({ foodId, confidence, span }: ParsedItem, text: string): boolean {
  const name = text.slice(span.start, span.end);
  const isLongAndCommon =
    name.length >= MIN_DISTINCTIVE_NAME_LENGTH && getFood(foodId).popularity > 1;
  return confidence >= CONFIDENCE.variant && (isLongAndCommon || name.includes(' '));
}

export function isAboutFood(unbiasedText: string, biasedText: string): boolean {
  return (
    splitWords(unbiasedText).some(word => TOPIC_WORDS.has(getSingular(word))) ||
    parseMeal(unbiasedText).items.some(
      ({ confidence, hasStatedAmount }) => confidence >= CONFIDENCE.variant || hasStatedAmount,
    ) ||
    parseMeal(biasedText).items.some(item => isDistinctive(item, biasedText))
  );
}
