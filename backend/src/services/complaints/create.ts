import { kindFor } from '@neeljyot/domain/complaints';
import type { createComplaint } from '@neeljyot/domain/contracts/complaints';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { DAY } from '@neeljyot/domain/dates';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { stations } from '../../db/schema/cng';
import { complaints } from '../../db/schema/complaints';
import { checkRole, roleTowards } from '../accounts/access';
import { withAccountsLocked } from '../accounts/lock';
import { attachPhoto } from '../photos/store';
import type { Quota } from '../quota';
import { Refusal } from '../refusal';
import { addTimelineEntry } from '../tracking/timeline';
import { complaintKind } from './kind';

type Grievance = RequestOf<typeof createComplaint>['body'];

export const COMPLAINTS_A_USER: Quota = { name: 'complaints', limit: 20, per: DAY };

const unknownStation = () =>
  new Refusal(
    404,
    'unknown_station',
    {
      en: 'We do not know that station. Please choose it again.',
      gu: 'તે સ્ટેશન અમને મળ્યું નથી. કૃપા કરીને ફરી પસંદ કરો.',
      hi: 'वह स्टेशन हमें नहीं मिला। कृपया फिर से चुनें।',
    },
    { field: 'stationId' },
  );

/** A withdrawn station counts, since a draft may be older than its withdrawal. */
async function checkStation({ db }: Context, id: string) {
  if ((await db.$count(stations, eq(stations.id, id))) === 0) throw unknownStation();
}

export function lodgeComplaint(ctx: Context, userId: string, grievance: Grievance) {
  const { customerNo, stationId, photoId } = grievance;
  // Under the lock, a seller's complaint cannot slip in after the sale for the buyer to read.
  return withAccountsLocked(ctx, customerNo ? [customerNo] : [], async (tx) => {
    const createdAt = tx.clock.now();
    if (customerNo) checkRole(await roleTowards(tx, userId, { customerNo, createdAt }), 'owner');
    if (stationId) await checkStation(tx, stationId);

    const made = { id: crypto.randomUUID(), reference: complaintKind.newReference() };
    await tx.db.insert(complaints).values({
      ...grievance,
      ...made,
      kind: kindFor(customerNo),
      byUserId: userId,
      photoId: await attachPhoto(tx, userId, photoId),
      status: 'open',
      createdAt,
    });
    await addTimelineEntry(tx, { subjectId: made.id, status: 'open' });
    return made;
  });
}
