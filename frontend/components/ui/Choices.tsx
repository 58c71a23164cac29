import { StyleSheet } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';

import { Icon } from './Icon';
import { Wrap } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Two or three views of one thing. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const evenShare = { minWidth: `${Math.floor(100 / options.length)}%` } as const;
  return (
    <Wrap role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            aria-label={option.spokenLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, evenShare, isChosen && styles.chosenSegment]}
          >
            <Text variant="strong" colour={isChosen ? 'brandText' : 'secondary'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

/** One of a few filters or shortcuts. With `fills`, they share the whole line. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fills,
}: Props<Value> & { fills?: boolean }) {
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spokenLabel}
            onPress={() => onChange(option.value)}
            style={[styles.chip, fills && styles.fillingChip, isChosen && styles.chosenChip]}
          >
            {isChosen && <Icon name="checkmark" size={16} />}
            <Text variant="smallStrong" colour={isChosen ? 'brandText' : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  track: { rowGap: 0, columnGap: 0, borderRadius: radius.card, backgroundColor: colours.tonal },
  // The border is the track showing through, so the whole height is the target.
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colours.tonal,
  },
  chosenSegment: { backgroundColor: colours.card },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colours.rail,
    backgroundColor: colours.card,
  },
  fillingChip: { flexGrow: 1, paddingHorizontal: space.sm },
  chosenChip: { borderColor: colours.brand, backgroundColor: colours.brandTint },
});
