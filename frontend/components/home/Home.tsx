import type { Account } from '@neeljyot/domain/contracts/accounts';
import { router } from 'expo-router';

import { AccountCard } from '@/components/accounts/AccountCard';
import { Invitations } from '@/components/guests/Invitations';
import { LatestNews } from '@/components/information/LatestNews';
import { OpenPayments } from '@/components/payments/OpenPayments';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { LinkRow } from '@/components/ui/Row';
import { UpdatesBell } from '@/components/updates/UpdatesBell';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useHomeHeading } from '@/hooks/accounts/use-home-heading';
import { useWords } from '@/hooks/use-words';

const linkAccount = () => router.navigate('/link-account');

function AccountList({ accounts }: { accounts: Account[] }) {
  const { t } = useWords();
  if (accounts.length === 0) {
    return (
      <Message icon="home-outline" title={t('accounts.none')} body={t('accounts.noneBody')}>
        <Button icon="add" label={t('accounts.link.first')} onPress={linkAccount} />
      </Message>
    );
  }
  return (
    <>
      <Stack role="list" gap="md">
        {accounts.map((account) => (
          <AccountCard key={account.customerNo} account={account} />
        ))}
      </Stack>
      <Button kind="tonal" icon="add" label={t('accounts.link.another')} onPress={linkAccount} />
    </>
  );
}

/** Neither needs a linked account: a neighbour's bill, or gas for another place. */
function OtherErrands() {
  const { t } = useWords();
  return (
    <RowsCard>
      <LinkRow
        icon="flash-outline"
        label={t('welcome.quickPay.label')}
        onPress={() => router.navigate('/quick-pay')}
      />
      <LinkRow
        icon="flame-outline"
        label={t('welcome.newConnection.label')}
        onPress={() => router.navigate('/connections')}
      />
    </RowsCard>
  );
}

export function Home() {
  const accounts = useAccounts();
  const heading = useHomeHeading(accounts.data);
  return (
    <Screen isTabRoot isRefreshable {...heading} action={<UpdatesBell />}>
      <OpenPayments />
      <Invitations />
      <Loaded query={accounts}>{(list) => <AccountList accounts={list} />}</Loaded>
      {accounts.data && <LatestNews count={1} />}
      {!accounts.isPending && <OtherErrands />}
    </Screen>
  );
}
