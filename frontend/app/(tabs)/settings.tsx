import Constants from 'expo-constants';
import { router } from 'expo-router';

import { LanguagePicker } from '@/components/settings/LanguagePicker';
import { NotificationsSwitch } from '@/components/settings/NotificationsSwitch';
import { SignInCard } from '@/components/settings/SignInCard';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useWords } from '@/hooks/use-words';
import { useIsSignedIn } from '@/stores/session';

export default function SettingsScreen() {
  const { t } = useWords();
  const isSignedIn = useIsSignedIn();
  const signOut = useSignOut();
  return (
    <Screen isTabRoot title={t('common.tabs.settings')}>
      <LanguagePicker />
      <SignInCard />
      <NotificationsSwitch />
      <RowsCard caption={t('settings.yourData')}>
        <LinkRow
          icon="shield-checkmark-outline"
          label={t('settings.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <LinkRow
          icon="trash-outline"
          label={t('settings.deletion.title')}
          onPress={() => router.navigate('/deletion')}
        />
      </RowsCard>
      {isSignedIn && (
        <Button kind="tonal" icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
      )}
      <Text variant="small" colour="secondary" centred>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
