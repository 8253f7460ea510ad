import type { Food } from '@katori/core/foods/food.types';
import { findFood } from '@katori/core/foods/foodTable';
import type { Diet, MealType } from '@katori/core/schemas/common.schemas';
import type { MealData } from '@katori/core/schemas/meal.schemas';
import type { PortionSizes } from '@katori/core/schemas/profile.schemas';
import { convertUserFood } from '@katori/core/userFoods/convertUserFood';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../database/database';
import { diaryRows } from '../diary/diary.tables';
import type { DiaryRepository } from '../diary/DiaryRepository';
import { selectEntries } from '../diary/selectEntries';
import { loadUserContext } from '../diary/userContext';
import type { ExampleRepository } from './ExampleRepository';
import type { PersonalExample } from './recognition.types';

const RECENT_MEAL_COUNT = 100;

/** What is known about the person and the occasion, apart from the photo. */
export interface RecognitionContext {
  diet?: Diet;
  mealType?: MealType;
  portionSizes: PortionSizes;
  userFoods: Food[];
  /** Newest first. */
  recentMeals: MealData[];
  examples: PersonalExample[];
}

export function findAccountFood(foodId: string, userFoods: Food[]): Food | undefined {
  return findFood(foodId) ?? userFoods.find(food => food.id === foodId);
}

async function findRecentMeals(database: Database, accountId: string): Promise<MealData[]> {
  const { collection, id, data, date } = diaryRows;
  const rows = await database
    .select({ collection, id, data })
    .from(diaryRows)
    .where(and(eq(diaryRows.accountId, accountId), eq(collection, 'meals'), isNotNull(date)))
    .orderBy(desc(date))
    .limit(RECENT_MEAL_COUNT);
  return selectEntries(rows, 'meals').sort((first, second) =>
    second.eatenAt.localeCompare(first.eatenAt),
  );
}

interface ContextDependencies {
  database: Database;
  diary: DiaryRepository;
  photoExamples: ExampleRepository;
}

export async function loadRecognitionContext(
  { database, diary, photoExamples }: ContextDependencies,
  accountId: string,
  mealType?: MealType,
): Promise<RecognitionContext> {
  const [userContext, recentMeals, examples] = await Promise.all([
    loadUserContext(diary, accountId),
    findRecentMeals(database, accountId),
    photoExamples.findConfirmedExamples(accountId),
  ]);
  const userFoods = userContext.userFoods.map(convertUserFood);
  return {
    diet: userContext.profile?.diet,
    mealType,
    portionSizes: userContext.profile?.portionSizes ?? {},
    userFoods,
    recentMeals,
    examples: examples.filter(({ foodId }) => findAccountFood(foodId, userFoods)),
  };
}
