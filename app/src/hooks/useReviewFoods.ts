import { getMealSlot } from '@katori/core/meals/mealTime';
import type { LocalDate, MealType } from '@katori/core/schemas/common.schemas';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { createDraft, createDraftItem } from '../helpers/draft.helper';
import { useDiaryClock } from './useDiaryClock';
import { useMainNavigation } from './useMainNavigation';

/** Returns a function that opens Review with `amounts` as a new meal for `date`, or else today. */
export function useReviewFoods(date?: LocalDate): (amounts: FoodAmount[], type?: MealType) => void {
  const navigation = useMainNavigation();
  const readClock = useDiaryClock();
  return (amounts, type) => {
    const slot = getMealSlot(readClock(), date, type);
    const items = amounts.map(createDraftItem);
    navigation.navigate('Review', { draft: createDraft({ ...slot, items }) });
  };
}
