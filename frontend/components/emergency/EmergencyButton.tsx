import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { EMERGENCY_BUTTON_SIZE, radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';
import { openEmergencySheet, useOverlays } from '@/stores/overlays';

export function EmergencyButton() {
  const { t } = useWords();
  const bottomBars = useOverlays((overlays) => overlays.bottomBars);
  return (
    <Touchable
      aria-label={t('emergency.title')}
      onPress={openEmergencySheet}
      style={[styles.button, { bottom: bottomBars + space.md }]}
    >
      <Icon name="call" size={26} colour="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: EMERGENCY_BUTTON_SIZE,
    height: EMERGENCY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.danger,
    boxShadow: `0 4px 12px ${colours.shadow}`,
  },
});
