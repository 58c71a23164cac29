import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SavedAt } from '@/components/shell/Loaded';
import { Overlay } from '@/components/shell/Overlay';
import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useEmergencyArea, useEmergencyContacts } from '@/hooks/emergency/use-emergency-area';
import { useWords } from '@/hooks/use-words';
import { chooseArea } from '@/stores/emergency-area';
import { closeEmergencySheet, useOverlays } from '@/stores/overlays';

import { AreaLine, AreaList } from './AreaChoice';
import { CallCard } from './CallCard';
import { GasSmellSteps } from './GasSmellSteps';

/** Built in, so that a phone that has never been online still has someone to call. */
const NATIONAL_NUMBERS = ['112', '101', '108'] as const;

function SheetHeader({ title, onBack }: { title: string; onBack?: () => void }) {
  const { t } = useWords();
  return (
    <Inline style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Stack fills>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Stack>
      <IconButton icon="close" label={t('common.close')} onPress={closeEmergencySheet} />
    </Inline>
  );
}

function SheetContent({ contacts }: { contacts: ReturnType<typeof useEmergencyContacts> }) {
  const { t } = useWords();
  const { areas, area } = useEmergencyArea(contacts.data);
  const [isChoosing, setChoosing] = useState(false);

  if (isChoosing) {
    const choose = (code: string) => {
      chooseArea(code);
      setChoosing(false);
    };
    return (
      <>
        <SheetHeader title={t('emergency.chooseArea')} onBack={() => setChoosing(false)} />
        <ScrollView key="areas" contentContainerStyle={styles.content}>
          <AreaList areas={areas} chosenCode={area?.code} onChoose={choose} />
        </ScrollView>
      </>
    );
  }

  return (
    <>
      <SheetHeader title={t('emergency.title')} />
      <ScrollView key="numbers" contentContainerStyle={styles.content}>
        <GasSmellSteps />
        {areas.length > 0 && <AreaLine area={area} onChange={() => setChoosing(true)} />}
        <Stack gap="sm">
          {area?.contacts.map(({ id, label, phone }) => (
            <CallCard key={id} label={label} phone={phone} />
          ))}
          {NATIONAL_NUMBERS.map((phone) => (
            <CallCard key={phone} label={t(`emergency.national.${phone}`)} phone={phone} />
          ))}
        </Stack>
        {contacts.data && <SavedAt query={contacts} />}
        {contacts.isLoadingError && (
          <Text variant="small" colour="secondary">
            {t('emergency.notSaved')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

export function EmergencySheet() {
  const { t } = useWords();
  const isOpen = useOverlays(({ isEmergencyOpen }) => isEmergencyOpen);
  // Read while the sheet is still shut, so that the numbers are there the moment it opens.
  const contacts = useEmergencyContacts();
  if (!isOpen) return null;
  return (
    <Overlay shape="sheet" label={t('emergency.title')} onClose={closeEmergencySheet}>
      <SheetContent contacts={contacts} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingBottom: space.md },
  content: { padding: space.lg, paddingTop: 0, gap: space.md },
});
