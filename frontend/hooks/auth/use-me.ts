import { getMe, setLanguage } from '@neeljyot/domain/contracts/auth';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { call } from '@/lib/api/client';
import { apiQuery } from '@/lib/query/api-query';
import { useIsOffline } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { useIsSignedIn } from '@/stores/session';

const meQuery = apiQuery('user', getMe, {});

export function useMe() {
  return useQuery({ ...meQuery, enabled: useIsSignedIn() });
}

/** SMS and e-mail follow the app's language, even if it was changed while offline. */
export function useTellServerTheLanguage(): void {
  const language = usePreferences((preferences) => preferences.language);
  const { data: me, refetch } = useMe();
  const isOffline = useIsOffline();
  const isOutOfDate = useIsSignedIn() && me !== undefined && me.language !== language;

  useEffect(() => {
    if (!isOutOfDate || isOffline) return;
    call(setLanguage, { body: { language } }).then(
      () => refetch(),
      () => undefined,
    );
  }, [isOutOfDate, isOffline, language, refetch]);
}
