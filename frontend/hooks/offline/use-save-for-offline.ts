import type { Account } from '@neeljyot/domain/contracts/accounts';
import { SECOND } from '@neeljyot/domain/dates';
import { useEffect } from 'react';

import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useEmergencyContacts } from '@/hooks/emergency/use-emergency-area';
import { useIsOffline } from '@/stores/connection';
import { useIsSignedIn } from '@/stores/session';

/** Lets the screen that is opening finish its own requests first. */
const HEAD_START = SECOND;

let lastRound = Promise.resolve();

function queueRound(accounts: Account[] | undefined, signal: AbortSignal) {
  lastRound = lastRound
    // It brings in every feature's queries, which the launch should not wait for.
    .then(() => import('./save-for-offline'))
    .then(({ saveForOffline }) => saveForOffline(accounts, signal))
    .catch(() => undefined);
}

/** Saves what the user has not opened yet, after each launch, return to the app, or write. */
export function useSaveForOffline(): void {
  const accounts = useAccounts();
  const emergency = useEmergencyContacts();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();

  const { isSuccess, isFetching, dataUpdatedAt } = isSignedIn ? accounts : emergency;
  const isIdle = isSuccess && !isFetching && !isOffline;
  const linked = isSignedIn ? accounts.data : undefined;

  useEffect(() => {
    if (!isIdle) return;
    const turn = new AbortController();
    const timer = setTimeout(() => queueRound(linked, turn.signal), HEAD_START);
    return () => {
      clearTimeout(timer);
      turn.abort();
    };
  }, [isIdle, linked, dataUpdatedAt]);
}
