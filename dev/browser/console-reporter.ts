import type { CrashReporter } from '@/lib/ports/crash-reporter';

export const consoleReporter: CrashReporter = {
  recordError: (error) => console.info('[crash report]', error),
  recordEvent: (name, cause) => console.info('[crash report]', name, cause),
};
