import { formatContact } from '@neeljyot/domain/contact';
import { requestSignInCode } from '@neeljyot/domain/contracts/auth';
import { useRoute } from '@react-navigation/native';
import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

import { CodeScreen } from '@/components/auth/CodeScreen';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useSignIn } from '@/hooks/auth/use-sign-in';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';
import { useIsSignedIn } from '@/stores/session';

const isOurPath = (path: string | undefined): path is string & Href => /^\/\w/.test(path ?? '');

export default function SignInScreen() {
  const { t } = useWords();
  // Where the user was going. `useLocalSearchParams` would decode it twice, and break its own query.
  const { next }: { next?: string } = useRoute().params ?? {};
  const { request, awaited, signedInAs } = useSignIn();
  const { control, submit, refuseAt } = useCheckedForm(requestSignInCode.body, {
    mobileOrEmail: '',
  });

  const isDone = useIsSignedIn() && (signedInAs !== null || !awaited);
  useFocusEffect(
    useCallback(() => {
      if (!isDone) return;
      if (isOurPath(next)) router.replace(next);
      else if (signedInAs === 'new') router.replace('/link-account');
      else router.dismissTo('/');
    }, [isDone, next, signedInAs]),
  );

  if (awaited) {
    const target = formatContact(awaited.details.mobileOrEmail);
    return (
      <CodeScreen
        title={t('auth.signIn')}
        explanation={t('auth.sentTo', { target })}
        awaited={awaited}
      />
    );
  }

  const send = () =>
    submit((details) => request.mutate(details, { onError: refuseAt('mobileOrEmail') }));
  return (
    <Screen
      title={t('auth.signIn')}
      step={{ number: 1, of: 2 }}
      footer={<SendButton label={t('auth.sendCode')} isBusy={request.isPending} onPress={send} />}
    >
      <Card>
        <FormField
          control={control}
          name="mobileOrEmail"
          label={t('auth.contact')}
          hint={t('auth.contactHint')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={send}
        />
      </Card>
      <Notice
        tone="blue"
        icon="person-add-outline"
        title={t('auth.newHere')}
        body={t('auth.newHereBody')}
      />
    </Screen>
  );
}
