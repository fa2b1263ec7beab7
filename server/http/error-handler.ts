import { finished } from 'node:stream';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS, type ErrorReply } from '@contract/errors';

import { MEGABYTE } from './input';
import { Refusal, replyFor } from '../errors';

function describe(error: FastifyError, request: FastifyRequest): ErrorReply {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = request.routeOptions.bodyLimit / MEGABYTE;
    return { code: 'too_large', message: `The body must be at most ${limit} MB` };
  }
  const refusedByFastify = !(error instanceof Refusal) && (error.statusCode ?? 500) < 500;
  return refusedByFastify
    ? { code: 'invalid', message: error.message }
    : replyFor(error, request.log);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const body = describe(error, request);
  const send = () => void reply.status(ERROR_STATUS[body.code]).send(body);
  // A caller that is answered while still sending sees a broken pipe in place of the reason.
  finished(request.raw.resume(), send);
}
