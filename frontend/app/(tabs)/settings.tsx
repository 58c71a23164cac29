import { LanguagePicker } from '@/components/settings/LanguagePicker';
import { Screen } from '@/components/shell/Screen';
import { RowsCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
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
      {isSignedIn && (
        <RowsCard>
          <LinkRow icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
        </RowsCard>
      )}
    </Screen>
  );
}
