import { billingPeriodsReached } from '@neeljyot/domain/billing-period';

import type { Backend } from './backend';
import { givenBill } from './given';

/** A bill as the billing system makes it: gas at ₹50, ₹40 fixed and 5% tax, unless told otherwise. */
export function givenGasBill(
  backend: Backend,
  account,
  { periodFrom, periodTo, scm, price = 50, extras = [], ...overrides },
) {
  const gas = Math.round(scm * price * 100);
  const lines = [
    { label: 'Gas', amount: gas },
    { label: 'Fixed charge', amount: 4000 },
    { label: 'VAT 5%', amount: Math.round((gas + 4000) / 20) },
    ...extras,
  ];
  const total = lines.reduce((sum, { amount }) => sum + amount, 0);
  const bill = { periodFrom, periodTo, issuedOn: periodTo, scm, lines, total, ...overrides };
  return givenBill(backend, account, bill);
}

/** One bill for each period up to December 2026, from its SCM. A null leaves a period unbilled. */
export async function givenUse(backend: Backend, account, use: (number | null)[]) {
  const span = { periodFrom: '2020-01-01', periodTo: '2026-12-31' };
  const periods = billingPeriodsReached(span, account.cycleMonths).slice(-use.length);
  const bills = [];
  for (const [index, scm] of use.entries())
    if (scm !== null) bills.push(await givenGasBill(backend, account, { ...periods[index], scm }));
  return bills;
}
