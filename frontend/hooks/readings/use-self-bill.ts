import { estimateReading, submitReading, type Estimate } from '@neeljyot/domain/contracts/readings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { showSuccess } from '@/lib/toast';

import { useReadingDraft } from './use-reading-draft';

export function useEstimate(customerNo: string) {
  return useMutation({
    mutationFn: (value: number) =>
      call(estimateReading, { params: { customerNo }, body: { value } }),
  });
}

/** Confirms the estimate that is on screen, and opens the bill that it makes. */
export function useSelfBill(customerNo: string, onNewEstimate: (estimate: Estimate) => void) {
  const { t } = useWords();
  const { values, idempotencyKey, uploadPhoto, discard } = useReadingDraft(customerNo);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn({ closeReading: value, total: expectedTotal }: Estimate) {
      const { highConfirmed } = values;
      const body = { value, expectedTotal, highConfirmed, photoId: await uploadPhoto() };
      return call(submitReading, { params: { customerNo }, body, idempotencyKey });
    },
    onSuccess() {
      discard();
      showSuccess(t('readings.billMade'));
    },
  });

  const openBill = (id: string) => router.replace(`/accounts/${customerNo}/bills/${id}`);
  const onError = (refusal: unknown) => {
    if (hasCode(refusal, 'estimate_changed')) {
      onNewEstimate(estimateReading.response.parse(refusal.body.estimate));
    } else if (hasCode(refusal, 'already_sent')) {
      discard();
      openBill(String(refusal.body.existingId));
    }
  };
  const confirm = (estimate: Estimate) =>
    mutate(estimate, { onSuccess: ({ billId }) => openBill(billId), onError });
  return { confirm, reset, isPending, error };
}
