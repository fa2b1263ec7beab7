import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import * as z from 'zod';

import { externalId } from '@contract/fields';

import { Refusal } from '../errors';
import { parseInput, withoutBlanks } from '../parse-input';

export const MEGABYTE = 1024 * 1024;

export const idParams = z.object({ id: externalId });

export const noContent = { 204: z.undefined().describe('Done') };

/** A body is JSON whatever its content type says. */
function readBodiesAsJson(scope: FastifyInstance, decoder: TextDecoder) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (_: unknown, body: Buffer) => {
    try {
      return JSON.parse(decoder.decode(body).trim() || '{}');
    } catch (error) {
      throw new Refusal('invalid', `The body is not valid JSON: ${(error as Error).message}`);
    }
  });
}

const validate: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      const given = httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {});
      return { value: parseInput(schema, given) };
    } catch (error) {
      return { error: error as Error };
    }
  };

export function checkAllInput(scope: FastifyInstance) {
  readBodiesAsJson(scope, new TextDecoder('utf-8', { fatal: true }));
  scope.setValidatorCompiler(validate);
}

/** For routes that document their body with a schema, and read it more forgivingly themselves. */
export function letBadFieldsThrough(scope: FastifyInstance) {
  readBodiesAsJson(scope, new TextDecoder('utf-8'));
  scope.setValidatorCompiler<z.ZodType>((route) =>
    validate(route.httpPart === 'body' ? { ...route, schema: z.looseObject({}) } : route),
  );
}
