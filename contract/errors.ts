import * as z from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  already_accepted: 409,
  wrong_state: 409,
  too_large: 413,
  not_reset: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string().describe('Fit to show to a person; names the field at fault'),
  holderName: z.string().optional().describe('With already_accepted'),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
