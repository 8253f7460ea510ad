import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { COMMON_FOOD_IDS } from '@katori/core/meals/commonFoods';
import { getRecentFoods } from '@katori/core/meals/mealHistory';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { useMemo } from 'react';
import { useFavourites } from './useFavourites';
import { useFindFood } from './useFindFood';
import { useMealHistory } from './useMealHistory';
import { useProfile } from './useProfile';

interface FoodSection {
  title: string;
  amounts: FoodAmount[];
}

const MAX_RECENT_FOOD_COUNT = 15;
/** With fewer recent foods than this, common foods are listed too. */
const MIN_RECENT_FOOD_COUNT = 8;

/**
 * Lists favourites and recent foods with their last portions. The meal `ignoredMealId` does not
 * count, so that rows keep their order while the user adds foods to it.
 */
export function useFrequentFoods(ignoredMealId?: string): FoodSection[] {
  const { meals, slot, repeatAmount } = useMealHistory();
  const { portionSizes } = useProfile();
  const favouriteIds = useFavourites();
  const findFood = useFindFood();

  return useMemo(() => {
    const recentAmounts = getRecentFoods(
      meals.filter(meal => meal.id !== ignoredMealId),
      slot,
    );
    const isFavourite = ({ foodId }: FoodAmount) => favouriteIds.includes(foodId ?? '');
    const getUnloggedAmounts = (foodIds: string[]) =>
      foodIds
        .filter(id => !recentAmounts.some(amount => amount.foodId === id))
        .flatMap(id => findFood(id) ?? [])
        .map(food => createFoodAmount(food, undefined, portionSizes));
    const favourites = [
      ...recentAmounts.filter(isFavourite).map(repeatAmount),
      ...getUnloggedAmounts(favouriteIds),
    ];
    const otherAmounts = recentAmounts.filter(amount => !isFavourite(amount));
    const commonIds =
      recentAmounts.length < MIN_RECENT_FOOD_COUNT
        ? COMMON_FOOD_IDS[slot.type].filter(id => !favouriteIds.includes(id))
        : [];
    return [
      { title: 'Favourites', amounts: favourites },
      { title: 'Recent', amounts: otherAmounts.slice(0, MAX_RECENT_FOOD_COUNT).map(repeatAmount) },
      { title: 'Common foods', amounts: getUnloggedAmounts(commonIds) },
    ].filter(section => section.amounts.length > 0);
  }, [meals, slot, repeatAmount, portionSizes, favouriteIds, findFood, ignoredMealId]);
}
