import type { Account } from '@neeljyot/domain/contracts/accounts';
import { isOwnersToChange } from '@neeljyot/domain/requests';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { ChangeDate } from '@/components/requests/ChangeDate';
import { PayFeeButton } from '@/components/requests/PayFeeButton';
import { RequestDetail } from '@/components/requests/RequestDetail';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { NotInList } from '@/components/tracking/NotInList';
import { requestsQuery } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

/** It reads from the account's list, so whatever the list shows also opens offline. */
function OneRequest({ account, id }: { account: Account; id: string }) {
  const { t } = useWords();
  const query = useQuery(requestsQuery(account.customerNo));
  const [isChangingDate, setChangingDate] = useState(false);
  const request = query.data?.find((each) => each.id === id);

  if (!request) return <NotInList title={t('requests.title')} list={query} />;
  if (isChangingDate && isOwnersToChange(request.status))
    return <ChangeDate request={request} onClose={() => setChangingDate(false)} />;

  return (
    <Screen
      title={t(`common.requestType.${request.type}`)}
      subtitle={t('requests.numbered', { reference: request.reference })}
      isRefreshable
      footer={
        request.status === 'awaiting_payment' && (
          <PayFeeButton account={account} request={request} />
        )
      }
    >
      <Loaded query={query}>
        {() => (
          <RequestDetail
            account={account}
            request={request}
            onChangeDate={() => setChangingDate(true)}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export default function RequestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccountScreen isForOwner>
      {(account) => <OneRequest account={account} id={id} />}
    </AccountScreen>
  );
}
