import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useWords } from '@/hooks/use-words';
import { useIsOffline } from '@/stores/connection';

export function OfflineBanner() {
  const { t } = useWords();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('common.offline') : undefined);
  if (!isOffline) return null;
  return (
    <Inline accessible role="alert" aria-live="polite" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={20} colour="onBrand" />
      <Text variant="smallStrong" colour="onBrand" maxFontSizeMultiplier={1.4}>
        {t('common.offline')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    marginBottom: space.xs,
    backgroundColor: colours.text,
  },
});
