import { recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { reportCrash, startCrashReports } from './crash-reports';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
}));

const revealing = () =>
  Object.assign(new Error('홍길동 has 50000\n    at PIN 281937 (a.js:1:1)'), {
    config: { data: '{"pin":"281937"}' },
  });

function expectOnlyCodeAndStack(reported, code) {
  expect(reported.message).toBe(code);
  expect(reported.stack).toContain('crash-reports.test.ts');
  expect(reported.stack + JSON.stringify(reported)).not.toMatch(/홍길동|50000|281937/);
}

beforeEach(() => {
  Constants.expoConfig.extra.crashReports = true;
});

test('a report holds a code and a stack, and nothing that the error said', () => {
  reportCrash('render', revealing());
  expectOnlyCodeAndStack(recordError.mock.calls[0][1], 'render');
});

test("an uncaught error is cleaned before Crashlytics' own handler sees it", () => {
  let handler = jest.fn();
  const theirs = handler;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (ours) => (handler = ours),
  };
  startCrashReports();
  handler(revealing(), true);
  expectOnlyCodeAndStack(theirs.mock.calls[0][0], 'uncaught');
});

test('a build without Firebase reports nothing', () => {
  Constants.expoConfig.extra.crashReports = false;
  reportCrash('render', revealing());
  expect(recordError).not.toHaveBeenCalled();
});
