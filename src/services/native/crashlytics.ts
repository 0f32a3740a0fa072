import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

/** Importing this module requires Firebase's native code, which only a configured build links. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics clears the identifier when it is empty.
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
    recordError: error => recordError(crashlytics, error),
  };
}
