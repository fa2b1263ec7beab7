import * as z from 'zod';

import { Refusal } from './errors';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

/** Words that follow a field's name, for the faults that the contract does not word itself. */
export const wordFault: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null) return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'too_small':
      return `must ${issue.origin === 'array' ? 'list' : 'be'} at least ${issue.minimum}`;
    case 'too_big':
      return `must ${issue.origin === 'array' ? 'list' : 'be'} at most ${issue.maximum}`;
    default:
      return 'is not valid';
  }
};

/** Reads input, or refuses it with a sentence that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input, { error: wordFault });
  if (result.success) return result.data;
  const [fault] = result.error.issues;
  const field = z.core.toDotPath(fault?.path ?? []) || 'The request';
  throw new Refusal('invalid', `${field} ${fault?.message}`);
}

/** In a query string or the environment, `name=` means the same as leaving the name out. */
export const withoutBlanks = (values: object) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => String(value).trim() !== ''));
