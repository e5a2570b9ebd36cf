import { TurboModuleRegistry } from 'react-native';

import { crashReports } from './crashReports';

const mockCrashHandler = jest.fn();
const mockSdk = {
  getCrashlytics: jest
    .fn()
    .mockImplementationOnce(() => ErrorUtils.setGlobalHandler(mockCrashHandler)),
  setCrashlyticsCollectionEnabled: jest.fn(),
  setUserId: jest.fn(),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
};
jest.mock('@react-native-firebase/crashlytics', () => mockSdk);

const nativeSide = jest.spyOn(TurboModuleRegistry, 'get');
const talkative = new TypeError('Bearer s3cret for camille@example.com\n    at 12 Lilac Street');

function expectWordless(error) {
  expect(`${error.message} ${error.stack}`).not.toMatch(/s3cret|camille|Lilac/);
  expect(error.stack).toMatch(/^TypeError\n.*crashReports\.test/);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeSide.mockReturnValue({});
});

test('without its native side, Firebase is never touched', () => {
  nativeSide.mockReturnValue(null);
  crashReports.configure({ enabled: true, userId: 'u1' });
  crashReports.record(talkative);
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
});

test("an error is reported with the user's id and its stack, and without its words", () => {
  crashReports.configure({ enabled: true, userId: 'u1' });
  crashReports.record(talkative);
  expect(mockSdk.setUserId).toHaveBeenCalledWith(undefined, 'u1');
  expectWordless(mockSdk.recordError.mock.calls[0][1]);
});

test('in a release, a crash also loses its words before Firebase sees it', () => {
  crashReports.configure({ enabled: true, userId: 'u1' });
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  ErrorUtils.getGlobalHandler()(talkative, true);
  release.restore();
  expectWordless(mockCrashHandler.mock.calls[0][0]);
});

test('switched off, nothing is recorded and what was waiting is deleted', () => {
  crashReports.configure({ enabled: false, userId: 'u1' });
  crashReports.record(talkative);
  expect(mockSdk.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith(undefined, false);
  expect(mockSdk.setUserId).toHaveBeenCalledWith(undefined, '');
  expect(mockSdk.deleteUnsentReports).toHaveBeenCalled();
  expect(mockSdk.recordError).not.toHaveBeenCalled();
});

test('a failing Firebase does not reach the app', () => {
  mockSdk.setUserId.mockImplementationOnce(() => {
    throw new Error('unreachable');
  });
  expect(() => crashReports.forgetUser()).not.toThrow();
});
