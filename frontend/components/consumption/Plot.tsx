import { roundTicks } from '@neeljyot/domain/consumption/axis';
import { valueIn, type ChartUnit } from '@neeljyot/domain/consumption/figures';
import type { Slot } from '@neeljyot/domain/consumption/ranges';
import { toRupees } from '@neeljyot/domain/money';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { space } from '@/constants/layout';
import { useChartWords } from '@/hooks/consumption/use-chart-words';
import { useRise } from '@/hooks/consumption/use-rise';

import { LARGEST_LABEL_SCALE, MonthLabels, TickLabels } from './AxisLabels';
import { Bars, depthOf, Grid, type Bar } from './Drawing';

const HEIGHTS = { compact: 100, full: 196 };

/** A digit is about this share of its line's height wide. */
const DIGIT_SHAPE = 0.4;

const plotted = (unit: ChartUnit, value: number) => (unit === 'scm' ? value : toRupees(value));

function barOf({ billed }: Slot, unit: ChartUnit): Bar {
  if (!billed) return { value: 0, kind: 'missing' };
  return {
    value: plotted(unit, valueIn(unit, billed)),
    kind: billed.isPartial ? 'partial' : 'whole',
  };
}

/** All that stays as it is when another bar is chosen. */
function useScale({ size, slots, unit, average = null }: Omit<Props, 'chosen'>, width: number) {
  const { shortFigure } = useChartWords();
  const bars = slots.map((slot) => barOf(slot, unit));
  const line = average === null ? null : plotted(unit, average);
  const values = [...bars.map(({ value }) => value), line ?? 0];
  const ticks = roundTicks(values);
  const extent = size === 'full' ? ticks : values;
  const [least, most] = [Math.min(0, ...extent), Math.max(1, ...extent)];
  return {
    bars,
    line,
    canvas: { width, height: HEIGHTS[size], least, most },
    tickLabels: ticks.map((tick) => shortFigure(unit, tick)),
  };
}

function SpokenBars({ slots }: { slots: Slot[] }) {
  const { spokenLabelOf } = useChartWords();
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {slots.map((slot) => (
        <Stack key={slot.periodFrom} fills accessible role="img" aria-label={spokenLabelOf(slot)} />
      ))}
    </View>
  );
}

interface Props {
  size: keyof typeof HEIGHTS;
  slots: Slot[];
  unit: ChartUnit;
  chosen: number;
  average?: number | null;
  /** A control to lay over the bars. */
  children?: ReactNode;
}

export function Plot({ size, slots, unit, chosen, average, children }: Props) {
  const { shortFigure } = useChartWords();
  // The row of months gives both the width to draw in and the size of the reader's text.
  const [{ width, height: lineHeight }, setMonthRow] = useState({ width: 0, height: 0 });
  const rise = useRise(`${unit} ${slots[0]?.periodFrom ?? ''}`);
  const scaleY = rise.interpolate({ inputRange: [0, 1], outputRange: [0.3, 1] });

  const isFull = size === 'full';
  const height = HEIGHTS[size];
  const column = width / slots.length;
  const { bars, line, canvas, tickLabels } = useScale({ size, slots, unit, average }, width);
  const transformOrigin = [0, depthOf(0, canvas), 0];

  const chosenValue = bars[chosen]?.value ?? 0;
  const figure = shortFigure(unit, chosenValue);
  const figureBox = {
    left: chosen * column - space.lg,
    width: column + 2 * space.lg,
    bottom: height - depthOf(Math.max(0, chosenValue), canvas) + 3,
  };
  const figureFits = figure.length * lineHeight * DIGIT_SHAPE <= column + space.lg;

  return (
    <Inline gap="sm" style={styles.plot}>
      {isFull && <TickLabels height={height} labels={tickLabels} />}
      <Stack fills>
        <View aria-hidden style={{ height }}>
          {isFull && <View style={[styles.band, { left: chosen * column, width: column }]} />}
          {isFull && (
            <View>
              <Grid lines={tickLabels.length} height={height} />
            </View>
          )}
          <Animated.View
            style={[StyleSheet.absoluteFill, { transformOrigin, transform: [{ scaleY }] }]}
          >
            {width > 0 && <Bars canvas={canvas} bars={bars} chosen={chosen} average={line} />}
          </Animated.View>
          {width > 0 && figureFits && slots[chosen]?.billed && (
            <Animated.View style={[styles.figureBox, figureBox, { opacity: rise }]}>
              <Text
                variant="smallStrong"
                maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
                style={isFull && styles.figure}
              >
                {figure}
              </Text>
            </Animated.View>
          )}
        </View>
        <View
          aria-hidden
          style={[styles.row, styles.months]}
          onLayout={({ nativeEvent }) => setMonthRow(nativeEvent.layout)}
        >
          {width > 0 && (
            <MonthLabels slots={slots} chosen={chosen} column={column} lineHeight={lineHeight} />
          )}
        </View>
        <SpokenBars slots={slots} />
        {children}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-start' },
  row: { flexDirection: 'row' },
  months: { marginTop: space.xs, minHeight: space.lg },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
    backgroundColor: colours.page,
  },
  figureBox: { position: 'absolute', alignItems: 'center' },
  // It hides whichever line runs behind it.
  figure: { paddingHorizontal: 2, borderRadius: space.xs, backgroundColor: colours.page },
});
