import { ScrollView, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';
import { useOverlays } from '@/stores/overlays';

import { Overlay } from './Overlay';

/** Shows the question that `confirm` asks. */
export function Dialog() {
  const { t } = useWords();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;

  const { title, body, confirmLabel, dismissLabel, isDestructive, answer } = question;
  return (
    <Overlay shape="dialog" label={title} onClose={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        <Text>{body}</Text>
        <ButtonRow>
          <Button
            kind="tonal"
            label={dismissLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            kind={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { padding: 20, gap: space.md } });
