import { useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Icon } from '@/components/ui/icon';
import { BellOff, BellRing } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useCloseSheet } from '@/components/ui/sheet-context';
import { SheetHeader } from '@/components/ui/sheet-header';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useServices } from '@/hooks/use-services';
import { useAlarms } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';
import { toast } from '@/lib/toast';
import { assistRequestSchema } from '@contract/alarm-actions';
import { LIMITS } from '@contract/fields';

import { PlaceField, PlacePicker } from './place-picker';
import { SubmitButton } from './submit-button';
import { useAssistReach } from './use-assist-reach';

const formSchema = assistRequestSchema.omit({ id: true });

const bell = (
  <View className="h-[52px] w-[52px] items-center justify-center rounded-xl bg-danger">
    <Icon as={BellRing} size={28} color="white" />
  </View>
);

function RangNobody() {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader leading={bell} title={t('sheets.assist.rangNobody.title')} />
      <Notice tone="error" icon={BellOff}>
        {t('sheets.assist.rangNobody.body')}
      </Notice>
      <Button size="main" label={t('common.close')} onPress={useCloseSheet()} />
    </>
  );
}

export function AssistSheet({ location }: { location: string }) {
  const { t } = useTranslation();
  const { alarmActions } = useServices();
  const close = useCloseSheet();
  const action = useAction();
  const reach = useAssistReach();
  const isMounted = useIsMounted();
  const [view, setView] = useState<'form' | 'places' | 'rangNobody'>('form');

  const { form, sentAs, idForSending, discardDraft } = useDraftForm(
    'assist',
    formSchema,
    (kept) => ({
      location,
      message: kept.message ?? '',
    }),
  );
  const place = useController({ control: form.control, name: 'location' });

  function finish(alertedCount: number) {
    discardDraft();
    if (alertedCount > 0) {
      toast.success(t('sheets.assist.rang', { count: alertedCount }));
      close();
    } else if (isMounted()) {
      setView('rangNobody');
    } else {
      toast.error(`${t('sheets.assist.rangNobody.title')}. ${t('sheets.assist.rangNobody.body')}`);
    }
  }

  const submit = form.handleSubmit((request) =>
    action.run(() => alarmActions.assist({ ...request, id: idForSending() }).then(finish)),
  );

  // An assist whose reply was lost has turned up, sent from this sheet or an earlier one.
  const hasArrived = useAlarms(({ ledger }) => sentAs !== undefined && ledger.has(sentAs));
  useWhen(hasArrived && !action.isPending, action.error ? () => finish(reach) : discardDraft);

  function choosePlace(chosen: string) {
    place.field.onChange(chosen);
    setView('form');
  }

  if (view === 'rangNobody') return <RangNobody />;
  if (view === 'places')
    return <PlacePicker current={place.field.value ?? ''} onChoose={choosePlace} />;
  return (
    <FormProvider {...form}>
      <SheetHeader
        leading={bell}
        title={t('sheets.assist.title')}
        subtitle={t('sheets.assist.willRing', { count: reach })}
      />
      <PlaceField
        place={place.field.value ?? ''}
        problem={place.fieldState.error?.message}
        onPress={() => setView('places')}
      />
      <FormField
        name="message"
        label={t('sheets.assist.message')}
        placeholder={t('sheets.assist.placeholder')}
        limit={LIMITS.assistMessage}
        multiline
      />
      <SubmitButton
        label={t('sheets.assist.send')}
        icon={BellRing}
        variant="danger"
        action={action}
        onPress={submit}
      />
    </FormProvider>
  );
}
