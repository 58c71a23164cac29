import type { Account } from '@neeljyot/domain/contracts/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/shell/Loaded';
import { NothingHere } from '@/components/shell/NothingHere';
import { Screen } from '@/components/shell/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useWords } from '@/hooks/use-words';

interface Props {
  isForOwner?: boolean;
  /** The whole screen, once the account is known. */
  children: (account: Account) => ReactNode;
}

/** Stands at the top of every route under accounts/[customerNo], and finds that account. */
export function AccountScreen({ isForOwner, children }: Props) {
  const { t } = useWords();
  const { customerNo } = useLocalSearchParams<{ customerNo: string }>();
  const accounts = useAccounts();
  const account = accounts.data?.find((each) => each.customerNo === customerNo);
  if (account && (!isForOwner || account.role === 'owner')) return children(account);

  return (
    <Screen title={t('accounts.one')}>
      <Loaded query={accounts}>
        {() => (accounts.isFetching ? <Skeleton /> : <NothingHere />)}
      </Loaded>
    </Screen>
  );
}
