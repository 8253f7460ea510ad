import type { Food, FoodCategory } from '@katori/core/foods/food.types';
import { getAllFoods } from '@katori/core/foods/foodTable';
import { findRecipe } from '@katori/core/foods/recipes';
import type { Diet } from '@katori/core/schemas/common.schemas';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { glossCleanText } from '../language/glossText';
import { findMatchingKeys } from '../language/patterns';
import type { FoodMention, FoodNutrient, Question } from '../language/question.types';

/** From the most to the least restrictive. */
export const DIETS: Diet[] = ['veg', 'egg', 'nonveg'];

export const DIET_NAMES: Record<Diet, string> = {
  veg: 'vegetarian',
  egg: 'vegetarian with eggs',
  nonveg: 'non-vegetarian',
};

/** Words that name a whole category of the food table. */
export const CATEGORY_PATTERNS: Partial<Record<FoodCategory, RegExp>> = {
  nut: /\b(nut|dry fruit|seeds?)\b/,
  fruit: /\bfruit\b/,
  sabzi: /\bvegetable\b/,
  dal: /\b(dal|beans)\b/,
  sweet: /\bsweet\b/,
  bread: /\b(roti|breads|bread)\b/,
  seafood: /\b(fish|seafood)\b/,
  soup: /\bsoups?\b/,
  salad: /\bsalads?\b/,
  streetFood: /\b(street food|chaat)\b/,
};

const foodsByName = new Map(getAllFoods().map(food => [food.name, food]));
const recipesByFood = new Map(getAllFoods().map(food => [food, findRecipe(food.id)]));
const nameGlosses = new Map(getAllFoods().map(({ name }) => [name, glossCleanText(name)]));

export function isAllowedInDiet(food: Food, diet: Diet): boolean {
  return DIETS.indexOf(food.diet) <= DIETS.indexOf(diet);
}

export function listFoodNutrients({ nutrients }: Question): FoodNutrient[] {
  return nutrients.filter(nutrient => nutrient !== 'waterMl');
}

/** True when `item` is the mentioned food or has it in its name, as "Palak paneer" has "paneer". */
export function isSameKindOfFood(item: Pick<FoodAmount, 'name'>, mention: FoodMention): boolean {
  const nameGloss = nameGlosses.get(item.name) ?? glossCleanText(item.name);
  return item.name === mention.food.name || ` ${nameGloss} `.includes(` ${mention.gloss} `);
}

/** True when `food` is the mentioned food, or has it as at least `minShare` of its weight. */
export function hasIngredient(food: Food, mention: FoodMention, minShare = 0): boolean {
  const { ingredients = [], yieldGrams = 0 } = recipesByFood.get(food) ?? {};
  return (
    isSameKindOfFood(food, mention) ||
    ingredients
      .filter(({ grams }) => grams >= minShare * yieldGrams)
      .some(({ name }) => {
        const ingredient = foodsByName.get(name);
        return ingredient
          ? hasIngredient(ingredient, mention, minShare)
          : isSameKindOfFood({ name }, mention);
      })
  );
}

export interface FoodKind {
  name: string;
  isMatch: (item: FoodAmount) => boolean;
}

/** Returns a test for the kind of food that `question` names: a dish, "fruit" or "fried". */
export function findFoodKind({ gloss, foods: [mention] }: Question): FoodKind | undefined {
  const [category] = findMatchingKeys(CATEGORY_PATTERNS, gloss);
  if (mention && (!category || category === 'bread' || mention.gloss.includes(' '))) {
    return { name: mention.gloss, isMatch: item => isSameKindOfFood(item, mention) };
  }
  if (/\b(fried|junk|oily)\b/.test(gloss)) {
    return {
      name: 'fried food',
      isMatch: ({ name }) => foodsByName.get(name)?.contains.includes('deepFried') ?? false,
    };
  }
  return category
    ? {
        name: category === 'sweet' ? 'sweets' : category,
        isMatch: ({ name }) => foodsByName.get(name)?.category === category,
      }
    : undefined;
}
