import { openURL } from 'expo-linking';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { radius, space, TARGET } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

export function CallCard({ label, phone }: { label: string; phone: string }) {
  const { t } = useWords();
  const [hasFailed, setFailed] = useState(false);
  // No +91 is added: short codes and toll-free lines do not connect with it.
  const dial = () =>
    void openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => setFailed(true));

  return (
    <Stack gap="xs">
      <Touchable
        aria-label={t('emergency.call', { label, phone })}
        onPress={dial}
        style={[cardSurface, styles.card]}
      >
        <Stack fills>
          <Text variant="small" colour="secondary">
            {label}
          </Text>
          <Figure variant="heading" beside={TARGET + space.xl}>
            {phone}
          </Figure>
        </Stack>
        <View style={styles.disc}>
          <Icon name="call" colour="onBrand" />
        </View>
      </Touchable>
      {hasFailed && <FieldError error={t('emergency.noDialer', { phone })} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  disc: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.danger,
  },
});
