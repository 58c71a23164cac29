import { getPayment } from '@neeljyot/domain/contracts/payments';

import type { FileStore } from '@/lib/ports/file-store';
import { accountScope } from '@/lib/query/api-query';
import { queryClient } from '@/lib/query/client';
import { savedCopies } from '@/lib/query/saved-copies';
import { storage } from '@/lib/storage';
import { useApplications } from '@/stores/applications';
import { keepDrafts } from '@/stores/drafts';
import { useOpenPayments } from '@/stores/open-payments';

/** Files live in a folder named after their scope, and are wiped with it. */
export const folderFor = (customerNo: string | null) =>
  customerNo ? accountScope(customerNo) : 'user';

async function wipeScopes(files: FileStore, isDoomed: (scope: string) => boolean) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => isDoomed(String(queryKey[0])) });
  keepDrafts(({ customerNo }) => !isDoomed(folderFor(customerNo)));
  const doomed = (await savedCopies()).filter(({ scope }) => isDoomed(scope));
  await Promise.all(doomed.map(({ key }) => storage.removeItem(key)));
  for (const folder of (await files.folders()).filter(isDoomed)) await files.remove(folder);
}

export async function forgetUser(files: FileStore): Promise<void> {
  useOpenPayments.setState({ ids: [] });
  useApplications.setState({ known: [] });
  await wipeScopes(files, (scope) => scope !== 'public');
}

/** A session can also end unseen: its token is lost, or the app is killed while it wipes. */
export async function forgetAbsentUser(files: FileStore): Promise<void> {
  if ((await savedCopies()).some(({ scope }) => scope !== 'public')) await forgetUser(files);
}

/** A payment is opened by its id alone, so only its copy tells which account it belongs to. */
async function keepPaymentsOf(customerNos: string[]) {
  for (const { key } of (await savedCopies()).filter(({ path }) => path === getPayment.path)) {
    const text = await storage.getItem(key);
    if (!customerNos.some((customerNo) => text?.includes(`"customerNo":"${customerNo}"`)))
      await storage.removeItem(key);
  }
}

/** An account that was unlinked, or whose guest was revoked, leaves the phone. */
export async function forgetAccountsOtherThan(
  files: FileStore,
  customerNos: string[],
): Promise<void> {
  const kept: string[] = ['public', 'user', ...customerNos.map(accountScope)];
  const isLost = (scope: string) => !kept.includes(scope);
  if ((await savedCopies()).some(({ scope }) => isLost(scope))) await keepPaymentsOf(customerNos);
  await wipeScopes(files, isLost);
}
