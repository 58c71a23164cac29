import { signOut } from '@neeljyot/domain/contracts/auth';

import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { confirm } from '@/stores/overlays';
import { endSession } from '@/stores/session';

function signOutNow() {
  // Not awaited: the phone forgets the user even when the server cannot be told.
  call(signOut, {}).catch(() => undefined);
  endSession();
}

export function useSignOut() {
  const { t } = useWords();
  return () =>
    confirm(
      {
        title: t('auth.signOutQuestion'),
        body: t('auth.signOutBody'),
        confirmLabel: t('auth.signOut'),
      },
      signOutNow,
    );
}
