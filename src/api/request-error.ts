import { isAxiosError } from 'axios';

import { type ErrorCode, errorReplySchema } from '@contract/errors';

/** Failures that the phone finds by itself, with no word from the server. */
type LocalCode = 'offline' | 'unreachable' | 'not_domelight' | 'server_too_old';

export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | LocalCode,
    message: string = code,
  ) {
    super(message);
  }
}

/** Only a reply in the server's own shape is believed. A proxy's error page is "unreachable". */
export function toRequestError(error: unknown) {
  const reply = errorReplySchema.safeParse(isAxiosError(error) ? error.response?.data : undefined);
  return reply.success
    ? new RequestError(reply.data.code, reply.data.message)
    : new RequestError('unreachable');
}

export const hasCode = (error: unknown, code: RequestError['code']) =>
  error instanceof RequestError && error.code === code;
