import { DAY } from '@neeljyot/domain/dates';
import { lt, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { idempotencyKeys, quotas } from '../db/schema/guards';
import { oneTimeCodes, sessions } from '../db/schema/users';

// A draft keeps its key, and a household may not open the app again until its next bill.
const KEYS_KEPT_FOR = 90 * DAY;

export async function dropExpiredRows({ db, clock }: Context): Promise<void> {
  const ago = (span: number) => new Date(clock.now().getTime() - span);
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
  await db.delete(oneTimeCodes).where(lt(oneTimeCodes.sentAt, ago(DAY)));
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, ago(KEYS_KEPT_FOR)));
  // The limiter stamps its rows from the machine's clock, not from ours.
  await db.delete(quotas).where(lt(quotas.expire, sql`extract(epoch from now()) * 1000`));
}
