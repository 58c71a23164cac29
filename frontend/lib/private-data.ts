import type { FileStore } from '@/lib/ports/file-store';
import { accountScope, scopeOfStorageKey } from '@/lib/query/api-query';
import { queryClient } from '@/lib/query/client';
import { storage } from '@/lib/storage';
import { keepDrafts } from '@/stores/drafts';
import { useOpenPayments } from '@/stores/open-payments';

/** Files live in a folder named after their scope, and are wiped with it. */
export const folderFor = (customerNo: string | null) =>
  customerNo ? accountScope(customerNo) : 'user';

async function wipeScopes(files: FileStore, isDoomed: (scope: string) => boolean) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => isDoomed(String(queryKey[0])) });
  keepDrafts(({ customerNo }) => !isDoomed(folderFor(customerNo)));
  await storage.removeWhere((key) => isDoomed(scopeOfStorageKey(key) ?? 'public'));
  for (const folder of (await files.folders()).filter(isDoomed)) await files.remove(folder);
}

export async function forgetUser(files: FileStore): Promise<void> {
  useOpenPayments.setState({ ids: [] });
  await wipeScopes(files, (scope) => scope !== 'public');
}

/** An account that was unlinked, or whose guest was revoked, leaves the phone. */
export function forgetAccountsOtherThan(files: FileStore, customerNos: string[]): Promise<void> {
  const kept: string[] = ['public', 'user', ...customerNos.map(accountScope)];
  return wipeScopes(files, (scope) => !kept.includes(scope));
}
