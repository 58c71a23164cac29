import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useWords } from '@/hooks/use-words';

export interface Subject {
  customerNo?: string;
  /** What the complaints are about, for a header. */
  subtitle: string;
}

/** Stands at the top of every route under complaints/: an account that the user owns, or CNG. */
export function ComplaintSubject({ children }: { children: (subject: Subject) => ReactNode }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const { customerNo } = useLocalSearchParams<{ customerNo?: string }>();
  if (!customerNo) return children({ subtitle: t('complaints.aboutCng') });
  return (
    <AccountScreen isForOwner>
      {(account) => children({ customerNo, subtitle: placeOf(account) })}
    </AccountScreen>
  );
}
