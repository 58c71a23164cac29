// Retakes the pictures in docs/images, from the browser export on the sample data:
// npx playwright test --config dev/screenshots
import { expect, test } from '../../test/acceptance/fixtures';
import { givenUser } from '../../test/support/given';
import { office } from '../../test/support/office';
import { pay } from '../../test/support/paying';
import { askFor } from '../../test/support/requests';
import { seedIfEmpty } from '../data/seed';
import { saveStrip } from './strip';

const HOUSEHOLD = '9825012345';
const customerNo = '5001234567';
const DASHBOARD = `/accounts/${customerNo}`;
const PAY = 'Pay ₹1,617.00';

async function shoot(phone, awaited) {
  await expect(awaited).toBeVisible();
  await phone.untilLoaded();
  return phone.page.screenshot({ style: '* { outline: none }' });
}

test.beforeEach(({ backend }) => seedIfEmpty(backend.ctx));

test('paying a bill', async ({ phone, context }) => {
  await phone.launch();
  const welcome = await shoot(phone, phone.button('Sign in'));

  await phone.tap('Sign in');
  await phone.fill('Mobile number or e-mail', HOUSEHOLD);
  await phone.tap('Send code');
  await phone.enterCodeSentTo(HOUSEHOLD);
  const home = await shoot(phone, phone.heading('Latest news'));

  await phone.tap(/^12 Shreeji Park/);
  const dashboard = await shoot(phone, phone.text('Dec'));

  await phone.tap('View bill');
  const bill = await shoot(phone, phone.text('Bill total'));

  await phone.tap(PAY);
  await expect(phone.heading('Pay bill')).toBeVisible();
  await phone.pay(PAY);
  const receipt = await shoot(phone, phone.heading('Payment received'));

  await saveStrip(context, 'paying', [welcome, home, dashboard, bill, receipt]);
});

test('beyond the bill', async ({ phone, backend, context }) => {
  const user = await givenUser(backend, HOUSEHOLD);
  const { id, reference, fee } = (await askFor(user, { customerNo })).body;
  await pay(backend, user, { customerNo, serviceRequestId: id, amount: fee });
  backend.clock.advance(3.5 * 3600_000);
  await office(backend, 'status', reference, 'scheduled', '--note', 'From 10 am to 1 pm.');

  await phone.launch({ as: user, at: `${DASHBOARD}/consumption` });
  const chart = await shoot(phone, phone.text('Dec'));

  await phone.restart(`${DASHBOARD}/requests/${id}`);
  const request = await shoot(phone, phone.heading('Progress'));

  await phone.restart('/cng');
  await phone.tab('Enroute').click();
  for (const [end, city] of Object.entries({ From: 'Ahmedabad', To: 'Vadodara' })) {
    await phone.tap(new RegExp(`^${end}`));
    await phone.fill('City or town', city);
    await phone.tap(new RegExp(`^${city}`));
  }
  const enroute = await shoot(phone, phone.text(/stations within/));

  await phone.tab('Settings').click();
  await phone.tab('ગુજરાતી').click();
  await phone.restart();
  await phone.tap('ઇમરજન્સી નંબર');
  const emergency = await shoot(phone, phone.button(/ગેસ લીકેજ/));

  await phone.restart('/settings');
  await phone.tab('हिन्दी').click();
  await phone.restart(`${DASHBOARD}/reading`);
  await phone.fill('आज की रीडिंग', '1220');
  const reading = await shoot(phone, phone.text('20 SCM'));

  await saveStrip(context, 'services', [chart, request, enroute, emergency, reading]);
});
