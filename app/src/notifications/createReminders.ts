import { getLocalDate } from '@katori/core/days/localDate';
import type { PlannedReminder, SchedulerLimits } from '@katori/core/reminders/reminder.types';
import { planReminders } from '@katori/core/reminders/reminderPlan';
import { Mutex } from 'async-mutex';
import { createId } from '../helpers/createId';
import type { PermissionControl, Reminders, ReminderSchedule } from '../types/device.types';
import {
  deleteSchedule,
  deleteWaterAction,
  loadSchedule,
  loadWaterActions,
  saveSchedule,
  saveWaterAction,
} from './reminderStorage';

export const WATER_ACTION_ML = 250;

/** The operating system's notification service. */
export interface NotificationScheduler extends PermissionControl {
  limits: SchedulerLimits;
  replacePendingReminders(reminders: PlannedReminder[]): Promise<void>;
  /** Cancels pending and displayed reminders. */
  cancelAllReminders(): Promise<void>;
  /** The scheduler keeps the process alive until the promise of `handler` settles. */
  setWaterActionHandler(handler: () => Promise<void>): void;
}

/**
 * Call at module scope of the entry point: an action pressed while the app is not running
 * evaluates the bundle without mounting any component.
 */
export function createReminders(scheduler: NotificationScheduler): Reminders {
  const listeners = new Set<() => void>();
  const mutex = new Mutex();

  async function applySchedule(schedule: ReminderSchedule): Promise<void> {
    await saveSchedule(schedule);
    await scheduler.replacePendingReminders(
      planReminders(schedule.settings, schedule.progress, scheduler.limits, new Date()),
    );
  }

  async function clearReminders(): Promise<void> {
    await scheduler.cancelAllReminders();
    await deleteSchedule();
  }

  async function recordWaterAction(): Promise<void> {
    const schedule = await loadSchedule();
    if (!schedule) {
      return;
    }
    const { accountId, settings, progress } = schedule;
    const now = new Date();
    const date = getLocalDate(now, settings.dayStartHour);
    const loggedAt = now.toISOString();
    await saveWaterAction({ id: createId(), accountId, ml: WATER_ACTION_ML, date, loggedAt });
    listeners.forEach(listener => listener());

    const waterMl = (progress.date === date ? progress.waterMl : 0) + WATER_ACTION_ML;
    await applySchedule({ ...schedule, progress: { ...progress, date, waterMl } });
  }

  scheduler.setWaterActionHandler(() => mutex.runExclusive(recordWaterAction));

  return {
    getPermission: scheduler.getPermission,
    requestPermission: scheduler.requestPermission,
    scheduleReminders: schedule => mutex.runExclusive(() => applySchedule(schedule)),
    clearReminders: () => mutex.runExclusive(clearReminders),
    getWaterActions: loadWaterActions,
    deleteWaterAction,
    subscribeToWaterActions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
