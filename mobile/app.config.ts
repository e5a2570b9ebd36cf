import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { firebaseFiles } from './firebaseFiles';

const appId = process.env.APP_ID || 'com.giftdiscovery.app';
const build = Number(process.env.BUILD_NUMBER || 1);
const server = process.env.PUBLIC_URL ? new URL(process.env.PUBLIC_URL) : undefined;
/** Phones hand only https links to an app. */
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

const BRAND = '#C0392B';

/** What Expo's template and our libraries ask for, and the app does not use. */
const unusedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  // The launcher badges that come with notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Gift Discovery',
  slug: 'gift-discovery',
  version: '1.0.0',
  scheme: 'giftdiscovery',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(build),
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: build,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND,
    },
    // A backup would keep the user's lists for longer than a deletion allows.
    allowBackup: false,
    blockedPermissions: unusedPermissions,
    googleServicesFile: firebaseFiles?.android,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/invite/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FDFAF6',
        dark: { backgroundColor: '#0F0E11' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'nl'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
  extra: { apiAddress: server?.origin },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

// Reminders are scheduled on the phone, so the push entitlement that their library adds goes unused.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
