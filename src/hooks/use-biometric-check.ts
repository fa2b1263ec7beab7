import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './use-services';

/** Asks for a fingerprint or face. `problem` says why it did not pass, unless the user backed out. */
export function useBiometricCheck(onPass: () => void) {
  const { t } = useTranslation();
  const { biometrics } = useServices().device;
  const [problem, setProblem] = useState<string | null>(null);

  async function check() {
    setProblem(null);
    const outcome = await biometrics.check({
      prompt: t('lock.prompt'),
      cancel: t('common.cancel'),
    });
    if (outcome === 'passed') onPass();
    else if (outcome !== 'cancelled') setProblem(t(`lock.outcome.${outcome}`));
  }

  return { check, problem };
}
