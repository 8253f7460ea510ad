import type { Food, FoodCategory, Unit } from '@katori/core/foods/food.types';
import { getServingGrams } from '@katori/core/foods/portions';
import type { Composition } from './composition';
import type { ResolvedFood } from './resolveFoods';

type Range = [min: number, max: number];

const UNIT_GRAM_RANGES: Record<Unit, Range> = {
  piece: [0.3, 700],
  slice: [3, 300],
  katori: [8, 220],
  bowl: [10, 500],
  plate: [50, 1000],
  cup: [5, 300],
  glass: [30, 400],
  tbsp: [1, 22],
  tsp: [0.5, 10],
  ladle: [30, 90],
  handful: [4, 60],
  scoop: [3, 300],
  packet: [1, 520],
  can: [150, 520],
  bottle: [60, 1000],
  peg: [25, 65],
  serving: [5, 1000],
  portion: [5, 1000],
};

/** The water content of a finished recipe, which exposes a wrong cooked yield. */
const WATER_PERCENT_RANGES: Partial<Record<FoodCategory, Range>> = {
  bread: [15, 62],
  rice: [50, 92],
  dal: [58, 94],
  sabzi: [50, 90],
  curry: [58, 93],
  paneer: [48, 82],
  egg: [48, 88],
  chicken: [42, 84],
  meat: [42, 86],
  seafood: [45, 86],
  breakfast: [28, 90],
  indoChinese: [35, 86],
  soup: [78, 98],
  salad: [55, 96],
  drink: [65, 100],
  supplement: [0, 100],
  combination: [35, 88],
};
const DEFAULT_WATER_PERCENT_RANGE: Range = [0, 97];
const DENSITY_RANGE: Range = [0.03, 1.5];
const SERVING_KCAL_RANGE: Range = [0, 1400];

/** Returns one message for each value of `food` that is outside its plausible range. */
export function findPlausibilityErrors(food: Food, resolvedFood: ResolvedFood): string[] {
  const { definition, composition, recipe } = resolvedFood;
  const { kcal } = food.per100g;
  const checks: [label: string, value: number, range: Range][] = [
    [
      'kcal per 100 g, given the macros,',
      kcal,
      getEnergyRange(composition, definition.energyAdjustment),
    ],
    ['kcal per serving', (kcal * getServingGrams(food)) / 100, SERVING_KCAL_RANGE],
  ];
  for (const { unit, grams } of food.portions) {
    checks.push([`grams per ${unit}`, grams, UNIT_GRAM_RANGES[unit]]);
  }
  for (const [nutrient, value] of Object.entries(food.per100g)) {
    checks.push([nutrient, value ?? 0, [0, Infinity]]);
  }
  if (food.gramsPerMl !== undefined) {
    checks.push(['grams per ml', food.gramsPerMl, DENSITY_RANGE]);
  }
  if (recipe) {
    const range = WATER_PERCENT_RANGES[food.category] ?? DEFAULT_WATER_PERCENT_RANGE;
    checks.push(['water percent at this yield', 100 - composition.dryMatterG, range]);
  }
  return checks
    .filter(([, value, [min, max]]) => value < min || value > max)
    .map(
      ([label, value, [min, max]]) =>
        `${food.id}: ${label} is ${value.toFixed(1)}, expected ${min} to ${max}`,
    );
}

/**
 * SR28 uses an Atwater factor specific to each food, so its energy lies between the general
 * 4-4-9-7 sum without fiber and the sum with it, give or take a margin.
 */
function getEnergyRange({ nutrients, alcoholG }: Composition, adjustmentKcal: number): Range {
  const { proteinG, carbsG, fatG, fiberG } = nutrients;
  const kcalWithFiber =
    4 * (proteinG ?? 0) + 4 * (carbsG ?? 0) + 9 * (fatG ?? 0) + 7 * alcoholG + adjustmentKcal;
  const kcalWithoutFiber = kcalWithFiber - 4 * (fiberG ?? 0);
  return [Math.floor(kcalWithoutFiber * 0.8) - 3, Math.ceil(kcalWithFiber * 1.07) + 3];
}
