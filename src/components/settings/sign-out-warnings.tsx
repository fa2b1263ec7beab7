import { useTranslation } from 'react-i18next';

import { MapPinOff, MessageCircle, Undo2 } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useMe } from '@/hooks/use-shift';
import { useAlarms, useChat, useDirectory } from '@/hooks/use-stores';
import { useZoneNames } from '@/hooks/use-zones';
import { placeText } from '@/lib/alarm-text';
import { zonesCoveredOnlyBy } from '@/lib/zones';
import { isHeldBy } from '@contract/alarm-rules';

/** What signing out now would leave behind. */
export function SignOutWarnings() {
  const { t } = useTranslation();
  const me = useMe();
  const held = useAlarms(({ active }) => active.filter((alarm) => isHeldBy(alarm, me.id)));
  const uncovered = useZoneNames(
    useDirectory(({ users }) => zonesCoveredOnlyBy(me, [...users.values()])),
  );
  const unsent = useChat(({ threads }) => threads.flatMap((thread) => thread.unsent).length);
  const alarms = held.map((alarm) => `${placeText(alarm)} (${alarm.typeName})`).join(', ');

  return (
    <>
      {held.length > 0 && (
        <Notice tone="warning" icon={Undo2}>
          {t('signOut.handedBack', { count: held.length, alarms })}
        </Notice>
      )}
      {uncovered.length > 0 && (
        <Notice tone="warning" icon={MapPinOff}>
          {t('signOut.uncovered', { zones: uncovered.join(', ') })}
        </Notice>
      )}
      {unsent > 0 && (
        <Notice tone="warning" icon={MessageCircle}>
          {t('signOut.unsent', { count: unsent })}
        </Notice>
      )}
    </>
  );
}
