import type { Food } from '@katori/core/foods/food.types';
import type { ParsedItem, TextSpan } from '@katori/core/parser/parser.types';
import type { LocalDate, MealType } from '@katori/core/schemas/common.schemas';
import type { Nutrients } from '@katori/core/schemas/meal.schemas';

/** A word, number or punctuation mark with its offsets in the question as typed. */
export interface Term extends TextSpan {
  text: string;
}

export interface FoodMention {
  food: Food;
  item: ParsedItem;
  /** The canonical terms of the words that name the food. */
  gloss: string;
}

export type FoodNutrient = keyof Nutrients;
export type Nutrient = FoodNutrient | 'waterMl';

/** An inclusive range of dates. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export interface Question {
  text: string;
  /** The question in canonical English terms, followed by the concepts that they imply. */
  gloss: string;
  /** `gloss` with each food replaced by `_food`, or by `_excluded` when it is negated. */
  maskedGloss: string;
  /** The terms inside a negation, such as "onion garlic" for "without onion or garlic". */
  negatedGloss: string;
  /** The terms outside any negation. */
  affirmedGloss: string;
  foods: FoodMention[];
  excludedFoods: FoodMention[];
  /** Phrases, as typed, that may name a food which the food table lacks. */
  unknownPhrases: string[];
  nutrients: Nutrient[];
  /** A nutrient that the food table does not hold, such as iron. */
  untrackedNutrient: string | undefined;
  periods: Period[];
  mealTypes: MealType[];
  /** How many times the user has asked for other results for the same question. */
  repeatCount: number;
}
