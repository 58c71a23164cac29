import type { Account } from '@neeljyot/domain/contracts/accounts';
import { isOpen } from '@neeljyot/domain/requests';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Loaded } from '@/components/shell/Loaded';
import { MatterList } from '@/components/tracking/MatterList';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { requestsQuery } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

import { RequestCard } from './RequestCard';

export function RequestList({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const query = useQuery(requestsQuery(account.customerNo));

  const begin = (
    <Button
      icon="add"
      label={t('requests.new')}
      onPress={() => router.navigate(`/accounts/${account.customerNo}/requests/new`)}
    />
  );

  return (
    <MatterList
      title={t('requests.title')}
      subtitle={placeOf(account)}
      matters={query.data}
      isOpen={isOpen}
      cardOf={(request) => <RequestCard request={request} />}
    >
      <Loaded query={query}>
        {({ length }) =>
          length > 0 ? (
            begin
          ) : (
            <Message
              icon="construct-outline"
              title={t('requests.none')}
              body={t('requests.noneBody')}
            >
              {begin}
            </Message>
          )
        }
      </Loaded>
    </MatterList>
  );
}
