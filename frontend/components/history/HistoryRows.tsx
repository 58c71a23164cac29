import { billStatus } from '@neeljyot/domain/bills';
import type { BillAtAGlance } from '@neeljyot/domain/contracts/accounts';
import type { PaymentSummary } from '@neeljyot/domain/contracts/payments';
import { formatMoney, type Paise } from '@neeljyot/domain/money';
import { formatNumber } from '@neeljyot/domain/numbers';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BillPill } from '@/components/bills/BillPill';
import { cardSurface } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Label, Stack, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { PAYMENT_LOOKS, type IconName } from '@/constants/looks';
import { useWords } from '@/hooks/use-words';
import { dayOfPayment } from '@/lib/history';
import { OUTCOMES } from '@/lib/payment-outcome';

interface EntryProps {
  icon: IconName;
  title: string;
  amount: Paise;
  detail: string;
  pill: ReactNode;
  href: Href;
}

function Entry({ icon, title, amount, detail, pill, href }: EntryProps) {
  return (
    <Touchable onPress={() => router.navigate(href)} style={[cardSurface, styles.entry]}>
      <LeadingBadge name={icon} size={40} />
      <Stack fills gap="xs">
        <Wrap spread style={styles.line}>
          <Label>
            <Text variant="strong">{title}</Text>
          </Label>
          <Text variant="strong">{formatMoney(amount)}</Text>
        </Wrap>
        <Wrap spread style={styles.line}>
          <Label>
            <Text variant="small" colour="secondary">
              {detail}
            </Text>
          </Label>
          {pill}
        </Wrap>
      </Stack>
    </Touchable>
  );
}

export function BillRow({ bill }: { bill: BillAtAGlance & { customerNo: string } }) {
  const { t, dates } = useWords();
  const { periodFrom, periodTo, total, due } = bill;
  const status = billStatus({ total, paid: total - due });
  const detail = {
    unpaid: t('bills.dueBy', { date: dates.date(bill.dueDate) }),
    part: t('history.stillDue', { amount: formatMoney(due) }),
    paid: t('common.scm', { amount: formatNumber(bill.scm) }),
  }[status];
  return (
    <Entry
      icon="document-text-outline"
      title={dates.monthsWithYear(periodFrom, periodTo)}
      amount={total}
      detail={detail}
      pill={<BillPill bill={{ ...bill, status }} />}
      href={`/accounts/${bill.customerNo}/bills/${bill.id}`}
    />
  );
}

export function PaymentRow({ payment }: { payment: PaymentSummary }) {
  const { t, dates } = useWords();
  const { status, refund, feeFor, channel } = payment;
  const pill = refund ? (
    <Pill tone={OUTCOMES[`refund_${refund}`].tone} label={t(`history.refund.${refund}`)} />
  ) : (
    <Pill tone={PAYMENT_LOOKS[status].tone} label={t(`history.status.${status}`)} />
  );
  return (
    <Entry
      icon={refund ? 'arrow-undo-outline' : feeFor ? 'construct-outline' : 'wallet-outline'}
      title={dates.date(dayOfPayment(payment))}
      amount={payment.amount}
      detail={
        feeFor
          ? t('history.fee', { service: t(`common.requestType.${feeFor}`) })
          : t(`bills.channel.${channel}`)
      }
      pill={pill}
      href={`/payments/${payment.id}`}
    />
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  line: { rowGap: 0 },
});
