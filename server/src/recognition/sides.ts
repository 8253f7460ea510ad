import sideRules from './data/sides.json';
import { getFamilyId } from './ranking/dishClasses';

function findSideIds(foodId: string): string[] | undefined {
  return sideRules.find(rule => rule.foodIds.includes(foodId))?.sideIds;
}

/** Returns the foods that are usually served with `foodIds`, those of the first food first. */
export function getSideIds(foodIds: string[]): string[] {
  const sideIds = foodIds.flatMap(
    foodId => findSideIds(foodId) ?? findSideIds(getFamilyId(foodId)) ?? [],
  );
  return [...new Set(sideIds)];
}
