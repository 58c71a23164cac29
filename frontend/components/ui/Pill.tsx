import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colours';
import { space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { fill, border } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
    borderWidth: 1,
  },
});
