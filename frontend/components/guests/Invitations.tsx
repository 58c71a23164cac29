import type { Invitation } from '@neeljyot/domain/contracts/guests';
import { StyleSheet } from 'react-native';

import { SendButton } from '@/components/shell/SendButton';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { LabelAndValue } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { useAnswerInvitation, useInvitations } from '@/hooks/guests/use-invitations';
import { useWords } from '@/hooks/use-words';
import { confirm } from '@/stores/overlays';

function InvitationCard({ id, accountName, address, expiresAt }: Invitation) {
  const { t, dates } = useWords();
  const { mutate, isPending, isSuccess, variables } = useAnswerInvitation(id);
  // The card stays a moment longer than the call, until the list is fetched again.
  const answer = isPending || isSuccess ? variables : null;
  const question = {
    title: t('guests.invitation.declineQuestion'),
    body: t('guests.invitation.declineBody'),
    confirmLabel: t('guests.invitation.decline'),
  };
  return (
    <Card caption={t('guests.invitation.title')} style={styles.card}>
      <Inline>
        <LeadingBadge name="mail-open-outline" size={40} />
        <LabelAndValue isStrong label={accountName} hint={address} />
      </Inline>
      <Text variant="small" colour="secondary">
        {t('guests.invitation.body')}{' '}
        {t('guests.invitation.until', { when: dates.moment(expiresAt) })}
      </Text>
      <ButtonRow>
        <SendButton
          kind="tonal"
          label={t('guests.invitation.decline')}
          isBusy={answer === 'declined'}
          isDisabled={answer === 'accepted'}
          onPress={() => confirm(question, () => mutate('declined'))}
        />
        <SendButton
          label={t('guests.invitation.accept')}
          isBusy={answer === 'accepted'}
          isDisabled={answer === 'declined'}
          onPress={() => mutate('accepted')}
        />
      </ButtonRow>
    </Card>
  );
}

export function Invitations() {
  return useInvitations().map((invitation) => (
    <InvitationCard key={invitation.id} {...invitation} />
  ));
}

const styles = StyleSheet.create({ card: { borderColor: colours.brand } });
