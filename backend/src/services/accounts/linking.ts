import type { Language } from '@neeljyot/domain/language';
import { and, eq } from 'drizzle-orm';

import type { Context, ServerContext } from '../../context';
import { accountLinks } from '../../db/schema/accounts';
import { issueCode, redeemCode, type Challenge } from '../auth/codes';
import { withUserLocked } from '../auth/lock';
import { spentCode } from '../auth/words';
import { deliver } from '../messages';
import { findAccount, getAccount } from './find';
import { withAccountsLocked } from './lock';
import { alreadyLinked } from './words';

interface Claim {
  userId: string;
  customerNo: string;
}

const challengeFor = ({ userId, customerNo }: Claim, mobile: string): Challenge => ({
  purpose: 'link',
  requester: `${userId}/${customerNo}`,
  target: mobile,
});

/** Details that do not match get a code too, which is never sent, so the two cases look alike. */
export async function startLink(
  ctx: ServerContext,
  claim: Claim,
  { mobile, language }: { mobile: string; language: Language },
) {
  const account = await findAccount(ctx, claim.customerNo);
  const message = await issueCode(ctx, challengeFor(claim, mobile), language);
  if (account?.registeredMobile !== mobile) return;
  // Not awaited: the carrier's delay or failure would show that the details matched.
  deliver(ctx, message).catch((err: unknown) => {
    ctx.log.error({ err }, 'A code was not delivered');
  });
}

export async function finishLink(ctx: ServerContext, claim: Claim, code: string) {
  const provenMobile = (await findAccount(ctx, claim.customerNo))?.registeredMobile ?? '';
  await redeemCode(ctx, challengeFor(claim, provenMobile), code);
  await withUserLocked(ctx, claim.userId, (outer) =>
    withAccountsLocked(outer, [claim.customerNo], async (tx) => {
      // The office may have released the account to another mobile in the meantime.
      const { registeredMobile } = await getAccount(tx, claim.customerNo);
      if (registeredMobile !== provenMobile) throw spentCode();
      await makeOwner(tx, claim);
    }),
  );
}

export async function makeOwner({ db, clock }: Context, claim: Claim) {
  const [owner] = await db
    .select()
    .from(accountLinks)
    .where(and(eq(accountLinks.customerNo, claim.customerNo), eq(accountLinks.role, 'owner')));
  if (owner && owner.userId !== claim.userId) throw alreadyLinked();
  await db
    .insert(accountLinks)
    .values({ ...claim, role: 'owner', createdAt: clock.now() })
    .onConflictDoNothing();
}
