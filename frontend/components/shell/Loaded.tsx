import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';
import { describeError, hasCode, isWithheld } from '@/lib/api/errors';
import { useIsOffline } from '@/stores/connection';

export function LoadFailed({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useWords();
  const words = hasCode(error, 'offline')
    ? {
        icon: 'cloud-offline-outline' as const,
        title: t('common.notSaved'),
        body: t('common.notSavedBody'),
      }
    : {
        icon: 'alert-circle-outline' as const,
        title: t('common.loadFailed'),
        body: describeError(error),
      };
  return (
    <Message tone="grey" {...words}>
      <Button kind="tonal" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Message>
  );
}

/** Says how old the data is, whenever it could not be refreshed. */
export function SavedAt({ query }: { query: UseQueryResult }) {
  const { t, dates } = useWords();
  if (!useIsOffline() && !query.isError) return null;
  return (
    <Text variant="small" colour="secondary">
      {t('common.lastUpdated', { when: dates.moment(new Date(query.dataUpdatedAt)) })}
    </Text>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Exactly one of: a skeleton, an error with Retry, or the data. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { data, error, refetch } = query;
  if (data === undefined || isWithheld(error)) {
    return error ? <LoadFailed error={error} onRetry={() => void refetch()} /> : <Skeleton />;
  }
  return (
    <>
      <SavedAt query={query} />
      {children(data)}
    </>
  );
}
