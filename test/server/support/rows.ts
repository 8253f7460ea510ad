import { randomUUID } from 'node:crypto';
import type { MealData } from '@katori/core/schemas/meal.schemas';
import type { SyncResponse, SyncRow } from '@katori/core/schemas/sync.schemas';
import { createOnboardingRows } from '../../../dev/sample/rows';
import { ROTI } from '../../core/meals/builders';
import type { ApiClient } from '../../support/apiClient';

export const DATE = '2026-03-10';
export const UPDATED_AT = `${DATE}T08:00:00.000Z`;

export function buildItem(overrides = {}) {
  return { ...ROTI, id: randomUUID(), confidence: 0.9, edited: false, ...overrides };
}

export function buildMealRow(overrides: Partial<MealData> = {}, id: string = randomUUID()) {
  const data: MealData = {
    type: 'lunch',
    date: DATE,
    eatenAt: UPDATED_AT,
    source: 'text',
    photoKey: null,
    items: [buildItem()],
    ...overrides,
  };
  return { collection: 'meals' as const, id, updatedAt: UPDATED_AT, data };
}

export function buildWaterRow(ml = 250, date = DATE) {
  const data = { ml, date, loggedAt: UPDATED_AT };
  return { collection: 'waterLogs' as const, id: randomUUID(), updatedAt: UPDATED_AT, data };
}

export function buildWeightRow(kg: number, updatedAt = UPDATED_AT) {
  return { collection: 'weightLogs' as const, id: DATE, updatedAt, data: { kg, date: DATE } };
}

export function buildTargetsRow(calorieGoal: number, date = DATE) {
  const macros = { proteinG: 96, carbsG: 319, fatG: 61, fiberG: 31 };
  const data = { calorieGoal, ...macros, waterGoalMl: 2750, date, edited: false };
  return { collection: 'targets' as const, id: date, updatedAt: UPDATED_AT, data };
}

export function buildProfileRow() {
  return createOnboardingRows(DATE, { profile: { heightCm: 160 } })[0]!;
}

export function buildDeletion({ collection, id }: SyncRow, updatedAt = new Date().toISOString()) {
  return { collection, id, updatedAt, data: null };
}

/** Calls `/sync` and throws unless it answers 200. */
export async function syncRows(
  client: ApiClient,
  rows: unknown[],
  cursor = 0,
): Promise<SyncResponse> {
  const { status, body } = await client.post('/sync', { cursor, rows });
  if (status !== 200) {
    throw new Error(`/sync answered ${status}: ${body.message}`);
  }
  return body;
}

export async function pullAllRows(client: ApiClient, startCursor = 0) {
  const rows: SyncRow[] = [];
  let page = { cursor: startCursor, hasMore: true };
  while (page.hasMore) {
    const response = await syncRows(client, [], page.cursor);
    rows.push(...response.rows);
    page = response;
  }
  return { rows, cursor: page.cursor };
}
