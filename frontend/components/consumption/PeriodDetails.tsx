import { daysIn } from '@neeljyot/domain/billing-period';
import { compare, perDay, valueIn } from '@neeljyot/domain/consumption/figures';
import { earlierPeriods, type Slot } from '@neeljyot/domain/consumption/ranges';
import type { BilledPeriod, ChartedBill } from '@neeljyot/domain/contracts/consumption';
import { formatMoney } from '@neeljyot/domain/money';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { LinkRow, Row } from '@/components/ui/Row';
import { useChartWords } from '@/hooks/consumption/use-chart-words';

import { useChartUnit } from './UnitToggle';

interface Props {
  customerNo: string;
  slot: Slot;
  history: BilledPeriod[];
}

/** Everything about the chosen bar, and the way to its bills. */
export function PeriodDetails({ customerNo, slot: { billed, includedIn }, history }: Props) {
  const { t, dates, figure, roughFigure, nameOf, changeOf } = useChartWords();
  const unit = useDeferredValue(useChartUnit());
  const open = ({ id }: ChartedBill) => router.navigate(`/accounts/${customerNo}/bills/${id}`);

  if (includedIn) {
    return (
      <Notice tone="blue" body={t('consumption.includedIn', { period: nameOf(includedIn) })}>
        <Button label={t('consumption.openBill')} onPress={() => open(includedIn)} />
      </Notice>
    );
  }
  if (!billed) return <Notice tone="grey" body={t('consumption.noBillBody')} />;

  const { previous, lastYear } = earlierPeriods(billed, history);
  const against = (label: string, earlier: BilledPeriod) => (
    <Row
      label={label}
      hint={t('consumption.sinceThen', { change: changeOf(compare(unit, earlier, billed)) })}
      value={figure(unit, valueIn(unit, earlier))}
    />
  );
  const hasOneBill = billed.bills.length === 1;

  return (
    <RowsCard caption={dates.daysWithYear(billed.billedFrom, billed.billedTo)}>
      {billed.isPartial && (
        <Row
          label={t('consumption.partial')}
          value={t('consumption.daysOf', { days: billed.days, whole: daysIn(billed) })}
        />
      )}
      <Row label={t('consumption.used')} value={figure('scm', billed.scm)} />
      <Row label={t('consumption.charged')} value={formatMoney(billed.amount)} />
      <Row
        label={t('consumption.perDay')}
        hint={t('consumption.overDays', { count: billed.days })}
        value={roughFigure(unit, perDay(unit, billed))}
      />
      {previous &&
        against(
          t('consumption.previous', {
            period: dates.months(previous.periodFrom, previous.periodTo),
          }),
          previous,
        )}
      {lastYear && against(t('consumption.lastYear'), lastYear)}
      {billed.bills.map((bill) => (
        <LinkRow
          key={bill.id}
          icon="document-text-outline"
          label={
            hasOneBill
              ? t('consumption.openBill')
              : t('common.billFor', { period: dates.days(bill.periodFrom, bill.periodTo) })
          }
          hint={hasOneBill ? undefined : `${figure('scm', bill.scm)} · ${formatMoney(bill.amount)}`}
          onPress={() => open(bill)}
        />
      ))}
    </RowsCard>
  );
}
