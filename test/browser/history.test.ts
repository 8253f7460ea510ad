import { addDaysToDate } from '@katori/core/days/localDate';
import { test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../dev/sample/rows';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedIn } = setUpBrowserTests();

async function openHistory(dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(TODAY, index - dayCount),
  );
  const meals = dates.map(date => createMealRow(date, 'breakfast', { idli: 3 }));
  const session = await openSignedIn({ rows: [...createOnboardingRows(dates[0]), ...meals] });
  await session.phone.getButton('History').click();
  return session;
}

test('the date filter limits the list of days', async () => {
  const { phone, page } = await openHistory(5);
  await expect(phone.getButton(/under goal$/)).toHaveCount(5);
  await page.getByLabel(/^From/).fill(addDaysToDate(TODAY, -2));
  await expect(phone.getButton(/under goal$/)).toHaveCount(2);
});

test('a past day shows its meals without the water button', async () => {
  const { phone } = await openHistory(1);
  await phone.getButton(/^Yesterday/).click();
  await expect(phone.getText('Idli')).toBeVisible();
  await expect(phone.getButton('+250 ml')).toHaveCount(0);
});

test('a year of days is virtualised', async () => {
  const { phone } = await openHistory(365);
  await phone.getButton(/^Yesterday/).waitFor();
  expect(await phone.getButton(/under goal$/).count()).toBeLessThan(60);
});
