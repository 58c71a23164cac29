import { listEmergencyContacts, type EmergencyContact } from '@neeljyot/domain/contracts/content';
import { useQuery } from '@tanstack/react-query';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useAccounts } from '@/hooks/accounts/use-accounts';
import { usePosition } from '@/hooks/use-position';
import { useWords } from '@/hooks/use-words';
import { areasOf, findArea } from '@/lib/emergency-area';
import { apiQuery } from '@/lib/query/api-query';
import { noteOpenAccount, useAreaClues } from '@/stores/emergency-area';
import { usePreferences } from '@/stores/preferences';

/** Every area in every language, since there may be no network when they are needed. */
const emergencyQuery = apiQuery('public', listEmergencyContacts, { query: { lang: 'all' } });

export const useEmergencyContacts = () => useQuery(emergencyQuery);

export function useEmergencyArea(contacts: EmergencyContact[] = []) {
  const { language } = useWords();
  const { openAccount, justChosen } = useAreaClues();
  const lastChosen = usePreferences(({ emergencyAreaCode }) => emergencyAreaCode);
  const { position } = usePosition('lastKnown');
  const { data: accounts = [] } = useAccounts();

  const account = accounts.find(({ customerNo }) => customerNo === openAccount) ?? accounts[0];
  const areas = areasOf(contacts, language);
  const area = findArea(areas, { justChosen, ofAccount: account?.areaCode, position, lastChosen });
  return { areas, area };
}

/** The sheet stands outside the router, so this tells it which account is on screen. */
export function useNoteOpenAccount(): void {
  const { customerNo } = useGlobalSearchParams<{ customerNo?: string }>();
  useEffect(() => {
    if (customerNo) noteOpenAccount(customerNo);
  }, [customerNo]);
}
