import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notches } from '@/components/ui/Notches';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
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

function BackButton({ onBack }: Pick<HeaderProps, 'onBack'>) {
  const { t } = useWords();
  useSystemBack(onBack);
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? goBack} />;
}

export function Header({ title, subtitle, isTabRoot, onBack, step, action }: HeaderProps) {
  const { t } = useWords();
  const secondLine = step ? t('common.step', { number: step.number, total: step.of }) : subtitle;

  return (
    <Stack gap="md" style={styles.header}>
      <Inline>
        {!isTabRoot && <BackButton onBack={onBack} />}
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
            <Text variant="small" colour="secondary" maxFontSizeMultiplier={1.4}>
              {secondLine}
            </Text>
          )}
        </Stack>
        {action}
      </Inline>
      {step && <Notches filled={step.number} of={step.of} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
});
