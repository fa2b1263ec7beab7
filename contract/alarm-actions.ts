import * as z from 'zod';

import { clientId, externalId, LIMITS, optionalText } from './fields';

export const deferRequestSchema = z
  .object({
    minutes: z.int().min(1),
    reasonId: externalId.nullish(),
    text: optionalText(LIMITS.deferText),
  })
  .refine((request) => request.reasonId || request.text, {
    path: ['text'],
    error: 'is required when no listed reason is chosen',
  });
export type DeferRequest = z.input<typeof deferRequestSchema>;

export const completeRequestSchema = z.object({
  presetNoteIds: z
    .array(externalId)
    .max(100)
    .nullish()
    .transform((ids) => [...new Set(ids)]),
  customText: optionalText(LIMITS.noteText),
});
export type NoteContent = z.input<typeof completeRequestSchema>;

/** Unlike Complete, a note has to say something. */
export const noteContentSchema = completeRequestSchema.refine(
  (note) => note.presetNoteIds.length > 0 || note.customText,
  { path: ['customText'], error: 'is required when no activity is chosen' },
);

export const noteRequestSchema = noteContentSchema.safeExtend({ id: clientId });
export type NoteRequest = z.input<typeof noteRequestSchema>;

export const assistRequestSchema = z.object({
  id: clientId,
  location: optionalText(LIMITS.location),
  message: optionalText(LIMITS.assistMessage),
});
export type AssistRequest = z.input<typeof assistRequestSchema>;
