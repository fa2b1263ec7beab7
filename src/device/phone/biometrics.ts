import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { BiometricOutcome, Biometrics } from '../biometrics';

const OUTCOMES: Partial<Record<LocalAuthenticationError, BiometricOutcome>> = {
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
  not_enrolled: 'notEnrolled',
  passcode_not_set: 'notEnrolled',
  not_available: 'noSensor',
};

export const biometrics: Biometrics = {
  async support() {
    if (!(await hasHardwareAsync())) return 'noSensor';
    return (await isEnrolledAsync()) ? 'ready' : 'notEnrolled';
  },

  async check({ prompt, cancel }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // A whole team knows a shared phone's passcode, so the way round is the account's password.
      disableDeviceFallback: true,
      fallbackLabel: '',
      requireConfirmation: false,
    });
    return result.success ? 'passed' : (OUTCOMES[result.error] ?? 'failed');
  },
};
