import { addDaysToDate, getInstantOnDate } from '@katori/core/days/localDate';
import { test } from 'vitest';
import { createOnboardingRows, createWaterRow } from '../../dev/sample/rows';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedIn } = setUpBrowserTests();

async function addTwoGlassesOffline() {
  const session = await openSignedIn();
  await session.phone.setOffline(true);
  await session.phone.getButton('+250 ml').click();
  await session.phone.getButton('+250 ml').click();
  return session;
}

async function submitWaterAmount(phone, amount) {
  await phone.getButton(/^Water /).click();
  await phone.page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await phone.getButton('Add water').click();
}

test('acceptance check 2: an empty day shows the empty state and 0 on the ring', async () => {
  const { phone, page } = await openSignedIn({
    rows: createOnboardingRows(TODAY, { targets: { calorieGoal: 2000 } }),
  });
  await expect(phone.getText('No meals yet today')).toBeVisible();
  await expect(page.getByRole('img', { name: '0 of 2,000 kcal eaten', exact: true })).toBeVisible();
});

test('acceptance check 6: two glasses added offline show 500 ml', async () => {
  const { phone } = await addTwoGlassesOffline();
  await expect(phone.getButton(/^Water 500 of/)).toBeVisible();
});

test('acceptance check 6: water added offline is synced after reconnecting', async () => {
  const { phone, user } = await addTwoGlassesOffline();
  await phone.getButton(/^Water 500/).click();
  await expect(phone.getText('· Waiting to sync')).toHaveCount(2);
  await phone.setOffline(false);
  await expect(phone.getText('· Synced')).toHaveCount(2);
  expect((await user.get('/export')).body.waterLogs).toMatchObject([{ ml: 250 }, { ml: 250 }]);
});

test('undo removes the last glass', async () => {
  const { phone } = await addTwoGlassesOffline();
  await phone.getButton(/^Water 500 of/).waitFor();
  await phone.getButton('Undo last water').click();
  await expect(phone.getButton(/^Water 250 of/)).toBeVisible();
});

test('a custom amount is added to the total', async () => {
  const { phone } = await openSignedIn();
  await submitWaterAmount(phone, '1,200');
  await expect(phone.getButton(/^Water 1,200 of/)).toBeVisible();
});

test('an amount over 2000 ml is blocked with the allowed range', async () => {
  const { phone, page } = await openSignedIn();
  await submitWaterAmount(phone, '2500');
  await expect(page.getByRole('alert')).toContainText('between 50 and 2000 ml');
});

test('Today rolls over at the day start hour, not at midnight', async () => {
  const yesterday = addDaysToDate(TODAY, -1);
  const { phone, page } = await openSignedIn({
    rows: [
      ...createOnboardingRows(yesterday, { profile: { dayStartHour: 4 } }),
      createWaterRow(yesterday, 750),
    ],
    startTime: getInstantOnDate(TODAY, '03:50', 0),
  });
  await expect(phone.getButton(/^Water 750 of/)).toBeVisible();
  await page.clock.fastForward('11:00');
  await expect(phone.getButton(/^Water 0 of/)).toBeVisible();
});
