import { getLocalDate } from '@katori/core/days/localDate';
import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { WaterLog, WeightLog } from '@katori/core/schemas/diary.schemas';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { DatedTargets, Profile } from '@katori/core/schemas/profile.schemas';
import { type Collection, PROFILE_ROW_ID } from '@katori/core/schemas/sync.schemas';
import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { createId } from '../helpers/createId';
import type { Entity } from '../storage/rowEntities';
import { applyEdits, type RowEdit } from '../storage/rowOperations';
import { defineRowTable } from '../storage/tableDefinitions';
import type { Transaction } from '../storage/Transaction';
import { runWrite } from './databaseThunks';
import { selectDayStartHour } from './selectors';
import type { AppThunk } from './store.types';
import { schedulePush } from './syncSlice';

/** Resolves to true once the write is in storage, or to false after showing an error banner. */
type WriteThunk = AppThunk<boolean>;

const PROFILE_KEY = { collection: 'profile', id: PROFILE_ROW_ID } as const;

function writeEdits(
  getEdits: (transaction: Transaction) => RowEdit[] | Promise<RowEdit[]>,
): WriteThunk {
  return async dispatch => {
    const isSaved = await dispatch(
      runWrite(async (transaction, now) => {
        await applyEdits(transaction, await getEdits(transaction), now);
      }),
    );
    if (isSaved) {
      dispatch(schedulePush());
    }
    return isSaved;
  };
}

/** Validation strips `id` from each row's data. */
function saveEntities<Name extends Collection>(
  collection: Name,
  entities: Entity<Name>[],
): WriteThunk {
  return writeEdits(() => entities.map(entity => ({ collection, id: entity.id, data: entity })));
}

function deleteEntities(collection: Collection, ids: string[]): WriteThunk {
  return writeEdits(() => ids.map(id => ({ collection, id, data: null })));
}

interface OnboardingResult {
  profile: Profile;
  targets: DatedTargets;
  weight: WeightLog;
}

export function completeOnboarding({ profile, targets, weight }: OnboardingResult): WriteThunk {
  return writeEdits(() => [
    { ...PROFILE_KEY, data: profile },
    { collection: 'targets', id: targets.date, data: targets },
    { collection: 'weightLogs', id: weight.date, data: weight },
  ]);
}

export function updateProfile(changes: Partial<Profile>): WriteThunk {
  return writeEdits(async transaction => {
    const [storedRow] = await transaction.getRecords(defineRowTable('profile'));
    return [{ ...PROFILE_KEY, data: { ...storedRow?.data, ...changes } }];
  });
}

export function saveTargets(targets: DatedTargets): WriteThunk {
  return saveEntities('targets', [{ ...targets, id: targets.date }]);
}

export function saveMeals(meals: Meal[]): WriteThunk {
  return saveEntities('meals', meals);
}

export function deleteMeals(mealIds: string[]): WriteThunk {
  return deleteEntities('meals', mealIds);
}

export function saveWaterLog(waterLog: WaterLog): WriteThunk {
  return saveEntities('waterLogs', [waterLog]);
}

/** Logs `ml` of water now, on `date` or else today. */
export function addWater(ml: number, date?: LocalDate): WriteThunk {
  return (dispatch, getState, { getNow }) => {
    const now = getNow();
    const today = getLocalDate(now, selectDayStartHour(getState()));
    const loggedAt = now.toISOString();
    return dispatch(saveWaterLog({ id: createId(), ml, date: date ?? today, loggedAt }));
  };
}

export function deleteWaterLog(waterLogId: string): WriteThunk {
  return deleteEntities('waterLogs', [waterLogId]);
}

export function saveWeight(weight: WeightLog): WriteThunk {
  return saveEntities('weightLogs', [{ ...weight, id: weight.date }]);
}

export function deleteWeight(date: LocalDate): WriteThunk {
  return deleteEntities('weightLogs', [date]);
}

export function saveMilestones(dayCounts: number[]): WriteThunk {
  const milestones = dayCounts.map(dayCount => ({ id: String(dayCount), dayCount }));
  return saveEntities('milestones', milestones);
}

export function saveCoachMessages(messages: CoachMessage[]): WriteThunk {
  return saveEntities('coachMessages', messages);
}

export function saveUserFood(userFood: UserFood): WriteThunk {
  return saveEntities('userFoods', [userFood]);
}

export function deleteUserFood(userFoodId: string): WriteThunk {
  return deleteEntities('userFoods', [userFoodId]);
}

export function saveFavourite(foodId: string): WriteThunk {
  return saveEntities('favourites', [{ id: foodId, foodId }]);
}

export function deleteFavourite(foodId: string): WriteThunk {
  return deleteEntities('favourites', [foodId]);
}
