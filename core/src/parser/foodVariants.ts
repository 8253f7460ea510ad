import type { Food, FoodCategory, FoodContent } from '../foods/food.types';
import { findFood } from '../foods/foodTable';
import { hasOilLevels } from '../foods/recipes';
import type { OilLevel } from '../schemas/meal.schemas';
import { type FoodIndex, getNameKey, getNameWords } from '../search/foodIndex';
import { splitWords } from '../search/normalizeText';
import { CONFIDENCE } from './confidence';
import { findKeyword } from './keywords';
import type { ParseOptions } from './parser.types';
import type { Mention, StatedAmount } from './term.types';
import type { Additive } from './vocabulary/additives';
import { isMeatWord } from './vocabulary/dishWords';

const COOKED_CATEGORIES: FoodCategory[] = [
  'rice',
  'dal',
  'sabzi',
  'curry',
  'chicken',
  'meat',
  'seafood',
];
/** Dishes of these categories are in the table as cooked at home, unless they are this rich. */
const HOME_STYLE_CATEGORIES: FoodCategory[] = ['dal', 'sabzi'];
const MAX_HOME_STYLE_FAT_PERCENT = 7;

const PLAIN_MEAT_IDS_BY_CURRY_ID: Record<string, string> = {
  chicken_curry: 'boiled_chicken',
  mutton_curry: 'cooked_mutton',
  beef_curry: 'cooked_beef',
  pork_curry: 'cooked_pork',
  fish_curry: 'steamed_fish',
  prawn_curry: 'boiled_prawns',
};

const CONTENTS_BY_ADDITIVE: Partial<Record<Additive, FoodContent>> = {
  sugar: 'addedSugar',
  milk: 'dairy',
};

export function containsAdditive(food: Food, additive: Additive): boolean {
  const content = CONTENTS_BY_ADDITIVE[additive];
  return content ? food.contains.includes(content) : additive === 'fat' && hasOilLevels(food);
}

/** Finds the table's entry for a name of `food` followed by "without sugar" or the like. */
export function findFoodWithout(food: Food, part: string, index: FoodIndex): Food | undefined {
  const suffixes = part === 'fat' ? ['oil', 'ghee', 'butter'] : [part];
  return [food.name, ...food.aliases]
    .flatMap(name => suffixes.map(suffix => getNameWords(splitWords(`${name} without ${suffix}`))))
    .flatMap(words => index.namesByKey.get(getNameKey(words)) ?? [])[0]?.food;
}

/** Changes `dish` to its version without `additive`. Returns false when it has none to leave out. */
export function removeAdditive(dish: Mention, additive: Additive, index: FoodIndex): boolean {
  const variant = dish.food && findFoodWithout(dish.food, additive, index);
  if (variant) {
    dish.food = variant;
  } else if (!dish.food || !containsAdditive(dish.food, additive)) {
    return false;
  } else if (additive === 'fat') {
    dish.styles.push('lightOil');
  } else {
    dish.confidence = CONFIDENCE.doubtful;
  }
  return true;
}

function isCookingWord(word: string): boolean {
  const keyword = findKeyword(word);
  return keyword?.kind === 'style' && ['cooked', 'fried'].includes(keyword.style);
}

function findVariant(food: Food, variant: keyof Food['variantIds']): Food | undefined {
  const variantId = food.variantIds[variant];
  return variantId === undefined ? undefined : findFood(variantId);
}

/** "200 g chicken" is plain cooked meat, whereas "a katori of chicken" is the curry. */
export function findWeighedMeat(
  food: Food,
  words: string[],
  { grams, unit }: StatedAmount,
): Food | undefined {
  const meatId = PLAIN_MEAT_IDS_BY_CURRY_ID[food.id];
  const isWeighed = grams !== undefined && (unit === undefined || unit === 'piece');
  return meatId && isWeighed && words.every(isMeatWord) ? findFood(meatId) : undefined;
}

/** Returns the raw, cooked, home or restaurant version of `food` that the text asks for. */
export function chooseVariant(
  food: Food,
  { styles, words }: Mention,
  mode: ParseOptions['mode'],
): { food: Food; isSubstitute: boolean } {
  const isCooked = styles.includes('cooked') || styles.includes('fried');
  const isRawIngredient = food.mealTypes.length === 0;
  // "Dry dal" is uncooked, while "dry chicken" only has no gravy.
  const isDryGrain =
    styles.includes('dry') && ['dal', 'rice', 'staple', 'western'].includes(food.category);
  if (
    styles.includes('raw') ||
    isDryGrain ||
    (mode === 'ingredients' && !isCooked && !words.some(isCookingWord))
  ) {
    const raw = findVariant(food, 'raw');
    return {
      food: raw ?? food,
      isSubstitute: !raw && !isRawIngredient && COOKED_CATEGORIES.includes(food.category),
    };
  }

  const cooked = (isCooked && isRawIngredient && findVariant(food, 'cooked')) || food;
  const originStyle = styles.find(style => style === 'home' || style === 'restaurant');
  const lacksFrying =
    styles.includes('fried') && !cooked.contains.includes('deepFried') && !hasOilLevels(cooked);
  return {
    food: (originStyle && findVariant(cooked, originStyle)) ?? cooked,
    isSubstitute:
      lacksFrying || (isCooked && cooked.category === 'staple' && cooked.mealTypes.length === 0),
  };
}

export function chooseOilLevel(food: Food, { styles }: Mention): OilLevel | undefined {
  const isHomeRecipe =
    HOME_STYLE_CATEGORIES.includes(food.category) &&
    food.variantIds.home === undefined &&
    (food.per100g.fatG ?? 0) <= MAX_HOME_STYLE_FAT_PERCENT;
  if (styles.includes('lightOil') && hasOilLevels(food)) {
    return 'light';
  }
  const hasExtraOil =
    styles.includes('extraOil') || (styles.includes('restaurant') && isHomeRecipe);
  return hasExtraOil && hasOilLevels(food) ? 'restaurant' : undefined;
}
