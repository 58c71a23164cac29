import { wordLine } from '@neeljyot/domain/bill-lines';
import type { Bill } from '@neeljyot/domain/contracts/bills';
import { formatMoney } from '@neeljyot/domain/money';
import { formatNumber } from '@neeljyot/domain/numbers';

import { Card, RowsCard } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Row';
import { useWords } from '@/hooks/use-words';

type Metered = Pick<Bill, 'periodFrom' | 'periodTo' | 'openReading' | 'closeReading' | 'scm'>;

export function MeterCard({ bill }: { bill: Metered }) {
  const { t, dates } = useWords();
  const period = dates.daysWithYear(bill.periodFrom, bill.periodTo);
  const used = t('common.scm', { amount: formatNumber(bill.scm) });
  return (
    <Card caption={t('bills.meter', { period })}>
      <Facts
        facts={[
          { label: t('bills.opening'), value: String(bill.openReading) },
          { label: t('bills.closing'), value: String(bill.closeReading) },
          { label: t('bills.used'), value: used, isKey: true },
        ]}
      />
    </Card>
  );
}

export function ChargesCard({ bill }: { bill: Pick<Bill, 'lines' | 'scm' | 'total'> }) {
  const { t, language } = useWords();
  return (
    <RowsCard caption={t('bills.charges')}>
      {bill.lines.map((line, index) => (
        <Row key={index} {...wordLine(line, bill.scm, language)} value={formatMoney(line.amount)} />
      ))}
      <Row isStrong label={t('bills.total')} value={formatMoney(bill.total)} />
    </RowsCard>
  );
}
