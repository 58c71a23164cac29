import { openURL } from 'expo-linking';
import { ScrollView, StyleSheet } from 'react-native';

import { Overlay } from '@/components/shell/Overlay';
import { IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';
import { closeEmergencySheet, useOverlays } from '@/stores/overlays';

const NATIONAL_NUMBERS = ['112', '101', '108'] as const;

export function EmergencySheet() {
  const { t } = useWords();
  const isOpen = useOverlays(({ isEmergencyOpen }) => isEmergencyOpen);
  return (
    <Overlay
      shape="sheet"
      label={t('emergency.title')}
      isOpen={isOpen}
      onClose={closeEmergencySheet}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Wrap spread>
          <Text role="heading" variant="heading">
            {t('emergency.title')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={closeEmergencySheet} />
        </Wrap>
        <RowsCard>
          {NATIONAL_NUMBERS.map((phone) => (
            <LinkRow
              key={phone}
              label={t(`emergency.national.${phone}`)}
              value={phone}
              actionIcon="call"
              onPress={() => void openURL(`tel:${phone}`)}
            />
          ))}
        </RowsCard>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.md } });
