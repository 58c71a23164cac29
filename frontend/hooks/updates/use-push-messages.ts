import type { Update } from '@neeljyot/domain/contracts/updates';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';
import type { PushMessage } from '@/lib/ports/push-channel';
import { refreshUserData } from '@/lib/query/client';
import { showNews } from '@/lib/toast';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

import { useUpdatePlace, useUpdateWords } from './use-update-words';
import { subjectOf, useReadUpdates } from './use-updates';

/** Keeps the push channel registered while someone is signed in and wants it, and heeds it. */
export function usePushMessages(): void {
  const { push } = useServices();
  const { t } = useWords();
  const token = useSession((session) => session.token);
  const isWanted = usePreferences(({ notificationsOn }) => notificationsOn);
  const screen = usePathname();
  const wordsFor = useUpdateWords();
  const placeFor = useUpdatePlace();
  const { markRead, open } = useReadUpdates();
  const isOnScreen = (update: Update) => subjectOf(update).split('?')[0] === screen;

  const heed = useEffectEvent(({ news }: PushMessage) => {
    void refreshUserData();
    // What changes before the user's eyes needs no toast over it.
    markRead(news.filter(isOnScreen));
    const unseen = news.filter((update) => !isOnScreen(update));
    const [latest] = unseen;
    if (!latest) return;
    if (unseen.every(({ subjectId }) => subjectId === latest.subjectId))
      showNews([wordsFor(latest), placeFor(latest)].filter(Boolean).join('\n'), () => open(latest));
    else
      showNews(t('updates.several', { number: unseen.length }), () => router.navigate('/updates'));
  });

  useEffect(() => {
    if (token === null || !isWanted) return;
    const stopListening = push.onMessage((message) => heed(message));
    push.register();
    return () => {
      stopListening();
      push.unregister();
    };
  }, [push, token, isWanted]);
}
