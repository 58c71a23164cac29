import type { Slot } from '@neeljyot/domain/consumption/ranges';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useChartWords } from '@/hooks/consumption/use-chart-words';

export interface Choosing {
  slot: Slot;
  chosen: number;
  count: number;
  /** An index outside the chart is ignored. */
  onChoose: (index: number) => void;
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Twelve bars cannot each be a thumb wide, so the whole plot is one control. A tap picks the
 * nearest bar, and a screen reader's swipes step through them.
 */
export function BarPicker({ slot, chosen, count, onChoose }: Choosing) {
  const { t, spokenLabelOf } = useChartWords();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('consumption.period')}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={chosen + 1}
      aria-valuetext={spokenLabelOf(slot)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChoose(chosen + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onChoose(Math.floor((nativeEvent.locationX / width) * count))
      }
      style={[StyleSheet.absoluteFill, styles.picker]}
    />
  );
}

export function PeriodStepper({ slot, chosen, count, onChoose }: Choosing) {
  const { t, nameOf } = useChartWords();
  return (
    <Inline gap="sm">
      <IconButton
        icon="chevron-back"
        label={t('consumption.earlier')}
        isDisabled={chosen === 0}
        onPress={() => onChoose(chosen - 1)}
      />
      <Stack fills>
        <Text role="heading" aria-level={2} aria-live="polite" variant="strong" centred>
          {nameOf(slot)}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t('consumption.later')}
        isDisabled={chosen === count - 1}
        onPress={() => onChoose(chosen + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ picker: { cursor: 'pointer' } });
