import type { CrashReporter } from '@/lib/ports/crash-reporter';

import { buildSettings } from './build-settings';
import { withoutPersonalData } from './impersonal-error';

export function crashlyticsReporter(): CrashReporter {
  // Firebase throws as it is imported in a build that lacks its native half.
  const started = buildSettings.hasFirebase
    ? import('./crashlytics').then(({ startCrashlytics }) => startCrashlytics()).catch(() => null)
    : Promise.resolve(null);

  const report = (error: Error, name?: string) =>
    void started.then((record) => record?.(error, name)).catch(() => undefined);
  return {
    recordError: (error) => report(withoutPersonalData(error)),
    recordEvent: (name, cause) => report(new Error(cause), name),
  };
}
