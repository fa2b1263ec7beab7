import { useTranslation } from 'react-i18next';

import { AssistSheet } from '@/components/alarm-sheets/assist-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { BellRing } from '@/components/ui/icons';
import { useOpenSheet } from '@/components/ui/sheet-context';
import { useMe } from '@/hooks/use-shift';
import { useAlarms, useIsCurrent } from '@/hooks/use-stores';
import { usePalette } from '@/hooks/use-theme';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

const lastAcceptedBy = (alarms: Alarm[], userId: string) =>
  alarms
    .filter((alarm) => isHeldBy(alarm, userId))
    .sort((a, b) => Date.parse(a.acceptedAt ?? '') - Date.parse(b.acceptedAt ?? ''))
    .at(-1);

/** Help is wanted at the alarm on screen, or else at the one that the user last accepted. */
export function AssistBell({ alarmOnScreen }: { alarmOnScreen?: Alarm }) {
  const { t } = useTranslation();
  const me = useMe();
  const { white } = usePalette();
  const isCurrent = useIsCurrent();
  const openSheet = useOpenSheet();
  const location = useAlarms(
    ({ active }) => (alarmOnScreen ?? lastAcceptedBy(active, me.id))?.location ?? '',
  );

  return (
    <IconButton
      icon={BellRing}
      size={26}
      color={white}
      label={t('sheets.assist.title')}
      disabled={!isCurrent}
      onPress={() => openSheet(<AssistSheet location={location} />)}
      className={`h-[52px] w-[52px] bg-danger ${alarmOnScreen ? 'border-2 border-white' : ''}`}
    />
  );
}
