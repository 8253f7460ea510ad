import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildProfileRow, syncRows, UPDATED_AT } from './support/rows';
import { setUpServer } from './support/setUpServer';

const server = await setUpServer();
const user = await server.signUp();

function postText(client, text) {
  return client.post('/meals/parse-text', { text });
}

async function signUpWithCustomFood(name) {
  const owner = await server.signUp();
  const nutrients = {
    kcal: 210,
    proteinG: 20,
    carbsG: null,
    fatG: null,
    fiberG: null,
    sugarG: null,
    sodiumMg: null,
  };
  const data = { kind: 'label', name, servingGrams: 60, basis: 'serving', nutrients };
  await syncRows(owner, [
    { collection: 'userFoods', id: randomUUID(), updatedAt: UPDATED_AT, data },
  ]);
  return owner;
}

test('"1 bowl rajma chawal" gives one item with energy, carbohydrate and protein', async () => {
  const { items } = (await postText(user, '1 bowl rajma chawal')).body;
  expect(items).toMatchObject([{ foodId: 'rajma_chawal', qty: 1, unit: 'bowl', edited: false }]);
  expect(Math.min(items[0].kcal, items[0].carbsG, items[0].proteinG)).toBeGreaterThan(0);
});

test('unknown words come back as typed', async () => {
  expect((await postText(user, 'Zibzab')).body).toEqual({ items: [], unmatched: ['Zibzab'] });
});

test('text over 2000 characters is refused with the limit', async () => {
  const { status, body } = await postText(user, 'a'.repeat(2001));
  expect(status).toBe(400);
  expect(body.message).toMatch(/2000 characters/);
});

test("an account's custom food is parsed with its own nutrients", async () => {
  const owner = await signUpWithCustomFood('Zibzab bar');
  expect((await postText(owner, '2 zibzab bars')).body.items).toMatchObject([
    { name: 'Zibzab bar', grams: 120, kcal: expect.closeTo(420), carbsG: null },
  ]);
});

test("another account's custom food is unknown", async () => {
  await postText(await signUpWithCustomFood('Quuxle'), 'quuxle');
  expect((await postText(user, 'quuxle')).body.items).toEqual([]);
});

test("the profile's roti size applies", async () => {
  const owner = await server.signUp();
  const row = buildProfileRow();
  await syncRows(owner, [{ ...row, data: { ...row.data, portionSizes: { rotiGrams: 25 } } }]);
  expect((await postText(owner, '4 roti')).body.items[0].grams).toBe(100);
});

test('voice answers 503 when its model is not loaded', async () => {
  const form = new FormData();
  form.append('audio', new Blob(['audio']), 'recording');
  expect((await user.post('/meals/parse-voice', form)).status).toBe(503);
});
