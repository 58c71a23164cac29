import type { Update } from '@neeljyot/domain/contracts/updates';

/** Word that the user's data has changed. */
export interface PushMessage {
  /** What has just happened, newest first. Empty when it all came before the channel was opened. */
  news: Update[];
}

export type PushListener = (message: PushMessage) => void;

/** Messages are delivered only between `register` and `unregister`. */
export interface PushChannel {
  register(): void;
  /** Returns the function that stops listening. */
  onMessage(listener: PushListener): () => void;
  unregister(): void;
}
