import { listInvitations, moveInvite } from '@neeljyot/domain/contracts/guests';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { apiQuery } from '@/lib/query/api-query';
import { showSuccess } from '@/lib/toast';

const invitationsQuery = apiQuery('user', listInvitations, {});

export const useInvitations = () => useQuery(invitationsQuery).data ?? [];

/** No answer counts as no invitation: Home shows any as soon as it can. */
export const hasInvitation = () =>
  call(listInvitations, {}).then(
    (invitations) => invitations.length > 0,
    () => false,
  );

export function useAnswerInvitation(id: string) {
  const { t } = useWords();
  return useMutation({
    mutationFn: (status: 'accepted' | 'declined') =>
      call(moveInvite, { params: { id }, body: { status } }),
    onSuccess: (_, status) => showSuccess(t(`guests.invitation.answered.${status}`)),
  });
}
