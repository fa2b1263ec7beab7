import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestError } from '@/api/request-error';
import { CompleteSheet } from '@/components/alarm-sheets/complete-sheet';
import { DeferSheet } from '@/components/alarm-sheets/defer-sheet';
import { NoteSheet } from '@/components/alarm-sheets/note-sheet';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { AlarmClock, Ban, Check, CircleCheck, NotebookPen, Undo2 } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useOpenSheet } from '@/components/ui/sheet-context';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useFacility, useIsCurrent } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';
import { canBeAcceptedBy } from '@/lib/alarm-state';
import { canBeDeferred, isFinished, isHeldBy, isWaiting } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

interface Props {
  alarm: Alarm;
  action: ReturnType<typeof useAction>;
  disabled: boolean;
}

function AcceptOrDefer({ alarm, action, disabled }: Props) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const openSheet = useOpenSheet();
  const hasDeferOptions = useFacility(({ deferOptions }) => deferOptions.length > 0);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {canBeDeferred(alarm) && hasDeferOptions && (
        <Button
          variant="outline"
          size="main"
          className="grow"
          icon={AlarmClock}
          label={t('alarms.actions.defer')}
          disabled={disabled || action.isPending}
          onPress={() => openSheet(<DeferSheet alarm={alarm} />)}
        />
      )}
      <Button
        size="main"
        className="grow-[3]"
        icon={Check}
        label={t('alarms.actions.accept')}
        disabled={disabled}
        busy={action.isPending}
        onPress={() => action.run(() => alarmActions.accept(alarm.id))}
      />
    </View>
  );
}

function HolderActions({ alarm, action, disabled }: Props) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const openSheet = useOpenSheet();

  async function startCompleting() {
    if (!alarm.clearedAt) throw new RequestError('not_reset', t('alarms.notReset'));
    openSheet(<CompleteSheet alarm={alarm} />);
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <Button
          variant="outline"
          className="flex-1 px-2"
          icon={Undo2}
          label={t('alarms.actions.handBack')}
          disabled={disabled}
          busy={action.isPending}
          onPress={() => action.run(() => alarmActions.handBack(alarm.id))}
        />
        <Button
          variant="outline"
          className="flex-1 px-2"
          icon={NotebookPen}
          label={t('alarms.actions.addNote')}
          disabled={disabled}
          onPress={() => openSheet(<NoteSheet alarm={alarm} />)}
        />
      </View>
      <Button
        size="main"
        icon={CircleCheck}
        label={t('alarms.actions.complete')}
        disabled={disabled || action.isPending}
        onPress={() => action.run(startCompleting)}
      />
    </>
  );
}

function Buttons(props: Props) {
  const { alarm, action, disabled } = props;
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const me = useMe();

  if (canBeAcceptedBy(alarm, me)) return <AcceptOrDefer {...props} />;
  if (isHeldBy(alarm, me.id)) return <HolderActions {...props} />;
  if (alarm.raisedBy === me.id && !isFinished(alarm)) {
    return (
      <Button
        variant="outline"
        size="main"
        icon={Ban}
        label={t('alarms.actions.cancelAssist')}
        disabled={disabled}
        busy={action.isPending}
        onPress={() => action.run(() => alarmActions.cancel(alarm.id))}
      />
    );
  }
  return (
    <Button
      variant="outline"
      size="main"
      label={t('alarms.actions.backToList')}
      onPress={() => router.dismissTo('/')}
    />
  );
}

/** The buttons that the alarm's state allows, under the last refusal until that state moves on. */
export function DetailActions({ alarm }: { alarm: Alarm }) {
  const action = useAction();
  const isCurrent = useIsCurrent();
  useWhen(isWaiting(alarm), action.clearError);
  useWhen(alarm.acceptedBy === useMe().id, action.clearError);
  useWhen(alarm.clearedAt !== null, action.clearError);

  return (
    <BottomBar>
      {action.error && !isFinished(alarm) && <Notice tone="error">{action.error}</Notice>}
      <Buttons alarm={alarm} action={action} disabled={!isCurrent} />
    </BottomBar>
  );
}
