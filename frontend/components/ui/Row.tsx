import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colours';
import { space, TARGET } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

import { Icon, LeadingBadge } from './Icon';
import { Inline, Label, Wrap } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Pair {
  label: string;
  /** A second, smaller line under the label. */
  hint?: string;
  /** Text is set in bold; anything else, such as a pill, is shown as it is. */
  value?: ReactNode;
  isStrong?: boolean;
}

/** The value moves under its label when the two do not fit side by side. */
export function LabelAndValue({ label, hint, value, isStrong }: Pair) {
  return (
    <Wrap spread style={styles.pair}>
      <Label>
        <Text variant={isStrong ? 'strong' : 'body'}>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" colour="secondary">
            {hint}
          </Text>
        )}
      </Label>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
    </Wrap>
  );
}

/** A row of a `RowsCard`. */
export function Row(pair: Pair) {
  return (
    <Inline accessible style={styles.row}>
      <LabelAndValue {...pair} />
    </Inline>
  );
}

interface LinkRowProps extends Pair {
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  /** What a tap does, where it is not "opens". */
  actionIcon?: IconName;
  spokenLabel?: string;
}

/** A row that can be tapped. */
export function LinkRow({ onPress, icon, tone, actionIcon, spokenLabel, ...pair }: LinkRowProps) {
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.row}>
      {icon && <LeadingBadge name={icon} tone={tone} size={40} />}
      <LabelAndValue isStrong={icon !== undefined} {...pair} />
      <Icon
        name={actionIcon ?? 'chevron-forward'}
        size={20}
        colour={actionIcon ? 'brandText' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pair: { flex: 1, rowGap: space.xs },
});
