import { addDaysToDate } from '@katori/core/days/localDate';
import { lightFormat } from 'date-fns';
import { test } from 'vitest';
import { createOnboardingRows, createWaterRow } from '../../dev/sample/rows';
import { TODAY } from './support/clock';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';
import type { TestPhone } from './support/TestPhone';

const { openSignedIn } = setUpBrowserTests();

async function getNextReminderTime(phone: TestPhone) {
  const [reminder] = await phone.getPendingReminders();
  return reminder && lightFormat(reminder.fireAt, 'yyyy-MM-dd HH:mm');
}

/** Opens the app at 13:00, one glass short of the goal, with reminders every two hours from 08:00. */
async function openWithReminders() {
  const answers = { profile: { remindersOn: true }, targets: { waterGoalMl: 1000 } };
  const session = await openSignedIn({
    rows: [...createOnboardingRows(TODAY, answers), createWaterRow(TODAY, 750)],
  });
  await expect.poll(() => getNextReminderTime(session.phone)).toBe(`${TODAY} 14:00`);
  return session;
}

test('reaching the water goal postpones the reminders to tomorrow', async () => {
  const { phone } = await openWithReminders();
  await phone
    .getButton(/250 ml/)
    .first()
    .click();
  await expect.poll(() => getNextReminderTime(phone)).toBe(`${addDaysToDate(TODAY, 1)} 08:00`);
});

test('each press of the notification action adds one synced entry', async () => {
  const { phone, page, user } = await openWithReminders();
  await Promise.all([phone.pressWaterAction(), phone.pressWaterAction()]);
  await page.reload();

  async function getSyncedAmounts() {
    const { body } = await user.post('/sync', {});
    return body.rows.filter(row => row.collection === 'waterLogs').map(row => row.data.ml);
  }
  await expect.poll(getSyncedAmounts).toEqual([750, 250, 250]);
});

test('reminders follow the notification permission in the system settings', async () => {
  const { phone } = await openWithReminders();
  await phone.changeSystemSettings({ deniedPermissions: ['notifications'] });
  await expect.poll(() => phone.getPendingReminders()).toEqual([]);
  await phone.changeSystemSettings({ deniedPermissions: [] });
  await expect.poll(() => phone.getPendingReminders()).toHaveLength(8);
});

test('an ended session clears the reminders', async () => {
  const { phone, user } = await openWithReminders();
  await user.delete('/account');
  await phone.setAppState('active');
  await expect.poll(() => phone.getPendingReminders()).toEqual([]);
});
