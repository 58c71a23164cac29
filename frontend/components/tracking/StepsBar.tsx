import type { Course } from '@neeljyot/domain/tracking';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';

/** A timeline at a glance. The status beside it says the same in words. */
export function StepsBar({ course: { steps }, status }: { course: Course; status: string }) {
  return (
    <Inline aria-hidden gap="xs">
      {steps.map((step, index) => (
        <View key={step} style={[styles.step, index <= steps.indexOf(status) && styles.reached]} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colours.border },
  reached: { backgroundColor: colours.brand },
});
