import { HOUR } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';

import type { ServerContext } from '../../context';
import { spendQuota } from '../quota';
import { redeemCode, sendCode, type Challenge } from './codes';
import { openSession } from './sessions';
import { findOrSignUp, saveLanguage } from './users';

// Every SMS costs the utility money. It is loose because a mobile network shares its addresses.
const CODES_PER_ADDRESS = { name: 'codes_by_address', limit: 1000, per: HOUR };

const challengeFor = (target: string): Challenge => ({
  purpose: 'sign_in',
  requester: target,
  target,
});

export async function startSignIn(
  ctx: ServerContext,
  { target, language, address }: { target: string; language: Language; address: string },
) {
  await spendQuota(ctx, CODES_PER_ADDRESS, address);
  await sendCode(ctx, challengeFor(target), language);
}

export async function finishSignIn(
  ctx: ServerContext,
  { target, code, language }: { target: string; code: string; language: Language },
) {
  await redeemCode(ctx, challengeFor(target), code);
  const { user, isNew } = await findOrSignUp(ctx, target, language);
  if (user.language !== language) await saveLanguage(ctx, user.id, language);
  return { token: await openSession(ctx, user.id), user: { ...user, language }, isNew };
}
