import { formatContact } from '@neeljyot/domain/contact';
import type { Guest } from '@neeljyot/domain/contracts/guests';
import { indianDate } from '@neeljyot/domain/dates';
import type { InviteStatus } from '@neeljyot/domain/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SendButton } from '@/components/shell/SendButton';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack, WithButton, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Look } from '@/constants/looks';
import { takesAPlace, useRevokeGuest } from '@/hooks/guests/use-guests';
import { useWords } from '@/hooks/use-words';

const LOOKS: Record<InviteStatus | 'left', Look> = {
  accepted: { icon: 'person-outline', tone: 'green' },
  pending: { icon: 'hourglass-outline', tone: 'orange' },
  declined: { icon: 'close-outline', tone: 'grey' },
  left: { icon: 'exit-outline', tone: 'grey' },
  revoked: { icon: 'person-remove-outline', tone: 'grey' },
  expired: { icon: 'time-outline', tone: 'grey' },
};

function GuestRow({ guest, children }: { guest: Guest; children: ReactNode }) {
  const { t, dates } = useWords();
  const status = guest.status === 'declined' && guest.acceptedAt ? 'left' : guest.status;
  const { icon, tone } = LOOKS[status];
  const date = dates.day(indianDate(new Date(guest.expiresAt)));
  return (
    <WithButton
      button={children}
      role="group"
      aria-label={formatContact(guest.target)}
      style={styles.row}
    >
      <Inline>
        <LeadingBadge name={icon} tone={tone} size={40} isRound />
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong">{formatContact(guest.target)}</Text>
          <Wrap>
            <Pill tone={tone} label={t(`guests.status.${status}`, { date })} />
          </Wrap>
        </Stack>
      </Inline>
    </WithButton>
  );
}

function RevokeButton({ guest }: { guest: Guest }) {
  return <SendButton kind="dangerTonal" {...useRevokeGuest(guest)} />;
}

interface Props {
  guests: Guest[];
  /** Left out when no place is free. */
  onInviteAgain?: (target: string) => void;
}

export function GuestGroups({ guests, onInviteAgain }: Props) {
  const { t } = useWords();
  const actionFor = (guest: Guest) =>
    takesAPlace(guest) ? (
      <RevokeButton guest={guest} />
    ) : (
      onInviteAgain && (
        <Button
          kind="tonal"
          label={t('guests.again')}
          spokenLabel={t('guests.againSpoken', { target: formatContact(guest.target) })}
          onPress={() => onInviteAgain(guest.target)}
        />
      )
    );

  return (['accepted', 'pending', 'ended'] as const).map((group) => {
    const rows = guests.filter((guest) => (takesAPlace(guest) ? guest.status : 'ended') === group);
    return (
      rows.length > 0 && (
        <RowsCard key={group} caption={t(`guests.group.${group}`)}>
          {rows.map((guest) => (
            <GuestRow key={guest.id} guest={guest}>
              {actionFor(guest)}
            </GuestRow>
          ))}
        </RowsCard>
      )
    );
  });
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flexShrink: 1 },
});
