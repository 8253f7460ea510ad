import { addDaysToDate } from '@katori/core/days/localDate';
import { test } from 'vitest';
import { createMealRow, createMilestoneRow, createOnboardingRows } from '../../dev/sample/rows';
import { getSaveButton, typeMeal } from './logging/loggingSupport';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedIn } = setUpBrowserTests();

function createSixDayStreakRows() {
  const dates = [-6, -5, -4, -3, -2, -1].map(offset => addDaysToDate(TODAY, offset));
  return [
    ...createOnboardingRows(dates[0]),
    ...dates.map(date => createMealRow(date, 'dinner', { roti: 2 })),
    createMilestoneRow(dates[2], 3),
  ];
}

async function saveMeal(phone) {
  await typeMeal(phone, '2 idli');
  await getSaveButton(phone).click();
  await phone.getButton('Streak: 7 days').or(phone.getButton('Keep going')).first().waitFor();
}

test('acceptance check 8: the seventh day plays the celebration with its sound', async () => {
  const { phone } = await openSignedIn({ rows: createSixDayStreakRows() });
  await saveMeal(phone);
  await expect(phone.getText('7-day streak!')).toBeVisible();
  expect(await phone.getPlayedSoundCount()).toBe(1);
});

test('acceptance check 8: another meal that day does not replay the celebration', async () => {
  const { phone, page } = await openSignedIn({ rows: createSixDayStreakRows() });
  await saveMeal(phone);
  await phone.getButton('Keep going').click();
  await saveMeal(phone);
  await page.clock.runFor(2000);
  await expect(phone.getText('7-day streak!')).toHaveCount(0);
  expect(await phone.getPlayedSoundCount()).toBe(1);
});

test('a milestone celebrated on another phone is not celebrated again', async () => {
  const { phone, page } = await openSignedIn({
    rows: [...createSixDayStreakRows(), createMilestoneRow(TODAY, 7)],
  });
  await saveMeal(phone);
  await page.clock.runFor(2000);
  await expect(phone.getText('7-day streak!')).toHaveCount(0);
});
