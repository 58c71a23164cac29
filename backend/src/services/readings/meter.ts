import type { Period } from '@neeljyot/domain/billing-period';
import type { Meter } from '@neeljyot/domain/contracts/readings';
import { averageUse, carriedUse, type MeterChange } from '@neeljyot/domain/meter';
import { nextSelfBillOn, type BillingState } from '@neeljyot/domain/self-bill';

import { today, type Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import {
  BILL_IS_VISIBLE,
  BILLED_READING,
  LAST_READING,
  UNBILLED_METER_CHANGES,
} from '../accounts/sql';
import { TARIFF_KEY, tariffOf, type Tariff, type TariffKey } from '../bills/tariff';
import { notFound } from '../refusal';

interface Facts extends BillingState {
  billedReading: number;
  lastReading: number;
  changes: (MeterChange & { id: number })[];
  recentBills: (Period & { scm: number })[];
  lastSelfBillId: string | null;
  tariffKey: TariffKey;
}

const LIVE_BILLS = 'from bills b where b.customer_no = a.customer_no and b.voided_at is null';

/** A bill for gas, or for days without any. A fee or a credit note leaves its days unbilled. */
const IS_FOR_SUPPLY = `(b.scm > 0 or b.total >= 0 and b.close_reading = ${BILLED_READING})`;

// A self bill that the office voided gives its period's turn back. One that was replaced does not.
const selectFacts = gatheredRead<[customerNo: string], Facts>(
  ['text'],
  `
  select a.segment, a.cycle_months as "cycleMonths", a.seed_reading_on as "seedReadingOn",
    ${BILLED_READING} as "billedReading", ${LAST_READING} as "lastReading",
    (select max(period_to) ${LIVE_BILLS} and ${IS_FOR_SUPPLY}) as "billedTo",
    own.id as "lastSelfBillId", own.issued_on as "lastSelfBillOn",
    to_json(array(
      select json_build_object('id', id, 'changedOn', changed_on,
        'oldMeterFinal', old_meter_final, 'newMeterStart', new_meter_start)
      ${UNBILLED_METER_CHANGES} order by changed_on
    )) as changes,
    to_json(array(
      select json_build_object('periodFrom', period_from, 'periodTo', period_to, 'scm', scm)
      ${LIVE_BILLS} and total >= 0 and ${BILL_IS_VISIBLE} order by period_to desc limit 60
    )) as "recentBills",
    ${TARIFF_KEY} as "tariffKey"
  from accounts a
  left join lateral (
    select case when ${BILL_IS_VISIBLE} then id end as id, issued_on from bills b
    where b.customer_no = a.customer_no and source = 'self'
      and (voided_at is null or replaced_by is not null)
    order by period_to desc limit 1
  ) own on true
  where a.customer_no = $1`,
);

/** Where an account's meter stands, and all that its next bill is made from, in one snapshot. */
export async function readMeter(
  ctx: Context,
  customerNo: string,
): Promise<Facts & Meter & { tariff: Tariff }> {
  const [facts] = await selectFacts(ctx, customerNo);
  if (!facts) throw notFound();
  const { billedReading, billedTo, changes } = facts;
  const isTurnUsed = nextSelfBillOn({ ...facts, billedTo: null }, today(ctx)) !== null;
  return Object.assign(facts, {
    tariff: await tariffOf(ctx, facts.tariffKey),
    lastReadOn: changes.at(-1)?.changedOn ?? billedTo ?? facts.seedReadingOn,
    carriedScm: carriedUse(billedReading, changes),
    averageScm: averageUse(facts.recentBills, facts),
    nextOn: nextSelfBillOn(facts, today(ctx)),
    selfBillId: isTurnUsed ? facts.lastSelfBillId : null,
  });
}
