import type { CrashReports } from './crashReports';

const nothing = (): void => undefined;

/** Crashlytics has no web version. */
export const crashReports: CrashReports = {
  configure: nothing,
  forgetUser: nothing,
  record: nothing,
};
