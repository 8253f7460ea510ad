import { test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../../dev/sample/rows';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import type { TestPhone } from '../support/TestPhone';

const { openSignedIn } = setUpBrowserTests();

const ROWS = [
  ...createOnboardingRows('2024-01-01'),
  createMealRow('2024-01-15', 'dinner', { roti: 2 }),
  createMealRow(TODAY, 'lunch', { samosa: 1 }),
];

async function exportFile(phone: TestPhone, buttonName: RegExp) {
  await phone.getTab('Settings').click();
  await phone.getButton(buttonName).click();
  await expect.poll(() => phone.getSharedFiles()).toHaveLength(1);
  return (await phone.getSharedFiles())[0]!;
}

async function chooseImportFile(phone: TestPhone, contents: string) {
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(contents) };
  await phone.getTab('Settings').click();
  await phone.chooseFile(phone.getButton(/Import data/), file);
}

test('the CSV export works offline and holds old months and pending rows', async () => {
  const { phone } = await openSignedIn({ rows: ROWS });
  await phone.setOffline(true);
  await phone.getButton(/250 ml/).click();

  const file = await exportFile(phone, /Export spreadsheet/);

  expect(file.fileName).toBe(`katori-diary-${TODAY}.csv`);
  expect(file.contents).toContain('\r\n2024-01-15,20:30,dinner,Roti,2,piece,');
  expect(file.contents).toContain(`\r\n${TODAY},,water,,,,,,,,,,,,250,`);
});

test('a JSON export imports into another account, and a second import adds nothing', async () => {
  const source = await openSignedIn({ rows: ROWS });
  const { contents } = await exportFile(source.phone, /Export all data/);
  const { phone, user } = await openSignedIn();

  await chooseImportFile(phone, contents);
  await phone.getButton('Import').click();
  await expect(phone.getText('Imported 4 entries.')).toBeVisible();
  await chooseImportFile(phone, contents);
  await phone.getButton('Import').click();

  await expect(phone.getText('Your diary already has everything in that file.')).toBeVisible();
  await expect.poll(async () => (await user.get('/export')).body.meals).toHaveLength(2);
});

test('a file with one bad entry names it and imports nothing', async () => {
  const { phone, user } = await openSignedIn();
  const { data, ...mealKey } = createMealRow(TODAY, 'lunch', { samosa: 1 });
  const { body } = await user.get('/export');
  body.meals.push({ ...mealKey, ...data });
  body.weightLogs[0].kg = 400;

  await chooseImportFile(phone, JSON.stringify(body));

  await expect(
    phone.getText('"kg" is above the limit of 300. Nothing was imported.'),
  ).toBeVisible();
  await phone.getTab('Today').click();
  await expect(phone.getText('No meals yet today')).toBeVisible();
});
