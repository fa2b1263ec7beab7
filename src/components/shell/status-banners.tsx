import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/ringing/permission-banner';
import { Banner } from '@/components/ui/banner';
import { Unplug, VolumeOff, WifiOff } from '@/components/ui/icons';
import { useFacility, useLink, useReadiness } from '@/hooks/use-stores';

import { ShiftBanner } from './shift-banner';

/** Every reason why an alarm might not reach this phone. */
export function StatusBanners() {
  const { t } = useTranslation();
  const isLost = useLink((link) => link.status === 'lost');
  const callSystemOnline = useFacility((facility) => facility.callSystemOnline);
  const hasToneFailed = useReadiness((readiness) => readiness.hasToneFailed);

  return (
    <>
      {isLost && (
        <Banner tone="warning" icon={WifiOff}>
          {t('banners.disconnected')}
        </Banner>
      )}
      {!isLost && !callSystemOnline && (
        <Banner tone="warning" icon={Unplug}>
          {t('banners.callSystemSilent')}
        </Banner>
      )}
      {hasToneFailed && (
        <Banner tone="danger" icon={VolumeOff}>
          {t('banners.toneFailed')}
        </Banner>
      )}
      <PermissionBanner />
      <ShiftBanner />
    </>
  );
}
