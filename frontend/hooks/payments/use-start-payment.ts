import { startPayment } from '@neeljyot/domain/contracts/payments';
import type { RequestOf } from '@neeljyot/domain/contracts/route';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { paymentQuery } from '@/hooks/payments/payment-query';
import { useServices } from '@/hooks/use-services';
import { call } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { queryClient, refreshUserData } from '@/lib/query/client';
import {
  forgetPayment,
  markPageOpen,
  rememberPayment,
  useOpenPayments,
} from '@/stores/open-payments';

type PaymentOrder = RequestOf<typeof startPayment>['body'];

/** Shows the provider's page. However that ends, only our server is asked what happened. */
export function useOpenPaymentPage() {
  const { openPaymentPage } = useServices();
  return async (id: string, url: string) => {
    markPageOpen(id);
    await openPaymentPage(url).catch(() => undefined);
    await refreshUserData();
    markPageOpen(null);
  };
}

/** Left on Home, an earlier try would say "Payment not made" beside a bill that is paid. */
function forgetEarlierTries({ customerNo, serviceRequestId }: PaymentOrder) {
  for (const id of useOpenPayments.getState().ids) {
    const tried = queryClient.getQueryData(paymentQuery(id).queryKey);
    const isForSame =
      tried?.customerNo === customerNo && tried.serviceRequestId === (serviceRequestId ?? null);
    if (isForSame && (tried.status === 'initiated' || tried.status === 'failed')) forgetPayment(id);
  }
}

/** From the tap on Pay to the provider's page, with the result screen waiting behind it. */
export function useStartPayment(showResult: (href: `/payments/${string}`) => void) {
  const openPage = useOpenPaymentPage();
  // The same order keeps its key until it is answered, so a retry after a timeout is no second payment.
  const keys = useRef(new Map<string, string>());

  return useMutation({
    async mutationFn(order: PaymentOrder) {
      const intent = JSON.stringify(order);
      const idempotencyKey = keys.current.get(intent) ?? randomUUID();
      keys.current.set(intent, idempotencyKey);

      const { id, redirectUrl } = await call(startPayment, { body: order, idempotencyKey });
      keys.current.delete(intent);
      forgetEarlierTries(order);
      await rememberPayment(id);
      void openPage(id, redirectUrl);
      showResult(`/payments/${id}`);
    },
    onError(error) {
      const blocker = hasCode(error, 'payment_pending') && error.body.paymentId;
      if (typeof blocker === 'string') showResult(`/payments/${blocker}`);
    },
  });
}
