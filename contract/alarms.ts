import * as z from 'zod';

import { presetNoteSchema } from './facility';
import { instant } from './fields';

const cancelReasonSchema = z.enum(['callSystem', 'sender', 'undocumented']);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

const handBackReasonSchema = z.enum([
  'byHolder',
  'signedOut',
  'shiftEnded',
  'accountRemoved',
  'notReset',
]);
export type HandBackReason = z.infer<typeof handBackReasonSchema>;

export const alarmSchema = z.object({
  id: z.string(),
  revision: z.int().describe('Rises with every change; keep the highest seen'),
  sourceType: z.enum(['callStation', 'pendant', 'staffAssist']),
  typeId: z.string(),
  typeName: z.string(),
  typeColorHex: z.string(),
  icon: z.string().nullable(),
  priority: z.int().describe('1 (highest) to 9'),
  deferrable: z.boolean(),
  location: z.string().nullable(),
  zoneId: z.string().nullable(),
  audienceZoneIds: z.array(z.string()),
  residentName: z.string().nullable(),
  imageUrl: z.string().nullable().describe('A path below the server address'),
  thumbnailUrl: z.string().nullable().describe('A small square of the same picture'),
  raisedAt: instant,
  status: z.enum(['open', 'accepted', 'deferred', 'escalated', 'completed', 'cancelled']),
  escalationLevel: z.int(),
  acceptedBy: z.string().nullable(),
  acceptedByName: z.string().nullable(),
  acceptedAt: instant.nullable(),
  deferredUntil: instant.nullable(),
  deferReasonId: z.string().nullable(),
  deferText: z.string().nullable(),
  clearedAt: instant.nullable().describe('When the device was reset'),
  resetReceivedAt: instant.nullable().describe('When the reset reached the server'),
  completedAt: instant.nullable(),
  encounterSeconds: z.int().nullable(),
  encounterFlagged: z.boolean(),
  cancelledAt: instant.nullable(),
  cancelReason: cancelReasonSchema.nullable(),
  raisedBy: z.string().nullable().describe('The sender of a staff assist'),
  raisedByName: z.string().nullable(),
  message: z.string().nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;
export type AlarmStatus = Alarm['status'];

const entry = <Kind extends string>(kind: Kind) => z.object({ at: instant, kind: z.literal(kind) });
const who = { userId: z.string(), userName: z.string() };

export const timelineEntrySchema = z.discriminatedUnion('kind', [
  entry('raised'),
  entry('escalated').extend({
    level: z.int(),
    addedZoneIds: z.array(z.string()).describe('Zones that had not been sent the alarm before'),
  }),
  entry('accepted').extend(who),
  entry('handedBack').extend({ ...who, reason: handBackReasonSchema }),
  entry('deferred').extend({
    ...who,
    until: instant,
    reason: z.string().nullable().describe('The label of the listed reason'),
    text: z.string().nullable(),
  }),
  entry('reopened'),
  entry('reset').extend({ clearedAt: instant }),
  entry('completed').extend(who),
  entry('cancelled').extend({ reason: cancelReasonSchema }),
]);
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const alarmNoteSchema = z.object({
  id: z.string(),
  alarmId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  presetNoteIds: z.array(z.string()),
  presetNotes: z.array(presetNoteSchema).describe('As they were when the note was written'),
  customText: z.string().nullable(),
  createdAt: instant,
});
export type AlarmNote = z.infer<typeof alarmNoteSchema>;

export const alarmDetailSchema = alarmSchema.extend({
  timeline: z.array(timelineEntrySchema),
  notes: z.array(alarmNoteSchema),
});
export type AlarmDetail = z.infer<typeof alarmDetailSchema>;

export const assistReplySchema = z.object({
  alarm: alarmSchema,
  alertedCount: z.int().describe('How many reachable caregivers the alarm calls for'),
});
export type AssistReply = z.infer<typeof assistReplySchema>;
