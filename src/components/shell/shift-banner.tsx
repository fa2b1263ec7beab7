import { useTranslation } from 'react-i18next';

import { RenewalSheet } from '@/components/sign-in/renewal-sheet';
import { Banner } from '@/components/ui/banner';
import { Clock } from '@/components/ui/icons';
import { useOpenSheet } from '@/components/ui/sheet-context';
import { useNow } from '@/hooks/use-now';
import { useShift } from '@/hooks/use-shift';
import { timeText } from '@/lib/time-text';
import { isEndingSoon } from '@/stores/session-store';

export function ShiftBanner() {
  const { t } = useTranslation();
  const shift = useShift();
  const openSheet = useOpenSheet();
  const isEnding = useNow((now) => isEndingSoon(shift, now));
  if (!isEnding) return null;

  return (
    <Banner
      tone="neutral"
      icon={Clock}
      action={{ label: t('banners.renew'), onPress: () => openSheet(<RenewalSheet />) }}
    >
      {t('banners.shiftEnding', { time: timeText(shift.expiresAt) })}
    </Banner>
  );
}
