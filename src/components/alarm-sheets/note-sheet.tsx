import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotebookPen } from '@/components/ui/icons';
import { useCloseSheet } from '@/components/ui/sheet-context';
import { toast } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { noteContentSchema } from '@contract/alarm-actions';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import { AlarmSheetHeader } from './alarm-sheet-header';
import { NoteFields } from './note-fields';
import { SubmitButton } from './submit-button';
import { useLiveAlarm } from './use-live-alarm';
import { useNoteForm } from './use-note-form';
import { useRequestId } from './use-request-id';

export function NoteSheet(props: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const me = useMe();
  const close = useCloseSheet();
  const action = useAction();
  const { withId } = useRequestId();
  const { alarm, obstacle } = useLiveAlarm(props.alarm, (live) => isHeldBy(live, me.id));
  const { form, discardDraft } = useNoteForm(alarm.id, noteContentSchema);

  const submit = form.handleSubmit((note) =>
    action.run(async () => {
      await alarmActions.addNote(alarm.id, withId(note));
      toast.success(t('sheets.noteSaved'));
      discardDraft();
      close();
    }),
  );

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
