import type { Slot } from '@neeljyot/domain/consumption/ranges';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Inline, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

import { AVERAGE_LINE, BAR_OUTLINE, BAR_PAINTS, MISSING_MARK } from './looks';

function Entry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Inline gap="sm" style={styles.entry}>
      <View aria-hidden>
        <Svg width={16} height={16}>
          {children}
        </Svg>
      </View>
      <Text variant="small" colour="secondary">
        {label}
      </Text>
    </Inline>
  );
}

/** Explains only the marks that are on the chart. */
export function Legend({ slots, average }: { slots: Slot[]; average: string | null }) {
  const { t } = useWords();
  return (
    <Wrap gap="xs">
      {average !== null && (
        <Entry label={t('consumption.yourAverage', { average })}>
          <Line x1={1} x2={16} y1={8} y2={8} {...AVERAGE_LINE} />
        </Entry>
      )}
      {slots.some(({ billed }) => billed?.isPartial) && (
        <Entry label={t('consumption.partial')}>
          <Path d="M2 2h12v12H2z" {...BAR_OUTLINE} {...BAR_PAINTS.partial} />
        </Entry>
      )}
      {slots.some(({ billed }) => !billed) && (
        <Entry label={t('consumption.noBill')}>
          <Circle cx={8} cy={8} {...MISSING_MARK} />
        </Entry>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  entry: { maxWidth: '100%', paddingRight: space.md },
});
