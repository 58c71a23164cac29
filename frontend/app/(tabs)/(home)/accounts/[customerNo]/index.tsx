import { router } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { AccountTiles } from '@/components/accounts/AccountTiles';
import { DuesPanel } from '@/components/accounts/DuesPanel';
import { LatestBill } from '@/components/accounts/LatestBill';
import { UnlinkCard } from '@/components/accounts/UnlinkCard';
import { ConsumptionCard } from '@/components/consumption/ConsumptionCard';
import { OpenRequests } from '@/components/requests/OpenRequests';
import { Screen } from '@/components/shell/Screen';
import { SavedAt } from '@/components/shell/Loaded';
import { IconButton } from '@/components/ui/Button';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useNarrowLine } from '@/hooks/use-line-width';
import { useWords } from '@/hooks/use-words';

export default function DashboardScreen() {
  const { t } = useWords();
  const { houseOf, kindAndNumberOf } = useAccountWords();
  const accounts = useAccounts();
  // Back leads to the accounts too, so on a narrow line the address gets this room.
  const switcher = !useNarrowLine() && (accounts.data?.length ?? 0) > 1 && (
    <IconButton
      icon="swap-horizontal"
      label={t('accounts.switch')}
      onPress={() => router.dismissTo('/')}
    />
  );

  return (
    <AccountScreen>
      {(account) => (
        <Screen
          title={houseOf(account)}
          subtitle={kindAndNumberOf(account)}
          action={switcher}
          isRefreshable
        >
          <SavedAt query={accounts} />
          <DuesPanel account={account} />
          <LatestBill account={account} />
          <OpenRequests account={account} />
          <ConsumptionCard account={account} />
          <AccountTiles account={account} />
          {account.role === 'guest' && <UnlinkCard account={account} />}
        </Screen>
      )}
    </AccountScreen>
  );
}
