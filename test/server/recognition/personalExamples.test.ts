import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ExampleRepository } from '../../../server/src/recognition/ExampleRepository';
import type { TestUser } from '../../support/apiClient';
import { scanPhoto, syncPhotoMeal } from '../../support/photoMeals';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createClassification, createEmbedding, createItem, REGION } from './builders';
import { drawBowl } from './images';

let server: TestServer;
let repository: ExampleRepository;

beforeAll(async () => {
  server = await startTestServer({ models: ['photo'] });
  repository = new ExampleRepository(server.database);
});
afterAll(() => server.close());

const createAddedItem = (foodId: string) => ({ ...createItem(foodId), region: undefined });

/** Signs up and scans a photo in which `REGION` was classified as dal. */
async function setUpScan() {
  const user = await server.signUp();
  const { mealId } = await scanPhoto(user, await drawBowl().jpeg().toBuffer(), { note: 'dal' });
  await repository.saveRegions(user.accountId, mealId, [
    { region: REGION, classification: createClassification({ dal: 1 }, 3) },
  ]);
  return { user, mealId };
}

async function setUpSavedMeal() {
  const { user, mealId } = await setUpScan();
  await syncPhotoMeal(user, mealId, [createItem('sambar'), createAddedItem('rice')]);
  return { user, mealId };
}

async function getConfirmedFoodIds({ accountId }: TestUser) {
  return (await repository.findConfirmedExamples(accountId)).map(example => example.foodId);
}

async function countRows({ accountId }: TestUser) {
  return (
    await server.database.$client.query('select from photo_examples where account_id = $1', [
      accountId,
    ])
  ).rowCount;
}

it('learns nothing from a scan that is not saved', async () => {
  const { user } = await setUpScan();
  expect(await getConfirmedFoodIds(user)).toEqual([]);
});

it('keeps the embedding of a region with the food that was saved for it', async () => {
  const { user } = await setUpSavedMeal();
  expect(await repository.findConfirmedExamples(user.accountId)).toEqual([
    { foodId: 'sambar', className: 'dal', embedding: createEmbedding(3) },
  ]);
});

it('learns the whole photo from a meal of one food that was added by search', async () => {
  const { user, mealId } = await setUpScan();
  await syncPhotoMeal(user, mealId, [createAddedItem('kadhi')]);
  expect(await getConfirmedFoodIds(user)).toEqual(['kadhi']);
});

it('forgets an item that is later removed from the meal', async () => {
  const { user, mealId } = await setUpSavedMeal();
  await syncPhotoMeal(user, mealId, [createAddedItem('curd'), createAddedItem('rice')]);
  expect(await getConfirmedFoodIds(user)).toEqual([]);
});

it('deletes the examples with their meal', async () => {
  const { user, mealId } = await setUpSavedMeal();
  await syncPhotoMeal(user, mealId, null);
  expect(await countRows(user)).toBe(0);
});

it('deletes the examples with their account', async () => {
  const { user } = await setUpSavedMeal();
  await user.delete('/account');
  expect(await countRows(user)).toBe(0);
});

it("lets no account read, change or delete another's examples", async () => {
  const { user, mealId } = await setUpSavedMeal();
  const otherUser = await server.signUp();
  await syncPhotoMeal(otherUser, mealId, [createItem('kadhi')]);
  expect(await getConfirmedFoodIds(otherUser)).toEqual([]);
  await syncPhotoMeal(otherUser, mealId, null);
  expect(await getConfirmedFoodIds(user)).toEqual(['sambar']);
});

it('keeps only the newest 400 confirmed examples', async () => {
  const { user } = await setUpSavedMeal();
  const photo = await drawBowl().jpeg().toBuffer();
  const regions = Array.from({ length: 50 }, (_, index) => ({ ...REGION, x: index / 100 }));
  const classification = createClassification({ roti: 1 });
  for (const mealId of Array.from({ length: 8 }, () => randomUUID())) {
    await scanPhoto(user, photo, { mealId, note: 'roti' });
    await repository.saveRegions(
      user.accountId,
      mealId,
      regions.map(region => ({ region, classification })),
    );
    await syncPhotoMeal(
      user,
      mealId,
      regions.map(region => createItem('roti', { region })),
    );
  }
  expect(await getConfirmedFoodIds(user)).toEqual(Array(400).fill('roti'));
});
