import sharp from 'sharp';

import * as given from '../support/given';
import { addPhoto } from '../support/photos';
import { expect, test } from './fixtures';

const FIELD = 'Today’s reading';
const CONFIRM = 'Confirm and make my bill';

async function openDashboard(phone, backend) {
  await given.givenRates(backend, { gas: 50, fixed: 40, tax: 5 });
  const { account, owner } = await given.givenHousehold(backend);
  const dashboard = `/accounts/${account.customerNo}`;
  await phone.launch({ as: owner, at: dashboard });
  await expect(phone.button('Readings')).toBeVisible();
  return dashboard;
}

async function typeReading(phone, typed) {
  await phone.tap('Readings');
  await phone.fill(FIELD, typed);
  await phone.tap('Continue');
}

const selfBills = (backend) =>
  backend.query(`
    select b.total, b.close_reading, p.jpeg from bills b
    left join meter_readings r on r.bill_id = b.id left join photos p on p.id = r.photo_id
    where b.source = 'self'`);

const keptPhotos = (phone) =>
  phone.page.evaluate(async () => {
    const files = await (await caches.open('files')).keys();
    return files.filter(({ url }) => url.endsWith('.jpg')).length;
  });

test('check 4: a reading below the last one is an error, and makes no bill', async ({
  phone,
  backend,
}) => {
  await openDashboard(phone, backend);
  await typeReading(phone, '1150');

  await expect(phone.text('This is lower than your last reading, 1200.')).toBeVisible();
  await expect(phone.text('Does the meter really show less?')).toBeVisible();
  await expect(phone.text('Step 1 of 3')).toBeVisible();
  expect(await selfBills(backend)).toEqual([]);
});

test('check 5: 1220 is estimated as 20 SCM for ₹1,000, and confirming makes a self bill', async ({
  phone,
  backend,
}) => {
  await openDashboard(phone, backend);
  await phone.tap('Readings');
  await phone.fill(FIELD, '૦૧૨૨૦૧૦૫');
  await expect(phone.text('Did you mean 1220?')).toBeVisible();
  await phone.tap('Yes, use 1220');
  await phone.tap('Continue');
  await phone.tap('See my estimate');

  for (const shown of ['20 SCM', '20 SCM × ₹50.00', '₹1,000.00', '₹40.00', '₹52.00'])
    await expect(phone.text(shown)).toBeVisible();
  await phone.tap(CONFIRM);
  await expect(phone.text(/S-2627-0000001/)).toBeVisible();
  expect(await selfBills(backend)).toEqual([{ total: 109_200, close_reading: 1220, jpeg: null }]);

  await phone.toast().click();
  await phone.tap('Back');
  await expect(phone.button('Pay ₹2,709.00')).toBeVisible();
  await phone.tap('Readings');
  await expect(phone.heading('This period is billed')).toBeVisible();
  await expect(phone.text('1 Mar 2027')).toBeVisible();
});

test('a high reading needs a tick and a photo, which survive going offline and a restart', async ({
  phone,
  backend,
  context,
}) => {
  const dashboard = await openDashboard(phone, backend);
  await typeReading(phone, '1400');
  await phone.tap('See my estimate');
  await expect(phone.text('Please add a photo of the meter.')).toBeVisible();

  await context.setOffline(true);
  await phone.role('checkbox', 'I have checked. My meter shows 1400.').click();
  await addPhoto(phone);
  await expect(phone.role('img', 'Your photo')).toBeVisible();
  await expect(phone.button('See my estimate')).toBeDisabled();
  expect(await phone.page.evaluate(() => localStorage.drafts.length)).toBeLessThan(1000);

  await context.setOffline(false);
  await phone.restart(`${dashboard}/reading`);
  await expect(phone.role('textbox', FIELD)).toHaveValue('1400');
  await phone.tap('Continue');
  await expect(phone.role('img', 'Your photo')).toBeVisible();
  await phone.tap('See my estimate');
  await phone.tap(CONFIRM);

  await expect(phone.text(/S-2627-0000001/)).toBeVisible();
  const [bill] = await selfBills(backend);
  expect(await sharp(bill.jpeg).metadata()).toMatchObject({ width: 1400, height: 1050 });
  await expect.poll(() => keptPhotos(phone)).toBe(0);
});

test('a price that moves under the estimate is shown before anything is billed', async ({
  phone,
  backend,
}) => {
  await openDashboard(phone, backend);
  await typeReading(phone, '1220');
  await phone.tap('See my estimate');
  await expect(phone.text('₹1,000.00')).toBeVisible();

  await given.givenRates(backend, { gas: 60 }, { effectiveFrom: '2027-01-07' });
  await phone.tap(CONFIRM);
  await expect(phone.text(/^The total is now ₹1,302.00/)).toBeVisible();
  await expect(phone.text('20 SCM × ₹60.00')).toBeVisible();
  expect(await selfBills(backend)).toEqual([]);

  await phone.tap(CONFIRM);
  await expect(phone.text(/S-2627-0000001/)).toBeVisible();
  expect(await selfBills(backend)).toMatchObject([{ total: 130_200 }]);
});

test('when the answer is lost, the bill is found and the draft is not left to be sent again', async ({
  phone,
  backend,
  page,
}) => {
  const dashboard = await openDashboard(phone, backend);
  await typeReading(phone, '1220');
  await phone.tap('See my estimate');
  await page.route('**/readings', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/readings'));
  await phone.tap(CONFIRM);
  await lost;

  await phone.restart(`${dashboard}/reading`);
  await expect(phone.button('View bill')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.drafts).state.byName))
    .toEqual({});
  expect(await selfBills(backend)).toHaveLength(1);
});
