import type { Account } from '@neeljyot/domain/contracts/accounts';
import { unlinkAccount } from '@neeljyot/domain/contracts/people';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { showSuccess } from '@/lib/toast';
import { confirm } from '@/stores/overlays';

import { useAccounts } from './use-accounts';

export function useUnlinkAccount({ customerNo, role }: Account) {
  const { t } = useWords();
  const { refetch } = useAccounts();
  const unlink = useMutation({
    mutationFn: () => call(unlinkAccount, { params: { customerNo } }),
    async onSuccess() {
      router.dismissTo('/');
      // Before the general refresh, which would ask for this account's records and be refused.
      await refetch();
      showSuccess(t(`contacts.unlink.${role}.done`));
    },
  });
  const question = {
    title: t(`contacts.unlink.${role}.question`),
    body: t(`contacts.unlink.${role}.body`),
    confirmLabel: t(`contacts.unlink.${role}.confirm`),
    isDestructive: true,
  };
  return { isBusy: unlink.isPending, ask: () => confirm(question, unlink.mutate) };
}
