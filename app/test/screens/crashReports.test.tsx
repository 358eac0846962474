const mockExtra = {crashReportPlatforms: [] as string[]};
const mockUncaught = jest.fn();
const mockRecordError = jest.fn();
const mockLoaded = jest.fn();

jest.mock('expo-constants', () => ({expoConfig: {extra: mockExtra}}));
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return {
    getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockUncaught),
    recordError: (_: unknown, error: Error) => mockRecordError(error),
  };
});

function launchRelease(platforms: string[]) {
  mockExtra.crashReportPlatforms = platforms;
  jest.resetModules();
  jest.clearAllMocks();
  const isDev = jest.replaceProperty(globalThis as any, '__DEV__', false);
  const {reportError} = require('src/device/crashReports');
  isDev.restore();
  return reportError;
}

const revealing = () =>
  Object.assign(
    new TypeError('Cannot send "Meet me\n  at the depot gate 10:30:00'),
    {cause: new Error('depot'), position: {lat: 51.50735}},
  );

function expectBare(sent: Error) {
  expect(sent.message).toBe('TypeError');
  expect(sent.stack).toContain('at revealing');
  expect(JSON.stringify(sent, Object.getOwnPropertyNames(sent))).not.toMatch(
    /Meet me|depot|position|cause/,
  );
}

test('Firebase is never loaded on a platform whose file was not supplied', () => {
  launchRelease(['android'])(revealing());
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('a caught error is reported with its type and stack alone', () => {
  launchRelease(['ios'])(revealing());
  expectBare(mockRecordError.mock.calls[0][0]);
});

test('an uncaught error is stripped before Crashlytics sees it, and stays fatal', () => {
  launchRelease(['ios']);
  ErrorUtils.getGlobalHandler()(revealing(), true);
  ErrorUtils.getGlobalHandler()('Meet me at the depot', false);

  const [[error, isFatal], [text]] = mockUncaught.mock.calls;
  expectBare(error);
  expect(isFatal).toBe(true);
  expect(text.message).toBe('Not an Error');
});
