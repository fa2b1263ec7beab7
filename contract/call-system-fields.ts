import * as z from 'zod';

import { instant } from './fields';

const PRIORITY_RANGE = 'must be a whole number from 1 (highest) to 9';
export const priority = z.int(PRIORITY_RANGE).min(1, PRIORITY_RANGE).max(9, PRIORITY_RANGE);

export const duration = z.int32().min(1);

/** `ea580c`, `#E50` and the like, all read as `#RRGGBB`. */
export const color = z
  .string()
  .trim()
  .regex(/^(#|0[xX])?([\da-fA-F]{3}){1,2}$/, 'must be a hex colour, such as #EA580C')
  .transform((spelling) => {
    const digits = spelling.replace(/^(#|0x)/i, '').toUpperCase();
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

/** Takes a space for the T, an offset with no colon, and a + that a URL turned into a space. */
const respellTime = (time: string) =>
  time
    .trim()
    .toUpperCase()
    .replace(/^(.{10}) /, '$1T')
    .replace(/ (?=\d\d:?\d\d$)/, '+')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** A time from the call system, in UTC. Year 1 and year 9999 are how some systems say "none". */
export const givenInstant = z
  .string()
  .overwrite(respellTime)
  .meta({ format: 'date-time' })
  .pipe(instant)
  .refine((time) => time >= '1970' && time < '9999', 'must be in the years 1970 to 9998')
  .transform((time) => new Date(time).toISOString());

/** Null and left out both take the default. */
export const withDefault = <Schema extends z.ZodType>(
  schema: Schema,
  fallback: NonNullable<z.output<Schema>>,
) =>
  schema
    .nullish()
    .describe(`${JSON.stringify(fallback)} when left out`)
    .transform((value) => value ?? fallback);

export const listWithIds = <Item extends z.ZodType<{ id: string }>>(item: Item) =>
  z.array(item).superRefine((items, context) => {
    const seen = new Set<string>();
    items.forEach(({ id }, index) => {
      if (seen.has(id)) {
        context.addIssue({ code: 'custom', path: [index, 'id'], message: `repeats "${id}"` });
      }
      seen.add(id);
    });
  });
