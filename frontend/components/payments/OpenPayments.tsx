import { inFives } from '@neeljyot/domain/contact';
import { formatMoney } from '@neeljyot/domain/money';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { RowsCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { paymentQuery } from '@/hooks/payments/payment-query';
import { useWords } from '@/hooks/use-words';
import { outcomeOf, OUTCOMES } from '@/lib/payment-outcome';
import { useOpenPayments } from '@/stores/open-payments';

function OpenPayment({ id }: { id: string }) {
  const { t } = useWords();
  const { data: payment, isError } = useQuery(paymentQuery(id));
  if (!payment) return null;
  const outcome = outcomeOf(payment, { isStale: isError });
  const { icon, tone } = OUTCOMES[outcome];
  return (
    <RowsCard>
      <LinkRow
        icon={icon}
        tone={tone}
        label={t(`payments.outcome.${outcome}.title`)}
        hint={`${formatMoney(payment.amount)} · ${inFives(payment.customerNo)}`}
        onPress={() => router.navigate(`/payments/${id}`)}
      />
    </RowsCard>
  );
}

/** The way back to a payment whose end the payer has not seen, even after the app was killed. */
export function OpenPayments() {
  return useOpenPayments(({ ids }) => ids).map((id) => <OpenPayment key={id} id={id} />);
}
