import { compareByDate, getLocalDate } from '@katori/core/days/localDate';
import type { Profile } from '@katori/core/schemas/profile.schemas';
import type { Collection } from '@katori/core/schemas/sync.schemas';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { decodeDayMasks } from '../storage/derivedTables';
import { type Entity, getEntities } from '../storage/rowEntities';
import {
  defineRowTable,
  DRAFT_TABLE,
  INDEX_TABLE,
  PULL_STATE_TABLE,
  type TableDefinition,
} from '../storage/tableDefinitions';
import type { RootState } from './store.types';

export type SessionStatus = 'signedOut' | 'restoring' | 'onboarding' | 'ready';

type Selector<Result> = (state: RootState) => Result;

/** Keeps the previous result while its entries are equal, so that dependent selectors do not run. */
const STABLE_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** Returns undefined until the table is loaded. */
export function selectTable<Item>(
  state: RootState,
  definition: TableDefinition<Item>,
): Item[] | undefined {
  return state.tables[definition.key] as Item[] | undefined;
}

function createTableSelector<Item>(definition: TableDefinition<Item>): Selector<Item[]> {
  const emptyTable: Item[] = [];
  return state => selectTable(state, definition) ?? emptyTable;
}

function createEntitySelector<Name extends Collection>(collection: Name): Selector<Entity<Name>[]> {
  return createSelector([createTableSelector(defineRowTable(collection))], rows =>
    getEntities(collection, rows),
  );
}

export const selectIndex = createTableSelector(INDEX_TABLE);
export const selectMealDrafts = createTableSelector(DRAFT_TABLE);
export const selectUserFoods = createEntitySelector('userFoods');

const selectProfiles = createEntitySelector('profile');

export function selectProfile(state: RootState): Profile | undefined {
  return selectProfiles(state)[0];
}

export const selectTargetHistory = createSelector([createEntitySelector('targets')], targets =>
  [...targets].sort(compareByDate),
);

export const selectFavouriteFoodIds = createSelector(
  [createEntitySelector('favourites')],
  favourites => favourites.map(favourite => favourite.foodId),
);

export const selectMilestones = createSelector([createEntitySelector('milestones')], milestones =>
  milestones.map(milestone => milestone.dayCount),
);

export function selectDayStartHour(state: RootState): number {
  return selectProfile(state)?.dayStartHour ?? 0;
}

export const selectToday = createSelector(
  [(state: RootState) => state.environment, selectDayStartHour],
  ({ currentTime }, dayStartHour) => getLocalDate(new Date(currentTime), dayStartHour),
);

/** The partitions of `collection` that exist, oldest first. */
export const selectPartitions = createSelector(
  [
    createSelector([selectIndex], index => index.map(entry => entry.partition), STABLE_RESULT),
    (_state: RootState, collection: Collection) => collection,
  ],
  (partitions, collection) =>
    partitions.filter(partition => partition.startsWith(`${collection}/`)).sort(),
);

const selectMealDayMasks = createSelector(
  [selectIndex],
  index => {
    const masksByPartition: Record<string, number> = {};
    for (const { partition, mealDayMask } of index) {
      if (mealDayMask) {
        masksByPartition[partition] = mealDayMask;
      }
    }
    return masksByPartition;
  },
  STABLE_RESULT,
);

export const selectLoggedDates = createSelector([selectMealDayMasks], decodeDayMasks);

export const selectSyncStatus = createSelector(
  [selectIndex, (state: RootState) => state.sync],
  (index, sync) => ({
    ...sync,
    pendingRowCount: index.reduce((total, entry) => total + (entry.pendingCount ?? 0), 0),
    rejectedRowCount: index.reduce((total, entry) => total + (entry.errorCount ?? 0), 0),
  }),
);

export function selectSessionStatus(state: RootState): SessionStatus {
  if (!state.session.account) {
    return 'signedOut';
  }
  const phase = selectTable(state, PULL_STATE_TABLE)?.[0]?.phase;
  const isOnboarded = selectProfile(state) !== undefined && selectTargetHistory(state).length > 0;
  if (isOnboarded && phase !== 'initial') {
    return 'ready';
  }
  // Only a complete pull proves that the account has no profile.
  return phase === 'complete' ? 'onboarding' : 'restoring';
}
