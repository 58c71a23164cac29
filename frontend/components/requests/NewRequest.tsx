import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney } from '@neeljyot/domain/money';
import { isStoppedByDues } from '@neeljyot/domain/requests';
import { useQuery } from '@tanstack/react-query';

import { PayButton } from '@/components/payments/PayButton';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Message } from '@/components/ui/Message';
import { useRequestForm } from '@/hooks/requests/use-request-form';
import { feesQuery } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

import { DateStep } from './DateStep';
import { ReviewStep } from './ReviewStep';
import { ServiceCards } from './ServiceCards';

/** Service, date, review. Dues put a stop of their own before a disconnection's date. */
export function NewRequest({ account }: { account: Account }) {
  const { t } = useWords();
  const { customerNo, outstanding, pendingPayment } = account;
  const fees = useQuery(feesQuery(customerNo));
  const form = useRequestForm(customerNo);
  const { step, type } = form.answers;
  const quote = fees.data?.find((each) => each.type === type);

  if (!quote || step === 'service') {
    return (
      <Screen title={t('requests.new')} step={{ number: 1, of: 3 }}>
        <Loaded query={fees}>
          {(quotes) => (
            <ServiceCards
              customerNo={customerNo}
              quotes={quotes}
              onChoose={(chosen) => form.change({ type: chosen, step: 'date' })}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const title = t(`common.requestType.${quote.type}`);
  if (isStoppedByDues(quote.type, account)) {
    return (
      <Screen
        title={title}
        onBack={() => form.change({ step: 'service' })}
        footer={<PayButton account={account} />}
      >
        <Message
          icon="receipt-outline"
          tone="orange"
          title={t('requests.dues.title')}
          figure={formatMoney(outstanding)}
          body={t(pendingPayment ? 'requests.dues.pending' : 'requests.dues.body')}
        />
      </Screen>
    );
  }
  if (step === 'date') return <DateStep title={title} form={form} />;
  return <ReviewStep account={account} quote={quote} form={form} />;
}
