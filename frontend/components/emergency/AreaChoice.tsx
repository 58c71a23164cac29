import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack, WithButton } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';
import type { Area, AreaReason } from '@/lib/emergency-area';

interface LineProps {
  area: (Area & { reason: AreaReason }) | undefined;
  onChange: () => void;
}

/** Names the area whose numbers follow, and why it is that one. */
export function AreaLine({ area, onChange }: LineProps) {
  const { t } = useWords();
  if (!area) {
    return (
      <Button
        kind="tonal"
        icon="location-outline"
        label={t('emergency.chooseForNumbers')}
        onPress={onChange}
      />
    );
  }
  return (
    <WithButton
      button={<Button kind="tonal" label={t('emergency.changeArea')} onPress={onChange} />}
    >
      <Inline accessible gap="sm">
        <Icon name="location-outline" />
        <Stack style={styles.place}>
          <Text variant="subheading">{area.name}</Text>
          <Text variant="small" colour="secondary">
            {t(`emergency.reason.${area.reason}`)}
          </Text>
        </Stack>
      </Inline>
    </WithButton>
  );
}

interface ListProps {
  areas: Area[];
  chosenCode: string | undefined;
  onChoose: (code: string) => void;
}

export function AreaList({ areas, chosenCode, onChoose }: ListProps) {
  return (
    <RowsCard>
      {areas.map(({ code, name }) => (
        <LinkRow
          key={code}
          label={name}
          isStrong={code === chosenCode}
          actionIcon={code === chosenCode ? 'checkmark-circle' : undefined}
          onPress={() => onChoose(code)}
        />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ place: { flexShrink: 1 } });
