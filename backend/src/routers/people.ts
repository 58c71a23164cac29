import * as people from '@neeljyot/domain/contracts/people';

import { contactsOf } from '../services/people/account-contacts';
import { finishContactChange, startContactChange } from '../services/people/change-contact';
import { deleteUser } from '../services/people/deletion';
import { leaveAccount } from '../services/people/members';
import { bearerToken } from './support/headers';
import { DONE, type Router } from './support/mount';

export const peopleRouter: Router = ({ route, ctx }) => {
  route(people.getContacts, ({ params }) => contactsOf(ctx, params.customerNo));

  route(people.requestContactCode, async ({ user, language, body }) => {
    await startContactChange(ctx, { user, language }, body);
    return DONE;
  });

  route(people.verifyContactCode, async ({ user, language, body, request }) => {
    await finishContactChange(ctx, { user, language, token: bearerToken(request) }, body);
    return DONE;
  });

  route(people.unlinkAccount, async ({ user, params: { customerNo } }) => {
    await leaveAccount(ctx, { userId: user.id, customerNo });
    return DONE;
  });

  route(people.requestDeletion, async ({ user }) => {
    await deleteUser(ctx, user.id);
    return DONE;
  });
};
