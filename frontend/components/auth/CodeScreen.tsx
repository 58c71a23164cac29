import { CODE_RULES } from '@neeljyot/domain/contracts/auth';
import { oneTimeCode } from '@neeljyot/domain/contracts/fields';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import * as z from 'zod';

import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { useFormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { AwaitedCode } from '@/hooks/auth/use-code-flow';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useCountdown } from '@/hooks/use-countdown';
import { useWords } from '@/hooks/use-words';
import { isRefusal } from '@/lib/api/errors';
import { showSuccess } from '@/lib/toast';

import { CodeField } from './CodeField';

const codeForm = z.object({ code: oneTimeCode });

interface Props {
  title: string;
  /** Where the code went. */
  explanation: string;
  awaited: AwaitedCode;
}

/** The second step of every `useCodeFlow`. There are only three tries, so it never sends by itself. */
export function CodeScreen({ title, explanation, awaited }: Props) {
  const { t } = useWords();
  const { form, control, submit, refuseAt } = useCheckedForm(codeForm, { code: '' });
  const { error, onChange } = useFormField({ control, name: 'code' });
  const wait = useCountdown(CODE_RULES.secondsBetweenSends);
  const [timesCleared, setTimesCleared] = useState(0);

  const clear = () => {
    form.reset();
    setTimesCleared(timesCleared + 1);
  };
  const verify = useMutation({
    mutationFn: awaited.verify,
    onError(refusal) {
      if (isRefusal(refusal)) clear();
      refuseAt('code')(refusal);
    },
  });
  const resend = useMutation({
    mutationFn: awaited.resend,
    onSuccess() {
      clear();
      wait.restart();
      showSuccess(t('auth.resent'));
    },
  });
  const send = () => !verify.isPending && submit(({ code }) => verify.mutate(code));

  return (
    <Screen
      title={title}
      step={{ number: 2, of: 2 }}
      onBack={awaited.cancel}
      footer={<SendButton label={t('auth.verify')} isBusy={verify.isPending} onPress={send} />}
    >
      <Text>{explanation}</Text>
      <CodeField key={timesCleared} error={error} onChange={onChange} onSubmit={send} />
      {wait.left > 0 ? (
        <Text colour="secondary">{t('auth.resendIn', { count: wait.left })}</Text>
      ) : (
        <SendButton
          kind="tonal"
          icon="refresh"
          label={t('auth.resend')}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
      )}
      <Notice
        tone="grey"
        icon="shield-checkmark-outline"
        body={t('auth.keepSecret', { minutes: CODE_RULES.minutesValid })}
      />
    </Screen>
  );
}
