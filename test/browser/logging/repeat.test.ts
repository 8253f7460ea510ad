import { addDaysToDate } from '@katori/core/days/localDate';
import { describe, test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../../dev/sample/rows';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import type { TestPhone } from '../support/TestPhone';
import {
  expectEatenKcal,
  expectServerMeals,
  getField,
  getOption,
  getSaveButton,
  startCountingActions,
  YESTERDAY,
} from './loggingSupport';

const { openSignedIn } = setUpBrowserTests();
const LAST_WEEK = addDaysToDate(TODAY, -7);

function openWithHistory() {
  const rows = [
    ...createOnboardingRows(LAST_WEEK),
    createMealRow(LAST_WEEK, 'lunch', { roti: 2, dal: 1 }),
    createMealRow(YESTERDAY, 'breakfast', { idli: 5 }),
    createMealRow(YESTERDAY, 'lunch', { roti: 3, dal: 1.5 }),
  ];
  return openSignedIn({ rows });
}

async function openYesterday(phone: TestPhone) {
  await phone.getButton('History').click();
  await phone.getButton(/^Yesterday/).click();
}

const USUAL_LUNCH = {
  type: 'lunch',
  items: [
    { foodId: 'roti', qty: 3 },
    { foodId: 'dal', qty: 1.5 },
  ],
};

// These tests type through the keyboard, so a field that lacked the focus would receive nothing.
describe('actions from Today to saved', () => {
  test('two new foods with amounts take 4', async () => {
    const { phone, page, user } = await openSignedIn();
    const getActionCount = await startCountingActions(page);
    await phone.getButton('Type').click();
    await page.locator('textarea:focus').pressSequentially('3 roti and 1.5 katori dal');
    await phone.getButton('Review meal').click();
    await getSaveButton(phone).click();
    await expectServerMeals(user).toMatchObject([USUAL_LUNCH]);
    expect(await getActionCount()).toBe(4);
  });

  test('two foods logged before take 3, with their last portions', async () => {
    const { phone, page, user } = await openWithHistory();
    const getActionCount = await startCountingActions(page);
    await phone.getButton('Type').click();
    await phone.getButton(/^Add Roti/).click();
    await phone.getButton(/^Add Dal/).click();
    await expectServerMeals(user).toMatchObject([USUAL_LUNCH]);
    expect(await getActionCount()).toBe(3);
  });

  test('a usual meal takes 1', async () => {
    const { phone, page, user } = await openWithHistory();
    const getActionCount = await startCountingActions(page);
    await phone.getButton(/^Log usual lunch/).click();
    await expectServerMeals(user).toMatchObject([USUAL_LUNCH]);
    expect(await getActionCount()).toBe(1);
  });

  test('a quick-add of kcal takes 3', async () => {
    const { phone, page, user } = await openSignedIn();
    const getActionCount = await startCountingActions(page);
    await phone.getButton('Type').click();
    await page.locator('textarea:focus').pressSequentially('350');
    await phone.getButton('Quick add 350 kcal').click();
    await expectServerMeals(user).toMatchObject([{ items: [{ kcal: 350, proteinG: null }] }]);
    expect(await getActionCount()).toBe(3);
  });
});

describe('repeating', () => {
  test('Undo takes back a usual meal that was saved offline', async () => {
    const { phone } = await openWithHistory();
    await phone.getButton(/^Log usual lunch/).waitFor();
    await phone.setOffline(true);
    await phone.getButton(/^Log usual lunch/).click();
    await phone.getButton(/^Roti, Dal.*Waiting to sync/).waitFor();
    await phone.getButton('Undo').click();
    await expect(phone.getText('No meals yet today')).toBeVisible();
  });

  test('Done after midnight shows the previous day, with a way back to the tabs', async () => {
    const { phone, page } = await openSignedIn();
    await phone.getButton('Type').click();
    await phone.getButton(/^Add Roti/).click();
    await page.clock.fastForward('12:00:00');
    await phone.getButton('Done').click();
    await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
    await phone.getButton('Back').click();
    await expect(phone.getTab('Today')).toBeVisible();
  });

  test('an invalid quantity leaves a recent food at its last portion', async () => {
    const { phone } = await openWithHistory();
    await phone.getButton('Type').click();
    await phone.getButton(/^Add Idli/).click();
    await getField(phone, 'Quantity of Idli').fill('4');
    await getField(phone, 'Quantity of Idli').fill('40');
    await expect(phone.getText('Quantity must be between')).toBeVisible();
    await expect(phone.getText('5 pieces')).toBeVisible();
  });

  test("a past day's meals are copied to today", async () => {
    const { phone, user } = await openWithHistory();
    await openYesterday(phone);
    await phone.getButton('Copy these meals to today').click();
    await expectServerMeals(user).toMatchObject([{ type: 'breakfast' }, USUAL_LUNCH]);
  });

  test('"Log again" saves a past meal as the current meal of today', async () => {
    const { phone, user } = await openWithHistory();
    await openYesterday(phone);
    await phone.getButton(/^Idli/).click();
    await phone.getButton('Log again').click();
    await expectServerMeals(user).toMatchObject([
      { type: 'lunch', items: [{ foodId: 'idli', qty: 5 }] },
    ]);
  });

  test('"Add to this day" saves a recent food, with its changes, on that day', async () => {
    const { phone, user } = await openWithHistory();
    await openYesterday(phone);
    await phone.getButton('Add to this day').click();
    await phone.getButton(/^Add Idli/).click();
    await phone.getButton('Less Idli').click();
    await getOption(phone, 'Dinner').click();
    await expectServerMeals(user, YESTERDAY).toMatchObject([
      {},
      {},
      { type: 'dinner', items: [{ qty: 4 }] },
    ]);
  });
});

describe('Meal detail', () => {
  async function openMealDetail() {
    const rows = [...createOnboardingRows(TODAY), createMealRow(TODAY, 'breakfast', { idli: 3 })];
    const session = await openSignedIn({ rows });
    await session.phone.getButton(/^Idli/).click();
    return session;
  }

  async function deleteMeal(phone: TestPhone) {
    await phone.getButton('Delete meal').click();
    await phone.getButton('Delete').click();
  }

  test('acceptance check 12: a deleted meal leaves Today, History and the totals', async () => {
    const { phone, user } = await openMealDetail();
    await deleteMeal(phone);
    await expect(phone.getText('No meals yet today')).toBeVisible();
    await expectEatenKcal(phone, 0);
    await expectServerMeals(user).toEqual([]);
    await phone.getButton('History').click();
    await phone.page.getByRole('heading', { name: 'History' }).waitFor();
    await expect(phone.getButton(/[1-9][\d,]* (of [\d,]+ )?kcal/)).toHaveCount(0);
  });

  test('Undo restores a deleted meal after its deletion has synced', async () => {
    const { phone, user } = await openMealDetail();
    await deleteMeal(phone);
    await expectServerMeals(user).toEqual([]);
    await phone.getButton('Undo').click();
    await expectServerMeals(user).toMatchObject([{ items: [{ foodId: 'idli', qty: 3 }] }]);
  });

  test('an edit replaces the meal and returns to its detail', async () => {
    const { phone, user } = await openMealDetail();
    await phone.getButton('Edit').click();
    await phone.getButton('More Idli').click();
    await getSaveButton(phone).click();
    await expect(phone.getText('4 pieces')).toBeVisible();
    await expectServerMeals(user).toMatchObject([{ items: [{ qty: 4 }] }]);
  });

  test('nutrients that a quick-add leaves out are unknown, not zero', async () => {
    const { phone, page } = await openSignedIn();
    await phone.getButton('Type').click();
    await phone.getButton('Quick add').click();
    await getField(phone, 'Calories').fill('1,200');
    await getField(phone, 'Protein').fill('30');
    await phone.getButton('Save').click();
    await phone.getButton(/^Quick add, /).click();
    await expect(page.getByRole('group', { name: 'Protein, 30 g' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Sodium, Unknown' })).toBeVisible();
  });
});
