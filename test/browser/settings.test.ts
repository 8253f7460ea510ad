import { getYear } from '@katori/core/body/age';
import { addDaysToDate } from '@katori/core/days/localDate';
import { test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../dev/sample/rows';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedIn } = setUpBrowserTests();

const YESTERDAY = addDaysToDate(TODAY, -1);

async function openSettings({ editedTargets, ...phoneOptions } = {}) {
  const rows = [
    ...createOnboardingRows(YESTERDAY, {
      profile: { birthYear: getYear(TODAY) - 30 },
      targets: editedTargets,
    }),
    createMealRow(YESTERDAY, 'dinner', { roti: 2 }),
  ];
  const session = await openSignedIn({ rows, ...phoneOptions });
  await session.phone.getTab('Settings').click();
  return session;
}

async function typeCalorieGoal(phone, text) {
  await phone.getButton('Edit targets').click();
  await phone.page.getByRole('textbox', { name: 'Calories' }).fill(text);
}

async function saveGoal(phone, label) {
  await phone.getButton('Edit profile').click();
  await phone.page.getByRole('combobox', { name: 'Goal' }).selectOption({ label });
  await phone.getButton('Save').click();
  await phone.getButton('Edit profile').waitFor();
}

test('a new calorie goal leaves the goal of a past day unchanged', async () => {
  const { phone, page } = await openSettings({ editedTargets: { calorieGoal: 2000 } });
  await typeCalorieGoal(phone, '1800');
  await phone.getButton('Save').click();
  await phone.getTab('Today').click();
  await expect(page.getByRole('img', { name: 'of 1,800 kcal' })).toBeVisible();
  await phone.getButton('History').click();
  await phone.getButton(/^Yesterday/).click();
  await expect(page.getByRole('img', { name: 'of 2,000 kcal' })).toBeVisible();
});

test('the fat target follows a typed calorie goal', async () => {
  const { phone, page } = await openSettings();
  await typeCalorieGoal(phone, '1800');
  await expect(page.getByRole('textbox', { name: 'Fat' })).toHaveValue('50');
});

test('an edited goal under 1200 kcal is blocked', async () => {
  const { phone, page } = await openSettings();
  await typeCalorieGoal(phone, '900');
  await phone.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('between 1200 and');
});

test('going back with typed changes asks first', async () => {
  const { phone, page } = await openSettings();
  await typeCalorieGoal(phone, '1800');
  await phone.getButton('Back').click();
  await phone.getButton('Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Calories' })).toHaveValue('1800');
});

test('a changed goal recalculates computed targets', async () => {
  const { phone } = await openSettings();
  await saveGoal(phone, 'Maintain weight');
  await expect(phone.getText('2,711 kcal')).toBeVisible();
});

test('a changed goal keeps edited targets', async () => {
  const { phone } = await openSettings({ editedTargets: { calorieGoal: 2000 } });
  await saveGoal(phone, 'Maintain weight');
  await expect(phone.getText('2,000 kcal')).toBeVisible();
});

test('the height is shown in the chosen unit', async () => {
  const { phone, page } = await openSettings();
  await page.getByRole('radio', { name: 'ft, in' }).click();
  await expect(phone.getText('5 ft 9 in')).toBeVisible();
});

test('with notifications denied, the reminder switch stays off and explains why', async () => {
  const { phone, page } = await openSettings({ deniedPermissions: ['notifications'] });
  await phone.getButton(/^Water reminders/).click();
  await page.getByRole('switch').click();
  await expect(phone.getText('not allowed to send notifications')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a reminder interval under 30 minutes is blocked with the allowed range', async () => {
  const { phone, page } = await openSettings();
  await phone.getButton(/^Water reminders/).click();
  await page.getByRole('textbox', { name: 'Remind every' }).fill('10');
  await phone.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('between 30 and 240 minutes');
});
