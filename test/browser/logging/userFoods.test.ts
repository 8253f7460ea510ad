import { test } from 'vitest';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import type { TestPhone } from '../support/TestPhone';
import { getField, getItemCards, getMealField, getSaveButton, typeMeal } from './loggingSupport';

const { openSignedIn } = setUpBrowserTests();
const CRUNCH_BAR = { Name: 'Crunch bar', 'One serving': '50', Calories: '400', Protein: '30' };

async function openMyFoods() {
  const session = await openSignedIn();
  await session.phone.getButton('Type').click();
  await session.phone.getButton('My foods').click();
  return session;
}

async function submitForm(phone: TestPhone, buttonName: string, fields: Record<string, string>) {
  await phone.getButton(buttonName).click();
  for (const [label, text] of Object.entries(fields)) {
    await getField(phone, label).fill(text);
  }
  await phone.getButton('Save').click();
}

test('typed text finds a custom food by its name', async () => {
  const { phone } = await openMyFoods();
  await submitForm(phone, 'New food', CRUNCH_BAR);
  await phone.getButton('Edit Crunch bar').waitFor();
  await phone.getButton('Back').click();
  await getMealField(phone).fill('2 crunch bars');
  await phone.getButton('Review meal').click();
  await expect(getItemCards(phone)).toContainText(/Crunch bar.*400 kcal.*Protein 30 g/);
});

test('a label with more energy than any food can hold is refused', async () => {
  const { phone } = await openMyFoods();
  await submitForm(phone, 'New food', { ...CRUNCH_BAR, Calories: '1674' });
  await expect(phone.getText('100 g of food can’t hold 1674 kcal')).toBeVisible();
});

test('a recipe typed offline gives one serving its share of the pot', async () => {
  const { phone } = await openMyFoods();
  await phone.setOffline(true);
  await submitForm(phone, 'New food', CRUNCH_BAR);
  // 300 g of the bar have 1200 kcal, and USDA gives 100 g of sugar 387 kcal: 1587 / 3 = 529.
  await submitForm(phone, 'New recipe', {
    Name: 'Fudge mix',
    Ingredients: '300 g crunch bar\n100 g sugar',
    Servings: '3',
  });
  await phone.getButton(/^Log Fudge mix/).click();
  await expect(getSaveButton(phone)).toContainText('529 kcal');
});

test('a recipe is not saved while an ingredient is unrecognised', async () => {
  const { phone } = await openMyFoods();
  await submitForm(phone, 'New recipe', {
    Name: 'Stew',
    Ingredients: '2 onions\n1 zorblax',
    Servings: '2',
  });
  await expect(phone.getText(/Correct or remove “.*zorblax”/)).toBeVisible();
});

test('a food that is starred in Review is listed under Favourites', async () => {
  const { phone } = await openSignedIn();
  await typeMeal(phone, '4 idli');
  await phone.getButton(/^Options for/).click();
  await phone.page.getByRole('checkbox', { name: 'Favourite: Idli' }).click();
  await getSaveButton(phone).click();
  await phone.getButton('Type').click();
  await expect(phone.page.getByRole('group', { name: 'Favourites' })).toContainText('4 pieces');
});
