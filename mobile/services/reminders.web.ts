import type * as phone from './reminders';

// A closed page cannot show a notification without a push service.
export const canRemind: boolean = false;
export const askToRemind: typeof phone.askToRemind = () => Promise.resolve(false);
export const replaceReminders: typeof phone.replaceReminders = () => Promise.resolve();
export const onReminderOpened: typeof phone.onReminderOpened = () => () => undefined;
