import { getYear } from '@katori/core/body/age';
import { addDaysToDate } from '@katori/core/days/localDate';
import { test } from 'vitest';
import { createMealRow, createOnboardingRows, createWeightRow } from '../../dev/sample/rows';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedIn } = setUpBrowserTests();

const START_DATE = addDaysToDate(TODAY, -20);

async function openProgress(onboarding = {}, rows = []) {
  const session = await openSignedIn({
    rows: [...createOnboardingRows(START_DATE, { weightKg: 80, ...onboarding }), ...rows],
  });
  await session.phone.getTab('Progress').click();
  return session;
}

async function submitWeight(phone, weight) {
  await phone.getButton('Add weight').click();
  await phone.page.getByRole('textbox', { name: 'Weight' }).fill(weight);
  await phone.getButton('Save').click();
}

test('acceptance check 9: 72 kg at 170 cm is a BMI of 24.9, over', async () => {
  const { phone, page } = await openProgress({ profile: { heightCm: 170 } });
  await submitWeight(phone, '72');
  await expect(page.getByRole('group', { name: 'BMI, 24.9, Over' })).toBeVisible();
});

test('acceptance check 10: 400 kg is blocked with the allowed range and stays in the field', async () => {
  const { phone, page } = await openProgress();
  await submitWeight(phone, '400');
  await expect(page.getByRole('alert')).toHaveText('Weight must be between 25 and 300 kg.');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('400');
});

test('a malformed number is refused by name', async () => {
  const { phone, page } = await openProgress();
  await submitWeight(phone, '7..5');
  await expect(page.getByRole('alert')).toContainText('“7..5”');
});

test('a weight in pounds survives a round trip', async () => {
  const { phone, page } = await openProgress({
    profile: { units: { weight: 'lb', height: 'cm', volume: 'ml' } },
  });
  await submitWeight(phone, '233');
  await expect(page.getByRole('group', { name: 'Weight, 233.0 lb' })).toBeVisible();
});

test('a minor sees the BMI without an adult category', async () => {
  const { page } = await openProgress({
    profile: { heightCm: 200, birthYear: getYear(TODAY) - 15 },
  });
  await expect(page.getByRole('group', { name: 'BMI, 20.0', exact: true })).toBeVisible();
});

test('a new weight offers new targets and leaves edited ones unchanged', async () => {
  const { phone, page } = await openProgress({ targets: { calorieGoal: 1777 } });
  await submitWeight(phone, '72');
  await expect(phone.getText('At your new weight we suggest')).toBeVisible();
  await phone.getTab('Today').click();
  await expect(page.getByRole('img', { name: 'of 1,777 kcal' })).toBeVisible();
});

test('deleting the latest weigh-in shows the previous one', async () => {
  const { phone, page } = await openProgress({}, [createWeightRow(TODAY, 78)]);
  await phone.getButton('All weigh-ins').click();
  await phone.getButton('Delete weight for Today').click();
  await phone.getButton('Back').click();
  await expect(page.getByRole('group', { name: 'Weight, 80.0 kg' })).toBeVisible();
});

test('the averages cover logged days and leave out today', async () => {
  const rows = [-5, -2, 0].map(offset =>
    createMealRow(addDaysToDate(TODAY, offset), 'breakfast', { idli: 3 }),
  );
  const { phone } = await openProgress({}, rows);
  await expect(phone.getText('Over 2 logged days')).toBeVisible();
});

test('accepting the weekly review changes the calorie goal', async () => {
  const meals = Array.from({ length: 20 }, (_, index) => {
    const row = createMealRow(addDaysToDate(START_DATE, index), 'lunch', { roti: 1 });
    row.data.items[0].kcal = 2300;
    return row;
  });
  const weights = [createWeightRow(addDaysToDate(TODAY, -10), 80), createWeightRow(TODAY, 80)];
  const { phone, page } = await openProgress(
    { profile: { goal: 'lose' }, targets: { calorieGoal: 1950 } },
    [...meals, ...weights],
  );
  await phone.getButton('Use new goal').click();
  await phone.getTab('Today').click();
  // A constant weight on 2300 kcal, minus the deficit of 500 kcal.
  await expect(page.getByRole('img', { name: 'of 1,800 kcal' })).toBeVisible();
});
