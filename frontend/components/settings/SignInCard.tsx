import { router } from 'expo-router';

import { ContactsCard } from '@/components/contacts/ContactsCard';
import { Loaded } from '@/components/shell/Loaded';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { LabelAndValue } from '@/components/ui/Row';
import { useMe } from '@/hooks/auth/use-me';
import { useWords } from '@/hooks/use-words';
import { useIsSignedIn } from '@/stores/session';

export function SignInCard() {
  const { t } = useWords();
  const me = useMe();
  if (useIsSignedIn()) {
    return (
      <Loaded query={me}>
        {(user) => (
          <ContactsCard
            caption={t('settings.signInDetails')}
            contacts={user}
            onChange={(kind) => router.navigate(`/sign-in-details/${kind}`)}
          />
        )}
      </Loaded>
    );
  }
  return (
    <Card>
      <Inline>
        <LeadingBadge name="person-outline" size={40} />
        <LabelAndValue isStrong label={t('settings.visitor')} hint={t('settings.visitorHint')} />
      </Inline>
      <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />
    </Card>
  );
}
