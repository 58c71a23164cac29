import { randomUUID } from 'node:crypto';

import type { Estimate, submitReading } from '@neeljyot/domain/contracts/readings';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { financialYearCode } from '@neeljyot/domain/financial-year';
import { judgeReading, withoutRedDigits } from '@neeljyot/domain/meter';
import { priceSelfBill } from '@neeljyot/domain/self-bill';
import { eq, sql } from 'drizzle-orm';

import { today, type Context } from '../../context';
import { bills } from '../../db/schema/bills';
import { meterReadings } from '../../db/schema/meters';
import { withAccountsLocked } from '../accounts/lock';
import { lineReader } from '../bills/lines';
import { postBills } from '../ledger/posting';
import { attachPhoto } from '../photos/store';
import { notFound } from '../refusal';
import { announceBills } from '../updates/announce-bills';
import { readMeter } from './meter';
import { estimateChanged, highReading, lowReading, noRate, notYet } from './words';

type Submission = RequestOf<typeof submitReading>['body'] & { customerNo: string; userId: string };

export async function estimateBill(
  ctx: Context,
  customerNo: string,
  value: number,
): Promise<Estimate> {
  const meter = await readMeter(ctx, customerNo);
  if (meter.nextOn) throw notYet(meter.nextOn);
  const { scm, isLow, isHigh } = judgeReading(meter, value);
  if (isLow) throw lowReading(meter.lastReading);
  const priced = priceSelfBill(meter, { scm, rates: meter.tariff.rates, today: today(ctx) });
  if (!priced) throw noRate();

  return {
    ...priced,
    lines: lineReader(meter.tariff)({ ...priced, issuedOn: priced.periodTo }),
    openReading: meter.billedReading,
    closeReading: value,
    isHigh,
    suggestion: withoutRedDigits(meter, value),
  };
}

async function issueBill(tx: Context, customerNo: string, estimate: Estimate): Promise<string> {
  const id = randomUUID();
  const prefix = `S-${financialYearCode(estimate.periodTo)}-`;
  await tx.db.insert(bills).values({
    ...estimate,
    id,
    billNo: sql`${prefix} || to_char(nextval('self_bill_serials'), 'FM999990000000')`,
    customerNo,
    source: 'self',
    issuedOn: estimate.periodTo,
    createdAt: tx.clock.now(),
  });
  await postBills(tx, [id]);
  await announceBills(tx, [id]);
  return id;
}

/** Makes exactly the bill that the customer was shown, or none. It answers the bill's id. */
export function billReading(ctx: Context, submission: Submission): Promise<string> {
  const { customerNo, userId, value, expectedTotal, highConfirmed } = submission;
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    const estimate = await estimateBill(tx, customerNo, value);
    const photoId = await attachPhoto(tx, userId, submission.photoId, { outlivesUser: true });
    if (estimate.isHigh && !(highConfirmed && photoId)) throw highReading(estimate);
    if (estimate.total !== expectedTotal) throw estimateChanged(estimate);

    const billId = await issueBill(tx, customerNo, estimate);
    await tx.db
      .insert(meterReadings)
      .values({ customerNo, value, photoId, billId, submittedAt: tx.clock.now() });
    return billId;
  });
}

export async function readingBehind({ db }: Context, billId: string) {
  const [reading] = await db.select().from(meterReadings).where(eq(meterReadings.billId, billId));
  if (!reading) throw notFound();
  const photoUri = reading.photoId && `/photos/${reading.photoId}`;
  return { ...reading, photoUri, submittedAt: reading.submittedAt.toISOString() };
}
