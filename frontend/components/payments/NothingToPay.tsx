import type { ReactNode } from 'react';

import { Message } from '@/components/ui/Message';
import { useWords } from '@/hooks/use-words';

/** Takes the payment form's place when nothing is due, or a payment is already on its way. */
export function NothingToPay({
  isPending,
  children,
}: {
  isPending: boolean;
  children?: ReactNode;
}) {
  const { t } = useWords();
  return isPending ? (
    <Message
      icon="time-outline"
      tone="orange"
      title={t('payments.outcome.pending.title')}
      body={t('payments.alreadyPending')}
    >
      {children}
    </Message>
  ) : (
    <Message
      icon="checkmark"
      tone="green"
      title={t('accounts.noDues')}
      body={t('payments.alreadyPaid')}
    />
  );
}
