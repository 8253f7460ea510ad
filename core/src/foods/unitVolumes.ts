import type { Unit } from './food.types';

export const DEFAULT_PORTION_SIZES = { katoriMl: 150, glassMl: 250, rotiGrams: 40 } as const;

/** The volume of food that each household measure holds when filled as usual. */
export const UNIT_VOLUMES_ML: Partial<Record<Unit, number>> = {
  katori: DEFAULT_PORTION_SIZES.katoriMl,
  bowl: 250,
  plate: 300,
  cup: 200,
  glass: DEFAULT_PORTION_SIZES.glassMl,
  ladle: 60,
  scoop: 70,
  handful: 50,
  tbsp: 15,
  tsp: 5,
};
