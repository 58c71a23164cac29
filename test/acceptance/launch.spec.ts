import { givenAccount, givenBill, givenHousehold, givenLink } from '../support/given';
import { expect, test } from './fixtures';
import { savedKeys } from './offline';
import type { Phone } from './phone';

const ACCOUNTS_COPY = 'cache-["user","/accounts",{}]';

async function launchOnce(phone: Phone, how) {
  await phone.launch(how);
  await expect.poll(() => savedKeys(phone)).toContain(ACCOUNTS_COPY);
}

/** The app waits for a frame before it starts the router. Returns the way to let that frame come. */
async function restartAndHoldFrames(phone: Phone, at = '/') {
  await phone.page.addInitScript(() => {
    const released = new Promise((resolve) => (globalThis.releaseFrames = resolve));
    const request = requestAnimationFrame;
    globalThis.requestAnimationFrame = (draw) => released.then(() => request(draw));
  });
  await phone.restart(at);
  return () => phone.page.evaluate(() => globalThis.releaseFrames());
}

test('saved dues show before the router starts, where Home then draws and refreshes them', async ({
  backend,
  phone,
}) => {
  const { owner } = await givenHousehold(backend);
  const shop = await givenAccount(backend);
  await givenLink(backend, owner, shop);
  await launchOnce(phone, { as: owner, language: 'gu' });
  const releaseFrames = await restartAndHoldFrames(phone);

  const firstLook = await phone.page.getByText('₹1,617.00', { exact: true }).boundingBox();
  await expect(phone.page.getByRole('tablist')).toBeHidden();
  await expect(phone.page.getByRole('button')).toHaveCount(0);

  await givenBill(backend, shop, { total: 50_000 });
  await releaseFrames();
  await expect(phone.text('₹500.00')).toBeVisible();
  expect(await phone.page.getByText('₹1,617.00', { exact: true }).boundingBox()).toEqual(firstLook);
});

test('a link into the app opens without a look at the saved dues', async ({ backend, phone }) => {
  const { owner } = await givenHousehold(backend);
  await launchOnce(phone, { as: owner });
  await restartAndHoldFrames(phone, '/quick-pay');
  await expect(phone.heading('Quick Pay')).toBeVisible();
});

test('dues that cannot be drawn still leave the emergency numbers in reach', async ({
  backend,
  phone,
}) => {
  const { owner } = await givenHousehold(backend);
  await launchOnce(phone, { as: owner });
  await phone.page.addInitScript(() => {
    const { split } = String.prototype;
    String.prototype.split = function (...how) {
      if (this.includes('₹')) throw new Error('An amount cannot be drawn');
      return split.apply(this, how);
    };
  });
  await phone.restart();
  await expect(phone.button('Retry')).toBeVisible();
  await phone.tap('Emergency numbers');
  await expect(phone.dialog()).toContainText('112');
});

test.describe('on a phone set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the first launch is in Hindi', async ({ phone }) => {
    await phone.launch();
    await expect(phone.tab('हिन्दी')).toHaveAttribute('aria-selected', 'true');
  });
});
