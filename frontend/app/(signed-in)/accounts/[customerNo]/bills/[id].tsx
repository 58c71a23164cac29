import type { Account } from '@neeljyot/domain/contracts/accounts';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { ChargesCard, MeterCard } from '@/components/bills/BillCards';
import { BillNotice } from '@/components/bills/BillNotice';
import { BillPayments } from '@/components/bills/BillPayments';
import { BillSummary } from '@/components/bills/BillSummary';
import { WhyBillChanged } from '@/components/consumption/WhyChanged';
import { PayButton } from '@/components/payments/PayButton';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { billQuery } from '@/hooks/bills/bill-queries';
import { useWords } from '@/hooks/use-words';

function BillOf({ account, id }: { account: Account; id: string }) {
  const { t, dates } = useWords();
  const query = useQuery(billQuery(account.customerNo, id));
  const bill = query.data;
  const frame = bill && {
    title: t('common.billFor', { period: dates.months(bill.periodFrom, bill.periodTo) }),
    subtitle: t('bills.number', { billNo: bill.billNo }),
    footer: bill.due > 0 && <PayButton account={account} bill={bill} />,
  };

  return (
    <Screen title={t('bills.one')} isRefreshable {...frame}>
      <Loaded query={query}>
        {(loaded) => (
          <>
            <BillSummary bill={loaded} />
            <BillNotice bill={loaded} />
            <MeterCard bill={loaded} />
            <ChargesCard bill={loaded} />
            <WhyBillChanged customerNo={account.customerNo} billId={id} />
            <BillPayments bill={loaded} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function BillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AccountScreen>{(account) => <BillOf account={account} id={id} />}</AccountScreen>;
}
