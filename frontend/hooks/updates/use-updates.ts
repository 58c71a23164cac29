import {
  listUnreadUpdates,
  listUpdates,
  markUpdatesRead,
  type Update,
} from '@neeljyot/domain/contracts/updates';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';

import { call } from '@/lib/api/client';
import { complaintHref } from '@/lib/complaint-links';
import { apiQuery } from '@/lib/query/api-query';
import { isOffline, useConnection } from '@/stores/connection';

export const updatesQuery = apiQuery('user', listUpdates, {});
export const unreadUpdatesQuery = apiQuery('user', listUnreadUpdates, {});

/** The screen that an update is about. */
export function subjectOf({ kind, customerNo, subjectId }: Update): Href & string {
  switch (kind) {
    case 'bill':
      return `/accounts/${customerNo}/bills/${subjectId}`;
    case 'payment':
      return `/payments/${subjectId}`;
    case 'request':
      return `/accounts/${customerNo}/requests/${subjectId}`;
    case 'complaint':
      return complaintHref({ id: subjectId, customerNo });
  }
}

export function useReadUpdates() {
  const { mutate, isPending } = useMutation({
    mutationFn: (ids: number[]) => call(markUpdatesRead, { body: { ids } }),
  });
  const markRead = (updates: Update[]) => {
    const ids = updates.filter(({ isRead }) => !isRead).map(({ id }) => id);
    // Offline, an update still opens, and keeps its mark.
    if (ids.length > 0 && !isOffline(useConnection.getState())) mutate(ids);
  };
  const open = (update: Update) => {
    markRead([update]);
    router.push(subjectOf(update));
  };
  return { markRead, open, isMarking: isPending };
}
