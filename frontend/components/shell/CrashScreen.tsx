import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { space } from '@/constants/layout';
import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';

/** Takes the place of a screen that threw. It leans on no navigator, since that may be what broke. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useWords();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <ScrollView role="main" contentContainerStyle={styles.centre}>
      <Message
        icon="construct-outline"
        tone="orange"
        title={t('common.crashed')}
        body={t('common.crashedBody')}
      >
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </Message>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
