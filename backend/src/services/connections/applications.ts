import type { applyForConnection, Connection } from '@neeljyot/domain/contracts/connections';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { DAY, HOUR } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { tidyReference } from '@neeljyot/domain/tracking';

import type { Context, ServerContext } from '../../context';
import { connectionRequests } from '../../db/schema/connections';
import { statement } from '../../db/statement';
import { queueMessage } from '../messages';
import { spendQuota, type Quota } from '../quota';
import { addTimelineEntry, historySql } from '../tracking/timeline';
import { connectionKind } from './kind';
import { noSuchApplication, statusMessage } from './words';

export interface Visitor {
  device: string;
  address: string;
}

// The limits by address slow someone who rotates device ids. A mobile network shares addresses.
const QUOTAS = {
  applyMobile: { name: 'apply_mobile', limit: 5, per: DAY },
  applyDevice: { name: 'apply_device', limit: 10, per: DAY },
  applyAddress: { name: 'apply_address', limit: 100, per: HOUR },
  trackDevice: { name: 'track_device', limit: 60, per: HOUR },
  trackAddress: { name: 'track_address', limit: 1000, per: HOUR },
} satisfies Record<string, Quota>;

/** Call it in a transaction, so that only an application that is stored counts against the limits. */
export async function receiveApplication(
  tx: ServerContext,
  details: RequestOf<typeof applyForConnection>['body'] & { language: Language },
  visitor: Visitor,
): Promise<string> {
  const { mobile, language } = details;
  await spendQuota(tx, QUOTAS.applyMobile, mobile);
  await spendQuota(tx, QUOTAS.applyDevice, visitor.device);
  await spendQuota(tx, QUOTAS.applyAddress, visitor.address);

  const id = crypto.randomUUID();
  const reference = connectionKind.newReference();
  const now = tx.clock.now();
  await tx.db
    .insert(connectionRequests)
    .values({ ...details, id, reference, status: 'received', consentedAt: now, createdAt: now });
  await addTimelineEntry(tx, { subjectId: id, status: 'received' });
  await queueMessage(tx, { to: mobile, language }, statusMessage(reference, 'received'));
  return id;
}

function applicationWhere<Values extends string[]>(condition: string) {
  const select = statement<Values, Connection>(`
    select c.reference as "refNo", c.name, c.mobile, c.address, c.pincode, c.segment, c.status,
      to_json(c.created_at) as "createdAt", ${historySql('c.id')} as history
    from connection_requests c where ${condition}`);
  return async (ctx: Context, ...values: Values) => {
    const [found] = await select(ctx, ...values);
    if (!found) throw noSuchApplication();
    return found;
  };
}

export const viewApplication = applicationWhere<[id: string]>('c.id = $1');

const findApplication = applicationWhere<[reference: string, mobile: string]>(
  'c.reference = $1 and c.mobile = $2',
);

/** A wrong reference and a wrong mobile get the same answer, and both count against the limits. */
export async function trackApplication(
  ctx: ServerContext,
  { refNo, mobile }: Pick<Connection, 'refNo' | 'mobile'>,
  visitor: Visitor,
): Promise<Connection> {
  await spendQuota(ctx, QUOTAS.trackDevice, visitor.device);
  await spendQuota(ctx, QUOTAS.trackAddress, visitor.address);
  return findApplication(ctx, tidyReference(refNo), mobile);
}

/** Without its name, address and mobile nothing is left of an application, so it goes whole. */
export const eraseApplications = statement<[mobile: string]>(`
  with erased as (delete from connection_requests where mobile = $1 returning id)
  delete from timeline_entries where subject_id in (table erased)`);
