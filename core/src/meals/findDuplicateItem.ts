import type { DetectedItem } from '../schemas/analysis.schemas';
import type { Region } from '../schemas/meal.schemas';

/** As a fraction of the photo's size. */
const MAX_CENTRE_DISTANCE = 0.15;

function getCentreDistance(first: Region, second: Region): number {
  return Math.hypot(
    first.x + first.width / 2 - (second.x + second.width / 2),
    first.y + first.height / 2 - (second.y + second.height / 2),
  );
}

/** Finds the item at the position of `newItem` that is its food, or was before the last swap. */
export function findDuplicateItem(
  items: DetectedItem[],
  newItem: DetectedItem,
): DetectedItem | undefined {
  return items.find(({ region, foodId, edited, alternatives }) => {
    const foodIds = edited ? [foodId, alternatives[0]?.foodId] : [foodId];
    const distance =
      region && newItem.region ? getCentreDistance(region, newItem.region) : Infinity;
    return foodIds.includes(newItem.foodId) && distance <= MAX_CENTRE_DISTANCE;
  });
}
