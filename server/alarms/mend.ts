import type * as z from 'zod';

import type { Warning } from '@contract/call-system';
import { UNSTORABLE_CHARACTER } from '@contract/fields';

import { wordFault } from '../parse-input';

/** The nearest value that the field takes: storable text cut to length, or the number it spells. */
function salvage(field: z.ZodType, value: unknown) {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const text = String(value).split(UNSTORABLE_CHARACTER).join('').trim();
  const tooLong = field.safeParse(text).error?.issues.find((issue) => issue.code === 'too_big');
  const cut = tooLong ? [...text].slice(0, Number(tooLong.maximum)).join('') : text;
  return field.safeParse(cut).data ?? field.safeParse(Number(text)).data;
}

/**
 * Reads a raise or a reset. A resident is waiting on it, so a bad field is mended or left out, with
 * a warning, and never refused.
 */
export function mend<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  body: Record<string, unknown>,
) {
  const sound = schema.safeParse(body);
  if (sound.success) return { fields: sound.data, warnings: [] };

  const fields: Record<string, unknown> = {};
  const warnings: Warning[] = [];
  for (const [name, field] of Object.entries(schema.shape)) {
    const { data, error } = field.safeParse(body[name], { error: wordFault });
    fields[name] = error ? salvage(field, body[name]) : data;
    if (!error) continue;
    const remedy = fields[name] ? 'it was made to fit' : 'its default was used';
    const message = `${name} ${error.issues[0]?.message}, so ${remedy}`;
    warnings.push({ code: 'invalid_field', message });
  }
  return { fields: fields as Partial<z.output<Schema>>, warnings };
}
