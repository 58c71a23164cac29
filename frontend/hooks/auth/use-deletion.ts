import { requestDeletion } from '@neeljyot/domain/contracts/people';
import { useMutation } from '@tanstack/react-query';

import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { confirm } from '@/stores/overlays';
import { endSession } from '@/stores/session';

export function useDeletion() {
  const { t } = useWords();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => call(requestDeletion, {}),
    onSuccess: endSession,
  });
  const question = {
    title: t('settings.deletion.question'),
    body: t('settings.deletion.questionBody'),
    confirmLabel: t('settings.deletion.confirm'),
    dismissLabel: t('settings.deletion.dismiss'),
    isDestructive: true,
  };
  return { isPending, isSuccess, ask: () => confirm(question, mutate) };
}
