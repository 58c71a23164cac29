import { createRequest, type FeeQuote } from '@neeljyot/domain/contracts/requests';
import type { IsoDate } from '@neeljyot/domain/dates';
import { canPrefer, preferredDays } from '@neeljyot/domain/requests';
import type { RequestType } from '@neeljyot/domain/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useStartPayment } from '@/hooks/payments/use-start-payment';
import { useDraft } from '@/hooks/use-draft';
import { useToday } from '@/hooks/use-today';
import { call } from '@/lib/api/client';
import { hasCode, isRefusal } from '@/lib/api/errors';

import { requestHref } from './use-requests';

interface Answers {
  step: 'service' | 'date' | 'review';
  type: RequestType | null;
  preferredDate: IsoDate;
  note: string;
}

const BLANK: Answers = { step: 'service', type: null, preferredDate: '', note: '' };

/** A draft can outlive its day, and the owner then chooses again. */
function withUsableDate(answers: Answers, today: IsoDate): Answers {
  if (canPrefer(answers.preferredDate, today)) return answers;
  const step = answers.step === 'review' ? 'date' : answers.step;
  return { ...answers, step, preferredDate: preferredDays(today).first };
}

/** A new request, from its draft to its payment, with its own screen left waiting behind that. */
export function useRequestForm(customerNo: string) {
  const today = useToday();
  const draft = useDraft('request', customerNo, BLANK);
  // Keeps the review on show while the screen slides away without its draft.
  const [sent, setSent] = useState<Answers | null>(null);
  const answers = sent ?? withUsableDate(draft.values, today);

  const result = useRef<`/payments/${string}`>(null);
  const payment = useStartPayment((href) => (result.current = href));

  const leaveFor = (id: string) => {
    setSent(answers);
    router.replace(requestHref({ customerNo, id }));
    if (result.current) router.push(result.current);
  };

  const send = useMutation({
    async mutationFn({ type, fee: expectedFee }: FeeQuote) {
      const { preferredDate, note } = answers;
      const { id, status, fee } = await call(createRequest, {
        body: { customerNo, type, preferredDate, note, expectedFee },
        idempotencyKey: draft.idempotencyKey,
      });
      setSent(answers);
      draft.discard();
      // If the payment does not start, its toast says why, and the request's screen offers it again.
      if (status === 'awaiting_payment')
        await payment
          .mutateAsync({ customerNo, serviceRequestId: id, amount: fee })
          .catch(() => null);
      return id;
    },
  });

  const openExisting = (error: unknown) => {
    const id = isRefusal(error) && error.body.existingId;
    if (typeof id !== 'string') return;
    leaveFor(id);
    if (hasCode(error, 'already_sent')) draft.discard();
    else draft.change({ step: 'service' });
  };

  return {
    answers,
    change: (changes: Partial<Answers>) => {
      if (!sent) draft.change({ ...answers, ...changes });
    },
    submit: (quote: FeeQuote) => send.mutate(quote, { onSuccess: leaveFor, onError: openExisting }),
    isSending: send.isPending || sent !== null,
    /** The quote that was sent, if the server said that its fee has since moved. */
    outdatedQuote: hasCode(send.error, 'fee_changed') ? send.variables : undefined,
  };
}

export type RequestForm = ReturnType<typeof useRequestForm>;
