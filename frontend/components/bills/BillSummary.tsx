import type { Bill } from '@neeljyot/domain/contracts/bills';
import { formatMoney } from '@neeljyot/domain/money';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Stack, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

import { BillPill } from './BillPill';

export function BillSummary({ bill }: { bill: Bill & { isVoid?: boolean } }) {
  const { t, dates } = useWords();
  const when = { issued: dates.date(bill.issuedOn), due: dates.date(bill.dueDate) };
  return (
    <Card>
      <Stack>
        <Wrap spread>
          <Text colour="secondary">{t('bills.billTotal')}</Text>
          {bill.isVoid ? <Pill tone="grey" label={t('bills.void')} /> : <BillPill bill={bill} />}
        </Wrap>
        <Text variant="amount" colour={bill.isVoid ? 'secondary' : 'text'}>
          {formatMoney(bill.total)}
        </Text>
        <Text variant="small" colour="secondary">
          {t('bills.issuedAndDue', when)}
        </Text>
        {bill.source === 'self' && (
          <Text variant="small" colour="secondary">
            {t('bills.fromOwnReading')}
          </Text>
        )}
      </Stack>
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
