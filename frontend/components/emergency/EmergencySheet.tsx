import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SavedAt } from '@/components/shell/Loaded';
import { Overlay } from '@/components/shell/Overlay';
import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useEmergencyArea, useEmergencyContacts } from '@/hooks/emergency/use-emergency-area';
import { useLargeText } from '@/hooks/use-line-width';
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
  const isLargeText = useLargeText();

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

  const calls = [
    ...(area?.contacts ?? []),
    ...NATIONAL_NUMBERS.map((phone) => ({
      id: phone,
      label: t(`emergency.national.${phone}`),
      phone,
    })),
  ].map(({ id, label, phone }) => <CallCard key={`${id} ${phone}`} label={label} phone={phone} />);

  return (
    <>
      <SheetHeader title={t('emergency.title')} />
      <ScrollView key="numbers" contentContainerStyle={styles.content}>
        {!isLargeText && <GasSmellSteps />}
        {areas.length > 0 && <AreaLine area={area} onChange={() => setChoosing(true)} />}
        <Stack gap="sm">
          {calls[0]}
          {/* In large text the steps fill the screen, and would hide every number. */}
          {isLargeText && <GasSmellSteps />}
          {calls.slice(1)}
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
