import type { NotificationRequestInput } from 'expo-notifications';

/** What the phone holds: tests read it, and play the user's part on it. */
export const phone = {
  scheduled: [] as NotificationRequestInput[],
  allowsNotifications: true,
  timesAsked: 0,
  tapListeners: new Set<() => void>(),
};

/** Stands in for the calls of expo-notifications that the app makes. */
export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  async requestPermissionsAsync() {
    phone.timesAsked += 1;
    return { granted: phone.allowsNotifications };
  },
  async cancelAllScheduledNotificationsAsync() {
    phone.scheduled = [];
  },
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    return String(phone.scheduled.push(request));
  },
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener(listener: () => void) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};
