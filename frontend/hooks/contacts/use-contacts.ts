import {
  getContacts,
  requestContactCode,
  verifyContactCode,
  type ContactKind,
} from '@neeljyot/domain/contracts/people';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useCodeFlow } from '@/hooks/auth/use-code-flow';
import { goBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { accountScope, apiQuery } from '@/lib/query/api-query';
import { showSuccess } from '@/lib/toast';

export const contactsQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), getContacts, { params: { customerNo } });

export const useContacts = (customerNo: string) => useQuery(contactsQuery(customerNo));

/** The `[kind]` of the route. */
export const useContactKind = (): ContactKind =>
  useLocalSearchParams().kind === 'email' ? 'email' : 'mobile';

interface Change {
  kind: ContactKind;
  /** Without one, it is the user's own sign-in. */
  customerNo?: string;
  alsoSignIn: boolean;
  onSaved: () => void;
  onTaken: (error: unknown) => void;
}

export function useChangeContact({ kind, customerNo, alsoSignIn, onSaved, onTaken }: Change) {
  const { t } = useWords();
  const { request, awaited } = useCodeFlow({
    send: (value: string) => call(requestContactCode, { body: { customerNo, [kind]: value } }),
    async verify(value, code) {
      await call(verifyContactCode, { body: { customerNo, [kind]: value, code, alsoSignIn } });
      onSaved();
      showSuccess(t(`contacts.kind.${kind}.saved`));
      goBack();
    },
  });
  if (!awaited) return { request, awaited };

  // The code was right and is used up. It is the form that needs putting right.
  const verify = (code: string) =>
    awaited.verify(code).catch((error: unknown) => {
      if (hasCode(error, 'contact_taken')) {
        awaited.cancel();
        onTaken(error);
      }
      throw error;
    });
  return { request, awaited: { ...awaited, verify } };
}
