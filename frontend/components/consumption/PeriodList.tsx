import { totalUsage } from '@neeljyot/domain/consumption/periods';
import { billedIn, type Slot } from '@neeljyot/domain/consumption/ranges';
import { formatMoney } from '@neeljyot/domain/money';

import { Card, RowsCard } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Row';
import { useChartWords } from '@/hooks/consumption/use-chart-words';

/** The chart in words: the range's totals, then each period in both units, newest first. */
export function PeriodList({ rangeName, slots }: { rangeName: string; slots: Slot[] }) {
  const { t, figure, nameOf, absenceOf } = useChartWords();
  const total = totalUsage(billedIn(slots));

  return (
    <>
      <Card caption={rangeName}>
        <Facts
          facts={[
            { label: t('consumption.totalUsed'), value: figure('scm', total.scm) },
            { label: t('consumption.totalCharged'), value: formatMoney(total.amount) },
          ]}
        />
      </Card>
      <RowsCard caption={t('consumption.everyPeriod')}>
        {[...slots].reverse().map((slot) => {
          const { billed, periodFrom } = slot;
          if (!billed) return <Row key={periodFrom} label={nameOf(slot)} hint={absenceOf(slot)} />;
          const gas = figure('scm', billed.scm);
          return (
            <Row
              key={periodFrom}
              label={nameOf(slot)}
              hint={billed.isPartial ? `${gas} · ${t('consumption.partial')}` : gas}
              value={formatMoney(billed.amount)}
            />
          );
        })}
      </RowsCard>
    </>
  );
}
