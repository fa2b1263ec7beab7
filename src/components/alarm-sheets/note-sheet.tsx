import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotebookPen } from '@/components/ui/icons';
import { useCloseSheet } from '@/components/ui/sheet-context';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useWhen } from '@/hooks/use-when';
import { toast } from '@/lib/toast';
import { noteContentSchema } from '@contract/alarm-actions';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import { AlarmSheetHeader } from './alarm-sheet-header';
import { NoteFields } from './note-fields';
import { SubmitButton } from './submit-button';
import { useLiveAlarm } from './use-live-alarm';
import { useNoteForm } from './use-note-form';

export function NoteSheet(props: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const me = useMe();
  const close = useCloseSheet();
  const action = useAction();
  const { alarm, notes, obstacle } = useLiveAlarm(props.alarm, (live) => isHeldBy(live, me.id));
  const { form, sentAs, idForSending, discardDraft } = useNoteForm(alarm.id, noteContentSchema);

  function finish() {
    toast.success(t('sheets.noteSaved'));
    discardDraft();
    close();
  }

  const submit = form.handleSubmit((note) =>
    action.run(() => alarmActions.addNote(alarm.id, { ...note, id: idForSending() }).then(finish)),
  );

  // A note whose reply was lost has turned up, sent from this sheet or an earlier one.
  const hasArrived = notes.some((note) => note.id === sentAs);
  useWhen(hasArrived && !action.isPending, action.error ? finish : discardDraft);

  return (
    <FormProvider {...form}>
      <AlarmSheetHeader title={t('alarms.actions.addNote')} alarm={alarm} />
      <NoteFields />
      <SubmitButton
        label={t('sheets.saveNote')}
        icon={NotebookPen}
        action={action}
        obstacle={obstacle}
        onPress={submit}
      />
    </FormProvider>
  );
}
