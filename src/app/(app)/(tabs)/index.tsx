import { useTranslation } from 'react-i18next';

import { AlarmList } from '@/components/alarms/alarm-list';
import { WaitingBar } from '@/components/alarms/alarm-strip';
import { AssistBell } from '@/components/alarms/assist-bell';
import { DutyToggle } from '@/components/alarms/duty-toggle';
import { Screen } from '@/components/shell/screen';
import { useMe } from '@/hooks/use-shift';
import { useZoneNames } from '@/hooks/use-zones';
import { dotted } from '@/lib/words';

export default function AlarmListScreen() {
  const { t } = useTranslation();
  const zones = useZoneNames(useMe().zoneIds);

  return (
    <Screen
      title={t('tabs.alarms')}
      subtitle={dotted(...zones)}
      hasStrip={false}
      actions={
        <>
          <DutyToggle />
          <AssistBell />
        </>
      }
    >
      <AlarmList />
      <WaitingBar />
    </Screen>
  );
}
