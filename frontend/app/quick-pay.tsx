import { inFives } from '@neeljyot/domain/contact';
import { byCustomerNo } from '@neeljyot/domain/contracts/fields';
import { formatMoney } from '@neeljyot/domain/money';
import { useLocalSearchParams } from 'expo-router';

import { CustomerNoField } from '@/components/accounts/CustomerNoField';
import { AmountScreen } from '@/components/payments/AmountScreen';
import { NothingToPay } from '@/components/payments/NothingToPay';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card, RowsCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useQuickPay, type QuickDues } from '@/hooks/payments/use-quick-pay';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';

function WhoseBill({ dues }: { dues: QuickDues }) {
  const { t } = useWords();
  return (
    <RowsCard>
      <Row label={t('common.name')} value={dues.maskedName} />
      <Row label={t('common.customerNo')} value={inFives(dues.customerNo)} />
      {dues.amountDue > 0 && (
        <Row label={t('common.amountDue')} value={formatMoney(dues.amountDue)} />
      )}
    </RowsCard>
  );
}

export default function QuickPayScreen() {
  const { t } = useWords();
  const { customerNo = '' } = useLocalSearchParams<{ customerNo?: string }>();
  const { dues, lookUp, learnFrom, startAgain } = useQuickPay();
  const { control, submit, refuseAt } = useCheckedForm(byCustomerNo, { customerNo });
  const title = t('welcome.quickPay.label');

  if (!dues) {
    const find = () =>
      submit((params) => lookUp.mutate(params, { onError: refuseAt('customerNo') }));
    return (
      <Screen
        title={title}
        step={{ number: 1, of: 2 }}
        footer={
          <SendButton label={t('payments.quick.find')} isBusy={lookUp.isPending} onPress={find} />
        }
      >
        <Card>
          <CustomerNoField control={control} name="customerNo" onSubmitEditing={find} />
        </Card>
        <Notice
          tone="blue"
          icon="flash-outline"
          title={t('payments.quick.anyBill')}
          body={t('payments.quick.anyBillBody')}
        />
      </Screen>
    );
  }

  const header = { title, step: { number: 2, of: 2 }, onBack: startAgain };
  if (dues.paymentPending || dues.amountDue <= 0) {
    return (
      <Screen {...header}>
        <WhoseBill dues={dues} />
        <NothingToPay isPending={dues.paymentPending} />
      </Screen>
    );
  }
  return (
    <AmountScreen
      {...header}
      customerNo={dues.customerNo}
      billId={dues.billId ?? undefined}
      due={dues.amountDue}
      suggested={dues.amountDue}
      onRefused={learnFrom}
      above={<WhoseBill dues={dues} />}
    />
  );
}
