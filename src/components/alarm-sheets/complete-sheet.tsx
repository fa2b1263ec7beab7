import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EncounterTime } from '@/components/alarms/running-time';
import { CircleCheck } from '@/components/ui/icons';
import { useCloseSheet } from '@/components/ui/sheet-context';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useWhen } from '@/hooks/use-when';
import { durationText } from '@/lib/duration-text';
import { toast } from '@/lib/toast';
import { completeRequestSchema } from '@contract/alarm-actions';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import { AlarmSheetHeader } from './alarm-sheet-header';
import { NoteFields } from './note-fields';
import { SubmitButton } from './submit-button';
import { useLiveAlarm } from './use-live-alarm';
import { useNoteForm } from './use-note-form';

export function CompleteSheet(props: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const me = useMe();
  const close = useCloseSheet();
  const action = useAction();
  const { alarm, notes, obstacle } = useLiveAlarm(props.alarm, (live) => isHeldBy(live, me.id));
  const { form, sentAs, discardDraft } = useNoteForm(alarm.id, completeRequestSchema);

  const submit = form.handleSubmit((note) =>
    action.run(() => alarmActions.complete(alarm.id, note)),
  );

  const isDraftAlreadyANote = notes.some((note) => note.id === sentAs);
  useWhen(isDraftAlreadyANote, discardDraft);

  // Success is read from the alarm, so a Complete whose reply was lost ends the same way.
  useWhen(alarm.status === 'completed' && alarm.acceptedBy === me.id, () => {
    toast.success(t('sheets.completed', { duration: durationText(alarm.encounterSeconds ?? 0) }));
    discardDraft();
    close();
    router.dismissTo('/');
  });

  return (
    <FormProvider {...form}>
      <AlarmSheetHeader
        title={t('alarms.actions.complete')}
        alarm={alarm}
        trailing={!obstacle && alarm.clearedAt && <EncounterTime since={alarm.clearedAt} />}
      />
      <NoteFields />
      <SubmitButton
        label={t('alarms.actions.complete')}
        icon={CircleCheck}
        action={action}
        obstacle={obstacle}
        onPress={submit}
      />
    </FormProvider>
  );
}
