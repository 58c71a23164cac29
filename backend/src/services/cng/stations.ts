import type { Station } from '@neeljyot/domain/contracts/cng';
import { isNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { stations } from '../../db/schema/cng';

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
