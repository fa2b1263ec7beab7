import type { Biometrics } from './biometrics';
import type { KeyValueStore } from './key-value-store';

/** What the app needs from the phone. An entry point hands one in. */
export interface Device {
  /** Whether the server may be reached without TLS. */
  allowsHttp: boolean;
  /** The phone's keychain, for the token. */
  secrets: KeyValueStore;
  /** Encrypted storage for everything else. */
  storage: KeyValueStore;
  biometrics: Biometrics;
}
