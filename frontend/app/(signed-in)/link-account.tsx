import { inFives } from '@neeljyot/domain/contact';
import { requestLinkCode } from '@neeljyot/domain/contracts/accounts';
import { router } from 'expo-router';

import { CustomerNoField } from '@/components/accounts/CustomerNoField';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useLinkAccount } from '@/hooks/accounts/use-link-account';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';

export default function LinkAccountScreen() {
  const { t } = useWords();
  const { request, awaited } = useLinkAccount();
  const isFirstAccount = useAccounts().data?.length === 0;
  const { form, control, submit, refuseAt } = useCheckedForm(requestLinkCode.body, {
    customerNo: '',
    mobile: '',
  });

  if (awaited) {
    const { customerNo, mobile } = awaited.details;
    const explanation = t('accounts.link.sentTo', {
      customerNo: inFives(customerNo),
      mobile: inFives(mobile),
    });
    return (
      <CodeScreen title={t('accounts.link.title')} explanation={explanation} awaited={awaited} />
    );
  }

  const send = () => submit((details) => request.mutate(details, { onError: refuseAt('mobile') }));
  return (
    <Screen
      title={t('accounts.link.title')}
      step={{ number: 1, of: 2 }}
      footer={<SendButton label={t('auth.sendCode')} isBusy={request.isPending} onPress={send} />}
    >
      <Card>
        <CustomerNoField
          control={control}
          name="customerNo"
          onSubmitEditing={() => form.setFocus('mobile')}
        />
        <FormField
          control={control}
          name="mobile"
          label={t('accounts.link.mobile')}
          hint={t('accounts.link.mobileHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
          onSubmitEditing={send}
        />
      </Card>
      {isFirstAccount && (
        <Notice tone="grey" body={t('accounts.link.skipBody')}>
          <Button
            kind="tonal"
            label={t('accounts.link.skip')}
            onPress={() => router.dismissTo('/')}
          />
        </Notice>
      )}
    </Screen>
  );
}
