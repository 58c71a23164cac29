import { trackConnection } from '@neeljyot/domain/contracts/connections';
import { router } from 'expo-router';

import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { useLookUp } from '@/hooks/connections/use-tracking';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';

export function TrackForm({ refNo = '' }: { refNo?: string }) {
  const { t } = useWords();
  const lookUp = useLookUp();
  const { form, control, submit, refuseAt } = useCheckedForm(trackConnection.body, {
    refNo,
    mobile: '',
  });
  const track = () =>
    submit((typed) =>
      lookUp.mutate(typed, {
        onSuccess: (found) => router.replace(`/connections/${found.refNo}`),
        onError: refuseAt('refNo'),
      }),
    );

  return (
    <Screen
      title={t('connections.track.title')}
      subtitle={t('connections.title')}
      footer={
        <SendButton label={t('connections.track.send')} isBusy={lookUp.isPending} onPress={track} />
      }
    >
      <Card>
        <FormField
          control={control}
          name="refNo"
          label={t('common.reference')}
          hint={t('connections.track.referenceHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('mobile')}
        />
        <FormField
          control={control}
          name="mobile"
          label={t('connections.mobile')}
          hint={t('connections.track.mobileHint')}
          autoComplete="tel"
          keyboardType="phone-pad"
          onSubmitEditing={track}
        />
      </Card>
    </Screen>
  );
}
