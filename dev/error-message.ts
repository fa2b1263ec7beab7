import { isAxiosError } from 'axios';

import type { ErrorReply } from '@contract/errors';

/** The server's own words when it refused a request, or else the error's. */
export function errorMessage(error: unknown): string {
  if (isAxiosError<ErrorReply>(error) && error.response?.data.message) {
    return error.response.data.message;
  }
  return error instanceof Error ? error.message : String(error);
}
