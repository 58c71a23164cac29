import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import type { IsoDate } from '@neeljyot/domain/dates';
import { canPrefer, isOwnersToChange } from '@neeljyot/domain/requests';
import { eq } from 'drizzle-orm';

import { today, type Context, type ServerContext } from '../../context';
import { serviceRequests } from '../../db/schema/requests';
import { checkRole, roleTowards } from '../accounts/access';
import { withAccountsLocked } from '../accounts/lock';
import { refreshOpenPayments } from '../payments/settle';
import { paymentPending } from '../payments/words';
import { addTimelineEntry } from '../tracking/timeline';
import { refundFee } from './fees';
import { requestKind } from './kind';
import { viewRequest } from './view';
import { dateOutOfReach, tooLateToChange } from './words';

interface Asked {
  id: string;
  userId: string;
}

/** Hands `change` the request under its account's lock, with its payments brought up to date. */
async function asOwner(
  ctx: ServerContext,
  { id, userId }: Asked,
  change: (tx: Context, request: ServiceRequest) => Promise<void>,
) {
  const { customerNo, createdAt } = await viewRequest(ctx, id);
  const role = await roleTowards(ctx, userId, { customerNo, createdAt: new Date(createdAt) });
  checkRole(role, 'owner');
  await refreshOpenPayments(ctx, customerNo);
  await withAccountsLocked(ctx, [customerNo], async (tx) => change(tx, await viewRequest(tx, id)));
}

function checkChangeable({ status, payment }: ServiceRequest) {
  if (!isOwnersToChange(status)) throw tooLateToChange();
  if (payment?.status === 'pending') throw paymentPending(payment.id);
}

export function preferAnotherDate(ctx: ServerContext, asked: Asked, preferredDate: IsoDate) {
  return asOwner(ctx, asked, async (tx, request) => {
    checkChangeable(request);
    if (!canPrefer(preferredDate, today(tx))) throw dateOutOfReach();
    if (preferredDate === request.preferredDate) return;

    const { id } = request;
    await tx.db.update(serviceRequests).set({ preferredDate }).where(eq(serviceRequests.id, id));
    await addTimelineEntry(tx, { subjectId: id, status: 'date_changed', date: preferredDate });
  });
}

/** Asking twice is harmless, since an answer can be lost on its way back. */
export function withdrawRequest(ctx: ServerContext, asked: Asked) {
  return asOwner(ctx, asked, async (tx, request) => {
    if (request.status === 'cancelled') return;
    checkChangeable(request);
    await requestKind.setStatus(tx, request.id, 'cancelled');
    await addTimelineEntry(tx, { subjectId: request.id, status: 'cancelled' });
    await refundFee(tx, request.id);
  });
}
