import { StyleSheet } from 'react-native';

import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

const STEPS = ['valve', 'sparks', 'leave'] as const;

export function GasSmellSteps() {
  const { t } = useWords();
  return (
    <Stack gap="xs" style={styles.box}>
      <Text role="heading" aria-level={2} variant="subheading" tone="red">
        {t('emergency.smell.title')}
      </Text>
      {STEPS.map((step, index) => (
        <Inline key={step} accessible gap="sm" style={styles.step}>
          <Text variant="strong" tone="red" style={styles.number}>
            {index + 1}.
          </Text>
          <Text tone="red">{t(`emergency.smell.${step}`)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: tones.red.border,
    backgroundColor: tones.red.fill,
  },
  step: { alignItems: 'baseline' },
  number: { flexShrink: 0 },
});
