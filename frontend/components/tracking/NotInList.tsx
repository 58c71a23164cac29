import type { UseQueryResult } from '@tanstack/react-query';

import { LoadFailed } from '@/components/shell/Loaded';
import { NothingHere } from '@/components/shell/NothingHere';
import { Screen } from '@/components/shell/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

/** For a detail screen that reads from a list, which may only be older than what it looks for. */
export function NotInList({ title, list }: { title: string; list: UseQueryResult }) {
  return (
    <Screen title={title}>
      {list.isFetching ? (
        <Skeleton />
      ) : list.error ? (
        <LoadFailed error={list.error} onRetry={() => void list.refetch()} />
      ) : (
        <NothingHere />
      )}
    </Screen>
  );
}
