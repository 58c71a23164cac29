import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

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
    <SafeAreaView style={styles.fill}>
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
