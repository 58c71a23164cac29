import { withAccountsLocked } from '@neeljyot/backend/services/accounts/lock';
import { reverseBill } from '@neeljyot/backend/services/ledger/posting';
import { MINUTE } from '@neeljyot/domain/dates';

import type { Backend } from './backend';

export const voidBill = ({ ctx }: Backend, bill, replacement = undefined) =>
  withAccountsLocked(ctx, [bill.customerNo], (tx) => reverseBill(tx, bill.id, replacement?.id));

/** Hides everything made so far, and leaves the links, so that the same user can play the buyer. */
export async function recordSale(backend: Backend, { customerNo }) {
  backend.clock.advance(MINUTE);
  const sale = 'update accounts set records_from = $2 where customer_no = $1';
  await backend.query(sale, [customerNo, backend.clock.now()]);
}
