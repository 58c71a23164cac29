import type { Bill } from '@neeljyot/domain/contracts/bills';
import { formatMoney } from '@neeljyot/domain/money';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { FigureHeadline } from '@/components/ui/Figure';
import { Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

import { BillPill } from './BillPill';

export function BillSummary({ bill }: { bill: Bill & { isVoid?: boolean } }) {
  const { t, dates } = useWords();
  return (
    <Card>
      <FigureHeadline
        label={t('bills.billTotal')}
        pill={bill.isVoid ? <Pill tone="grey" label={t('bills.void')} /> : <BillPill bill={bill} />}
        figure={formatMoney(bill.total)}
        colour={bill.isVoid ? 'secondary' : undefined}
      >
        <Wrap spread style={{ rowGap: 0 }}>
          <Text variant="small" colour="secondary">
            {t('bills.issued', { date: dates.date(bill.issuedOn) })}
          </Text>
          <Text variant={bill.due > 0 ? 'smallStrong' : 'small'} colour="secondary">
            {t('bills.dueBy', { date: dates.date(bill.dueDate) })}
          </Text>
        </Wrap>
        {bill.source === 'self' && (
          <Text variant="small" colour="secondary">
            {t('bills.fromOwnReading')}
          </Text>
        )}
      </FigureHeadline>
      {bill.status === 'part' && (
        <Facts
          facts={[
            { label: t('bills.paidSoFar'), value: formatMoney(bill.paid) },
            { label: t('bills.stillDue'), value: formatMoney(bill.due), isKey: true },
          ]}
        />
      )}
    </Card>
  );
}
