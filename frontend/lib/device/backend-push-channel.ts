import { listUnreadUpdates, listUpdates } from '@neeljyot/domain/contracts/updates';
import { SECOND } from '@neeljyot/domain/dates';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { call } from '@/lib/api/client';
import type { PushChannel, PushListener } from '@/lib/ports/push-channel';

const ASK_EVERY = 4 * SECOND;

/** Asks while the app is in front and online, and at once when it becomes so. Returns its stop. */
function watchUnread(deliver: PushListener): () => void {
  let known: Set<number> | undefined;
  let isAsking = false;
  let isStopped = false;

  async function look() {
    const unread = await call(listUnreadUpdates, {});
    const fresh = unread.filter((id) => !known?.has(id));
    const updates = known && fresh.length > 0 ? await call(listUpdates, {}) : [];
    known = new Set(unread);
    if (fresh.length > 0 && !isStopped)
      deliver({ news: updates.filter(({ id }) => fresh.includes(id)) });
  }

  function ask() {
    if (isAsking || !focusManager.isFocused() || !onlineManager.isOnline()) return;
    isAsking = true;
    // After a failure `known` is as it was, so the next turn finds the same updates.
    void look()
      .catch(() => undefined)
      .then(() => (isAsking = false));
  }

  const timer = setInterval(ask, ASK_EVERY);
  const subscriptions = [focusManager.subscribe(ask), onlineManager.subscribe(ask)];
  ask();
  return () => {
    isStopped = true;
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** With no push vendor, updates come from our own server, and only while the app is open. */
export function backendPushChannel(): PushChannel {
  const listeners = new Set<PushListener>();
  let stop: (() => void) | undefined;
  return {
    register() {
      stop ??= watchUnread((message) => listeners.forEach((listener) => listener(message)));
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister() {
      stop?.();
      stop = undefined;
    },
  };
}
