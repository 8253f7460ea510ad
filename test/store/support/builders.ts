import { randomUUID } from 'node:crypto';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import type { MealDraft } from '../../../app/src/types/draft.types';
import { LocalApi } from '../../../dev/LocalApi';
import { createOnboardingRows } from '../../../dev/sample/rows';
import { buildItem, buildMealRow } from '../../server/support/rows';
import { TestDevice } from './TestDevice';

export const FIRST_USER = { email: 'first@example.com', password: 'first password' };
export const SECOND_USER = { email: 'second@example.com', password: 'second password' };

export function buildMeal(date: string, kcal = 100): Meal {
  const { id, data } = buildMealRow({ date, items: [buildItem({ kcal })] });
  return { ...data, id };
}

export function buildDraft(): MealDraft {
  const emptyResult = { items: [], sides: [], unmatched: [], failureMessage: null };
  return { ...buildMealRow().data, ...emptyResult, id: randomUUID(), status: 'queued', note: '' };
}

export function convertMealToRow({ id, ...data }: Meal, updatedAt = new Date()): SyncRow {
  return { collection: 'meals', id, updatedAt: updatedAt.toISOString(), data };
}

/** Signs in to an onboarded `LocalApi` account that holds `rows`, and pulls them. */
export async function createSyncedDevice(rows: SyncRow[] = []) {
  const api = new LocalApi();
  const device = new TestDevice(api);
  /** Stores rows on the server, as another phone of the signed-in account would. */
  const pushRemoteRows = (remoteRows: SyncRow[]) => api.syncRows({ cursor: 0, rows: remoteRows });
  const getServerRows = async () => (await pushRemoteRows([])).rows;

  await device.signIn(FIRST_USER);
  await pushRemoteRows([...createOnboardingRows('2015-01-01'), ...rows]);
  await device.syncDiary();
  return { api, device, pushRemoteRows, getServerRows };
}
