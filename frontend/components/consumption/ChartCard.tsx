import { averageOf, compare, valueIn, type ChartUnit } from '@neeljyot/domain/consumption/figures';
import { billedIn, type Slot } from '@neeljyot/domain/consumption/ranges';
import type { BilledPeriod } from '@neeljyot/domain/contracts/consumption';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { useChartWords } from '@/hooks/consumption/use-chart-words';

import { Legend } from './Legend';
import { DIRECTION_LOOKS } from './looks';
import { BarPicker, PeriodStepper, type Choosing } from './PeriodControls';
import { Plot } from './Plot';
import { useChartUnit } from './UnitToggle';

function useHeadlines(slots: Slot[], unit: ChartUnit) {
  const { figure } = useChartWords();
  return slots.map(({ billed }) => (billed ? figure(unit, valueIn(unit, billed)) : '–'));
}

interface Props extends Omit<Choosing, 'count'> {
  slots: Slot[];
  previous: BilledPeriod | undefined;
}

export function ChartCard({ slots, slot, chosen, previous, onChoose }: Props) {
  const { t, roughFigure, changeOnLastBill, absenceOf } = useChartWords();
  const unit = useChartUnit();
  // The toggle and the headline answer at once, and the bars rise just after.
  const plotUnit = useDeferredValue(unit);
  const { billed } = slot;
  const choosing = { slot, chosen, count: slots.length, onChoose };
  const average = averageOf(plotUnit, billedIn(slots));
  const headlines = useHeadlines(slots, unit);
  const change = billed && previous && compare(unit, previous, billed);

  return (
    <Card>
      <Stack>
        <PeriodStepper {...choosing} />
        {/* There is always a figure and a pill, so the bars stay put under the finger. */}
        <Stack gap="xs" accessible aria-live="polite" style={styles.headline}>
          <Figure among={headlines} centred>
            {headlines[chosen] ?? ''}
          </Figure>
          {change ? (
            <Pill {...DIRECTION_LOOKS[change.direction]} label={changeOnLastBill(change)} />
          ) : (
            <Pill tone="grey" label={billed ? t('consumption.nothingEarlier') : absenceOf(slot)} />
          )}
        </Stack>
      </Stack>
      <Plot size="full" slots={slots} unit={plotUnit} chosen={chosen} average={average}>
        <BarPicker {...choosing} />
      </Plot>
      <Legend slots={slots} average={average === null ? null : roughFigure(plotUnit, average)} />
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center' } });
