import { randomUUID } from 'node:crypto';
import { createForm } from '../../support/apiClient';
import type { TestServer } from '../../support/testServer';
import { drawBowl } from '../recognition/images';
import {
  buildItem,
  buildMealRow,
  buildProfileRow,
  buildTargetsRow,
  buildWaterRow,
  buildWeightRow,
  DATE,
  syncRows,
  UPDATED_AT,
} from './rows';

export const PRIVATE_FOOD = { name: 'Zubrikka', kcal: 777.125 };

const { data: targets } = buildTargetsRow(2000);

export const COACH_REQUEST = {
  question: 'What did I eat today?',
  goal: { ...targets, goal: 'lose', diet: 'veg' },
  today: {
    date: DATE,
    kcal: 0,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    fiberG: 0,
    waterMl: 0,
    goalMet: false,
  },
  last7Days: [],
};

/** The note names a food, so the server stores the photo whatever the model sees in it. */
export async function createScanForm(mealId: string = randomUUID(), colour?: string) {
  const photo = await drawBowl(colour).jpeg().toBuffer();
  return createForm({ mealId, note: '2 roti', photo });
}

/** Creates an account that has rows in every table, and a photo. */
export async function createPopulatedAccount(server: TestServer) {
  const user = await server.signUp();
  const mealId = randomUUID();
  const item = buildItem(PRIVATE_FOOD);
  const labelFood = {
    kind: 'label',
    name: item.name,
    servingGrams: 100,
    basis: 'serving',
    nutrients: item,
  };
  await user.post('/meals/analyse', await createScanForm(mealId));
  const { rows } = await syncRows(user, [
    buildProfileRow(),
    buildTargetsRow(2000),
    buildMealRow({ source: 'photo', photoKey: mealId, items: [item] }, mealId),
    buildWaterRow(),
    buildWeightRow(70),
    { collection: 'userFoods', id: randomUUID(), updatedAt: UPDATED_AT, data: labelFood },
  ]);
  await user.post('/coach', COACH_REQUEST);
  await user.post('/account/email/code', { email: user.email });
  return { ...user, mealId, rows };
}
