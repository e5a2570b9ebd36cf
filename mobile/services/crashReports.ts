import type * as Sdk from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { withoutWords } from '@/utils/withoutWords';

export interface CrashReports {
  /** Nothing is reported before this has been called with `enabled`. */
  configure(settings: { enabled: boolean; userId: string | undefined }): void;
  /** Clears the user's id, and the reports that have not left the phone. */
  forgetUser(): void;
  /** Reports an error that the app survived. */
  record(error: unknown): void;
}

type Report = (sdk: typeof Sdk, crashlytics: ReturnType<typeof Sdk.getCrashlytics>) => unknown;

let loaded: typeof Sdk | undefined;
let reporting = false;

function load(): typeof Sdk {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws without its native side
  const sdk: typeof Sdk = require('@react-native-firebase/crashlytics');
  // This installs a handler that would send each uncaught error's message as it is.
  sdk.getCrashlytics();
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    handle(__DEV__ ? error : withoutWords(error), fatal),
  );
  return sdk;
}

/** Expo Go, and a build made without Firebase's files, have no native side. */
async function withCrashlytics(report: Report): Promise<void> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  try {
    loaded ??= load();
    await report(loaded, loaded.getCrashlytics());
  } catch {
    // A report that fails is dropped: there is nobody left to tell.
  }
}

export const crashReports: CrashReports = {
  configure({ enabled, userId = '' }) {
    reporting = enabled;
    void withCrashlytics((sdk, crashlytics) =>
      Promise.all([
        sdk.setCrashlyticsCollectionEnabled(crashlytics, enabled),
        sdk.setUserId(crashlytics, enabled ? userId : ''),
        enabled || sdk.deleteUnsentReports(crashlytics),
      ]),
    );
  },

  forgetUser() {
    void withCrashlytics((sdk, crashlytics) =>
      Promise.all([sdk.setUserId(crashlytics, ''), sdk.deleteUnsentReports(crashlytics)]),
    );
  },

  record(error) {
    if (!reporting) return;
    void withCrashlytics((sdk, crashlytics) => sdk.recordError(crashlytics, withoutWords(error)));
  },
};
