import { describe, test } from 'vitest';
import { createOnboardingRows } from '../../../dev/sample/rows';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import {
  expectServerMeals,
  getField,
  getItemCards,
  getMealField,
  getOption,
  getSaveButton,
  readFigure,
  typeMeal,
  YESTERDAY,
} from './loggingSupport';

const { openSignedIn } = setUpBrowserTests();

async function openReview(text: string, rows = createOnboardingRows(YESTERDAY)) {
  const session = await openSignedIn({ rows });
  await typeMeal(session.phone, text);
  await getSaveButton(session.phone).waitFor();
  return session;
}

describe('typing a meal', () => {
  test('acceptance check 5: "1 bowl rajma chawal" has energy, carbs and protein', async () => {
    const { phone } = await openReview('1 bowl rajma chawal');
    const card = getItemCards(phone);
    expect(await readFigure(card)).toBeGreaterThan(0);
    expect(await readFigure(card, 'Carbs')).toBeGreaterThan(0);
    expect(await readFigure(card, 'Protein')).toBeGreaterThan(0);
  });

  test('a suggestion completes the last food and keeps its amount', async () => {
    const { phone } = await openSignedIn();
    await phone.getButton('Type').click();
    await getMealField(phone).fill('2 roti and a bowl of palak pa');
    await phone.getButton(/^Use Palak paneer, 1 bowl/).click();
    await expect(getMealField(phone)).toHaveValue('2 roti and a bowl of Palak paneer, ');
  });

  test('the text survives a server error', async () => {
    const { phone, page } = await openSignedIn();
    await page.route('**/meals/parse-text', route => route.fulfill({ status: 500 }));
    await typeMeal(phone, '2 roti');
    await phone.getText('Katori is having trouble').waitFor();
    await expect(getMealField(phone)).toHaveValue('2 roti');
  });

  test('the text is cleared only once its meal is saved', async () => {
    const { phone } = await openReview('2 roti');
    await phone.getButton('Back').click();
    await phone.getButton('Review meal').click();
    await getSaveButton(phone).click();
    await phone.getButton('Type').click();
    await expect(getMealField(phone)).toHaveValue('');
  });

  test('offline, free text is refused and the food list still logs', async () => {
    const { phone, user } = await openSignedIn();
    await phone.setOffline(true);
    await phone.getButton('Type').click();
    await getMealField(phone).fill('4 idli');
    await expect(phone.getText('Reading a typed meal needs a connection')).toBeVisible();
    await phone.getButton(/^Add Idli, 4 pieces/).click();
    await phone.setOffline(false);
    await expectServerMeals(user).toMatchObject([{ items: [{ foodId: 'idli', qty: 4 }] }]);
  });
});

describe('Review', () => {
  test('an unmatched word is shown until a food replaces it', async () => {
    const { phone } = await openReview('2 roti, zorblax');
    await phone.getButton('Find it').click();
    await getField(phone, 'Search or type foods').fill('dahi');
    await phone.getButton(/^Add Curd,/).click();
    await expect(getItemCards(phone)).toContainText(['Roti', 'Curd']);
    await expect(phone.getButton('Find it')).toBeHidden();
  });

  test("a typed phrase adds its foods in the user's own measures", async () => {
    const profile = { portionSizes: { rotiGrams: 55 } };
    const { phone } = await openReview('dal', createOnboardingRows(TODAY, { profile }));
    await phone.getButton('Add an item').click();
    await getField(phone, 'Search or type foods').fill('3 roti and 1 banana');
    await phone.getButton(/^Add Roti, Banana/).click();
    await expect(getItemCards(phone)).toContainText(['Dal', '165 g', 'Banana']);
  });

  test('a quantity above 20 blocks saving with a range message', async () => {
    const { phone } = await openReview('2 roti');
    await getField(phone, 'Quantity of Roti').fill('25');
    await getSaveButton(phone).click();
    await expect(phone.getText('Check the amount of Roti')).toBeVisible();
    await expect(phone.getText('Quantity must be between 0.01 and 20')).toBeVisible();
  });

  test('the unit, the weight and the oil level are saved', async () => {
    const { phone, user } = await openReview('aloo gobi');
    await phone.getButton(/^Options for/).click();
    await getOption(phone, 'bowl').click();
    await getOption(phone, '½').click();
    await getField(phone, /^Weight of/).fill('90,5');
    await getOption(phone, 'Restaurant').click();
    await getSaveButton(phone).click();
    await expectServerMeals(user).toMatchObject([
      { items: [{ qty: 0.5, unit: 'bowl', grams: 90.5, oilLevel: 'restaurant', edited: true }] },
    ]);
  });

  test('a removed item comes back with Undo', async () => {
    const { phone } = await openReview('2 roti and dal');
    await phone.getButton('Remove Roti').click();
    await expect(getItemCards(phone)).toHaveCount(1);
    await phone.getButton('Undo').click();
    await expect(getItemCards(phone)).toContainText(['Roti', 'Dal']);
  });

  test("a meal moved to last night is saved as yesterday's dinner", async () => {
    const { phone, page, user } = await openReview('2 roti');
    await phone.getButton(/^Change date and time/).click();
    await page.getByLabel(/^Date,/).fill(YESTERDAY);
    await page.getByLabel(/^Time,/).fill('21:30');
    await getSaveButton(phone).click();
    await expectServerMeals(user, YESTERDAY).toMatchObject([
      { type: 'dinner', eatenAt: `${YESTERDAY}T16:00:00.000Z` },
    ]);
  });

  test('a time in the future is refused', async () => {
    const { phone, page } = await openReview('2 roti');
    await phone.getButton(/^Change date and time/).click();
    await page.getByLabel(/^Time,/).fill('21:30');
    await expect(phone.getText('That is still to come')).toBeVisible();
    await expect(page.getByLabel(/^Time,/)).toHaveValue(/^13:0/);
  });

  test('going back asks before edits are discarded', async () => {
    const { phone } = await openReview('2 roti');
    await phone.getButton('More Roti').click();
    await phone.getButton('Back').click();
    await phone.getButton('Keep editing').click();
    await expect(getField(phone, 'Quantity of Roti')).toHaveValue('3');
  });
});
