import * as z from 'zod';

import { parseInput, withoutBlanks } from './parse-input';

const origin = z
  .url({ protocol: /^https?$/, error: 'must be an origin, such as https://calls.example.org' })
  .transform((url) => new URL(url).origin);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  CALL_SYSTEM_KEY: z
    .string()
    .trim()
    .min(32, 'must be at least 32 characters')
    .regex(/^[ -~]+$/, 'must be plain ASCII, since it is sent in an HTTP header'),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(origin))
    .default([]),
  LOG_LEVEL: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info']))
    .optional(),
});

export function readSettings(environment: Record<string, string | undefined>) {
  const settings = parseInput(settingsSchema, withoutBlanks(environment));
  return {
    databaseUrl: settings.DATABASE_URL,
    callSystemKey: settings.CALL_SYSTEM_KEY,
    host: settings.HOST,
    port: settings.PORT,
    corsOrigins: settings.CORS_ORIGINS,
    logLevel: settings.LOG_LEVEL,
  };
}
