import type { ComplaintCategory } from '@neeljyot/domain/complaints';
import { createComplaint } from '@neeljyot/domain/contracts/complaints';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { complaintHref, type ComplaintStart } from '@/lib/complaint-links';
import { showSuccess } from '@/lib/toast';

import { useComplaintDraft, type Answers } from './use-complaint-draft';

export function useComplaintForm(start: ComplaintStart) {
  const { t } = useWords();
  const draft = useComplaintDraft(start);
  const { customerNo, idempotencyKey } = draft;
  // Keeps the form on show while the screen slides away without its draft.
  const [last, setLast] = useState<Answers | null>(null);
  const answers = last ?? draft.values;

  const finish = () => {
    setLast(answers);
    draft.discard();
  };
  const open = (id: string) => router.replace(complaintHref({ id, customerNo }));

  const sending = useMutation({
    async mutationFn(words: { category: ComplaintCategory; text: string }) {
      const photoId = await draft.uploadPhoto();
      const body = {
        ...words,
        customerNo,
        stationId: answers.stationId,
        about: start.about,
        photoId,
      };
      return call(createComplaint, { body, idempotencyKey });
    },
    // These run even if the user has left the form meanwhile. Opening the complaint does not.
    onSuccess() {
      finish();
      showSuccess(t('complaints.sent'));
    },
    onError(error) {
      if (hasCode(error, 'already_sent')) finish();
    },
  });

  return {
    draft,
    answers,
    isSending: sending.isPending || last !== null,
    error: sending.error,
    send: (category: ComplaintCategory, text: string) =>
      sending.mutate(
        { category, text },
        {
          onSuccess: ({ id }) => open(id),
          onError(error) {
            if (hasCode(error, 'already_sent')) open(String(error.body.existingId));
          },
        },
      ),
    abandon: () => {
      finish();
      goBack();
    },
  };
}

export type ComplaintForm = ReturnType<typeof useComplaintForm>;
