import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shell/screen';
import { MapPinOff, WifiOff } from '@/components/ui/icons';
import { Loading, Placeholder } from '@/components/ui/placeholder';
import type { DetailProblem } from '@/hooks/use-alarm-detail';

interface Props {
  problem: DetailProblem | null;
  onRetry: () => void;
}

/** Stands in for an alarm that the phone does not have: not yet, or no longer. */
export function MissingAlarm({ problem, onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <Screen hasBack title={t('detail.title')}>
      {problem === null && <Loading />}
      {problem === 'gone' && (
        <Placeholder icon={MapPinOff} title={t('detail.gone.title')} body={t('detail.gone.body')} />
      )}
      {problem === 'failed' && (
        <Placeholder
          tone="warning"
          icon={WifiOff}
          title={t('detail.failed')}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      )}
    </Screen>
  );
}
