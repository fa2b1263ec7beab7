import { t } from 'i18next';

import { useAlarmDetail } from '@/hooks/use-alarm-detail';
import type { Alarm } from '@contract/alarms';

function whatBecameOf(alarm: Alarm, whenOpened: Alarm) {
  switch (alarm.status) {
    case 'accepted':
      return t('alarms.alreadyAccepted', { name: alarm.acceptedByName ?? '' });
    case 'open':
    case 'escalated':
      return t(
        whenOpened.status === 'accepted' ? 'sheets.overtaken.open' : 'sheets.overtaken.reset',
      );
    default:
      return t(`sheets.overtaken.${alarm.status}`);
  }
}

/**
 * Follows the alarm that a sheet was opened for. When the sheet's action stops being allowed,
 * `obstacle` says why, and the sheet stays open with what was typed.
 */
export function useLiveAlarm(whenOpened: Alarm, isAllowed: (alarm: Alarm) => boolean) {
  const { alarm = whenOpened, detail, problem } = useAlarmDetail(whenOpened.id);
  const notes = detail?.notes ?? [];

  if (problem === 'gone') return { alarm, notes, obstacle: t('sheets.overtaken.gone') };
  return { alarm, notes, obstacle: isAllowed(alarm) ? null : whatBecameOf(alarm, whenOpened) };
}
