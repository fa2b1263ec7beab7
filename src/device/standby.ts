import type { Words } from './notifier';

/** Keeps the app running through a shift. Calls take effect in the order that they were made. */
export interface Standby {
  /** False where the system suspends an app that leaves the screen. */
  worksWhenClosed: boolean;
  /** Starts it afresh, and resolves once it is known to be running. */
  start(): Promise<void>;
  /** Changes the standing notification, where there is one. */
  describe(words: Words): Promise<void>;
  stop(): Promise<void>;
  isBatteryLimited(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
