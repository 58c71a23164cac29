import { applyForConnection } from '@neeljyot/domain/contracts/connections';
import { router } from 'expo-router';
import { useState } from 'react';

import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { useFormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useApplicationDraft, useApply } from '@/hooks/connections/use-application-form';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';
import { hasCode, isRefusal } from '@/lib/api/errors';

import { ApplicationFacts } from './ApplicationFacts';

const open = (refNo: string) => router.replace(`/connections/${refNo}`);

export function ConsentStep(header: HeaderProps) {
  const { t } = useWords();
  // A copy stays on show while the screen slides away without its draft.
  const [details] = useState(useApplicationDraft().values);
  const { control, submit } = useCheckedForm(applyForConnection.body, {
    ...details,
    consent: false,
  });
  const { value, error, onChange } = useFormField({ control, name: 'consent' });
  const apply = useApply();

  const send = () =>
    submit((application) =>
      apply.mutate(application, {
        onSuccess: ({ refNo }) => open(refNo),
        onError(refusal) {
          if (hasCode(refusal, 'already_sent')) open(String(refusal.body.refNo));
        },
      }),
    );

  return (
    <Screen
      {...header}
      footer={
        <SendButton
          label={t('connections.send')}
          isBusy={apply.isPending || apply.isSuccess}
          onPress={send}
        />
      }
    >
      {isRefusal(apply.error) && <Notice tone="red" body={apply.error.message} />}
      <Card>
        <Checkbox
          label={t('connections.consent')}
          value={value === true}
          error={error}
          onChange={onChange}
        />
      </Card>
      <ApplicationFacts details={details} />
      <Button
        kind="plain"
        icon="shield-checkmark-outline"
        label={t('settings.privacy.subtitle')}
        onPress={() => router.navigate('/privacy')}
      />
    </Screen>
  );
}
