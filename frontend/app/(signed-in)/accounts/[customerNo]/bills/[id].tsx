import type { Account } from '@neeljyot/domain/contracts/accounts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { ChargesCard, MeterCard } from '@/components/bills/BillCards';
import { BillNotice } from '@/components/bills/BillNotice';
import { BillPayments } from '@/components/bills/BillPayments';
import { BillSummary } from '@/components/bills/BillSummary';
import { WhyBillChanged } from '@/components/consumption/WhyChanged';
import { PayButton } from '@/components/payments/PayButton';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { useBill } from '@/hooks/bills/use-bill';
import { useShareDocument } from '@/hooks/bills/use-document';
import { useWords } from '@/hooks/use-words';
import { billPdf } from '@/lib/documents';

function BillOf({ account, id }: { account: Account; id: string }) {
  const { t, dates } = useWords();
  const query = useBill(account.customerNo, id);
  const share = useShareDocument();
  const bill = query.data;
  // Pay must never meet one account's bill with another's dues, whatever a link says.
  if (bill && bill.customerNo !== account.customerNo)
    return <Redirect href={`/accounts/${bill.customerNo}/bills/${id}`} />;

  const frame = bill && {
    title: t('common.billFor', { period: dates.months(bill.periodFrom, bill.periodTo) }),
    subtitle: t('bills.number', { billNo: bill.billNo }),
    action: (
      <IconButton
        icon="share-social-outline"
        label={t('bills.share')}
        isBusy={share.isPending}
        onPress={() => share.mutate(billPdf(bill.customerNo, id))}
      />
    ),
    footer: (
      <ButtonRow>
        <Button
          kind="tonal"
          icon="download-outline"
          label={t('bills.download')}
          onPress={() => router.navigate(`/accounts/${bill.customerNo}/bills/${id}/pdf`)}
        />
        {bill.due > 0 && <PayButton account={account} bill={bill} />}
      </ButtonRow>
    ),
  };

  return (
    <Screen title={t('bills.one')} isRefreshable {...frame}>
      <Loaded query={query}>
        {() =>
          bill && (
            <>
              <BillSummary bill={bill} />
              {'payments' in bill && <BillNotice bill={bill} />}
              <MeterCard bill={bill} />
              <ChargesCard bill={bill} />
              <WhyBillChanged customerNo={account.customerNo} billId={id} />
              {'payments' in bill && <BillPayments bill={bill} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function BillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AccountScreen>{(account) => <BillOf account={account} id={id} />}</AccountScreen>;
}
