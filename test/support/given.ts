import { accountLinks, accounts } from '@neeljyot/backend/db/schema/accounts';
import { bills } from '@neeljyot/backend/db/schema/bills';
import { payments } from '@neeljyot/backend/db/schema/payments';
import { rates } from '@neeljyot/backend/db/schema/rates';
import { withAccountsLocked } from '@neeljyot/backend/services/accounts/lock';
import { openSession } from '@neeljyot/backend/services/auth/sessions';
import { findOrSignUp } from '@neeljyot/backend/services/auth/users';
import { postBills, postPayments } from '@neeljyot/backend/services/ledger/posting';

import type { Backend } from './backend';
import { httpClient } from './http';

// Starting points for tests. Amounts here are paise, as in the database.

let serial = 0;
export const newMobile = () => String(9_800_000_000 + ++serial);

export async function givenAccount({ ctx }: Backend, overrides = {}) {
  const [account] = await ctx.db
    .insert(accounts)
    .values({
      customerNo: String(5_001_200_000 + ++serial),
      segment: 'domestic',
      name: 'Ramesh K Patel',
      address: '12 Shreeji Park, Adajan, Surat',
      areaCode: 'SRT',
      registeredMobile: newMobile(),
      cycleMonths: 2,
      seedReading: 1200,
      ...overrides,
    })
    .returning();
  return account;
}

/** ₹1,617.00 for 30 SCM in November and December 2026, unless told otherwise. */
export function givenBill({ ctx }: Backend, { customerNo }, overrides = {}) {
  const lines =
    overrides.total === undefined
      ? [
          { label: 'Gas', amount: 150_000 },
          { label: 'Fixed charge', amount: 4_000 },
          { label: 'VAT 5%', amount: 7_700 },
        ]
      : [{ label: 'Gas', amount: overrides.total }];
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    const [bill] = await tx.db
      .insert(bills)
      .values({
        billNo: `2627-${String(++serial).padStart(7, '0')}`,
        customerNo,
        source: 'system',
        periodFrom: '2026-11-01',
        periodTo: '2026-12-31',
        issuedOn: '2027-01-03',
        dueDate: '2027-01-18',
        openReading: 1170,
        closeReading: 1200,
        scm: 30,
        lines,
        total: 161_700,
        createdAt: tx.clock.now(),
        ...overrides,
      })
      .returning();
    await postBills(tx, [bill.id]);
    return bill;
  });
}

export function givenCounterPayment({ ctx }: Backend, { customerNo }, overrides) {
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    const [payment] = await tx.db
      .insert(payments)
      .values({
        reference: `COUNTER-${++serial}`,
        customerNo,
        status: 'success',
        channel: 'counter',
        createdAt: tx.clock.now(),
        paidAt: tx.clock.now(),
        ...overrides,
      })
      .returning();
    await postPayments(tx, [payment.id]);
    return payment;
  });
}

/** General rates by code, such as `{ gas: 50, tax: 5 }`. */
export async function givenRates({ ctx }: Backend, prices: Record<string, number>, overrides = {}) {
  const common = { unit: 'each', effectiveFrom: '2020-01-01', ...overrides };
  const rows = Object.entries(prices).map(([code, price]) => {
    const label = code[0].toUpperCase() + code.slice(1).replaceAll('_', ' ');
    return { code, price, label, ...common };
  });
  await ctx.db.insert(rates).values(rows);
}

/** A signed-in user, who is also an HTTP client carrying their session. */
export async function givenUser({ ctx, url }: Backend, contact = newMobile()) {
  const { user } = await findOrSignUp(ctx, contact, 'en');
  const token = await openSession(ctx, user.id);
  return { ...httpClient(url, { authorization: `Bearer ${token}` }), id: user.id, contact, token };
}

export async function givenLink({ ctx }: Backend, user, { customerNo }, role = 'owner') {
  const link = { userId: user.id, customerNo, role, createdAt: ctx.clock.now() };
  await ctx.db.insert(accountLinks).values(link);
  return user;
}

export const givenOwner = async (backend: Backend, account) =>
  givenLink(backend, await givenUser(backend, account.registeredMobile), account);

export const givenGuest = async (backend: Backend, account) =>
  givenLink(backend, await givenUser(backend), account, 'guest');

/** The usual start: an account with one unpaid bill, and its owner. */
export async function givenHousehold(backend: Backend, accountOverrides = {}) {
  const account = await givenAccount(backend, accountOverrides);
  const bill = await givenBill(backend, account);
  return { account, bill, owner: await givenOwner(backend, account) };
}
