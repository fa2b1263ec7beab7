import type { FastifyBaseLogger } from 'fastify';

import type { ErrorCode, ErrorReply } from '@contract/errors';

/** An error meant for the caller. Anything else that is thrown is a fault of the server's. */
export class Refusal extends Error {
  readonly reply: ErrorReply;

  constructor(
    code: ErrorCode,
    message: string,
    { holderName, cause }: { holderName?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.reply = { code, message, holderName };
  }
}

export const unavailable = (cause?: unknown) =>
  new Refusal('unavailable', 'The server cannot reach its database. Try again shortly.', { cause });

export function replyFor(error: unknown, log: FastifyBaseLogger): ErrorReply {
  if (error instanceof Refusal) {
    if (error.cause) log.warn({ err: error.cause }, 'The database did not serve a request');
    return error.reply;
  }
  log.error({ err: error }, 'A request failed');
  return { code: 'internal', message: 'Something went wrong on the server' };
}

/**
 * What the log keeps of an error: its kind and where it arose. Its message and details are left
 * out, because PostgreSQL quotes the offending row in them, resident's name and all.
 */
export function loggableError(error: Error & { code?: string }) {
  const root: typeof error = error.cause instanceof Error ? error.cause : error;
  const frames = (root.stack ?? '').replace(root.message, '').match(/^ +at .*$/gm) ?? [];
  return {
    type: root.constructor.name,
    code: root.code,
    message: error instanceof Refusal ? error.reply.code : '(withheld)',
    stack: frames.join('\n'),
  };
}
