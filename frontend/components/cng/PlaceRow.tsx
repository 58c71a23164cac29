import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';
import { usePlaces, type PlaceSlot } from '@/hooks/cng/use-places';
import { useWords } from '@/hooks/use-words';

const ICONS: Record<PlaceSlot, IconName> = {
  near: 'location-outline',
  from: 'radio-button-on-outline',
  via: 'ellipsis-vertical',
  to: 'flag-outline',
};

export const pickPlace = (slot: PlaceSlot) =>
  router.navigate({ pathname: '/cng/place', params: { slot } });

/** A tap opens the list of cities, or takes a via city off the journey. */
export function PlaceRow({ slot, id }: { slot: PlaceSlot; id: string }) {
  const { t } = useWords();
  const { nameOf, dropVia } = usePlaces();
  const name = nameOf(id);
  const isVia = slot === 'via';
  return (
    <Touchable
      aria-label={isVia ? t('cng.enroute.dropVia', { name }) : undefined}
      onPress={() => (isVia ? dropVia(id) : pickPlace(slot))}
      style={styles.row}
    >
      <Icon name={ICONS[slot]} size={20} />
      <Wrap style={styles.words}>
        <Text variant="small" colour="secondary" style={styles.slot}>
          {t(`cng.slot.${slot}`)}
        </Text>
        <Text variant="strong" colour={name ? 'text' : 'brandText'}>
          {name ?? t('cng.place.choose')}
        </Text>
      </Wrap>
      <Icon name={isVia ? 'close' : 'chevron-down'} size={18} colour="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flex: 1, rowGap: 0 },
  slot: { minWidth: 44 },
});
