import type { MeterChange } from '@neeljyot/domain/meter';
import { desc, eq } from 'drizzle-orm';

import { today, type Context } from '../../context';
import { bills } from '../../db/schema/bills';
import { meterChanges } from '../../db/schema/meters';
import { findAccount, getAccount } from '../accounts/find';
import { withAccountsLocked } from '../accounts/lock';
import { reverseBill } from '../ledger/posting';
import { officeRefusal } from '../office-refusal';
import { announceBills } from '../updates/announce-bills';
import { readMeter } from './meter';

async function liveBill({ db }: Context, billNo: string) {
  const [bill] = await db.select().from(bills).where(eq(bills.billNo, billNo));
  if (!bill) throw officeRefusal(`There is no bill ${billNo}.`);
  if (bill.voidedAt) throw officeRefusal(`Bill ${billNo} is void already.`);
  return bill;
}

/** Answers the bill as it was, and the account and its meter as they now stand. */
export async function voidBill(ctx: Context, billNo: string) {
  const { customerNo } = await liveBill(ctx, billNo);
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    const bill = await liveBill(tx, billNo);
    await reverseBill(tx, bill.id);
    await announceBills(tx, [bill.id]);
    const { outstanding } = await getAccount(tx, customerNo);
    return { bill, outstanding, meter: await readMeter(tx, customerNo) };
  });
}

async function withMeter(
  ctx: Context,
  customerNo: string,
  change: (tx: Context, before: Awaited<ReturnType<typeof readMeter>>) => Promise<unknown>,
) {
  if (!(await findAccount(ctx, customerNo)))
    throw officeRefusal(`There is no account ${customerNo}.`);
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    await change(tx, await readMeter(tx, customerNo));
    return readMeter(tx, customerNo);
  });
}

export const recordMeterChange = (ctx: Context, customerNo: string, change: MeterChange) =>
  withMeter(ctx, customerNo, async (tx, { lastReading, lastReadOn, changes }) => {
    const { changedOn, oldMeterFinal } = change;
    if (changedOn > today(tx)) throw officeRefusal(`${changedOn} is in the future.`);

    // Entered twice, a change would bill the old meter's whole dial.
    const [latest] = await tx.db
      .select()
      .from(meterChanges)
      .where(eq(meterChanges.customerNo, customerNo))
      .orderBy(desc(meterChanges.changedOn))
      .limit(1);
    const isRepeat = changes.at(-1)?.oldMeterFinal === oldMeterFinal;
    if (latest && (isRepeat || latest.changedOn >= changedOn))
      throw officeRefusal(
        `A change at ${latest.oldMeterFinal} is already recorded for ${latest.changedOn}.`,
      );

    if (oldMeterFinal < lastReading || changedOn < (lastReadOn ?? ''))
      throw officeRefusal(
        `The change cannot come before the last reading, ${lastReading}${lastReadOn ? ` on ${lastReadOn}` : ''}. If that reading's bill is wrong, void it first.`,
      );
    await tx.db.insert(meterChanges).values({ ...change, customerNo, createdAt: tx.clock.now() });
  });

export const undoMeterChange = (ctx: Context, customerNo: string) =>
  withMeter(ctx, customerNo, async (tx, { changes }) => {
    const latest = changes.at(-1);
    if (!latest)
      throw officeRefusal(`Account ${customerNo} has no meter change since its last bill.`);
    await tx.db.delete(meterChanges).where(eq(meterChanges.id, latest.id));
  });
