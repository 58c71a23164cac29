import type { RoadNetwork } from '@neeljyot/domain/contracts/cng';

import type { Context } from '../../context';
import { roadNetwork } from '../../db/schema/cng';
import { feedChanged } from '../feeds';

export async function currentRoads({ db }: Context): Promise<RoadNetwork> {
  const [network] = await db.select().from(roadNetwork);
  return network ?? { attribution: '', roads: [] };
}

export async function replaceRoads(tx: Context, network: RoadNetwork): Promise<void> {
  await feedChanged(tx, 'roads');
  await tx.db
    .insert(roadNetwork)
    .values(network)
    .onConflictDoUpdate({ target: roadNetwork.only, set: network });
}
