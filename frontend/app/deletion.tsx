import { DAYS_TO_ERASE } from '@neeljyot/domain/contracts/people';
import { router } from 'expo-router';

import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Points } from '@/components/ui/Points';
import { useDeletion } from '@/hooks/auth/use-deletion';
import { useWords } from '@/hooks/use-words';
import { useIsSignedIn } from '@/stores/session';

export default function DeletionScreen() {
  const { t } = useWords();
  const isSignedIn = useIsSignedIn();
  const deletion = useDeletion();
  const title = t('settings.deletion.title');
  const days = { days: DAYS_TO_ERASE };
  const supplyGoesOn = <Notice tone="blue" body={t('settings.deletion.supply')} />;

  if (deletion.isSuccess) {
    const home = <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />;
    return (
      <Screen footer={home}>
        <Message
          icon="checkmark"
          tone="green"
          title={t('settings.deletion.done')}
          body={t('settings.deletion.doneBody', days)}
        />
        {supplyGoesOn}
      </Screen>
    );
  }

  const footer = isSignedIn ? (
    <SendButton
      kind="danger"
      label={t('settings.deletion.start')}
      isBusy={deletion.isPending}
      onPress={deletion.ask}
    />
  ) : (
    <Button
      label={t('settings.deletion.signInFirst')}
      onPress={() => router.replace('/sign-in?next=/deletion')}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <Points
        caption={t('settings.deletion.now.title')}
        icon="remove-circle-outline"
        tone="red"
        points={[
          t('settings.deletion.now.signIn'),
          t('settings.deletion.now.links'),
          t('settings.deletion.now.applications'),
        ]}
      />
      <Points
        caption={t('settings.deletion.later.title', days)}
        icon="remove-circle-outline"
        tone="red"
        points={[t('settings.deletion.later.rest')]}
      />
      <Points
        caption={t('settings.deletion.kept.title')}
        icon="archive-outline"
        points={[t('settings.deletion.kept.account'), t('settings.deletion.kept.records')]}
      />
      {supplyGoesOn}
    </Screen>
  );
}
