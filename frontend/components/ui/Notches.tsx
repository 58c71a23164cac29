import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';

import { Inline } from './Layout';

/** So many out of so many, at a glance. Words beside it say the same. */
export function Notches({ filled, of }: { filled: number; of: number }) {
  return (
    <Inline aria-hidden gap="xs">
      {Array.from({ length: of }, (_, index) => (
        <View key={index} style={[styles.notch, index < filled && styles.filled]} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notch: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colours.border },
  filled: { backgroundColor: colours.brand },
});
