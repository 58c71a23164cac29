import { getPayment, startPayment, type Payment } from '@neeljyot/domain/contracts/payments';
import { SECOND } from '@neeljyot/domain/dates';
import { t } from 'i18next';

import { OUTCOMES, type Outcome } from '@/lib/payment-outcome';

import * as the from '../memory-server/fixtures';
import {
  device,
  happen,
  kill,
  launch,
  launchSignedIn,
  letTimePass,
  linkTo,
  screen,
  tap,
} from './phone';
import { sendLink } from './phone/system-events';

const { initiated, pending, failed, success } = the.PAYMENT_STATES;
const RESULT = `/payments/${the.payment.id}`;

async function startPaying() {
  await launchSignedIn(`/accounts/${the.CUSTOMER_NO}/pay`);
  await tap(/^Pay ₹1,617/);
}

function comeBack(state: Partial<Payment>) {
  device.server.payment = state;
  return happen(() => device.browser.close(linkTo(RESULT)));
}

const resultScreens = () =>
  screen.queryAllByText(the.payment.reference, { includeHiddenElements: true }).length;

describe('coming back from the payment page', () => {
  test('there is one result, and Done leaves it for good', async () => {
    await startPaying();
    const [order] = device.server.requestsTo(startPayment);
    expect(JSON.parse(order.body)).toMatchObject({ customerNo: the.CUSTOMER_NO, amount: 1617 });
    expect(order.headers.authorization).toBe(`Bearer ${the.TOKEN}`);
    expect(device.browser.url).toBe(the.PAYMENT_PAGE);

    await comeBack(success);
    expect(screen).toShow('Payment received');
    expect(resultScreens()).toBe(1);
    await tap('Done');
    expect(resultScreens()).toBe(0);
  });

  test('a second tap on the return link leaves the open receipt alone', async () => {
    await startPaying();
    await comeBack(success);
    await tap(new RegExp(t('bills.viewReceipt')));
    await happen(() => sendLink(linkTo(RESULT)));

    expect(resultScreens()).toBe(1);
    expect(screen).not.toShow('Payment received');
  });

  test('the link opens the result when the system ended the app meanwhile', async () => {
    await startPaying();
    await kill();
    device.server.payment = success;
    await launch(RESULT);

    expect(screen).toShow('Payment received');
    await tap('Done');
    expect(screen).toShow('Shreeji Park');
  });

  test('the link opens the result when the payer had left it', async () => {
    await startPaying();
    await happen(() => device.browser.close());
    await tap('Not now');
    device.server.payment = success;
    await happen(() => sendLink(linkTo(RESULT)));

    expect(screen).toShow(success.receiptNo);
  });

  test('a failure is reported, with nothing about the payer, and can be tried again', async () => {
    await startPaying();
    await comeBack({ ...failed, outstanding: the.bill.due });

    expect(device.crashReports.map(({ message }) => message)).toEqual(['declined']);
    expect(device.crashReports[0].frames[0].file).toBe('payment_failed');
    await tap(t('common.retry'));
    expect(screen).toShow('Amount to pay');
  });

  test('a pending payment is asked about again after 30 seconds, and on reopening', async () => {
    await startPaying();
    await comeBack(pending);
    const timesAsked = () => device.server.requestsTo(getPayment).length;
    const atFirst = timesAsked();
    await letTimePass(29 * SECOND);
    expect(timesAsked()).toBe(atFirst);
    await letTimePass(SECOND);
    expect(timesAsked()).toBe(atFirst + 1);

    await kill();
    device.server.payment = success;
    await launch();
    expect(screen).toShow('Payment received');
  });
});

const RESULTS: Record<Outcome, { state: Partial<Payment> | 'page open'; offer?: string }> = {
  paying: { state: 'page open', offer: 'payments.continue' },
  closed: { state: initiated, offer: 'payments.resume' },
  overtaken: { state: { redirectUrl: null } },
  pending: { state: pending, offer: 'payments.checkNow' },
  unknown: { state: { ...initiated, providerSilent: true }, offer: 'payments.checkNow' },
  success: { state: success, offer: 'bills.viewReceipt' },
  declined: { state: failed, offer: 'common.retry' },
  expired: { state: { ...failed, failure: 'expired' }, offer: 'common.retry' },
  unconfirmed: { state: { ...failed, failure: 'unconfirmed' }, offer: 'common.retry' },
  refund_pending: { state: { ...success, refund: 'pending' }, offer: 'bills.viewReceipt' },
  refund_refunded: { state: { ...success, refund: 'refunded' }, offer: 'bills.viewReceipt' },
  refund_failed: { state: { ...success, refund: 'failed' }, offer: 'bills.viewReceipt' },
};
const ALL_OFFERS = [...new Set(Object.values(RESULTS).flatMap(({ offer }) => offer ?? []))];

test.each(Object.keys(OUTCOMES))(
  'the result "%s" has its words and one next step',
  async (name) => {
    const { state, offer } = RESULTS[name];
    if (state === 'page open') {
      await startPaying();
    } else {
      device.server.payment = state;
      await launch(RESULT);
    }

    expect(screen).toShow(t(`payments.outcome.${name}.title`, 'no title'));
    expect(screen).toShow(t(`payments.outcome.${name}.body`, 'no body'));
    expect(screen).toShow(the.payment.reference);
    expect(ALL_OFFERS.filter((key) => screen.queryByText(t(key)))).toEqual(offer ? [offer] : []);
  },
);
