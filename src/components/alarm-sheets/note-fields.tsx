import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice, ChoiceGroup } from '@/components/ui/choice';
import { FormField } from '@/components/ui/form-field';
import { useFacility } from '@/hooks/use-stores';
import { toggled } from '@/lib/toggled';
import { LIMITS } from '@contract/fields';

export function NoteFields() {
  const { t } = useTranslation();
  const presetNotes = useFacility((facility) => facility.presetNotes);
  const { field } = useController<{ presetNoteIds: string[]; customText: string }, 'presetNoteIds'>(
    {
      name: 'presetNoteIds',
      rules: { deps: 'customText' },
    },
  );

  return (
    <>
      <ChoiceGroup label={t('sheets.whatWasDone')}>
        {presetNotes.map(({ id, label }) => (
          <Choice
            key={id}
            role="checkbox"
            label={label}
            isChosen={field.value.includes(id)}
            onPress={() => field.onChange(toggled(field.value, id))}
          />
        ))}
      </ChoiceGroup>
      <FormField name="customText" label={t('sheets.note')} limit={LIMITS.noteText} multiline />
    </>
  );
}
