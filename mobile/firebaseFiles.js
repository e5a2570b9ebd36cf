/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

function find(given, usualName) {
  const file = path.resolve(__dirname, given || usualName);
  if (existsSync(file)) return file;
  if (given) throw new Error(`There is no Firebase file at ${file}.`);
  return undefined;
}

const android = find(process.env.FIREBASE_ANDROID_FILE, 'google-services.json');
const ios = find(process.env.FIREBASE_IOS_FILE, 'GoogleService-Info.plist');

if (Boolean(android) !== Boolean(ios)) {
  throw new Error('Crash reports need both google-services.json and GoogleService-Info.plist.');
}

/** Without its two files Firebase cannot start, so it is then left out of the build. */
exports.firebaseFiles = android && ios ? { android, ios } : undefined;
