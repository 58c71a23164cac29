import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { useWords } from '@/hooks/use-words';

/** For a link that leads nowhere, or to something that is no longer this user's. */
export function NothingHere() {
  const { t } = useWords();
  return (
    <Message
      icon="compass-outline"
      title={t('common.nothingHere')}
      body={t('common.nothingHereBody')}
    >
      <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </Message>
  );
}
