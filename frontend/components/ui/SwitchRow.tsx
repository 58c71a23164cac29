import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

import { Icon, LeadingBadge } from './Icon';
import { Inline } from './Layout';
import { LabelAndValue } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  hint: string;
  value: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: the system's own is too small a target for an unsteady thumb. */
export function SwitchRow({ icon, label, hint, value, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Inline>
        <LeadingBadge name={icon} size={40} />
        <LabelAndValue isStrong label={label} />
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} />}</View>
        </View>
      </Inline>
      <Text variant="small" colour="secondary">
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colours.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.brand },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
});
