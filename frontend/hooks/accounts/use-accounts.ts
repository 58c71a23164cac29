import { listAccounts } from '@neeljyot/domain/contracts/accounts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { forgetAccountsOtherThan } from '@/lib/private-data';
import { apiQuery, restoreCopy } from '@/lib/query/api-query';
import { useIsSignedIn } from '@/stores/session';

const accountsQuery = apiQuery('user', listAccounts, {});

export const restoreAccounts = () => restoreCopy(listAccounts, accountsQuery.queryKey);

export function useAccounts() {
  return useQuery({ ...accountsQuery, enabled: useIsSignedIn() });
}

export function useForgetLostAccounts(): void {
  const { files } = useServices();
  const { data: accounts } = useAccounts();
  useEffect(() => {
    if (accounts)
      void forgetAccountsOtherThan(
        files,
        accounts.map(({ customerNo }) => customerNo),
      );
  }, [files, accounts]);
}
