import { lookUpDues } from '@neeljyot/domain/contracts/payments';
import type { ResponseOf } from '@neeljyot/domain/contracts/route';
import { toPaise } from '@neeljyot/domain/money';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';

export type QuickDues = ResponseOf<typeof lookUpDues> & { customerNo: string };

/** Look-ups are rationed, so one happens only on a tap, and is never cached or repeated. */
export function useQuickPay() {
  const [dues, setDues] = useState<QuickDues | null>(null);
  const lookUp = useMutation({
    mutationFn: async (params: { customerNo: string }) =>
      setDues({ ...params, ...(await call(lookUpDues, { params })) }),
  });

  /** A refused payment says how things stand now, which saves another look-up. */
  function learnFrom(error: unknown) {
    if (!dues) return;
    if (hasCode(error, 'payment_pending')) setDues({ ...dues, paymentPending: true });
    if (hasCode(error, 'nothing_due')) setDues({ ...dues, amountDue: 0 });
    if (hasCode(error, 'dues_changed'))
      setDues({ ...dues, amountDue: toPaise(Number(error.body.amountDue)) });
  }
  return { dues, lookUp, learnFrom, startAgain: () => setDues(null) };
}
