import type { FastifyRequest, FastifySchemaCompiler } from 'fastify';
import * as z from 'zod';

import { externalId } from '@contract/fields';

import { Refusal } from '../errors';
import { parseInput, withoutBlanks } from '../parse-input';

export const MEGABYTE = 1024 * 1024;

export const idParams = z.object({ id: externalId });

export const noContent = { 204: z.undefined().describe('Done') };

const utf8 = new TextDecoder();

/** A body is JSON whatever its content type says. */
export async function readJson(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  try {
    return JSON.parse(utf8.decode(body).trim() || '{}');
  } catch (error) {
    throw new Refusal('invalid', `The body is not valid JSON: ${(error as Error).message}`);
  }
}

export const validate: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      const given = httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {});
      return { value: parseInput(schema, given) };
    } catch (error) {
      return { error: error as Error };
    }
  };

/** For a route that documents its body with a schema, and reads it more forgivingly itself. */
export const validateAllButBody: FastifySchemaCompiler<z.ZodType> = (route) =>
  validate(route.httpPart === 'body' ? { ...route, schema: z.looseObject({}) } : route);
