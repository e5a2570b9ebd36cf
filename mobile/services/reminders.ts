import * as Notifications from 'expo-notifications';

const CHANNEL = 'reminders';

export interface ReminderNotice {
  at: Date;
  title: string;
  body: string;
}

export const canRemind: boolean = true;

/** `channelName` is what Android's settings call these notifications. */
export async function askToRemind(channelName: string): Promise<boolean> {
  // Android 13 shows its question only once a channel exists. iOS ignores this call.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

let lastChange: Promise<void> = Promise.resolve();

/** Changes run one after another, so that a slow one cannot bring back what a later one cleared. */
export function replaceReminders(notices: readonly ReminderNotice[]): Promise<void> {
  const change = (): Promise<void> => schedule(notices);
  lastChange = lastChange.then(change, change);
  return lastChange;
}

async function schedule(notices: readonly ReminderNotice[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body } of notices) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

/** Calls back for each reminder tapped, including the one that started the app. */
export function onReminderOpened(listener: () => void): () => void {
  function opened(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  if (Notifications.getLastNotificationResponse()) opened();
  const subscription = Notifications.addNotificationResponseReceivedListener(opened);
  return () => subscription.remove();
}
