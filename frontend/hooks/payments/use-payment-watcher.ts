import type { PaymentStatus } from '@neeljyot/domain/vocabulary';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useServices } from '@/hooks/use-services';
import { hasCode } from '@/lib/api/errors';
import { refreshUserData } from '@/lib/query/client';
import { feelSuccess } from '@/lib/toast';
import { forgetPayment, useOpenPayments } from '@/stores/open-payments';

import { paymentQuery } from './payment-query';

/** Follows this phone's open payments, and any that are pending on the user's accounts. */
export function usePaymentWatcher(): void {
  const { crashReporter } = useServices();
  const startedHere = useOpenPayments(({ ids }) => ids);
  const pending = useAccounts().data?.flatMap(({ pendingPayment }) => pendingPayment?.id ?? []);
  const ids = [...new Set([...startedHere, ...(pending ?? [])])];
  const answers = useQueries({ queries: ids.map(paymentQuery) });
  const lastSeen = useRef(new Map<string, PaymentStatus>());

  useEffect(() => {
    for (const [index, id] of ids.entries()) {
      const { data: payment, error } = answers[index] ?? {};
      if (hasCode(error, 'not_found') && startedHere.includes(id)) forgetPayment(id);
      if (!payment || payment.status === (lastSeen.current.get(id) ?? 'initiated')) continue;

      lastSeen.current.set(id, payment.status);
      if (payment.failure) crashReporter.recordEvent('payment_failed', payment.failure);
      if (payment.status === 'success') feelSuccess();
      void refreshUserData();
    }
  });
}
