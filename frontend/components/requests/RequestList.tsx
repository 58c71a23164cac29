import type { Account } from '@neeljyot/domain/contracts/accounts';
import { isOpen } from '@neeljyot/domain/requests';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Loaded } from '@/components/shell/Loaded';
import { ListScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { Caption } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { requestsQuery } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

import { RequestCard } from './RequestCard';

export function RequestList({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const query = useQuery(requestsQuery(account.customerNo));
  const requests = query.data ?? [];
  const open = requests.filter(isOpen);
  const past = requests.filter((request) => !open.includes(request));

  const begin = (
    <Button
      icon="add"
      label={t('requests.new')}
      onPress={() => router.navigate(`/accounts/${account.customerNo}/requests/new`)}
    />
  );

  return (
    <ListScreen
      title={t('requests.title')}
      subtitle={placeOf(account)}
      items={[...open, ...past]}
      keyOf={({ id }) => id}
      renderItem={(request) =>
        request === open[0] || request === past[0] ? (
          <Stack gap="sm" style={{ paddingTop: space.sm }}>
            <Caption>{t(request === open[0] ? 'requests.open' : 'requests.past')}</Caption>
            <RequestCard request={request} />
          </Stack>
        ) : (
          <RequestCard request={request} />
        )
      }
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
    </ListScreen>
  );
}
