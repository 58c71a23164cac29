import { givenGasBill, givenUse } from '../support/gas-bills';
import { givenAccount, givenGuest, givenHousehold, givenOwner } from '../support/given';
import { expect, test } from './fixtures';
import type { Phone } from './phone';

const USE = [28, 29, 24, null, 0, 26, 30];

const bars = (phone: Phone) => phone.role('img', /20\d\d: /);
const row = (phone: Phone, label: string) => phone.text(label).locator('../..');
const plot = (phone: Phone) => phone.role('slider', 'Billing period');
const chart = (phone: Phone) => plot(phone).locator('../../..');
const drawnBars = (phone: Phone) => chart(phone).locator('svg > g:first-child > path');

/** The plot is one control that lies over the bars, and takes the tap that is aimed at one. */
async function tapBar(phone: Phone, name: RegExp) {
  await expect(drawnBars(phone).first()).toBeAttached();
  await phone.role('img', name).click({ force: true });
}

/** Each drawn bar's height, as a percentage of the last one's. */
const drawnHeights = (phone: Phone) =>
  drawnBars(phone).evaluateAll((paths) => {
    const heights = paths.map((path) => path.getBBox().height);
    return heights.map((height) => Math.round((100 * height) / heights.at(-1)));
  });

test('the chart shows the bills in both units, and leads to each', async ({ phone, backend }) => {
  const account = await givenAccount(backend);
  const bills = (await givenUse(backend, account, [28, 29, 24, 3, 21, 26, 30])).slice(1);
  const shares = (field) => bills.map((bill) => Math.round((100 * bill[field]) / bills[5][field]));
  await phone.launch({
    as: await givenOwner(backend, account),
    at: `/accounts/${account.customerNo}`,
  });
  await expect(phone.text('15% more than last bill')).toBeVisible();
  await phone.tap('See the full chart');

  await expect(chart(phone)).toContainText(/30 SCM.*15% more than last bill.*average, 22.2 SCM/);
  await expect.poll(() => drawnHeights(phone)).toEqual(shares('scm'));
  await expect(row(phone, 'Per day')).toContainText('0.49 SCM');
  await expect(row(phone, 'Same period last year')).toContainText('Now 7% more28 SCM');
  await expect(phone.text('133 SCM')).toBeVisible();
  await expect(phone.text('₹7,234.50')).toBeVisible();

  await phone.tab('₹, rupees').click();
  await expect(chart(phone)).toContainText(/₹1,617.00.*average, ₹1,205.75/);
  await expect.poll(() => drawnHeights(phone)).toEqual(shares('total'));

  await tapBar(phone, /^Sep – Oct 2026: 26 SCM, ₹1,407.00$/);
  await expect(chart(phone)).toContainText(/₹1,407.00.*25% more per day than last bill/);
  await expect(row(phone, 'Your use')).toContainText('You used 5 SCM more+₹262.50');
  await phone.tap('Open this bill');
  await expect(phone.heading('Bill for Sep – Oct')).toBeVisible();
  await expect(phone.text('₹262.50 more than last bill')).toBeVisible();
  await expect(row(phone, 'Price of gas')).toContainText('Same price');

  await phone.restart(`/accounts/${account.customerNo}`);
  await expect(phone.tab('₹, rupees')).toHaveAttribute('aria-selected', 'true');
});

test('missing, unused and partly billed periods are told apart', async ({ phone, backend }) => {
  const account = await givenAccount(backend);
  await givenUse(backend, account, USE);
  const week = { periodFrom: '2027-01-01', periodTo: '2027-01-07' };
  await givenGasBill(backend, account, { ...week, scm: 5, price: 52 });
  const at = `/accounts/${account.customerNo}/consumption`;
  await phone.launch({ as: await givenOwner(backend, account), at });

  await expect(phone.text('45% more per day than last bill')).toBeVisible();
  await expect(phone.text('7 of 59 days')).toBeVisible();
  await expect(phone.text('₹1,302.00 less than last bill')).toBeVisible();
  await expect(row(phone, 'Your use')).toContainText('−₹1,312.50');
  await expect(row(phone, 'Price of gas')).toContainText('From ₹50.00 to ₹52.00 per SCM+₹10.50');
  await expect(phone.button('Later period')).toBeDisabled();

  await tapBar(phone, /^Jul – Aug 2026: 0 SCM, ₹42.00$/);
  await phone.tap('Earlier period');
  await expect(plot(phone)).toHaveAttribute('aria-valuetext', 'May – Jun 2026: No bill');

  await phone.role('radio', 'Financial year 2025–26').click();
  await expect(phone.heading('Jan – Feb 2026')).toBeVisible();
  await expect(phone.text('57 SCM')).toBeVisible();
});

test('a guest reads the chart, also offline after a restart', async ({ phone, backend, page }) => {
  const account = await givenAccount(backend);
  await givenUse(backend, account, USE);
  const at = `/accounts/${account.customerNo}`;
  await phone.launch({ as: await givenGuest(backend, account), at });
  await expect(phone.text('15% more than last bill')).toBeVisible();
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('consumption'));

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await phone.restart(`${at}/consumption`);
  await expect(page.getByRole('alert').getByText('You are offline')).toBeVisible();
  await expect(bars(phone)).toHaveCount(6);
  await tapBar(phone, /^Mar – Apr/);
  await phone.tab('₹, rupees').click();
  await expect(chart(phone)).toContainText('₹1,302.00');
});

test("a factory's twelve months fit a small phone", async ({ phone, backend, page }) => {
  const account = await givenAccount(backend, { segment: 'industrial', cycleMonths: 1 });
  const at = `/accounts/${account.customerNo}/consumption`;
  await page.setViewportSize({ width: 320, height: 800 });
  await phone.launch({ as: await givenOwner(backend, account), at });
  await expect(phone.heading('Nothing to chart yet')).toBeVisible();

  await givenUse(backend, account, Array(12).fill(250_000));
  await phone.restart(at);
  await expect(bars(phone)).toHaveCount(12);
  await phone.tab('₹, rupees').click();
  await phone.restart(at);
  await expect(chart(phone)).toContainText('₹0₹50 L₹1 Cr₹1.5 Cr');
  for (const bar of await bars(phone).all()) {
    await expect(bar).toBeInViewport({ ratio: 0.99 });
    await bar.click({ force: true });
    await expect(plot(phone)).toHaveAttribute(
      'aria-valuetext',
      await bar.getAttribute('aria-label'),
    );
  }
});

for (const reducedMotion of ['no-preference', 'reduce'] as const)
  test(`the toggle's motion follows the setting "${reducedMotion}"`, async ({
    phone,
    backend,
    page,
  }) => {
    const { account, owner } = await givenHousehold(backend);
    await page.emulateMedia({ reducedMotion });
    await phone.launch({ as: owner, at: `/accounts/${account.customerNo}/consumption` });
    await expect(phone.text('No earlier bill to compare')).toBeVisible();
    await chart(phone)
      .locator('[style*=scaleY]')
      .evaluate((layer) => {
        globalThis.hasMoved = false;
        const look = () => (globalThis.hasMoved ||= layer.style.transform !== 'scaleY(1)');
        new MutationObserver(look).observe(layer, { attributes: true });
      });

    // With the clock held, a slow machine cannot skip the whole animation.
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    await phone.tab('₹, rupees').click();
    await expect(chart(phone)).toContainText('₹2,000');
    await page.clock.runFor(100);
    await expect.poll(() => page.evaluate('hasMoved')).toBe(reducedMotion === 'no-preference');
  });
