import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice, ChoiceGroup } from '@/components/ui/choice';
import { FormField } from '@/components/ui/form-field';
import { AlarmClock } from '@/components/ui/icons';
import { useCloseSheet } from '@/components/ui/sheet-context';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { useFacility } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';
import { timeText } from '@/lib/time-text';
import { toast } from '@/lib/toast';
import { deferRequestSchema } from '@contract/alarm-actions';
import { canBeDeferred } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';
import { LIMITS } from '@contract/fields';

import { AlarmSheetHeader } from './alarm-sheet-header';
import { SubmitButton } from './submit-button';
import { useLiveAlarm } from './use-live-alarm';

export function DeferSheet(props: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const close = useCloseSheet();
  const action = useAction();
  const lengths = useFacility(({ deferOptions }) => deferOptions.map(({ minutes }) => minutes));
  const reasons = useFacility(({ deferReasons }) => deferReasons);
  const { alarm, obstacle } = useLiveAlarm(props.alarm, canBeDeferred);

  const { form, discardDraft } = useDraftForm(`defer:${alarm.id}`, deferRequestSchema, (kept) => ({
    minutes: Math.min(...lengths),
    reasonId: null,
    text: kept.text ?? '',
  }));
  const length = useController({ control: form.control, name: 'minutes' }).field;
  const reason = useController({
    control: form.control,
    name: 'reasonId',
    rules: { deps: 'text' },
  }).field;

  // The facility may withdraw a choice while the sheet is open.
  const isReasonOffered = reasons.some(({ id }) => id === reason.value);
  useWhen(Boolean(reason.value) && !isReasonOffered, () => reason.onChange(null));
  useWhen(!lengths.includes(length.value), () =>
    lengths[0] ? length.onChange(lengths[0]) : close(),
  );

  const until = useNow((now) => timeText(now + length.value * 60_000));

  const submit = form.handleSubmit((request) =>
    action.run(async () => {
      await alarmActions.defer(alarm.id, request);
      toast.success(t('sheets.defer.done', { minutes: request.minutes }));
      discardDraft();
      close();
    }),
  );

  return (
    <FormProvider {...form}>
      <AlarmSheetHeader title={t('alarms.actions.defer')} alarm={alarm} />
      <ChoiceGroup label={t('sheets.defer.howLong')}>
        {lengths.map((minutes) => (
          <Choice
            key={minutes}
            role="radio"
            label={t('sheets.defer.minutes', { minutes })}
            isChosen={minutes === length.value}
            onPress={() => length.onChange(minutes)}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup label={t('sheets.defer.reason')}>
        {reasons.map(({ id, label }) => (
          <Choice
            key={id}
            role="radio"
            label={label}
            isChosen={id === reason.value}
            onPress={() => reason.onChange(id === reason.value ? null : id)}
          />
        ))}
      </ChoiceGroup>
      <FormField
        name="text"
        label={t('sheets.defer.otherReason')}
        placeholder={t('sheets.defer.placeholder')}
        limit={LIMITS.deferText}
        multiline
      />
      <SubmitButton
        label={t('sheets.defer.confirm', { time: until })}
        icon={AlarmClock}
        action={action}
        obstacle={obstacle}
        onPress={submit}
      />
    </FormProvider>
  );
}
