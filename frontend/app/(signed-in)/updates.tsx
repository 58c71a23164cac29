import { useQuery } from '@tanstack/react-query';

import { Loaded } from '@/components/shell/Loaded';
import { ListScreen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Message } from '@/components/ui/Message';
import { UpdateCard } from '@/components/updates/UpdateCard';
import { useUpdatePlace } from '@/hooks/updates/use-update-words';
import { updatesQuery, useReadUpdates } from '@/hooks/updates/use-updates';
import { useWords } from '@/hooks/use-words';

export default function UpdatesScreen() {
  const { t } = useWords();
  const placeFor = useUpdatePlace();
  const query = useQuery(updatesQuery);
  const { markRead, open, isMarking } = useReadUpdates();
  const updates = query.data ?? [];

  return (
    <ListScreen
      title={t('updates.title')}
      items={updates}
      keyOf={({ id }) => String(id)}
      renderItem={(update) => (
        <UpdateCard update={update} place={placeFor(update)} onPress={() => open(update)} />
      )}
      footer={
        updates.some(({ isRead }) => !isRead) && (
          <SendButton
            kind="tonal"
            icon="checkmark-done"
            label={t('updates.markAll')}
            isBusy={isMarking}
            onPress={() => markRead(updates)}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ length }) =>
          length === 0 && (
            <Message
              icon="notifications-outline"
              title={t('updates.none')}
              body={t('updates.noneBody')}
            />
          )
        }
      </Loaded>
    </ListScreen>
  );
}
