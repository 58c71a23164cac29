import { largestPayment } from '@neeljyot/domain/allocation';
import { describeFieldError } from '@neeljyot/domain/field-errors';
import { formatMoney, parseRupees, type Paise } from '@neeljyot/domain/money';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useStartPayment } from '@/hooks/payments/use-start-payment';
import { useWords } from '@/hooks/use-words';
import { describeError, hasCode } from '@/lib/api/errors';

interface Props extends HeaderProps {
  customerNo: string;
  billId: string | undefined;
  due: Paise;
  /** What the field holds until the payer types: the dues, or one bill's share of them. */
  suggested: Paise;
  onRefused?: (error: unknown) => void;
  above?: ReactNode;
  /** Shown under the field while it holds an amount that can be paid. */
  preview?: (amount: Paise) => ReactNode;
}

const asTyped = (amount: Paise) => formatMoney(amount).replace('₹', '');

/** The payment form, for a linked account and for Quick Pay. */
export function AmountScreen({
  customerNo,
  billId,
  due,
  suggested,
  onRefused,
  above,
  preview,
  ...header
}: Props) {
  const { t, language } = useWords();
  const start = useStartPayment(router.replace);
  const [dueAtFirst] = useState(due);
  // An amount typed against other dues is dropped, so that it cannot become an unintended advance.
  const [typed, setTyped] = useState<{ text: string; against: Paise } | null>(null);
  const text = typed?.against === due ? typed.text : asTyped(suggested);
  const setText = (next: string) => setTyped({ text: next, against: due });

  const amount = parseRupees(text) ?? 0;
  const largest = largestPayment(due);
  const error =
    amount <= 0
      ? describeFieldError('amount', language)
      : amount > largest
        ? t('payments.tooMuch', { amount: formatMoney(largest) })
        : undefined;
  const afterwards = amount < due ? 'part' : amount > due ? 'advance' : 'full';

  const pay = () =>
    start.mutate({ customerNo, billId, amount, expectedDue: due }, { onError: onRefused });
  const label = error
    ? t('payments.pay')
    : t('payments.payAmount', { amount: formatMoney(amount) });
  return (
    <Screen
      {...header}
      footer={
        <SendButton
          icon="lock-closed-outline"
          label={label}
          isBusy={start.isPending}
          isDisabled={error !== undefined}
          onPress={pay}
        />
      }
    >
      {due < dueAtFirst && (
        <Notice tone="orange" body={t('payments.duesFell', { amount: formatMoney(due) })} />
      )}
      {start.error && !hasCode(start.error, 'dues_changed') && (
        <Notice tone="red" title={t('payments.notStarted')} body={describeError(start.error)} />
      )}
      {above}
      <Card>
        <TextField
          isLarge
          prefix="₹"
          label={t('payments.amount')}
          value={text}
          onChangeText={setText}
          error={error}
          hint={
            error
              ? undefined
              : t(`payments.afterwards.${afterwards}`, {
                  amount: formatMoney(Math.abs(due - amount)),
                })
          }
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        {amount !== due && (
          <Button
            kind="tonal"
            label={t('payments.useFull', { amount: formatMoney(due) })}
            onPress={() => setText(asTyped(due))}
          />
        )}
      </Card>
      {error === undefined && preview?.(amount)}
      <Notice tone="grey" icon="shield-checkmark-outline" body={t('payments.securePage')} />
    </Screen>
  );
}
