import type { Push } from '@contract/events';

export type Permission = 'granted' | 'denied' | 'notAsked';

export interface PushService {
  /** Starts delivery for a user, and resolves to this install's push token. */
  register(userId: string): Promise<string>;
  unregister(): Promise<void>;
  /** Returns a function that removes the handler. */
  onReceive(handler: (push: Push) => void): () => void;
  /** Takes in a push from the facility's socket. */
  deliver(push: Push): void;
  /** Whether the phone lets the app post notifications. */
  permission(): Promise<Permission>;
  /** Shows the phone's own question, and resolves once it is answered. */
  requestPermission(): Promise<void>;
}
