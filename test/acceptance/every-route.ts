import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { expect } from '@playwright/test';

import { seedIfEmpty } from '../../dev/data/seed';
import type { Backend } from '../support/backend';
import { applyFor, complain } from '../support/complaints';
import { givenUser } from '../support/given';
import { askFor, requestsOf } from '../support/requests';
import type { Phone } from './phone';

const HOUSEHOLD = '9825012345';
const HOME = '5001234567';

/** Every screen in the routes folder, such as `/accounts/[customerNo]/bills/[id]`. */
const ROUTES = readdirSync(join(import.meta.dirname, '../../frontend/app'), { recursive: true })
  .map((file) => `/${file}`.replaceAll(sep, '/'))
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+native-intent/.test(file))
  .map((file) => file.replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

const firstIdAt = (path: string) => async (user) => (await user.get(path)).body[0]?.id;

/** What stands for each parameter, by the folder that it is in. */
const FILLERS = {
  'accounts/[customerNo]': () => HOME,
  'articles/[kind]/[id]': () => 'news/fake-messages',
  'bills/[id]': firstIdAt(`/accounts/${HOME}/bills`),
  'complaints/[id]': async (user) => (await complain(user)).body.id,
  'connections/[refNo]': async (user) => (await applyFor(user)).body.refNo,
  'contacts/[kind]': () => 'email',
  'payments/[id]': firstIdAt(`/accounts/${HOME}/payments`),
  'rates/[code]': () => 'gas',
  'receipts/[id]': firstIdAt(`/accounts/${HOME}/payments`),
  'requests/[id]': async (user) => {
    await askFor(user, { customerNo: HOME });
    return (await requestsOf(user, { customerNo: HOME }))[0]?.id;
  },
  'sign-in-details/[kind]': () => 'mobile',
  'stations/[id]': firstIdAt('/stations'),
};

async function addressOf(route: string, user) {
  let address = route.replace('+not-found', 'no-such-page');
  for (const [pattern, folder] of route.matchAll(/([^/]*)(?:\/\[[^\]]+\])+/g)) {
    const value = await FILLERS[pattern]?.(user);
    if (!value) throw new Error(`Cannot open ${route}: FILLERS has no value for "${pattern}".`);
    address = address.replace(pattern, `${folder}/${value}`);
  }
  return address;
}

/** A signed-in user is sent away from Sign in, and sees Home where a visitor sees Welcome. */
const SCREENS = [
  ...ROUTES.filter((route) => route !== '/sign-in').map((route) => ({ route, asVisitor: false })),
  ...['/', '/sign-in'].map((route) => ({ route, asVisitor: true })),
];

/** Seeds the sample data. Launch as `user`, an owner in Surat, then `visit` the screens in order. */
export async function everyRoute(backend: Backend) {
  await seedIfEmpty(backend.ctx);
  const user = await givenUser(backend, HOUSEHOLD);
  const screens = [];
  for (const screen of SCREENS)
    screens.push({ ...screen, address: await addressOf(screen.route, user) });
  return { user, screens };
}

/** Goes to a screen as the browser's Forward would, where it can: a restart is far slower. */
export async function visit(phone: Phone, { address, asVisitor }) {
  const { page } = phone;
  if (asVisitor) await page.evaluate(() => localStorage.removeItem('session'));
  if (asVisitor || address === '/') return phone.restart(address);

  const front = page.getByRole('main');
  await front.evaluate((screen, address) => {
    globalThis.screenLeft = screen;
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect
    .poll(() =>
      front.evaluateAll((screens) => screens.map((each) => each === globalThis.screenLeft)),
    )
    .toEqual([false]);
}
