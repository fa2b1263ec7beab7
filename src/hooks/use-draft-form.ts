import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';

import type { DraftKey } from '@/stores/drafts-store';

import { useServices } from './use-services';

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
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: start((drafts[key] ?? {}) as Partial<Input>),
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(key, values) }),
    [form, keep, key],
  );

  return { form, discardDraft: () => discard(key) };
}
