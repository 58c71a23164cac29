import type { Account } from '@neeljyot/domain/contracts/accounts';
import { GUEST_RULES } from '@neeljyot/domain/contracts/guests';
import { router } from 'expo-router';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { GuestGroups } from '@/components/guests/GuestGroups';
import { GuestRights } from '@/components/guests/GuestRights';
import { PlacesCard } from '@/components/guests/PlacesCard';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useGuests, useInvitationDraft } from '@/hooks/guests/use-guests';
import { useWords } from '@/hooks/use-words';

function Guests({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const { customerNo } = account;
  const { guests, placesTaken, isFull } = useGuests(customerNo);
  const draft = useInvitationDraft(customerNo);

  const invite = () => router.navigate(`/accounts/${customerNo}/guests/invite`);
  const inviteAgain = (target: string) => {
    // An old draft's key could replay the very invitation that has ended.
    draft.discard();
    router.navigate({
      pathname: '/accounts/[customerNo]/guests/invite',
      params: { customerNo, target },
    });
  };
  return (
    <Screen
      title={t('accounts.tiles.guests')}
      subtitle={placeOf(account)}
      isRefreshable
      footer={
        <Button
          icon="person-add-outline"
          label={t('guests.invite.title')}
          isDisabled={isFull}
          onPress={invite}
        />
      }
    >
      <Loaded query={guests}>
        {(list) =>
          list.length === 0 ? (
            <>
              <Message
                icon="people-outline"
                title={t('guests.none')}
                body={t('guests.noneBody', GUEST_RULES)}
              />
              <GuestRights />
            </>
          ) : (
            <>
              <PlacesCard taken={placesTaken} />
              <GuestGroups guests={list} onInviteAgain={isFull ? undefined : inviteAgain} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function GuestsScreen() {
  return <AccountScreen isForOwner>{(account) => <Guests account={account} />}</AccountScreen>;
}
