import type { Push } from '@contract/events';

export interface PushService {
  /** Starts delivery for a user, and resolves to this install's push token. */
  register(userId: string): Promise<string>;
  unregister(): Promise<void>;
  /** Returns a function that removes the handler. */
  onReceive(handler: (push: Push) => void): () => void;
}
