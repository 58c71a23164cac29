import type { Update } from '@neeljyot/domain/contracts/updates';

import type { PushChannel, PushListener } from '@/lib/ports/push-channel';

declare global {
  /** For the debugger's console: delivers an update after a wait, with no server taking part. */
  var scheduleUpdate: (update: Update, afterMs?: number) => void;
}

/** Delivers scheduled messages inside the app, and stores nothing anywhere. */
class LocalPushChannel implements PushChannel {
  private readonly listeners = new Set<PushListener>();
  private isRegistered = false;

  register() {
    this.isRegistered = true;
  }

  onMessage(listener: PushListener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  unregister() {
    this.isRegistered = false;
  }

  schedule(update: Update, afterMs = 0) {
    // It comes as read, so that opening it gives the app nothing to tell the server.
    const message = { news: [{ ...update, isRead: true }] };
    setTimeout(() => {
      if (this.isRegistered) this.listeners.forEach((listener) => listener(message));
    }, afterMs);
  }
}

/** One channel that carries both the real one's messages and those scheduled locally. */
export function withLocalPush(real: PushChannel): PushChannel {
  const local = new LocalPushChannel();
  globalThis.scheduleUpdate = (update, afterMs) => local.schedule(update, afterMs);
  const both = [real, local];
  return {
    register: () => both.forEach((channel) => channel.register()),
    onMessage(listener) {
      const stops = both.map((channel) => channel.onMessage(listener));
      return () => stops.forEach((stop) => stop());
    },
    unregister: () => both.forEach((channel) => channel.unregister()),
  };
}
