import type { LocalDate, MealType } from '@katori/core/schemas/common.schemas';
import type { PortionSizes } from '@katori/core/schemas/profile.schemas';
import { findFoods, isOverlapping } from './foodMentions';
import { findConcepts, glossText, joinWords } from './glossText';
import { findNegatedTerms } from './negation';
import { findMatchingKeys } from './patterns';
import { findPeriods } from './periods';
import type { FoodMention, Nutrient, Question, Term } from './question.types';

const NUTRIENT_PATTERNS: Record<Nutrient, RegExp> = {
  kcal: /\bcalorie\b/,
  proteinG: /\bprotein\b/,
  carbsG: /\bcarb\b/,
  fatG: /(?<!\b(lose|belly|body|burn|you|me|get) )\bfat\b(?! (lose|burn))/,
  fiberG: /\bfiber\b/,
  waterMl: /\b(water|hydrated)\b/,
  sugarG: /\bsugar\b/,
  sodiumMg: /\b(sodium|salt)\b/,
};

const UNTRACKED_NUTRIENT_PATTERN =
  /\b(iron|calcium|zinc|magnesium|potassium|iodine|folate|cholesterol|caffeine|omega( 3)?|(saturated|trans) fat|vitamin( [acdek]\b| b 12)?|b 12|minerals|micronutrients)\b/;

const MEAL_PATTERNS: Record<MealType, RegExp> = {
  breakfast: /(?<!evening )\bbreakfast\b/,
  lunch: /\b(lunch|lunchbox)\b/,
  snack: /\b(snack|munch|teatime|evening breakfast)\b/,
  dinner: /\bdinner\b/,
};

const TIME_OF_DAY_PATTERNS: Record<MealType, RegExp> = {
  breakfast: /\bmorning\b/,
  lunch: /\b(afternoon|noon|tiffin)\b/,
  snack: /\b(evening|midnight|late night|before (bed|sleep)|sleep before|[3-6] pm)\b/,
  dinner: /\b(night|tonight)\b/,
};

function findMealTypes(gloss: string): MealType[] {
  const mealTypes = findMatchingKeys(MEAL_PATTERNS, gloss);
  return mealTypes.length > 0
    ? mealTypes
    : findMatchingKeys(TIME_OF_DAY_PATTERNS, gloss).slice(0, 1);
}

function findUntrackedNutrient(gloss: string): string | undefined {
  return UNTRACKED_NUTRIENT_PATTERN.exec(gloss)?.[0]
    .replace('b 12', 'B12')
    .replace(/ [acdek]$/, letter => letter.toUpperCase())
    .replace(/^vitamin$/, 'vitamins');
}

function findMention(mentions: readonly FoodMention[], term?: Term): FoodMention | undefined {
  return term && mentions.find(mention => isOverlapping(term, mention.item.span));
}

function maskFoods(terms: Term[], mentions: FoodMention[], excludedFoods: FoodMention[]): Term[] {
  return terms.flatMap((term, index) => {
    const mention = findMention(mentions, term);
    if (!mention) {
      return [term];
    }
    const isFirstTerm = findMention(mentions, terms[index - 1]) !== mention;
    const text = excludedFoods.includes(mention) ? '_excluded' : '_food';
    return isFirstTerm ? [{ ...term, text }] : [];
  });
}

export function parseQuestion(
  text: string,
  today: LocalDate,
  portionSizes?: PortionSizes,
): Question {
  const terms = glossText(text);
  const concepts = findConcepts(joinWords(terms));
  const { mentions, unknownPhrases } = findFoods(text, terms, portionSizes);
  const negatedTerms = findNegatedTerms(terms, term => findMention(mentions, term) !== undefined);
  const excludedFoods = mentions.filter(mention =>
    [...negatedTerms].some(term => isOverlapping(term, mention.item.span)),
  );
  const maskedGloss = [joinWords(maskFoods(terms, mentions, excludedFoods)), ...concepts].join(' ');

  return {
    text,
    gloss: [joinWords(terms), ...concepts].join(' '),
    maskedGloss,
    negatedGloss: joinWords([...negatedTerms].sort((first, second) => first.start - second.start)),
    affirmedGloss: joinWords(terms.filter(term => !negatedTerms.has(term))),
    foods: mentions.filter(mention => !excludedFoods.includes(mention)),
    excludedFoods,
    unknownPhrases,
    nutrients: findMatchingKeys(NUTRIENT_PATTERNS, maskedGloss),
    untrackedNutrient: findUntrackedNutrient(maskedGloss),
    periods: findPeriods(maskedGloss, today),
    mealTypes: findMealTypes(maskedGloss),
    repeatCount: 0,
  };
}
