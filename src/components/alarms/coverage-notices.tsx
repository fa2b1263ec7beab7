import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BellOff, MapPinOff } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useMe } from '@/hooks/use-shift';
import { useIsCurrent } from '@/hooks/use-stores';
import { useZoneNames } from '@/hooks/use-zones';

/** Says what will not ring this user. Without rows, the list's placeholder speaks of zones. */
export function CoverageNotices({ hasRows }: { hasRows: boolean }) {
  const { t } = useTranslation();
  const me = useMe();
  const isCurrent = useIsCurrent();
  const hasZones = useZoneNames(me.zoneIds).length > 0;

  if (isCurrent && !hasZones && hasRows) {
    return (
      <View className="mb-2.5">
        <Notice tone="warning" icon={MapPinOff}>
          {`${t('alarms.noZones.title')}. ${t('alarms.noZones.body')}`}
        </Notice>
      </View>
    );
  }
  if (me.presence === 'onDuty') return null;
  return (
    <View className="mb-2.5">
      <Notice tone="info" icon={BellOff}>
        {t('alarms.offDutyNotice')}
      </Notice>
    </View>
  );
}
