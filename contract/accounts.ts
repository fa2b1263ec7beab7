import * as z from 'zod';

import { zoneSchema } from './facility';
import { instant, LIMITS, password, requiredText } from './fields';

export const roleSchema = z.enum(['caregiver', 'webUser']);

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: roleSchema,
  colorHex: z.string(),
  zoneIds: z.array(z.string()),
  presence: z.enum(['offline', 'loggedIn', 'onDuty']),
  reachable: z.boolean().describe("Whether one of the user's phones is connected now"),
  lastSeenAt: instant.nullable(),
});
export type User = z.infer<typeof userSchema>;
export type Presence = User['presence'];

export const loginRequestSchema = z.object({
  username: requiredText(LIMITS.name),
  password,
  renews: z
    .string()
    .nullish()
    .describe('The token being replaced. Until the new one registers a device, it ends with that.'),
});
export type LoginRequest = z.input<typeof loginRequestSchema>;

export const loginReplySchema = z.object({
  token: z.string(),
  expiresAt: instant.describe('The end of the shift'),
  user: userSchema,
  zones: z.array(zoneSchema).describe("The user's own zones"),
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const dutyRequestSchema = z.object({ onDuty: z.boolean() });

export const deviceRequestSchema = z.object({
  pushToken: requiredText(500),
  platform: requiredText(30),
});
export type DeviceRequest = z.input<typeof deviceRequestSchema>;
