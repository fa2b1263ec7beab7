import { useTranslation } from 'react-i18next';

import { CompleteSheet } from '@/components/alarm-sheets/complete-sheet';
import { Check, CircleCheck } from '@/components/ui/icons';
import { useOpenSheet } from '@/components/ui/sheet-context';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useIsCurrent } from '@/hooks/use-stores';
import { canBeAcceptedBy } from '@/lib/alarm-state';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

/** The one button that a row offers, if any: Accept, or Complete once its device is reset. */
export function useRowAction(alarm: Alarm, hasJustMoved: (alarmId: string) => boolean) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const me = useMe();
  const disabled = !useIsCurrent();
  const openSheet = useOpenSheet();
  const { run, isPending } = useAction({ toastsError: true });

  function accept() {
    // The finger was on its way to whichever row stood here before.
    if (!hasJustMoved(alarm.id)) void run(() => alarmActions.accept(alarm.id));
  }

  if (canBeAcceptedBy(alarm, me)) {
    return {
      label: t('alarms.actions.accept'),
      icon: Check,
      onPress: accept,
      disabled,
      busy: isPending,
    };
  }
  if (isHeldBy(alarm, me.id) && alarm.clearedAt) {
    const onPress = () => openSheet(<CompleteSheet alarm={alarm} />);
    return { label: t('alarms.actions.complete'), icon: CircleCheck, onPress, disabled };
  }
  return null;
}
