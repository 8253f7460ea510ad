import { CONFIDENCE } from '@katori/core/parser/confidence';
import { parseMeal } from '@katori/core/parser/parseMeal';
import { splitWords } from '@katori/core/search/normalizeText';
import { getSingular } from '@katori/core/search/wordForms';
import { createWordSet } from '@katori/core/search/wordList';

const TOPIC_WORDS = createWordSet(`
  eat, ate, eaten, eating, drink, drank, food, dish, cuisine, meal, breakfast, lunch, dinner, snack,
  sweet, sweets, dessert, cook, cooked, cooking, prepare, prepared, recipe, ingredient, fry, fried,
  boil, boiled, soak, serve, taste, tasty, delicious, spicy, spice, kitchen, restaurant, grocery,
  packet, kilo, gram, bowl, plate, calorie, protein, carb, diet, healthy, hungry
`);

/** The bias can invent a one-word food, but seldom a name of several words. */
export function isAboutFood(unbiasedText: string, biasedText: string): boolean {
  return (
    splitWords(unbiasedText).some(word => TOPIC_WORDS.has(getSingular(word))) ||
    parseMeal(unbiasedText).items.length > 0 ||
    parseMeal(biasedText).items.some(
      ({ confidence, span }) =>
        confidence >= CONFIDENCE.variant && biasedText.slice(span.start, span.end).includes(' '),
    )
  );
}
