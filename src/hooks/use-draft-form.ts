import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';

import type { DraftKey } from '@/stores/drafts-store';

import { useServices } from './use-services';
import { useDrafts } from './use-stores';

/**
 * A form whose values outlive it, so that closing a sheet or leaving a screen loses nothing typed.
 * `start` turns what was kept, if anything, into the values that the form opens with.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  key: DraftKey,
  schema: z.ZodType<Output, Input>,
  start: (kept: Partial<Input>) => DefaultValues<Input>,
) {
  const { drafts, keep, discard } = useServices().stores.drafts.getState();
  const sentAs = useDrafts((state) => state.drafts[key]?.sentAs);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: start((drafts[key]?.values ?? {}) as Partial<Input>),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => keep(key, { values }),
      }),
    [form, keep, key],
  );

  return {
    form,
    sentAs,

    /** The same words go again under the same id, so that the server keeps one copy. */
    idForSending() {
      const id = sentAs ?? randomUUID();
      keep(key, { values: form.getValues(), sentAs: id });
      return id;
    },

    discardDraft() {
      form.reset(start({}));
      discard(key);
    },
  };
}
