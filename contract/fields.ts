import * as z from 'zod';

/** Longest lengths, in characters as zod and PostgreSQL count them: Unicode code points. */
export const LIMITS = {
  id: 100,
  name: 100,
  location: 200,
  password: 200,
  deferText: 200,
  assistMessage: 200,
  noteText: 500,
  messageBody: 1000,
} as const;

/** NUL and halves of a surrogate pair, neither of which PostgreSQL can store. */
export const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const within = (base: z.ZodString, max: number) =>
  base
    .max(max, `must be at most ${max} characters`)
    .refine((value) => !UNSTORABLE_CHARACTER.test(value), 'has a character that is not text');

/** Typed text, without its outer spaces. It may be empty. */
const text = (max: number) => within(z.string().trim(), max);

export const requiredText = (max: number) => within(z.string().trim().min(1, 'is required'), max);

/** Left out, null and blank all become null. */
export const optionalText = (max: number) =>
  text(max)
    .nullish()
    .transform((value) => value || null);

/** An id chosen by the call system, kept exactly as it was given. */
export const externalId = within(z.string().min(1, 'is required'), LIMITS.id);

/** An id made by a phone, which makes a repeated request harmless. */
export const clientId = z.guid('must be a UUID').toLowerCase();

export const password = within(z.string().min(1, 'is required'), LIMITS.password);

export const instant = z.iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 time with an offset, such as 2027-01-07T10:00:00Z',
});
