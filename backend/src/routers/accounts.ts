import { listAccounts, requestLinkCode, verifyLinkCode } from '@neeljyot/domain/contracts/accounts';

import { finishLink, startLink } from '../services/accounts/linking';
import { accountsOf } from '../services/accounts/overview';
import { notFound } from '../services/refusal';
import { DONE, type Router } from './support/mount';

export const accountsRouter: Router = ({ route, ctx }) => {
  route(listAccounts, ({ user }) => accountsOf(ctx, user.id));

  route(requestLinkCode, async ({ user, body: { customerNo, mobile }, language }) => {
    await startLink(ctx, { userId: user.id, customerNo }, { mobile, language });
    return DONE;
  });

  route(verifyLinkCode, async ({ user, body: { customerNo, code } }) => {
    await finishLink(ctx, { userId: user.id, customerNo }, code);
    const linked = (await accountsOf(ctx, user.id)).find((each) => each.customerNo === customerNo);
    if (!linked) throw notFound();
    return linked;
  });
};
