import * as z from 'zod';

import { roleSchema } from './accounts';
import { alarmNoteSchema, alarmSchema, assistReplySchema } from './alarms';
import {
  color,
  duration,
  givenInstant,
  listWithIds,
  priority,
  withDefault,
} from './call-system-fields';
import { externalId, LIMITS, optionalText, password, requiredText } from './fields';

export const SIZE_LIMITS = { jsonMegabytes: 1, imageMegabytes: 20, imageMegapixels: 100 } as const;

const name = requiredText(LIMITS.name);
const zoneIds = withDefault(z.array(externalId), []).transform((ids) => [...new Set(ids)]);

const alarmTypeSchema = z.object({
  id: externalId,
  name,
  colorHex: color,
  icon: optionalText(LIMITS.id),
  priority,
  deferrable: withDefault(z.boolean(), false),
});
export type AlarmType = z.infer<typeof alarmTypeSchema>;

const escalationStepSchema = z.object({ afterSeconds: duration, zoneIds });
export type EscalationStep = z.infer<typeof escalationStepSchema>;

const escalationRuleSchema = z.object({
  zoneId: externalId.nullish(),
  typeId: externalId.nullish(),
  steps: withDefault(z.array(escalationStepSchema), []).describe('None means "never escalate"'),
});

export const facilityRequestSchema = z.object({
  name,
  shiftMinutes: withDefault(duration, 480),
  arrivalMinutes: withDefault(duration, 10),
  documentationMinutes: withDefault(duration, 60),
  callSystemSilenceSeconds: withDefault(duration, 90),
  zones: listWithIds(
    z.object({
      id: externalId,
      name,
      locations: withDefault(z.array(requiredText(LIMITS.location)), []),
    }),
  ).min(1),
  alarmTypes: withDefault(listWithIds(alarmTypeSchema), []),
  escalationRules: withDefault(z.array(escalationRuleSchema), []).describe(
    'The first rule that matches an alarm applies',
  ),
  presetNotes: withDefault(
    listWithIds(z.object({ id: externalId, label: name, activityCode: name })),
    [],
  ),
  deferReasons: withDefault(listWithIds(z.object({ id: externalId, label: name })), []),
  deferOptions: withDefault(z.array(z.object({ minutes: duration })), []),
});
export type FacilityRequest = z.input<typeof facilityRequestSchema>;
export type FacilityConfiguration = z.output<typeof facilityRequestSchema>;

export const userRequestSchema = z.object({
  username: name.describe('Case and outer spaces are ignored'),
  displayName: name,
  role: roleSchema,
  zoneIds,
  password: password.nullish().describe('Needed for a new user'),
  colorHex: color.nullish(),
});
export type UserRequest = z.input<typeof userRequestSchema>;

/** Only a bad id is refused. Any other bad field is mended, and listed in the reply's warnings. */
export const raiseRequestSchema = z.object({
  id: externalId.describe('Names one call for ever, never a device'),
  sourceType: alarmSchema.shape.sourceType.exclude(['staffAssist']),
  typeId: externalId,
  zoneId: externalId,
  location: requiredText(LIMITS.location),
  residentName: optionalText(LIMITS.name),
  imageId: externalId.nullish(),
  priority: priority.nullish().describe("Overrides the type's priority"),
  raisedAt: givenInstant.nullish().describe('The time of arrival when left out'),
});
export type RaiseRequest = z.input<typeof raiseRequestSchema>;

export const resetRequestSchema = z.object({
  clearedAt: givenInstant.nullish().describe('The time of arrival when left out'),
});
export type ResetRequest = z.input<typeof resetRequestSchema>;

const warningSchema = z.object({
  code: z.enum([
    'invalid_field',
    'unknown_zone',
    'unknown_type',
    'unknown_image',
    'nobody_alerted',
  ]),
  message: z.string(),
});
export type Warning = z.infer<typeof warningSchema>;

export const raiseReplySchema = assistReplySchema.extend({ warnings: z.array(warningSchema) });
export type RaiseReply = z.infer<typeof raiseReplySchema>;

export const resetReplySchema = alarmSchema.extend({ warnings: z.array(warningSchema) });
export type ResetReply = z.infer<typeof resetReplySchema>;

export const encounterQuerySchema = z
  .object({
    from: givenInstant.optional().describe('Finished at or after'),
    to: givenInstant.optional().describe('Finished before'),
    cursor: z.string().optional().describe('The nextCursor of the page before'),
    limit: z.coerce.number().int().min(1).max(1000).default(200),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'must not be before from',
  });

const encounterSchema = alarmSchema.extend({
  notes: z.array(alarmNoteSchema),
  activityCodes: z.array(z.string()),
});
export type Encounter = z.infer<typeof encounterSchema>;

export const encounterReportSchema = z.object({
  items: z.array(encounterSchema).describe('In the order they finished'),
  nextCursor: z.string().nullable(),
  summary: z
    .object({
      completed: z.int(),
      cancelled: z.int().describe("By the call system or an assist's sender"),
      undocumented: z.int().describe('Reset, and then completed by nobody'),
      averageEncounterSeconds: z.number().nullable(),
      medianEncounterSeconds: z.number().nullable(),
      averageResponseSeconds: z.number().nullable(),
    })
    .describe('Of the whole range, not the page'),
});
export type EncounterReport = z.infer<typeof encounterReportSchema>;
