import type { Diet, MealType } from '../schemas/common.schemas';
import type { Nutrients } from '../schemas/meal.schemas';

/** `portion` is one weighed amount, such as 200 g of paneer; the others are household measures. */
export const UNITS = [
  'piece',
  'slice',
  'katori',
  'bowl',
  'plate',
  'cup',
  'glass',
  'tbsp',
  'tsp',
  'ladle',
  'handful',
  'scoop',
  'packet',
  'can',
  'bottle',
  'peg',
  'serving',
  'portion',
] as const;
export type Unit = (typeof UNITS)[number];

export const FOOD_CATEGORIES = [
  'bread',
  'rice',
  'dal',
  'sabzi',
  'curry',
  'paneer',
  'egg',
  'chicken',
  'meat',
  'seafood',
  'breakfast',
  'snack',
  'streetFood',
  'sweet',
  'drink',
  'alcohol',
  'indoChinese',
  'western',
  'packaged',
  'fruit',
  'vegetable',
  'nut',
  'dairy',
  'accompaniment',
  'soup',
  'salad',
  'supplement',
  'staple',
  'combination',
  'user',
] as const;
export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

/** What a food contains, derived from its ingredients, for exclusions and intolerances. */
export const FOOD_CONTENTS = [
  'dairy',
  'egg',
  'gluten',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
  'fish',
  'shellfish',
  'chicken',
  'mutton',
  'beef',
  'pork',
  'onion',
  'garlic',
  'rootVegetable',
  'rice',
  'grain',
  'pulse',
  'addedSugar',
  'honey',
  'alcohol',
  'caffeine',
  'deepFried',
] as const;
export type FoodContent = (typeof FOOD_CONTENTS)[number];

export const CUISINES = [
  'north',
  'south',
  'east',
  'west',
  'northEast',
  'panIndian',
  'foreign',
] as const;
export type Cuisine = (typeof CUISINES)[number];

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
  /** Bulk density. Absent for a food that is counted and never measured by volume. */
  gramsPerMl?: number;
  /** The same food in another state or style. */
  variantIds: { raw?: string; cooked?: string; home?: string; restaurant?: string };
  /** Where the figures come from, worded for users. */
  source: string;
}

export interface Recipe {
  /** Weights before cooking, heaviest first. Water is not listed. */
  ingredients: { name: string; grams: number }[];
  /** The weight of the finished food. */
  yieldGrams: number;
}

/** An entry of `recipes.generated.json`. */
export interface StoredRecipe {
  gramsByIngredientName: Record<string, number>;
  yieldGrams: number;
  /** The oil, ghee and butter in 100 g of the food. Absent when the cook cannot vary them. */
  cookingFat?: { grams: number; kcal: number; fatG: number };
}
