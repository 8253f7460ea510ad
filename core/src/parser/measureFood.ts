import type { Food, Unit } from '../foods/food.types';
import { createFoodAmount } from '../foods/foodAmount';
import { getUnitGrams } from '../foods/portions';
import { changeGrams } from '../meals/editAmount';
import { MAX_ITEM_QUANTITY } from '../schemas/limits';
import type { FoodAmount } from '../schemas/meal.schemas';
import type { PortionSizes } from '../schemas/profile.schemas';
import { hasStatedUnit, isBasicIngredient, isCountable } from './foodTraits';
import { hasExplicitCount, isBareCount, isMetric } from './mergeAmounts';
import type { StatedAmount } from './term.types';

/** Used when the table has no piece weight for a dish, as in "3 pieces of paneer curry". */
const PIECES_PER_SERVING = 3;
/** Of a root such as ginger. */
const GRAMS_PER_INCH = 6;
const QUARTER_BOTTLE_ML = 180;
const DOUBLE_SIZE_FACTOR = 1.4;
const COUNTED_UNITS: Unit[] = ['piece', 'slice'];

interface Measurement {
  foodAmount: FoodAmount;
  /** True when the table has no weight for the stated unit, or the text lacks a needed unit. */
  isEstimate: boolean;
}

function getUnit(food: Food, { unit, count }: StatedAmount): Unit {
  const defaultUnit = food.portions[0].unit;
  if (unit === 'spoon') {
    return defaultUnit === 'tsp' ? 'tsp' : 'tbsp';
  }
  if (count === undefined) {
    return defaultUnit;
  }
  // "1 momos" and "half pani puri" order by the plate.
  const isOrder =
    count <= 1 && ['plate', 'packet', 'serving'].includes(defaultUnit) && !isBasicIngredient(food);
  const countsPieces = isCountable(food) && hasStatedUnit(food, 'piece') && !isOrder;
  return unit ?? (countsPieces ? 'piece' : defaultUnit);
}

function measureMetric(food: Food, amount: StatedAmount, portionSizes?: PortionSizes): FoodAmount {
  const { grams, ml = 0, count = 1, times = 1 } = amount;
  const stated = createFoodAmount(food, grams === undefined ? { ml } : { grams });
  const statedGrams = stated.grams ?? 0;
  if (!hasExplicitCount(amount) && !amount.isPerUnit) {
    return changeGrams(stated, statedGrams * times);
  }

  // "2 glasses of milk 500 ml" gives a total and "2 beers 330 ml" a size: the table tells which.
  const unit = getUnit(food, amount);
  const unitGrams = getUnitGrams(food, unit, portionSizes) ?? food.portions[0].grams;
  const isCloserToOneUnit =
    Math.abs(Math.log(statedGrams / unitGrams)) <
    Math.abs(Math.log(statedGrams / count / unitGrams));
  const isPerUnit =
    amount.isPerUnit ||
    amount.isEach ||
    (isCloserToOneUnit && (grams === undefined || unit === 'packet'));
  const total = changeGrams(stated, statedGrams * times * (isPerUnit ? count : 1));
  return count * times > MAX_ITEM_QUANTITY ? total : { ...total, qty: count * times, unit };
}

function measureHousehold(
  food: Food,
  amount: StatedAmount,
  portionSizes?: PortionSizes,
): Measurement {
  const { count, times = 1, sizeFactor = 1, servingFactor = 1 } = amount;
  const unit = getUnit(food, amount);
  const qty = (count ?? food.servingQuantity * servingFactor) * times;

  const isEstimate = getUnitGrams(food, unit, portionSizes) === undefined;
  const measured = createFoodAmount(
    food,
    { qty, unit: isEstimate ? 'serving' : unit },
    portionSizes,
  );
  if (isEstimate && COUNTED_UNITS.includes(unit)) {
    const pieces = changeGrams(measured, ((measured.grams ?? 0) * sizeFactor) / PIECES_PER_SERVING);
    return { foodAmount: qty > MAX_ITEM_QUANTITY ? pieces : { ...pieces, unit }, isEstimate };
  }
  // A small peg is the standard 30 ml, and a large one is two of them.
  const factor = unit === 'peg' ? Math.ceil(sizeFactor) : sizeFactor;
  return { foodAmount: changeGrams(measured, (measured.grams ?? 0) * factor), isEstimate };
}

/** Rewrites the numbers that mean something else for `food`. */
function interpretCount(food: Food, amount: StatedAmount): StatedAmount {
  // The length of a sandwich or the diameter of a pizza does not give its weight.
  if (amount.inches !== undefined && isBasicIngredient(food) && food.category !== 'fruit') {
    return { grams: amount.inches * GRAMS_PER_INCH };
  }
  if (!isBareCount(amount)) {
    return amount;
  }
  if (amount.count === 1 / 4 && hasStatedUnit(food, 'peg')) {
    return { ml: QUARTER_BOTTLE_ML };
  }
  if (!amount.isCountImplicit || amount.count === 1 || food.category === 'egg') {
    return amount;
  }
  // A "double burger" is one large burger, and "a few" counts only what can be counted.
  if (amount.count === 2) {
    return isCountable(food) ? { ...amount, count: 1, sizeFactor: DOUBLE_SIZE_FACTOR } : amount;
  }
  return isCountable(food) ? amount : { ...amount, count: undefined };
}

/** Computes the weight and nutrients of `amount`. The caller checks the result against the limits. */
export function measureFood(
  food: Food,
  statedAmount: StatedAmount,
  portionSizes?: PortionSizes,
): Measurement {
  const amount = interpretCount(food, statedAmount);
  if (isMetric(amount)) {
    return { foodAmount: measureMetric(food, amount, portionSizes), isEstimate: false };
  }
  // "200 rice" lacks its unit; nobody eats 200 katoris.
  const isCountedInBulk =
    isCountable(food) && (food.portions[0].unit !== 'serving' || isBasicIngredient(food));
  if (isBareCount(amount) && (amount.count ?? 0) > MAX_ITEM_QUANTITY && !isCountedInBulk) {
    return { foodAmount: measureMetric(food, { grams: amount.count }), isEstimate: true };
  }
  return measureHousehold(food, amount, portionSizes);
}
