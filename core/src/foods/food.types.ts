import type { Diet, MealType } from '../schemas/common.schemas';
import type { Nutrients } from '../schemas/meal.schemas';

/** `portion` is one weighed amount, such as 200 g of paneer; the others are household measures. */
export type Unit =
  | 'piece'
  | 'slice'
  | 'katori'
  | 'bowl'
  | 'plate'
  | 'cup'
  | 'glass'
  | 'tbsp'
  | 'tsp'
  | 'ladle'
  | 'handful'
  | 'scoop'
  | 'packet'
  | 'can'
  | 'bottle'
  | 'peg'
  | 'serving'
  | 'portion';

export type FoodCategory =
  | 'bread'
  | 'rice'
  | 'dal'
  | 'sabzi'
  | 'curry'
  | 'paneer'
  | 'egg'
  | 'chicken'
  | 'meat'
  | 'seafood'
  | 'breakfast'
  | 'snack'
  | 'streetFood'
  | 'sweet'
  | 'drink'
  | 'alcohol'
  | 'indoChinese'
  | 'western'
  | 'packaged'
  | 'fruit'
  | 'vegetable'
  | 'nut'
  | 'dairy'
  | 'accompaniment'
  | 'soup'
  | 'salad'
  | 'supplement'
  | 'staple'
  | 'combination'
  | 'user';

/** What a food contains, derived from its ingredients, for exclusions and intolerances. */
export type FoodContent =
  | 'dairy'
  | 'egg'
  | 'gluten'
  | 'peanut'
  | 'treeNut'
  | 'soy'
  | 'sesame'
  | 'fish'
  | 'shellfish'
  | 'chicken'
  | 'mutton'
  | 'beef'
  | 'pork'
  | 'onion'
  | 'garlic'
  | 'rootVegetable'
  | 'rice'
  | 'grain'
  | 'pulse'
  | 'addedSugar'
  | 'honey'
  | 'alcohol'
  | 'caffeine'
  | 'deepFried';

export type Cuisine = 'north' | 'south' | 'east' | 'west' | 'northEast' | 'panIndian' | 'foreign';

export interface Portion {
  unit: Unit;
  grams: number;
}

export interface Food {
  id: string;
  name: string;
  /** English, Hindi (Latin and Devanagari) and regional names. Each belongs to exactly one food. */
  aliases: string[];
  category: FoodCategory;
  cuisine: Cuisine;
  diet: Diet;
  contains: FoodContent[];
  /** The meals at which the food is usually eaten; empty for a raw ingredient. */
  mealTypes: MealType[];
  /** 3 for everyday foods, 2 for common ones, 1 for rare ones. Ranks otherwise equal matches. */
  popularity: number;
  per100g: Nutrients;
  /** The first entry is the default unit. */
  portions: [Portion, ...Portion[]];
  /** How many of the default unit make a usual serving, such as 3 for idli. */
  servingQuantity: number;
  /** The same food in another state or style. */
  variantIds: { raw?: string; cooked?: string; home?: string; restaurant?: string };
  /** Where the figures come from, worded for users. */
  source: string;
}
