import { startPayment } from '@neeljyot/domain/contracts/payments';
import { SECOND } from '@neeljyot/domain/dates';

import { REFUSALS } from '../memory-server';
import * as the from '../memory-server/fixtures';
import { device, kill, launch, launchSignedIn, letTimePass, screen, tap, type } from './phone';

const BILL = `/accounts/${the.CUSTOMER_NO}/bills/${the.bill.id}`;
const WELCOME = 'Without signing in';

test('the oldest of an account’s 60 documents makes way for a new one, and no photo does', async () => {
  await launchSignedIn(BILL);
  const { files } = device.disk;
  const saved = (name) => `file:///documents/private/account-${the.CUSTOMER_NO}/${name}`;
  files.set(saved('draft.jpg'), the.JPEG);
  for (let age = 60; age > 0; age--) files.set(saved(`${age}.pdf`), the.PDF);

  await tap('Download PDF');
  expect(files.size).toBe(61);
  expect(['draft.jpg', '60.pdf', '59.pdf'].map((name) => files.has(saved(name)))).toEqual([
    true,
    false,
    true,
  ]);
});

describe('the server', () => {
  test('429: Quick Pay shows the server’s words, and no name', async () => {
    await launch('/quick-pay');
    device.server.fault = 429;
    await type('Customer number', the.CUSTOMER_NO);
    await tap('Find my bill');

    expect(screen).toShow(REFUSALS[429].message);
    expect(screen).not.toShow('R****');
  });

  test('401: the user is signed out, and their token, data and files leave the phone', async () => {
    await launchSignedIn(`${BILL}/pdf`);
    const { files, keychain, storage } = device.disk;
    expect([...files.values()]).toEqual([the.PDF]);
    expect([...storage.values()].join()).toContain(the.account.name);

    device.server.fault = 401;
    await letTimePass(5 * SECOND);
    expect(screen).toShow(WELCOME);
    expect(screen).toShow(REFUSALS[401].message);
    expect([files.size, keychain.size]).toEqual([0, 0]);
    expect([...storage.values()].join()).not.toContain(the.account.name);
  });

  test('a refusal in place of a PDF is read as words, and is not saved', async () => {
    await launchSignedIn(BILL);
    await kill();
    device.server.fault = 429;
    await launch(`${BILL}/pdf`);

    expect(screen).toShow(REFUSALS[429].message);
    expect(screen).not.toShow('You are offline');
    expect(device.disk.files.size).toBe(0);
  });

  test('no answer: offline after 10 seconds, and the retry is the same payment', async () => {
    await launchSignedIn(`/accounts/${the.CUSTOMER_NO}/pay`);
    device.server.fault = 'no answer';
    await tap(/^Pay ₹/);
    await letTimePass(9 * SECOND);
    expect(screen).not.toShow('You are offline');
    await letTimePass(SECOND);
    expect(screen).toShow('You are offline');
    expect(screen.getByRole('button', { name: /^Pay ₹/ })).toBeDisabled();

    device.server.fault = null;
    await letTimePass(20 * SECOND);
    await tap(/^Pay ₹/);
    const keys = device.server
      .requestsTo(startPayment)
      .map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect(screen).toShow('Finish on the payment page');
  });
});

test('a token left in the keychain by an earlier install is removed unused', async () => {
  device.disk.keychain.set('session', the.TOKEN);
  await launch();

  expect(screen).toShow(WELCOME);
  expect(device.disk.keychain.size).toBe(0);
  expect(JSON.stringify(device.server.received)).not.toContain(the.TOKEN);
});
