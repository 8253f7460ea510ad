import path from 'node:path';
import { test } from 'vitest';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import type { TestPhone } from '../support/TestPhone';
import { getField, getItemCards, getMealField } from './loggingSupport';

const PARSE_VOICE_URL = '**/meals/parse-voice';
// Made by: flite -voice slt -t 'I had two bananas and a glass of milk.' -o spokenMeal.wav
const microphonePath = path.join(import.meta.dirname, 'spokenMeal.wav');

const { openSignedIn } = setUpBrowserTests({ server: { models: ['speech'] }, microphonePath });

async function recordMeal(phone: TestPhone) {
  await phone.getButton('Voice').click();
  await expect(phone.page.getByRole('timer')).toHaveText(/^0:0[4-9]/);
  await phone.getButton('Finish recording').click();
}

test('a spoken meal opens Review, where correcting the transcript changes the items', async () => {
  const { phone } = await openSignedIn();
  await recordMeal(phone);
  await expect(getItemCards(phone)).toContainText([/Banana/, /milk/i]);
  await phone.getButton(/^What we heard: .*bananas/).click();
  await getField(phone, 'What we heard').fill('two apples');
  await phone.getButton('Update items').click();
  await expect(getItemCards(phone)).toHaveText([/Apple/]);
});

test('a recording is sent again after a server error', async () => {
  const { phone, page } = await openSignedIn();
  await page.route(PARSE_VOICE_URL, route => route.fulfill({ status: 503 }), { times: 1 });
  await recordMeal(phone);
  await phone.getButton('Send the recording again').click();
  await expect(getItemCards(phone)).toHaveCount(2);
});

test('a recording is sent by itself after 60 seconds', async () => {
  const { phone, page } = await openSignedIn({ usesLocalApi: true });
  await phone.getButton('Voice').click();
  await phone.getButton('Finish recording').waitFor();
  await page.clock.fastForward(60_000);
  await expect(getItemCards(phone)).toContainText('Roti');
});

test('a denied microphone offers typing', async () => {
  const { phone } = await openSignedIn({ deniedPermissions: ['microphone'] });
  await phone.getButton('Voice').click();
  await phone.getButton('Start recording').click();
  await phone.getButton('Type it instead').click();
  await expect(getMealField(phone)).toBeFocused();
});

test('offline, Voice says that it needs a connection and does not record', async () => {
  const { phone } = await openSignedIn();
  await phone.setOffline(true);
  await phone.getButton('Voice').click();
  await expect(phone.getText('Voice logging needs a connection')).toBeVisible();
  await expect(phone.getButton('Start recording')).toBeDisabled();
});
