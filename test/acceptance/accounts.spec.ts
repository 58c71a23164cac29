import * as given from '../support/given';
import { expect, test } from './fixtures';

async function link(phone, { customerNo, registeredMobile }) {
  await phone.fill('Customer number', customerNo);
  await phone.fill('Registered mobile number', registeredMobile);
  await phone.tap('Send code');
  await phone.enterCodeSentTo(registeredMobile);
}

test('check 1: a new user signs in and links an account as its owner', async ({
  phone,
  backend,
}) => {
  const account = await given.givenAccount(backend);
  await given.givenBill(backend, account);
  await phone.launch();

  await phone.tap('Sign in');
  await phone.fill('Mobile number or e-mail', '+91 98250 12345');
  await phone.tap('Send code');
  await phone.enterCodeSentTo('9825012345');
  await link(phone, account);

  const card = phone.page.getByRole('listitem');
  await expect(card).toContainText(
    /12 Shreeji Park, Adajan.*Domestic.*₹1,617\.00.*Due 18 Jan.*Owner/,
  );
  await phone.restart();
  await expect(card).toContainText('Owner');
});

test('check 2: a second account joins the first, each with its own dashboard', async ({
  phone,
  backend,
}) => {
  const { owner } = await given.givenHousehold(backend);
  const shop = await given.givenAccount(backend, {
    segment: 'commercial',
    address: '4 Station Road, Navsari',
  });
  await given.givenBill(backend, shop, { total: 1_842_000, dueDate: '2027-01-04' });
  await phone.launch({ as: owner });

  await phone.tap('Link another account');
  await link(phone, shop);
  await expect(phone.text('₹20,037.00 due on 2 accounts')).toBeVisible();

  await phone.tap(/4 Station Road/);
  await expect(phone.heading('4 Station Road')).toBeVisible();
  await expect(phone.button('Pay ₹18,420.00')).toBeVisible();
  await expect(phone.text('3 days overdue')).toBeVisible();

  await phone.toast().click();
  await phone.tap('Switch account');
  await phone.tap(/12 Shreeji Park/);
  await expect(phone.button('Pay ₹1,617.00')).toBeVisible();
  await expect(phone.text('Due in 11 days')).toBeVisible();
});

test('a pasted code fills six cells with its zero, and a wrong one says what is left', async ({
  phone,
}) => {
  await phone.launch({ at: '/sign-in' });
  await phone.fill('Mobile number or e-mail', 'meera@example.com');
  await phone.tap('Send code');

  const cells = phone.role('textbox', '6-digit code');
  const shown = () => cells.evaluateAll((inputs) => inputs.map(({ value }) => value).join('|'));
  await cells.first().fill('047593');
  expect(await shown()).toBe('0|4|7|5|9|3');

  for (let press = 0; press < 8; press++) await phone.page.keyboard.press('Backspace');
  await phone.page.keyboard.type('1a2૩456');
  expect(await shown()).toBe('1|2|3|4|5|6');

  await phone.tap('Verify');
  await expect(phone.text('That code is wrong. You have 2 tries left.')).toBeVisible();
  await expect(phone.toast()).toContainText('2 tries left');
});

test('the Dashboard shows the latest bill even while an older one is unpaid', async ({
  phone,
  backend,
}) => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const autumn = { periodFrom: '2026-09-01', periodTo: '2026-10-31', issuedOn: '2026-11-03' };
  await given.givenBill(backend, account, { ...autumn, total: 50_000 });
  await given.givenCounterPayment(backend, account, { amount: bill.total, billId: bill.id });
  await phone.launch({ as: owner, at: `/accounts/${account.customerNo}` });

  await expect(phone.button('Pay ₹500.00')).toBeVisible();
  await phone.tap(/^Nov – Dec 2026.*Paid$/);
  await expect(phone.heading('Bill for Nov – Dec')).toBeVisible();
});
