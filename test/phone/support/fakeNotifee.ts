/** Pending notifications by id. */
export const pendingNotifications = new Map();

/** The native module of notifee. The library's own validation runs before each call. */
export const fakeNotifee = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  createChannel: jest.fn(async () => {}),
  setNotificationCategories: jest.fn(async () => {}),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  createTriggerNotification: async (notification, trigger) =>
    pendingNotifications.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: async () => [...pendingNotifications.keys()],
  cancelAllNotifications: async () => pendingNotifications.clear(),
  cancelAllNotificationsWithIds: cancelNotifications,
  cancelTriggerNotificationsWithIds: cancelNotifications,
};

async function cancelNotifications(ids: string[]) {
  ids.forEach(id => pendingNotifications.delete(id));
}
