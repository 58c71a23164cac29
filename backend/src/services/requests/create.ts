import type { createRequest, FeeQuote } from '@neeljyot/domain/contracts/requests';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { canPrefer, isOpen, quoteFee } from '@neeljyot/domain/requests';
import { REQUEST_TYPES } from '@neeljyot/domain/vocabulary';

import { today, type Context } from '../../context';
import { gatheredRead } from '../../db/gather';
import { serviceRequests } from '../../db/schema/requests';
import { withAccountsLocked } from '../accounts/lock';
import { TARIFF_KEY, tariffOf, type TariffKey } from '../bills/tariff';
import { addTimelineEntry } from '../tracking/timeline';
import { checkDuesAllow } from './fees';
import { requestKind } from './kind';
import { requestsOf } from './view';
import { alreadyOpen, dateOutOfReach, feeChanged, notOffered } from './words';

type Wish = RequestOf<typeof createRequest>['body'];

const selectTariffKey = gatheredRead<[customerNo: string], { tariffKey: TariffKey }>(
  ['text'],
  `select ${TARIFF_KEY} as "tariffKey" from accounts a where customer_no = $1`,
);

export async function feeQuotes(ctx: Context, customerNo: string): Promise<FeeQuote[]> {
  const [account] = await selectTariffKey(ctx, customerNo);
  if (!account) return [];
  const tariff = await tariffOf(ctx, account.tariffKey);
  return REQUEST_TYPES.flatMap((type) => quoteFee(type, tariff, today(ctx)) ?? []);
}

async function checkAndQuote(tx: Context, wish: Wish): Promise<FeeQuote> {
  const open = (await requestsOf(tx, wish.customerNo)).find(
    (request) => request.type === wish.type && isOpen(request),
  );
  if (open) throw alreadyOpen(open.id);
  if (!canPrefer(wish.preferredDate, today(tx))) throw dateOutOfReach();
  await checkDuesAllow(tx, wish);

  const quote = (await feeQuotes(tx, wish.customerNo)).find(({ type }) => type === wish.type);
  if (!quote) throw notOffered();
  if ((wish.expectedFee ?? quote.fee) !== quote.fee) throw feeChanged(quote.fee);
  return quote;
}

/** Makes a request at today's fee, which no later rate changes, and returns its id. */
export function openRequest(ctx: Context, wish: Wish): Promise<string> {
  const { customerNo, preferredDate, note } = wish;
  return withAccountsLocked(ctx, [customerNo], async (tx) => {
    const quote = await checkAndQuote(tx, wish);
    const id = crypto.randomUUID();
    // A service that the rate card gives free has no payment to wait for.
    const status = quote.fee > 0 ? 'awaiting_payment' : 'submitted';
    await tx.db.insert(serviceRequests).values({
      ...quote,
      id,
      reference: requestKind.newReference(),
      customerNo,
      status,
      preferredDate,
      note,
      createdAt: tx.clock.now(),
    });
    await addTimelineEntry(tx, { subjectId: id, status });
    return id;
  });
}
