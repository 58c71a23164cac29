import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { OpenPayments } from '@/components/payments/OpenPayments';
import { LanguagePicker } from '@/components/settings/LanguagePicker';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { BrandPanel } from '@/components/ui/Card';
import { FlameMark } from '@/components/ui/FlameMark';
import { Stack } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

const OPEN_TO_VISITORS = [
  { name: 'quickPay', icon: 'flash-outline', href: '/quick-pay' },
  { name: 'newConnection', icon: 'flame-outline', href: '/connections' },
  { name: 'cng', icon: 'car-outline', href: '/cng' },
  { name: 'information', icon: 'information-circle-outline', href: '/information' },
] as const;

export function Welcome() {
  const { t } = useWords();
  const tiles = OPEN_TO_VISITORS.map(({ name, icon, href }) => ({
    icon,
    label: t(`welcome.${name}.label`),
    hint: t(`welcome.${name}.hint`),
    onPress: () => router.navigate(href),
  }));

  return (
    <Screen>
      <BrandPanel style={styles.hero}>
        <FlameMark />
        <Stack>
          <Text role="heading" variant="amount" colour="onBrand">
            {t('common.appName')}
          </Text>
          <Text colour="onBrand">{t('welcome.tagline')}</Text>
        </Stack>
      </BrandPanel>
      <OpenPayments />
      <LanguagePicker />
      <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />
      <Stack gap="sm" style={styles.visitors}>
        <Caption>{t('welcome.withoutSigningIn')}</Caption>
        <Tiles tiles={tiles} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -space.sm,
    marginBottom: space.xs,
    padding: space.xl,
    paddingTop: 36,
    borderRadius: radius.sheet,
  },
  visitors: { marginTop: space.xs },
});
