import {
  listUnreadUpdates,
  listUpdates,
  markUpdatesRead,
} from '@neeljyot/domain/contracts/updates';

import { markRead, unreadUpdateIds, updatesOf } from '../services/updates/inbox';
import { DONE, type Router } from './support/mount';

export const updatesRouter: Router = ({ route, ctx }) => {
  route(listUpdates, ({ user }) => updatesOf(ctx, user.id));

  route(listUnreadUpdates, ({ user }) => unreadUpdateIds(ctx, user.id));

  route(markUpdatesRead, async ({ user, body }) => {
    await markRead(ctx, user.id, body.ids);
    return DONE;
  });
};
