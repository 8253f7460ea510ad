import { createMealItem } from '@katori/core/meals/createMeal';
import type { MealSlot } from '@katori/core/meals/mealTime';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { FoodAmount, Meal } from '@katori/core/schemas/meal.schemas';
import type { MealDraft } from '../types/draft.types';
import { createId } from './createId';

export const NO_FOOD_MESSAGE = "Couldn't find food — try again or type it";
export const NO_FOOD_IN_TEXT_MESSAGE =
  "Couldn't find a food in that. Try another name or spelling.";

/** Creates an empty typed meal that is ready for Review, with `fields` applied. */
export function createDraft(fields: MealSlot & Partial<MealDraft>): MealDraft {
  return {
    id: createId(),
    status: 'review',
    failureMessage: null,
    source: 'text',
    photoKey: null,
    note: '',
    items: [],
    sides: [],
    unmatched: [],
    ...fields,
  };
}

export function createDraftItem(amount: FoodAmount): DetectedItem {
  return { ...createMealItem(amount, createId()), alternatives: [] };
}

export function convertMealToDraft(meal: Meal): MealDraft {
  return createDraft({ ...meal, items: meal.items.map(item => ({ ...item, alternatives: [] })) });
}

export function convertDraftToMeal(draft: MealDraft): Meal {
  const { id, type, date, eatenAt, source, photoKey } = draft;
  const items = draft.items.map(({ alternatives, ...item }) => item);
  return { id, type, date, eatenAt, source, photoKey, items };
}

export function isAwaitingAnalysis({ status }: MealDraft): boolean {
  return status === 'queued' || status === 'analysing';
}
