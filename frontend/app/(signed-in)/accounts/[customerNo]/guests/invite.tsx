import type { Account } from '@neeljyot/domain/contracts/accounts';
import { GUEST_RULES, inviteGuest } from '@neeljyot/domain/contracts/guests';
import { useLocalSearchParams } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { GuestRights } from '@/components/guests/GuestRights';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useInviteGuest } from '@/hooks/guests/use-guests';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';

function InviteForm({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const { customerNo } = account;
  const { target: suggested } = useLocalSearchParams<{ target?: string }>();
  const { draft, invite } = useInviteGuest(customerNo, suggested);
  const { control, submit, refuseAt } = useCheckedForm(inviteGuest.body, {
    customerNo,
    ...draft.values,
  });

  const send = () =>
    !invite.isPending && submit((body) => invite.mutate(body, { onError: refuseAt('target') }));
  return (
    <Screen
      title={t('guests.invite.title')}
      subtitle={placeOf(account)}
      footer={
        <SendButton label={t('guests.invite.send')} isBusy={invite.isPending} onPress={send} />
      }
    >
      <Card>
        <FormField
          control={control}
          name="target"
          label={t('guests.invite.target')}
          hint={t('guests.invite.hint', GUEST_RULES)}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          keyboardType="email-address"
          returnKeyType="send"
          onChangeText={(target) => draft.change({ target })}
          onSubmitEditing={send}
        />
      </Card>
      <GuestRights />
    </Screen>
  );
}

export default function InviteScreen() {
  return <AccountScreen isForOwner>{(account) => <InviteForm account={account} />}</AccountScreen>;
}
