import * as guests from '@neeljyot/domain/contracts/guests';

import { sendInvite } from '../services/guests/invite';
import { guestsOf, invitationsFor } from '../services/guests/lists';
import { moveInviteTo } from '../services/guests/moves';
import type { Router } from './support/mount';

export const guestsRouter: Router = ({ route, ctx }) => {
  route(guests.listGuests, ({ query }) => guestsOf(ctx, query.customerNo));

  route(guests.listInvitations, ({ user }) => invitationsFor(ctx, user));

  route(guests.inviteGuest, async ({ user, body: { customerNo, target }, language, once }) => ({
    id: await once((tx) => sendInvite(tx, { userId: user.id, customerNo }, { target, language })),
  }));

  route(guests.moveInvite, async ({ user, params: { id }, body: { status } }) => {
    await moveInviteTo(ctx, user.id, id, status);
    return { id, status };
  });
};
