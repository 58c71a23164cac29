import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { idempotencyKeys } from '../db/schema/guards';
import { inTransaction } from '../db/transaction';
import { Refusal } from './refusal';
import { keyedHash } from './secrets';

/** Makes something inside the given transaction, and returns its id. */
export type Create = (tx: ServerContext) => Promise<string>;

interface Intent {
  key: string | undefined;
  /** Null for a visitor who names no device. They share their keys with all such visitors. */
  caller: string | null;
  route: string;
  input: unknown;
}

const alreadySent = (existingId?: string) =>
  new Refusal(
    409,
    'already_sent',
    {
      en: 'This had already reached us, before your latest changes. Here is what was sent.',
      gu: 'તમારા છેલ્લા ફેરફાર પહેલાં જ આ અમને મળી ગયું હતું. જે મોકલાયું તે અહીં છે.',
      hi: 'आपके पिछले बदलाव से पहले ही यह हमें मिल चुका था। जो भेजा गया, वह यहाँ है।',
    },
    { existingId },
  );

/**
 * Runs `create` at most once for a key. The key is stored in the same transaction as what it made,
 * so a crash leaves both or neither, and a refusal leaves the key free.
 */
export function createOnce(ctx: ServerContext, intent: Intent, create: Create): Promise<string> {
  if (!intent.key) return inTransaction(ctx, create);
  const keyHash = keyedHash(ctx, intent.caller, intent.route, intent.key);
  const bodyHash = keyedHash(ctx, intent.input);

  return inTransaction(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`);
    const [earlier] = await tx.db
      .select()
      .from(idempotencyKeys)
      .where(eq(idempotencyKeys.keyHash, keyHash));
    if (earlier && earlier.bodyHash !== bodyHash) {
      throw alreadySent(intent.caller ? earlier.createdId : undefined);
    }
    if (earlier) return earlier.createdId;

    const createdId = await create(tx);
    await tx.db
      .insert(idempotencyKeys)
      .values({ keyHash, bodyHash, createdId, createdAt: tx.clock.now() });
    return createdId;
  });
}
