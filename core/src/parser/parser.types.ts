import type { FoodAmount } from '../schemas/meal.schemas';
import type { PortionSizes } from '../schemas/profile.schemas';
import type { FoodIndex } from '../search/foodIndex';

/** UTF-16 offsets into the parsed text; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface ParseOptions {
  /** Defaults to the food table without user foods. */
  index?: FoodIndex;
  portionSizes?: PortionSizes;
  /** `ingredients` reads a recipe: foods are raw unless the text says that they are cooked. */
  mode?: 'meal' | 'ingredients';
}

export interface ParsedItem extends FoodAmount {
  foodId: string;
  confidence: number;
  alternatives: FoodAmount[];
  /** False when the item has the food's usual serving. */
  hasStatedAmount: boolean;
  /** The words that name the food. */
  span: TextSpan;
}

export interface ParsedMeal {
  items: ParsedItem[];
  /** Phrases that gave no item, as typed. A phrase past a limit ends with the cause in brackets. */
  unmatched: string[];
  /** Foods that the text negates, as in "no rice" or "bina ghee". */
  excludedFoodIds: string[];
}
