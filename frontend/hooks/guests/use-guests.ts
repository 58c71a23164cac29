import { formatContact } from '@neeljyot/domain/contact';
import {
  GUEST_RULES,
  inviteGuest,
  listGuests,
  moveInvite,
  type Guest,
} from '@neeljyot/domain/contracts/guests';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useDraft } from '@/hooks/use-draft';
import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { accountScope, apiQuery } from '@/lib/query/api-query';
import { showSuccess } from '@/lib/toast';
import { confirm } from '@/stores/overlays';

export const guestsQuery = (customerNo: string) =>
  apiQuery(accountScope(customerNo), listGuests, { query: { customerNo } });

export const takesAPlace = ({ status }: Guest) => status === 'accepted' || status === 'pending';

export function useGuests(customerNo: string) {
  const guests = useQuery(guestsQuery(customerNo));
  const placesTaken = guests.data?.filter(takesAPlace).length ?? 0;
  return { guests, placesTaken, isFull: placesTaken >= GUEST_RULES.places };
}

export const useInvitationDraft = (customerNo: string, target = '') =>
  useDraft('invitation', customerNo, { target });

export function useInviteGuest(customerNo: string, suggested?: string) {
  const { t } = useWords();
  const draft = useInvitationDraft(customerNo, suggested);
  const showList = () => {
    draft.discard();
    router.dismissTo(`/accounts/${customerNo}/guests`);
  };
  const invite = useMutation({
    mutationFn: (body: { customerNo: string; target: string }) =>
      call(inviteGuest, { body, idempotencyKey: draft.idempotencyKey }),
    onSuccess(_, { target }) {
      showSuccess(t('guests.invite.sent', { target: formatContact(target) }));
      showList();
    },
    onError(error) {
      if (hasCode(error, 'already_sent')) showList();
    },
  });
  return { draft, invite };
}

/** Removes a guest, or withdraws an invitation, after asking. */
export function useRevokeGuest(guest: Guest) {
  const { t } = useWords();
  const act = guest.status === 'accepted' ? 'remove' : 'withdraw';
  const who = { target: formatContact(guest.target) };
  const revoke = useMutation({
    mutationFn: () => call(moveInvite, { params: { id: guest.id }, body: { status: 'revoked' } }),
    onSuccess: () => showSuccess(t(`guests.revoke.${act}.done`)),
  });
  const label = t(`guests.revoke.${act}.label`);
  const question = {
    title: t(`guests.revoke.${act}.question`),
    body: t(`guests.revoke.${act}.body`, who),
    confirmLabel: label,
    dismissLabel: t('guests.keep'),
    isDestructive: true,
  };
  return {
    label,
    spokenLabel: t(`guests.revoke.${act}.spoken`, who),
    isBusy: revoke.isPending,
    onPress: () => confirm(question, revoke.mutate),
  };
}
