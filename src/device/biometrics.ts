export type BiometricSupport = 'ready' | 'noSensor' | 'notEnrolled';

export type BiometricOutcome =
  'passed' | 'cancelled' | 'failed' | 'lockedOut' | Exclude<BiometricSupport, 'ready'>;

export interface Biometrics {
  support(): Promise<BiometricSupport>;
  /** Shows the phone's own fingerprint or face prompt. */
  check(words: { prompt: string; cancel: string }): Promise<BiometricOutcome>;
}
