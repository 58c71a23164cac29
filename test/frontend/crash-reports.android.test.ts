import { setImmediate as nextTurn } from 'node:timers/promises';

import { ApiError } from '@/lib/api/errors';
import { buildSettings } from '@/lib/device/build-settings';
import { crashlyticsReporter } from '@/lib/device/crashlytics-reporter';

import { account, MOBILE } from '../memory-server/fixtures';
import { device, resetDevice } from './phone/device';

const PERSONAL = `${account.name} owes on ${account.customerNo}\n    at ${account.address}`;

beforeEach(() => void resetDevice());

test('a build without Firebase drops its reports', async () => {
  const setting = jest.replaceProperty(buildSettings, 'hasFirebase', false);
  crashlyticsReporter().recordEvent('payment_failed', 'declined');
  setting.restore();
  await nextTurn();

  expect(device.crashReports).toEqual([]);
});

test('a report holds the kind and place of an error, and none of its words', async () => {
  const reporter = crashlyticsReporter();
  await nextTurn();
  for (const fail of [
    () => ErrorUtils.reportFatalError(new ApiError(409, { code: 'taken', message: PERSONAL })),
    () => device.onUnhandledRejection(1, new SyntaxError(PERSONAL)),
    () => device.onUnhandledRejection(2, PERSONAL),
    () => reporter.recordError(Object.assign(new Error(PERSONAL), { code: 'ERR_DISK_FULL' })),
    () => reporter.recordError(new TypeError(`Cannot read property '${MOBILE}' of null`)),
  ]) {
    fail();
    await nextTurn();
  }

  expect(device.crashReports.map(({ message }) => message)).toEqual([
    'ApiError 409 taken',
    'SyntaxError',
    'Thrown string',
    'Error ERR_DISK_FULL',
    'TypeError: Cannot read property … of null',
  ]);
  const sent = JSON.stringify(device.crashReports);
  expect(sent).toContain('crash-reports.android.test');
  expect(sent).not.toMatch(/Ramesh|Shreeji|5001234567|9825012345/);
});
