import { EventType, RepeatFrequency } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { notificationScheduler } from '../../app/src/device/notificationScheduler';
import { createReminders } from '../../app/src/notifications/createReminders';
import { fakeNotifee, pendingNotifications } from './support/fakeNotifee';
import { describePlatform } from './support/platform';

const EVENT_NAME = 'app.notifee.notification-event';
const ACTION_EVENT = { type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'addWater' } } };

const storage = createAsyncStorage('reminders');
// No component is mounted, as when an action starts the app in the background.
const reminders = createReminders(notificationScheduler);

/** By default, reminders are at 09:00, 13:00 and 17:00, and the goal is 2000 ml. */
function scheduleReminders({ waterMl = 0, ...settings } = {}) {
  return reminders.scheduleReminders({
    accountId: 'account-1',
    settings: {
      remindStart: '09:00',
      remindEnd: '17:00',
      remindEveryMin: 240,
      dayStartHour: 0,
      ...settings,
    },
    progress: { date: '2026-03-10', waterMl, waterGoalMl: 2000 },
  });
}

function getTriggers() {
  return [...pendingNotifications.values()].map(({ trigger }) => trigger);
}

function getFirstFireTime() {
  return new Date(Math.min(...getTriggers().map(trigger => trigger.timestamp)));
}

async function sendForegroundEvent(event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
  await jest.runAllTimersAsync();
}

async function sendBackgroundEvent(event) {
  if (Platform.OS === 'android') {
    AppRegistry.startHeadlessTask(1, EVENT_NAME, event);
  } else {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  }
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-03-10T10:00') });
  await storage.clear();
});

describe('scheduling', () => {
  test('creates one daily trigger per slot', async () => {
    await scheduleReminders();
    expect(getTriggers()).toMatchObject(
      ['2026-03-10T13:00', '2026-03-10T17:00', '2026-03-11T09:00'].map(time => ({
        timestamp: new Date(time).getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
      })),
    );
  });

  test('keeps only the triggers of the last of two concurrent calls', async () => {
    await Promise.all([scheduleReminders({ remindEveryMin: 30 }), scheduleReminders()]);
    expect(getTriggers()).toHaveLength(3);
  });

  test('leaves no trigger when cleared during a call', async () => {
    await Promise.all([scheduleReminders(), reminders.clearReminders()]);
    expect(getTriggers()).toEqual([]);
  });

  test('stays within the platform limit for half-hourly reminders all day', async () => {
    await scheduleReminders({ remindEnd: '08:30', remindEveryMin: 30, waterMl: 2000 });
    expect(getTriggers().length).toBeLessThanOrEqual(Platform.select({ ios: 64, android: 50 }));
  });

  describePlatform('ios', () => {
    test('repeats no slot that would fire again today once the goal is met', async () => {
      await scheduleReminders({ waterMl: 2000 });
      const dailyHours = getTriggers()
        .filter(trigger => trigger.repeatFrequency === RepeatFrequency.DAILY)
        .map(trigger => new Date(trigger.timestamp).getHours());
      expect(dailyHours).toEqual([9]);
    });

    test('registers the category that shows the action', async () => {
      await scheduleReminders();
      const [{ notification }] = pendingNotifications.values();
      expect(fakeNotifee.setNotificationCategories.mock.lastCall[0]).toMatchObject([
        { id: notification.ios.categoryId, actions: [{ id: 'addWater', title: '+250 ml' }] },
      ]);
    });
  });

  describePlatform('android', () => {
    test('posts the action to a channel that it has created', async () => {
      await scheduleReminders();
      const [{ notification }] = pendingNotifications.values();
      expect(notification.android).toMatchObject({
        channelId: fakeNotifee.createChannel.mock.lastCall[0].id,
        actions: [{ title: '+250 ml', pressAction: { id: 'addWater' } }],
      });
    });
  });
});

describe('the +250 ml action', () => {
  test.each([
    ['foreground', sendForegroundEvent],
    ['background', sendBackgroundEvent],
  ])('is stored when pressed in the %s', async (_appState, sendEvent) => {
    await scheduleReminders();
    await sendEvent(ACTION_EVENT);
    expect(await reminders.getWaterActions('account-1')).toMatchObject([
      { ml: 250, date: '2026-03-10' },
    ]);
  });

  test('is dated by the day-start hour', async () => {
    await scheduleReminders({ dayStartHour: 4 });
    jest.setSystemTime(new Date('2026-03-12T02:00'));
    await sendBackgroundEvent(ACTION_EVENT);
    expect(await reminders.getWaterActions('account-1')).toMatchObject([{ date: '2026-03-11' }]);
  });

  test('ends the reminders of the day when presses add up to the goal', async () => {
    await scheduleReminders({ waterMl: 1500 });
    await sendBackgroundEvent(ACTION_EVENT);
    await sendBackgroundEvent(ACTION_EVENT);
    expect(getFirstFireTime()).toEqual(new Date('2026-03-11T09:00'));
  });

  test('does not count the water of an earlier day towards the goal', async () => {
    await scheduleReminders({ waterMl: 1750 });
    jest.setSystemTime(new Date('2026-03-11T09:05'));
    await sendBackgroundEvent(ACTION_EVENT);
    expect(getFirstFireTime()).toEqual(new Date('2026-03-11T13:00'));
  });

  test('never reaches another account', async () => {
    await scheduleReminders();
    await sendBackgroundEvent(ACTION_EVENT);
    expect(await reminders.getWaterActions('account-2')).toEqual([]);
  });

  test('survives the end of the session', async () => {
    await scheduleReminders();
    await sendBackgroundEvent(ACTION_EVENT);
    await reminders.clearReminders();
    expect(await reminders.getWaterActions('account-1')).toHaveLength(1);
  });

  test('is still returned when another stored action is corrupt', async () => {
    await storage.setItem('v1/waterAction/corrupt', '{"ml":');
    await scheduleReminders();
    await sendBackgroundEvent(ACTION_EVENT);
    expect(await reminders.getWaterActions('account-1')).toHaveLength(1);
  });

  test('is not triggered by pressing the notification itself', async () => {
    await scheduleReminders();
    await sendBackgroundEvent({
      type: EventType.PRESS,
      detail: { pressAction: { id: 'default' } },
    });
    expect(await reminders.getWaterActions('account-1')).toEqual([]);
  });
});
