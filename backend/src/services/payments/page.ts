import { SECOND } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { payments } from '../../db/schema/payments';
import type { Attempt } from './attempts';
import { PAGE_LIFE } from './verdict';
import { providerUnavailable } from './words';

const PATIENCE = 5 * SECOND;

/** Where to send the payer: the provider's page, which is asked for until we have it. */
export async function paymentPageFor(ctx: ServerContext, attempt: Attempt, language: Language) {
  if (attempt.pageUrl) return attempt.pageUrl;
  const { id, providerRef, amount, reference, customerNo } = attempt;
  const returnUrl = `${ctx.publicUrl}/payments/${id}/return/${language}`;
  // It ended without ever getting a page, so all that is left to open is its result.
  if (attempt.status !== 'initiated') return returnUrl;

  // After a restore, the provider's record may be all that says whose money this is.
  const description = `Neeljyot ${customerNo} ${reference}`;
  const order = { providerRef, amount, description, returnUrl, life: PAGE_LIFE };
  const { pageUrl } = await ctx.gateway
    .create(order, AbortSignal.timeout(PATIENCE))
    .catch((err: unknown) => {
      ctx.log.error({ err }, 'The payment provider gave no payment page');
      throw providerUnavailable();
    });
  await ctx.db.update(payments).set({ pageUrl }).where(eq(payments.id, id));
  return pageUrl;
}
