import type { Slot } from '@neeljyot/domain/consumption/ranges';
import type { IsoDate } from '@neeljyot/domain/dates';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

import { PADDING } from './Drawing';

/** Past this the labels would leave no room for bars. The list has every figure at full size. */
export const LARGEST_LABEL_SCALE = 1.5;

/** A month's short name is at most this many times as wide as its line is high. */
const MONTH_SHAPE = 1.9;

/** Each label is centred on its grid line, and the widest sets the width of the column. */
export function TickLabels({ labels, height }: { labels: string[]; height: number }) {
  const step = (height - PADDING.top - PADDING.bottom) / (labels.length - 1);
  const overhang = { marginTop: PADDING.top - step / 2, marginBottom: -step / 2 };
  return (
    <View aria-hidden style={[styles.ticks, overhang]}>
      {labels.map((label, index) => (
        <View key={index} style={[styles.tick, { height: step }]}>
          <Text variant="small" colour="secondary" maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MonthProps {
  day: IsoDate;
  room: number;
  isChosen: boolean;
}

function Month({ day, room, isChosen }: MonthProps) {
  const { dates } = useWords();
  return (
    <View style={{ width: room }}>
      <Text
        centred
        variant={isChosen ? 'smallStrong' : 'small'}
        colour={isChosen ? 'text' : 'secondary'}
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
      >
        {dates.month(day)}
      </Text>
    </View>
  );
}

interface MonthLabelsProps {
  slots: Slot[];
  chosen: number;
  column: number;
  lineHeight: number;
}

/** The month in which each period ends; every second or third one, where they would collide. */
export function MonthLabels({ slots, chosen, column, lineHeight }: MonthLabelsProps) {
  const stride = Math.max(1, Math.ceil((lineHeight * MONTH_SHAPE) / column));
  const lastNamed = slots.length - 1 - Math.floor((stride - 1) / 2);
  const room = stride * column + lineHeight / 2;

  return slots.map(({ periodTo }, index) => (
    <View key={periodTo} style={styles.month}>
      {(lastNamed - index) % stride === 0 && (
        <Month day={periodTo} room={room} isChosen={index === chosen} />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  ticks: { flexDirection: 'column-reverse', pointerEvents: 'none' },
  tick: { alignItems: 'flex-end', justifyContent: 'center' },
  month: { flex: 1, alignItems: 'center' },
});
