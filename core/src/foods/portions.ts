import type { PortionSizes } from '../schemas/profile.schemas';
import type { Food, FoodCategory, Unit } from './food.types';
import { DEFAULT_PORTION_SIZES, UNIT_VOLUMES_ML } from './unitVolumes';

const ROTI_FOOD_IDS = new Set(['roti', 'ghee_roti', 'multigrain_roti']);
/** A pour of wine or a scoop of powder is the same in a glass of any size. */
const FIXED_GLASS_CATEGORIES: FoodCategory[] = ['alcohol', 'supplement'];
const DRINK_UNITS: Unit[] = ['cup', 'glass'];
const SPOON_UNITS: Unit[] = ['tsp', 'tbsp'];
const DISH_UNITS: Unit[] = ['katori', 'bowl', 'cup', 'tbsp'];

/** Returns the weight of one `unit` of `food`, or `undefined` when the unit does not apply. */
export function getUnitGrams(
  food: Food,
  unit: Unit,
  portionSizes: PortionSizes = {},
): number | undefined {
  const grams = findStatedGrams(food, unit) ?? findVolumeGrams(food, unit);
  if (grams !== undefined) {
    return grams * getSizeFactor(food, unit, portionSizes);
  }
  switch (unit) {
    case 'serving':
    case 'portion':
    case 'plate':
      return getServingGrams(food, portionSizes);
    case 'piece':
      return findStatedGrams(food, 'slice');
    case 'slice':
      return findStatedGrams(food, 'piece');
    default:
      return undefined;
  }
}

/** Returns the weight of the usual serving. */
export function getServingGrams(food: Food, portionSizes: PortionSizes = {}): number {
  const [{ unit, grams }] = food.portions;
  return food.servingQuantity * grams * getSizeFactor(food, unit, portionSizes);
}

/** Returns the units to offer in a picker, default first. `getUnitGrams` accepts more. */
export function getFoodUnits(food: Food): Unit[] {
  const statedUnits = food.portions.map(portion => portion.unit);
  return [...new Set([...statedUnits, ...getDerivedUnits(food)])];
}

function getDerivedUnits(food: Food): Unit[] {
  if (food.gramsPerMl === undefined || food.category === 'alcohol') {
    return [];
  }
  if (SPOON_UNITS.includes(food.portions[0].unit)) {
    return SPOON_UNITS;
  }
  const isDrink = food.category === 'drink' || food.portions[0].unit === 'glass';
  return isDrink ? DRINK_UNITS : DISH_UNITS;
}

function findStatedGrams(food: Food, unit: Unit): number | undefined {
  return food.portions.find(portion => portion.unit === unit)?.grams;
}

function findVolumeGrams(food: Food, unit: Unit): number | undefined {
  const volumeMl = UNIT_VOLUMES_ML[unit];
  // A plate of a counted food, such as gulab jamun, is its usual serving and not a full plate.
  const isCountedPlate = unit === 'plate' && food.portions[0].unit === 'piece';
  if (volumeMl === undefined || food.gramsPerMl === undefined || isCountedPlate) {
    return undefined;
  }
  return volumeMl * food.gramsPerMl;
}

function getSizeFactor(food: Food, unit: Unit, portionSizes: PortionSizes): number {
  const { katoriMl, glassMl, rotiGrams } = portionSizes;
  if (unit === 'katori' && katoriMl !== undefined) {
    return katoriMl / DEFAULT_PORTION_SIZES.katoriMl;
  }
  if (
    unit === 'glass' &&
    glassMl !== undefined &&
    !FIXED_GLASS_CATEGORIES.includes(food.category)
  ) {
    return glassMl / DEFAULT_PORTION_SIZES.glassMl;
  }
  if (unit === 'piece' && rotiGrams !== undefined && ROTI_FOOD_IDS.has(food.id)) {
    return rotiGrams / DEFAULT_PORTION_SIZES.rotiGrams;
  }
  return 1;
}
