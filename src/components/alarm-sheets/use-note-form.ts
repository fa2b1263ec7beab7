import { useEffect } from 'react';

import { useDraftForm } from '@/hooks/use-draft-form';
import { useFacility } from '@/hooks/use-stores';
import type { completeRequestSchema } from '@contract/alarm-actions';

/** Add note and Complete share an alarm's draft, so a note begun in one is there in the other. */
export function useNoteForm(alarmId: string, schema: typeof completeRequestSchema) {
  const offeredIds = useFacility(({ presetNotes }) => presetNotes.map((note) => note.id));
  const draft = useDraftForm(`note:${alarmId}`, schema, (kept) => ({
    presetNoteIds: [],
    customText: '',
    ...kept,
  }));

  const { form } = draft;

  // A choice that the facility has withdrawn could be neither unticked nor sent.
  useEffect(() => {
    const chosen = form.getValues('presetNoteIds') ?? [];
    const stillOffered = chosen.filter((id) => offeredIds.includes(id));
    if (stillOffered.length < chosen.length) form.setValue('presetNoteIds', stillOffered);
  }, [form, offeredIds]);

  return draft;
}
