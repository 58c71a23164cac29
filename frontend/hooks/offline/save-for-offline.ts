import type { Account } from '@neeljyot/domain/contracts/accounts';
import { ARTICLE_KINDS } from '@neeljyot/domain/contracts/content';
import { HOUR } from '@neeljyot/domain/dates';

import { billHistoryQuery, billQuery, paymentHistoryQuery } from '@/hooks/bills/bill-queries';
import { roadsQuery } from '@/hooks/cng/use-roads';
import { stationsQuery } from '@/hooks/cng/use-stations';
import { complaintsQuery } from '@/hooks/complaints/complaints-query';
import { consumptionQuery } from '@/hooks/consumption/use-consumption';
import { contactsQuery } from '@/hooks/contacts/use-contacts';
import { guestsQuery } from '@/hooks/guests/use-guests';
import { articlesQuery } from '@/hooks/information/use-articles';
import { ratesQuery } from '@/hooks/information/use-rates';
import { paymentQuery } from '@/hooks/payments/payment-query';
import { meterQuery } from '@/hooks/readings/use-meter';
import { feesQuery, requestsQuery } from '@/hooks/requests/use-requests';
import { updatesQuery } from '@/hooks/updates/use-updates';
import { accountScope } from '@/lib/query/api-query';
import { saveAhead, saveIfDue, type Batch } from '@/lib/query/save-ahead';
import { trimSavedCopies } from '@/lib/query/saved-copies';

/** An account takes up to about 40 requests, and the server allows a phone 600 a minute. */
const MOST_ACCOUNTS = 10;
const RECEIPTS_PER_ACCOUNT = 3;

async function saveInformation() {
  await saveAhead(ratesQuery);
  for (const kind of ARTICLE_KINDS) await saveAhead(articlesQuery(kind));
}

async function saveAccount({ customerNo, role, outstanding, latestBill, unpaidBills }: Account) {
  const bills = await saveAhead(billHistoryQuery(customerNo));
  const payments = await saveAhead(paymentHistoryQuery(customerNo));
  await saveAhead(consumptionQuery(customerNo));

  const wanted = [latestBill ?? [], unpaidBills, bills].flat();
  for (const [id, due] of new Map(wanted.map((bill) => [bill.id, bill.due])))
    await saveAhead(
      billQuery(customerNo, id),
      (saved) => due + saved.due + saved.earlierDues === 0,
    );

  const received = payments.filter(({ status }) => status === 'success');
  for (const { id, refund } of received.slice(0, RECEIPTS_PER_ACCOUNT))
    await saveAhead(
      paymentQuery(id),
      (saved) =>
        saved.status === 'success' && saved.refund === refund && saved.outstanding === outstanding,
    );

  if (role !== 'owner') return;
  await saveAhead(requestsQuery(customerNo));
  await saveAhead(feesQuery(customerNo));
  await saveAhead(complaintsQuery(customerNo));
  await saveAhead(meterQuery(customerNo));
  await saveAhead(guestsQuery(customerNo));
  await saveAhead(contactsQuery(customerNo));
}

async function saveUser() {
  await saveAhead(updatesQuery);
  await saveAhead(complaintsQuery());
}

/** They are large, so a link too slow for them is not made to try again at once. */
const saveMaps = () =>
  saveAhead(stationsQuery)
    .then(() => saveAhead(roadsQuery))
    .catch(() => undefined);

// A new bill or payment shows in the account's summary, so that is the state to watch.
const privateBatches = (accounts: Account[]): Batch[] => [
  ...accounts.slice(0, MOST_ACCOUNTS).map((account) => ({
    scope: accountScope(account.customerNo),
    name: 'account',
    goodFor: 6 * HOUR,
    state: account,
    save: () => saveAccount(account),
  })),
  { scope: 'user', name: 'user', goodFor: HOUR, state: accounts, save: saveUser },
];

const batchesFor = (accounts: Account[] | undefined): Batch[] => [
  { scope: 'public', name: 'information', goodFor: HOUR, save: saveInformation },
  ...(accounts ? privateBatches(accounts) : []),
  { scope: 'public', name: 'maps', goodFor: 6 * HOUR, save: saveMaps },
];

/** One request at a time, the most wanted first. A batch that fails waits for the next round. */
export async function saveForOffline(accounts: Account[] | undefined, signal: AbortSignal) {
  let hasGrown = false;
  for (const batch of batchesFor(accounts)) {
    if (signal.aborted) break;
    if (await saveIfDue(batch).catch(() => true)) hasGrown = true;
  }
  if (hasGrown) await trimSavedCopies();
}
