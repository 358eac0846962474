import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import {Platform} from 'react-native';

const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/** An error's message and fields may quote a chat or a position, so only its type and stack are kept. */
function withoutContent(thrown: unknown) {
  if (!(thrown instanceof Error)) return new Error('Not an Error');
  const {name, message, stack = ''} = thrown;
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const bare = new Error(name);
  bare.stack = [`Error: ${name}`, ...frames].join('\n');
  return bare;
}

function startCrashlytics() {
  const firebase =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws in a build without Firebase.
    require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = firebase.getCrashlytics();
  // That has put in its own handler of uncaught errors, which sends whatever it is given.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    report(withoutContent(error), isFatal),
  );
  return (error: unknown) =>
    firebase.recordError(crashlytics, withoutContent(error));
}

const platforms: unknown = Constants.expoConfig?.extra?.crashReportPlatforms;
const isOn =
  !__DEV__ && Array.isArray(platforms) && platforms.includes(Platform.OS);

/** For an error that the app survives. Uncaught ones are reported from the moment this module loads. */
export const reportError: (error: unknown) => void = isOn
  ? startCrashlytics()
  : () => undefined;
