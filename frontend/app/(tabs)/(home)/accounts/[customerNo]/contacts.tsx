import type { Account } from '@neeljyot/domain/contracts/accounts';
import { router } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { UnlinkCard } from '@/components/accounts/UnlinkCard';
import { ContactsCard } from '@/components/contacts/ContactsCard';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useContacts } from '@/hooks/contacts/use-contacts';
import { useWords } from '@/hooks/use-words';

function Contacts({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const { customerNo } = account;
  const query = useContacts(customerNo);
  return (
    <Screen title={t('accounts.tiles.contacts')} subtitle={placeOf(account)} isRefreshable>
      <Loaded query={query}>
        {(contacts) => (
          <>
            <ContactsCard
              caption={t('contacts.registered')}
              contacts={contacts}
              onChange={(kind) => router.navigate(`/accounts/${customerNo}/contacts/${kind}`)}
            />
            <RowsCard caption={t('contacts.holder')}>
              <Row isStrong label={account.name} hint={account.address} />
            </RowsCard>
            <UnlinkCard account={account} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function ContactsScreen() {
  return <AccountScreen isForOwner>{(account) => <Contacts account={account} />}</AccountScreen>;
}
