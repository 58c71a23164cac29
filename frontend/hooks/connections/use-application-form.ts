import { applyForConnection } from '@neeljyot/domain/contracts/connections';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { useMutation } from '@tanstack/react-query';

import { useMe } from '@/hooks/auth/use-me';
import { useDraft } from '@/hooks/use-draft';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { rememberApplication } from '@/stores/applications';

import { lookUp } from './use-tracking';

type Application = RequestOf<typeof applyForConnection>['body'];
export type Details = Omit<Application, 'consent'>;

/** Consent is not kept in the draft: it is given at the moment of sending. */
export function useApplicationDraft() {
  return useDraft<Details>('connection', null, {
    name: '',
    mobile: useMe().data?.mobile ?? '',
    address: '',
    pincode: '',
    segment: 'domestic',
  });
}

export function useApply() {
  const { idempotencyKey, discard } = useApplicationDraft();
  return useMutation({
    mutationFn: (body: Application) => call(applyForConnection, { body, idempotencyKey }),
    onSuccess(application) {
      rememberApplication(application);
      discard();
    },
    async onError(error) {
      if (!hasCode(error, 'already_sent')) return;
      const { refNo, mobile } = error.body;
      await lookUp({ refNo: String(refNo), mobile: String(mobile) }).then(discard, () => undefined);
    },
  });
}
