import { addDaysToDate } from '@katori/core/days/localDate';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import type { TestUser } from '../../support/apiClient';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import type { TestPhone } from '../support/TestPhone';

export const YESTERDAY = addDaysToDate(TODAY, -1);

/** A plain grey image, 800 by 600 pixels. */
export const BLANK_PHOTO = {
  name: 'plate.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width: 800, height: 600, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer(),
};

/** Starts from Today. */
export async function scanPhoto(
  phone: TestPhone,
  photo: string | typeof BLANK_PHOTO = BLANK_PHOTO,
) {
  await phone.getButton('Scan').click();
  await phone.chooseFile(phone.getButton('Take photo'), photo);
}

export function getMealField(phone: TestPhone) {
  return getField(phone, 'What did you eat?');
}

export function getField(phone: TestPhone, name: string | RegExp) {
  return phone.page.getByRole('textbox', { name, exact: true });
}

export function getOption(phone: TestPhone, name: string) {
  return phone.page.getByRole('radio', { name, exact: true });
}

/** Starts from Today and submits `text`. */
export async function typeMeal(phone: TestPhone, text: string) {
  await phone.getButton('Type').click();
  await getMealField(phone).fill(text);
  await phone.getButton('Review meal').click();
}

export function getItemCards(phone: TestPhone) {
  return phone.page.getByRole('group').filter({ has: phone.getButton(/^Options for/) });
}

export function getSaveButton(phone: TestPhone) {
  return phone.getButton(/^Save meal/);
}

/** Reads the first number that precedes "kcal", or that follows `label`. */
export async function readFigure(locator: Locator, label?: string) {
  const pattern = label ? new RegExp(`${label} ([\\d.,]+)`) : /([\d,]+) kcal/;
  return Number(pattern.exec(await locator.innerText())![1]!.replaceAll(',', ''));
}

export function expectEatenKcal(phone: TestPhone, kcal: number) {
  const ring = phone.page.getByRole('img', { name: /kcal eaten/ });
  return expect(ring).toHaveAccessibleName(new RegExp(`^${kcal.toLocaleString('en-IN')} of`));
}

/** Polls the meals of `date` that have reached the server. */
export function expectServerMeals(user: TestUser, date = TODAY) {
  return expect.poll(async () => {
    const meals: Meal[] = (await user.get('/export')).body.meals;
    return meals
      .filter(meal => meal.date === date)
      .sort((first, second) => first.eatenAt.localeCompare(second.eatenAt));
  });
}

/** Counts the page's own events from now on: each tap, and each field that is typed in. */
export async function startCountingActions(page: Page) {
  const actions = await page.evaluateHandle(() => {
    const events = new Set<unknown>();
    addEventListener('pointerdown', event => events.add(event), true);
    addEventListener('input', event => events.add(event.target), true);
    return events;
  });
  return () => actions.evaluate(events => events.size);
}
