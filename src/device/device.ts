import type { Biometrics } from './biometrics';
import type { KeyValueStore } from './key-value-store';
import type { Notifier } from './notifier';
import type { PushService } from './push-service';
import type { Sounder } from './sounder';
import type { Standby } from './standby';

/** What the app needs from the phone. An entry point hands one in. */
export interface Device {
  /** Whether the server may be reached without TLS. */
  allowsHttp: boolean;
  /** The phone's keychain, for the token. */
  secrets: KeyValueStore;
  /** Encrypted storage for everything else. */
  storage: KeyValueStore;
  biometrics: Biometrics;
  push: PushService;
  notifier: Notifier;
  sounder: Sounder;
  standby: Standby;
}
