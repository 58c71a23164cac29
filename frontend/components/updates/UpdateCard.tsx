import type { Update } from '@neeljyot/domain/contracts/updates';

import { Card } from '@/components/ui/Card';
import { Icon, LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PAYMENT_LOOKS, type Look } from '@/constants/looks';
import { REQUEST_LOOKS } from '@/constants/request-looks';
import { useUpdateWords } from '@/hooks/updates/use-update-words';
import { useWords } from '@/hooks/use-words';

function lookOf(update: Update): Look {
  switch (update.kind) {
    case 'bill':
      return { icon: 'document-text-outline', tone: 'blue' };
    case 'payment':
      return PAYMENT_LOOKS[update.status];
    case 'request':
      return REQUEST_LOOKS[update.status];
    case 'complaint':
      return {
        icon: 'chatbox-ellipses-outline',
        tone: update.status === 'resolved' ? 'green' : 'blue',
      };
  }
}

interface Props {
  update: Update;
  /** Which account it is about, for someone who has several. */
  place: string | undefined;
  onPress: () => void;
}

export function UpdateCard({ update, place, onPress }: Props) {
  const { t, dates } = useWords();
  const wordsFor = useUpdateWords();
  const { icon, tone } = lookOf(update);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Inline>
          <LeadingBadge name={icon} tone={update.isRead ? 'grey' : tone} size={40} isRound />
          <Stack fills gap="xs">
            <Text variant={update.isRead ? 'body' : 'strong'}>{wordsFor(update)}</Text>
            {place !== undefined && (
              <Text variant="small" colour="secondary">
                {place}
              </Text>
            )}
            <Wrap>
              <Text variant="small" colour="secondary">
                {dates.moment(update.createdAt)}
              </Text>
              {!update.isRead && <Pill tone="blue" label={t('updates.unread')} />}
            </Wrap>
          </Stack>
          <Icon name="chevron-forward" size={20} colour="secondary" />
        </Inline>
      </Card>
    </Touchable>
  );
}
