import * as z from 'zod';

import { instant } from './fields';

export const zoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  locations: z.array(z.string()),
});
export type Zone = z.infer<typeof zoneSchema>;

export const presetNoteSchema = z.object({
  id: z.string(),
  label: z.string(),
  activityCode: z.string(),
});

export const configSchema = z.object({
  facilityName: z.string(),
  serverTime: instant,
  callSystemOnline: z.boolean(),
  zones: z.array(zoneSchema),
  presetNotes: z.array(presetNoteSchema),
  deferReasons: z.array(z.object({ id: z.string(), label: z.string() })),
  deferOptions: z.array(z.object({ minutes: z.int() })),
});
export type Config = z.infer<typeof configSchema>;

export const versionReplySchema = z.object({ version: z.string().describe('Semver') });
