import type { Station } from '@neeljyot/domain/contracts/cng';
import { eq, isNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { stations } from '../../db/schema/cng';
import { inTransaction } from '../../db/transaction';
import { feedChanged } from '../feeds';
import { officeRefusal } from '../office-refusal';

const BY_NAME = [sql`lower(${stations.name})`, stations.id];

export function listedStations({ db }: Context): Promise<Station[]> {
  return db
    .select()
    .from(stations)
    .where(isNull(stations.withdrawnAt))
    .orderBy(...BY_NAME);
}

export function everyStation({ db }: Context) {
  return db
    .select()
    .from(stations)
    .orderBy(...BY_NAME)
    .execute();
}

/** Takes a station out of the app, or puts it back. Gives its name. */
export function setWithdrawn(ctx: Context, id: string, isWithdrawn: boolean): Promise<string> {
  return inTransaction(ctx, async (tx) => {
    await feedChanged(tx, 'stations');
    const [station] = await tx.db
      .update(stations)
      .set({ withdrawnAt: isWithdrawn ? ctx.clock.now() : null })
      .where(eq(stations.id, id))
      .returning();
    if (!station) throw officeRefusal(`There is no station ${id}. "list stations" shows the ids.`);
    return station.name;
  });
}
