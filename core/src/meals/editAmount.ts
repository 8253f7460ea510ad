import type { Food, Unit } from '../foods/food.types';
import { getUnitGrams } from '../foods/portions';
import { getNutrientsAtOilLevel } from '../foods/recipes';
import { scaleNutrients } from '../foods/scaleNutrients';
import { MAX_ITEM_GRAMS, MAX_ITEM_QUANTITY } from '../schemas/limits';
import type { FoodAmount, OilLevel } from '../schemas/meal.schemas';
import type { PortionSizes } from '../schemas/profile.schemas';

// Quantity, weight and unit changes scale the nutrients that were copied onto the amount. They never
// read the food table's nutrients, so editing an old meal does not import later table changes.

/** Gives a quick-add, which has no weight, an upper bound for its protein and carbs. */
const KCAL_PER_MACRO_GRAM = 4;

/** A quantity carries over between these units: two katoris become two bowls. */
const VESSEL_UNITS: string[] = ['katori', 'bowl', 'cup', 'glass', 'ladle', 'tbsp', 'tsp'];

export function isWeighed(amount: FoodAmount): amount is FoodAmount & { grams: number } {
  return amount.unit === 'portion' && amount.grams !== null;
}

export function changeQuantity<Amount extends FoodAmount>(amount: Amount, qty: number): Amount {
  const factor = qty / amount.qty;
  // Removing the floating-point error keeps a weight of exactly MAX_ITEM_GRAMS within the limit.
  const grams = amount.grams === null ? null : Number((amount.grams * factor).toPrecision(15));
  return { ...amount, ...scaleNutrients(amount, factor), qty, grams };
}

/** Keeps a household quantity: two rotis that weigh 100 g are still two rotis. */
export function changeGrams<Amount extends FoodAmount>(amount: Amount, grams: number): Amount {
  if (amount.grams === null) {
    return amount;
  }
  const qty = isWeighed(amount) ? 1 : amount.qty;
  return { ...amount, ...scaleNutrients(amount, grams / amount.grams), qty, grams };
}

/** Changing to `portion` keeps the weight. A unit that `food` lacks changes nothing. */
export function changeUnit<Amount extends FoodAmount>(
  amount: Amount,
  food: Food,
  unit: Unit,
  portionSizes: PortionSizes,
): Amount {
  if (unit === 'portion') {
    return { ...amount, qty: 1, unit };
  }
  const unitGrams = getUnitGrams(food, unit, portionSizes);
  if (unitGrams === undefined || unit === amount.unit) {
    return amount;
  }
  const isQuantityKept =
    VESSEL_UNITS.includes(amount.unit) &&
    VESSEL_UNITS.includes(unit) &&
    amount.qty * unitGrams <= MAX_ITEM_GRAMS;
  const qty = isQuantityKept ? amount.qty : 1;
  return { ...changeGrams(amount, qty * unitGrams), qty, unit };
}

/** Recomputes the nutrients from the recipe of `food`, for the same weight. */
export function changeOilLevel<Amount extends FoodAmount>(
  amount: Amount,
  food: Food,
  oilLevel: OilLevel,
): Amount {
  if (amount.grams === null) {
    return amount;
  }
  const nutrients = scaleNutrients(getNutrientsAtOilLevel(food, oilLevel), amount.grams / 100);
  return { ...amount, ...nutrients, oilLevel };
}

/** Returns the largest quantity, in halves, that keeps `amount` within the item limits. */
export function getMaxQuantity({ qty, grams, kcal }: FoodAmount): number {
  const quantityAtMaxGrams = (MAX_ITEM_GRAMS / (grams ?? kcal / KCAL_PER_MACRO_GRAM)) * qty;
  return Math.max(qty, Math.min(MAX_ITEM_QUANTITY, Math.floor(quantityAtMaxGrams * 2) / 2));
}
