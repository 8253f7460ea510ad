import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'vitest';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import {
  expectEatenKcal,
  expectServerMeals,
  getField,
  getItemCards,
  getSaveButton,
  readFigure,
  scanPhoto,
} from './loggingSupport';

const { PHOTO_DATA_DIRECTORY } = process.env;

describe.runIf(PHOTO_DATA_DIRECTORY)('scanning with the real model and food table', () => {
  const { openSignedIn } = setUpBrowserTests({ server: { models: ['photo'] } });

  async function scanIdli() {
    const directory = path.join(PHOTO_DATA_DIRECTORY!, 'dishes/cuisine30/idli');
    const session = await openSignedIn();
    await scanPhoto(session.phone, path.join(directory, readdirSync(directory).sort()[0]!));
    return { ...session, card: getItemCards(session.phone).first() };
  }

  test("a photographed dish is named, doubled and added to Today's total", async () => {
    const { phone, card } = await scanIdli();
    const quantityField = getField(phone, 'Quantity of Idli');
    await quantityField.fill('1');
    const kcal = await readFigure(card);
    await quantityField.fill('2');
    expect(Math.abs((await readFigure(card)) - 2 * kcal)).toBeLessThanOrEqual(1);
    const mealKcal = await readFigure(getSaveButton(phone));
    await getSaveButton(phone).click();
    await expectEatenKcal(phone, mealKcal);
  });

  test('a note overrides the guessed amount', async () => {
    const { phone } = await scanIdli();
    await phone.getButton('Add a note').click();
    await getField(phone, 'Note').fill('7 idli');
    await phone.getButton('Update items').click();
    await expect(getField(phone, 'Quantity of Idli')).toHaveValue('7');
  });

  test('a second phone shows the photo in Meal detail', async () => {
    const { phone, user } = await scanIdli();
    await getSaveButton(phone).click();
    await expectServerMeals(user).toHaveLength(1);
    const second = await openSignedIn({ user });
    await second.phone.getButton(/^Idli/).click();
    await expect(second.page.getByLabel('Photo of the meal')).toBeVisible();
  });
});
