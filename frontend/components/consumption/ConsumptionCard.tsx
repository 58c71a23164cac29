import { compare } from '@neeljyot/domain/consumption/figures';
import { billedIn, earlierPeriods, slotsIn } from '@neeljyot/domain/consumption/ranges';
import type { Account } from '@neeljyot/domain/contracts/accounts';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Label, Wrap } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { useChartWords } from '@/hooks/consumption/use-chart-words';
import { useConsumption } from '@/hooks/consumption/use-consumption';
import { useLargeText } from '@/hooks/use-line-width';
import { useToday } from '@/hooks/use-today';

import { Plot } from './Plot';
import { UnitToggle, useChartUnit } from './UnitToggle';

const MOST_BARS = 6;

/** The Dashboard's small chart, which opens the full one. */
export function ConsumptionCard({ account: { customerNo, cycleMonths } }: { account: Account }) {
  const { t, changeOnLastBill } = useChartWords();
  // This card stays mounted behind the full chart, and must not hold up the toggle there.
  const unit = useDeferredValue(useChartUnit());
  const today = useToday();
  const toggleWidth = useLargeText() ? '100%' : 128;
  const { data: history, isPending } = useConsumption(customerNo);
  if (isPending) return <Skeleton cards={1} />;

  const open = () => router.navigate(`/accounts/${customerNo}/consumption`);
  const slots = slotsIn('recent', history ?? [], { cycleMonths, today }).slice(-MOST_BARS);
  const latest = billedIn(slots).at(-1);
  if (!history || !latest) {
    const hint = history?.length === 0 ? t('consumption.emptyBody') : t('consumption.open');
    return (
      <RowsCard>
        <LinkRow
          icon="bar-chart-outline"
          label={t('consumption.title')}
          hint={hint}
          onPress={open}
        />
      </RowsCard>
    );
  }

  const { previous } = earlierPeriods(latest, history);
  return (
    <Card style={styles.card}>
      <Wrap spread>
        <Label>
          <Text role="heading" aria-level={2} variant="subheading">
            {t('consumption.title')}
          </Text>
          <Text variant="small" colour="secondary">
            {previous
              ? changeOnLastBill(compare(unit, previous, latest))
              : t('consumption.nothingEarlier')}
          </Text>
        </Label>
        <View style={{ minWidth: toggleWidth }}>
          <UnitToggle />
        </View>
      </Wrap>
      <Touchable aria-label={t('consumption.open')} onPress={open}>
        <Plot
          size="compact"
          slots={slots}
          unit={unit}
          chosen={slots.findIndex(({ billed }) => billed === latest)}
        />
        <Inline gap="xs" style={styles.more}>
          <Text variant="smallStrong" colour="brandText">
            {t('consumption.open')}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Inline>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.md },
  more: { justifyContent: 'center', marginTop: space.sm },
});
