import { applyForConnection } from '@neeljyot/domain/contracts/connections';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { useMutation } from '@tanstack/react-query';

import { useMe } from '@/hooks/auth/use-me';
import { useDraft } from '@/hooks/use-draft';
import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { showSuccess } from '@/lib/toast';
import { rememberApplication } from '@/stores/applications';

import { lookUp } from './use-tracking';

type Application = RequestOf<typeof applyForConnection>['body'];

/** Consent is not kept in the draft: it is given at the moment of sending. */
export function useApplicationDraft() {
  return useDraft<Omit<Application, 'consent'>>('connection', null, {
    name: '',
    mobile: useMe().data?.mobile ?? '',
    address: '',
    pincode: '',
    segment: 'domestic',
  });
}

export function useApply() {
  const { t } = useWords();
  const { idempotencyKey, discard } = useApplicationDraft();
  return useMutation({
    mutationFn: (body: Application) => call(applyForConnection, { body, idempotencyKey }),
    onSuccess(application) {
      rememberApplication(application);
      discard();
      showSuccess(t('connections.sent'));
    },
    async onError(error) {
      if (!hasCode(error, 'already_sent')) return;
      const { refNo, mobile } = error.body;
      await lookUp({ refNo: String(refNo), mobile: String(mobile) }).then(discard, () => undefined);
    },
  });
}
