import { expect } from '@playwright/test';

import type { Backend } from '../support/backend';
import type { Phone } from './phone';

/** The server cannot be reached, while the app itself still loads, as an installed one does. */
export const cutOff = ({ page }: Phone, { url }: Backend) =>
  page.route(`${url}/**`, (route) => route.abort());

export const reconnect = ({ page }: Phone, { url }: Backend) => page.unroute(`${url}/**`);

export const savedKeys = ({ page }: Phone) =>
  page.evaluate(() => Object.keys(localStorage).join('\n'));

/** The maps are the last thing that the app saves ahead. */
export const untilAllIsSaved = (phone: Phone) =>
  expect.poll(() => savedKeys(phone), { intervals: [100] }).toContain('"saved-ahead","maps"');
