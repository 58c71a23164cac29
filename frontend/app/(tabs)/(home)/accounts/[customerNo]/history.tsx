import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { Bill } from '@neeljyot/domain/contracts/bills';
import type { PaymentSummary } from '@neeljyot/domain/contracts/payments';
import { financialYearOf, formatFinancialYear } from '@neeljyot/domain/financial-year';
import { useQuery } from '@tanstack/react-query';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { BillRow, PaymentRow } from '@/components/history/HistoryRows';
import { StatementButtons } from '@/components/history/StatementButtons';
import { BillTotals, PaymentTotals } from '@/components/history/YearTotals';
import { Loaded } from '@/components/shell/Loaded';
import { ListScreen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Chips, Segmented } from '@/components/ui/Choices';
import { Message } from '@/components/ui/Message';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { billHistoryQuery, paymentHistoryQuery } from '@/hooks/bills/bill-queries';
import { HISTORY_TABS, useHistoryFilter } from '@/hooks/bills/use-history-filter';
import { useWords } from '@/hooks/use-words';
import { dayOfPayment } from '@/lib/history';

function HistoryOf({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const { tab, fy, years, choose } = useHistoryFilter();
  const { customerNo } = account;
  const bills = useQuery({
    ...billHistoryQuery(customerNo),
    select: (all) => all.filter(({ issuedOn }) => financialYearOf(issuedOn) === fy),
  });
  const payments = useQuery({
    ...paymentHistoryQuery(customerNo),
    select: (all) => all.filter((payment) => financialYearOf(dayOfPayment(payment)) === fy),
  });
  const shown = tab === 'bills' ? bills : payments;
  const totals =
    tab === 'bills' ? (
      <BillTotals bills={bills.data ?? []} />
    ) : (
      <PaymentTotals payments={payments.data ?? []} />
    );

  return (
    <ListScreen<Bill | PaymentSummary>
      title={t('accounts.tiles.history')}
      subtitle={placeOf(account)}
      items={shown.data}
      keyOf={({ id }) => id}
      renderItem={(item) =>
        'billNo' in item ? <BillRow bill={item} /> : <PaymentRow payment={item} />
      }
    >
      <Segmented
        label={t('accounts.tiles.history')}
        options={HISTORY_TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => choose({ tab: value })}
      />
      <Chips
        fills
        label={t('history.financialYear')}
        options={years.map((value) => ({
          value,
          label: t('history.year', { years: formatFinancialYear(value) }),
        }))}
        value={fy}
        onChange={(value) => choose({ fy: value })}
      />
      <Loaded<unknown[]> query={shown}>
        {({ length }) => (
          <>
            <Card>
              {length > 0 && totals}
              <StatementButtons customerNo={customerNo} fy={fy} />
            </Card>
            {length === 0 && (
              <Message
                icon={tab === 'bills' ? 'document-text-outline' : 'wallet-outline'}
                title={t(`history.none.${tab}`)}
                body={t('history.noneBody')}
              />
            )}
          </>
        )}
      </Loaded>
    </ListScreen>
  );
}

export default function HistoryScreen() {
  return <AccountScreen>{(account) => <HistoryOf account={account} />}</AccountScreen>;
}
