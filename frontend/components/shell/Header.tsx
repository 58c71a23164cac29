import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import { goBack, useSystemBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a larger title and no way back. */
  isTabRoot?: boolean;
  /** Replaces leaving the screen, to go to an earlier step. */
  onBack?: () => void;
  step?: { number: number; of: number };
  /** An `IconButton` at the right. */
  action?: ReactNode;
}

export function Header({ title, subtitle, isTabRoot, onBack, step, action }: HeaderProps) {
  const { t } = useWords();
  useSystemBack(onBack);
  const secondLine = step ? t('common.step', { number: step.number, total: step.of }) : subtitle;

  return (
    <Stack gap="md" style={styles.header}>
      <Inline>
        {!isTabRoot && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? goBack} />
        )}
        {/* It does not scroll, so at the largest text sizes it must leave room for what does. */}
        <Stack fills>
          <Text
            role="heading"
            variant={isTabRoot ? 'title' : 'heading'}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {secondLine !== undefined && (
            <Text variant="small" colour="secondary" maxFontSizeMultiplier={1.6}>
              {secondLine}
            </Text>
          )}
        </Stack>
        {action}
      </Inline>
      {step && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * step.number) / step.of}%` }]} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colours.border },
  progress: { height: 6, borderRadius: radius.round, backgroundColor: colours.brand },
});
