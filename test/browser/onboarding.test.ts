import { getYear } from '@katori/core/body/age';
import { test } from 'vitest';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedOut, getServer } = setUpBrowserTests();

const YEAR = getYear(TODAY);

async function openOnboarding() {
  const user = await getServer().signUp();
  const { phone, page } = await openSignedOut();
  await phone.signIn(user);
  return { phone, page, user };
}

async function chooseOption(phone, name) {
  await phone.page.getByRole('radio', { name, exact: true }).click();
  await phone.getButton('Continue').click();
}

async function typeAnswer(phone, name, value) {
  await phone.page.getByRole('textbox', { name }).fill(String(value));
  await phone.getButton('Continue').click();
}

async function answerQuestions(phone, { age = 30, weight = '80' } = {}) {
  await chooseOption(phone, 'Male');
  await typeAnswer(phone, 'Birth year', YEAR - age);
  await typeAnswer(phone, 'Height', 175);
  await typeAnswer(phone, 'Weight', weight);
  await chooseOption(phone, 'Moderate');
  await chooseOption(phone, 'Lose weight');
  await chooseOption(phone, 'Vegetarian');
}

test('acceptance check 1: a new account gets a goal of 2211 kcal', async () => {
  const { phone } = await openOnboarding();
  await answerQuestions(phone);
  await expect(phone.getText('2,211 kcal')).toBeVisible();
});

test('the weight typed with a decimal comma becomes the first weigh-in', async () => {
  const { phone, page } = await openOnboarding();
  await answerQuestions(phone, { weight: '70,5' });
  await phone.getButton('Start tracking').click();
  await phone.getTab('Progress').click();
  await expect(page.getByRole('group', { name: 'Weight, 70.5 kg' })).toBeVisible();
});

test('an edited calorie goal is shown on Today', async () => {
  const { phone, page } = await openOnboarding();
  await answerQuestions(phone);
  await phone.getButton('Edit targets').click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('1,900');
  await phone.getButton('Start tracking').click();
  await expect(page.getByRole('img', { name: '0 of 1,900 kcal eaten' })).toBeVisible();
});

test('a minor is told why the goal has no deficit', async () => {
  const { phone } = await openOnboarding();
  await answerQuestions(phone, { age: 16 });
  await expect(phone.getText('Under 18')).toBeVisible();
});

test('an age under 13 is blocked with the allowed range', async () => {
  const { phone, page } = await openOnboarding();
  await chooseOption(phone, 'Female');
  await typeAnswer(phone, 'Birth year', YEAR - 12);
  await expect(page.getByRole('alert')).toContainText(`between ${YEAR - 100} and ${YEAR - 13}`);
});

test('switching the height unit converts the typed height', async () => {
  const { phone, page } = await openOnboarding();
  await chooseOption(phone, 'Female');
  await typeAnswer(phone, 'Birth year', 1990);
  await page.getByRole('textbox', { name: 'Height' }).fill('170.2');
  await page.getByRole('radio', { name: 'ft, in' }).click();
  await expect(page.getByRole('textbox', { name: 'Feet' })).toHaveValue('5');
  await expect(page.getByRole('textbox', { name: 'Inches' })).toHaveValue('7');
});

test('scrolling the wheel by two rows changes the birth year by two', async () => {
  const { phone, page } = await openOnboarding();
  await chooseOption(phone, 'Female');
  await page.getByText(String(YEAR - 30)).hover();
  await page.mouse.wheel(0, 96);
  await expect(page.getByRole('textbox', { name: 'Birth year' })).toHaveValue(String(YEAR - 28));
});
