import type { PlannedReminder } from '@katori/core/reminders/reminder.types';
import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { Platform } from 'react-native';
import { colors } from '../constants/colors';
import { type NotificationScheduler, WATER_ACTION_ML } from '../notifications/createReminders';
import { notificationPermission } from './permissions';

/** The id of both the Android channel and the iOS category. */
const CATEGORY_ID = 'waterReminders';
const ACTION_ID = 'addWater';
const ACTION_TITLE = `+${WATER_ACTION_ML} ml`;

const WATER_REMINDER: Notification = {
  title: 'Time for some water',
  body: 'A glass now keeps you on track for today’s goal.',
  android: {
    channelId: CATEGORY_ID,
    smallIcon: 'ic_notification',
    color: colors.primary,
    timeoutAfter: hoursToMilliseconds(2),
    // Without `pressAction`, pressing the notification does not open the app.
    pressAction: { id: 'default' },
    actions: [{ title: ACTION_TITLE, pressAction: { id: ACTION_ID } }],
  },
  ios: { categoryId: CATEGORY_ID, threadId: CATEGORY_ID, sound: 'default' },
};

/** Creating a notification with an existing id replaces it. Returns the id. */
function createReminder(reminder: PlannedReminder, index: number): Promise<string> {
  return notifee.createTriggerNotification(
    { ...WATER_REMINDER, id: `waterReminder${index}` },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.fireAt.getTime(),
      repeatFrequency: reminder.repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      // Android's default, WorkManager, runs late, and exact alarms need a restricted permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const notificationScheduler: NotificationScheduler = {
  ...notificationPermission,

  limits:
    Platform.OS === 'ios'
      ? { maxPendingCount: 64, supportsDailyStartDate: false }
      : { maxPendingCount: 50, supportsDailyStartDate: true },

  async replacePendingReminders(reminders) {
    await notifee.createChannel({ id: CATEGORY_ID, name: 'Water reminders', sound: 'default' });
    await notifee.setNotificationCategories([
      { id: CATEGORY_ID, actions: [{ id: ACTION_ID, title: ACTION_TITLE }] },
    ]);
    // Cancelling comes last, so that a process killed partway still has reminders.
    const previousIds = await notifee.getTriggerNotificationIds();
    const currentIds = await Promise.all(reminders.map(createReminder));
    await notifee.cancelTriggerNotifications(previousIds.filter(id => !currentIds.includes(id)));
  },

  cancelAllReminders: () => notifee.cancelAllNotifications(),

  setWaterActionHandler(handler) {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.ACTION_PRESS && detail.pressAction?.id === ACTION_ID) {
        await handler();
        await notifee.cancelDisplayedNotifications();
      }
    }
    // notifee delivers each event to exactly one of these.
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },
};
