import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/lib/ports/crash-reporter';

export function crashlyticsReporter(): CrashReporter {
  // Getting the instance also installs its handlers for unhandled errors and rejections.
  // A build without Firebase's files has no app to get it from.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  function record(error: Error, name?: string) {
    if (crashlytics) recordError(crashlytics, error, name);
  }
  return {
    recordError: record,
    recordEvent: (name, cause) => record(new Error(cause), name),
  };
}
