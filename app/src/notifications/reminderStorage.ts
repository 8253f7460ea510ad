import { localDateSchema } from '@katori/core/schemas/common.schemas';
import { waterLogSchema } from '@katori/core/schemas/diary.schemas';
import { profileSchema } from '@katori/core/schemas/profile.schemas';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { ReminderSchedule, WaterAction } from '../types/device.types';

const SCHEDULE_KEY = 'v1/schedule';
const ACTION_KEY_PREFIX = 'v1/waterAction/';

const scheduleSchema = z.object({
  accountId: z.string(),
  settings: profileSchema.pick({
    remindStart: true,
    remindEnd: true,
    remindEveryMin: true,
    dayStartHour: true,
  }),
  progress: z.object({ date: localDateSchema, waterMl: z.number(), waterGoalMl: z.number() }),
});

const waterActionSchema = waterLogSchema.extend({ id: z.string(), accountId: z.string() });

// Separate from the diary's database, so that a notification action never loads the store.
const storage = createAsyncStorage('reminders');

/** Returns undefined for a missing or corrupt value, which must not block the other values. */
function parseStoredValue<Value>(schema: z.ZodType<Value>, json: string | null): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

export async function loadSchedule(): Promise<ReminderSchedule | undefined> {
  return parseStoredValue(scheduleSchema, await storage.getItem(SCHEDULE_KEY));
}

export function saveSchedule(schedule: ReminderSchedule): Promise<void> {
  return storage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
}

export function deleteSchedule(): Promise<void> {
  return storage.removeItem(SCHEDULE_KEY);
}

export async function loadWaterActions(accountId: string): Promise<WaterAction[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(ACTION_KEY_PREFIX));
  const values = await Promise.all(keys.map(key => storage.getItem(key)));
  return values
    .flatMap(json => parseStoredValue(waterActionSchema, json) ?? [])
    .filter(action => action.accountId === accountId);
}

export function saveWaterAction(action: WaterAction): Promise<void> {
  return storage.setItem(ACTION_KEY_PREFIX + action.id, JSON.stringify(action));
}

export function deleteWaterAction(actionId: string): Promise<void> {
  return storage.removeItem(ACTION_KEY_PREFIX + actionId);
}
