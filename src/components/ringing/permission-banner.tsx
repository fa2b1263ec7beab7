import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { BellOff } from '@/components/ui/icons';
import { useServices } from '@/hooks/use-services';
import { useReadiness } from '@/hooks/use-stores';
import { areNoticesBlocked } from '@/stores/readiness-store';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { ringing, device } = useServices();
  const isBlocked = useReadiness(areNoticesBlocked);
  const hasStandbyFailed = useReadiness(({ standby }) => standby === 'failed');

  const canBeFixed = isBlocked || hasStandbyFailed;
  if (!canBeFixed && device.standby.worksWhenClosed) return null;

  const onPress = isBlocked ? ringing.allowNotifications : ringing.restartStandby;
  return (
    <Banner
      tone="danger"
      icon={BellOff}
      action={canBeFixed ? { label: t('ringing.fix'), onPress } : undefined}
    >
      {t('ringing.permissionBanner')}
    </Banner>
  );
}
