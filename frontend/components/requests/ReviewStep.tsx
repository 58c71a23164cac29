import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { FeeQuote } from '@neeljyot/domain/contracts/requests';
import { formatMoney } from '@neeljyot/domain/money';

import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { RowsCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { RequestForm } from '@/hooks/requests/use-request-form';
import { useWords } from '@/hooks/use-words';

import { FeeCard } from './FeeCard';

interface Props {
  account: Account;
  quote: FeeQuote;
  form: RequestForm;
}

export function ReviewStep({ account, quote, form }: Props) {
  const { t, dates } = useWords();
  const { answers, outdatedQuote } = form;
  const note = answers.note.trim();
  const amount = formatMoney(quote.fee);
  return (
    <Screen
      title={t('requests.review.title')}
      step={{ number: 3, of: 3 }}
      onBack={() => form.change({ step: 'date' })}
      footer={
        <SendButton
          label={quote.fee > 0 ? t('requests.payAndSubmit', { amount }) : t('requests.submit')}
          isBusy={form.isSending}
          onPress={() => form.submit(quote)}
        />
      }
    >
      {outdatedQuote?.type === quote.type && outdatedQuote.fee !== quote.fee && (
        <Notice
          tone="orange"
          title={t('requests.review.feeMoved')}
          body={t('requests.review.feeMovedBody', {
            before: formatMoney(outdatedQuote.fee),
            amount,
          })}
        />
      )}
      <RowsCard caption={t('requests.yours')}>
        <Row label={t('requests.review.service')} value={t(`common.requestType.${quote.type}`)} />
        <Row label={t('requests.day.preferred')} value={dates.weekday(answers.preferredDate)} />
        <Row label={t('requests.address')} hint={account.address} />
        {note !== '' && <Row label={t('requests.note.yours')} hint={note} />}
      </RowsCard>
      <FeeCard quote={quote} totalLabel={t('requests.fee.toPay')} />
      {quote.fee > 0 && (
        <Notice tone="blue" icon="arrow-undo-outline" body={t('requests.review.promise')} />
      )}
    </Screen>
  );
}
