import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const BROWSER_PROJECT = fileURLToPath(new URL('browser', import.meta.url));

/** Expo needs no account, no network and no desktop tools for our purposes. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
