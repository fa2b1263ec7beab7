import * as z from 'zod';

import { SIZE_LIMITS } from '@contract/call-system';
import { externalId } from '@contract/fields';

import { picturePath, thumbnailPath } from './paths';
import { deleteImage, putImage, readImage } from './store';
import type { Context } from '../context';
import type { App } from '../http/app';
import { idParams, MEGABYTE, noContent } from '../http/input';

const SIZES = [
  { size: 'picture', path: picturePath, summary: "The JPEG at an alarm's imageUrl" },
  { size: 'thumbnail', path: thumbnailPath, summary: "The JPEG at an alarm's thumbnailUrl" },
] as const;

const jpeg = { content: { 'image/jpeg': { schema: z.instanceof(Buffer) } } };

export function imageRoutes(app: App, context: Context) {
  for (const { size, path, summary } of SIZES) {
    app.get(
      path(':version'),
      { schema: { summary, params: z.object({ version: externalId }), response: { 200: jpeg } } },
      async (request, reply) => {
        const image = await readImage(context, request.params.version, size);
        return reply.type('image/jpeg').send(image);
      },
    );
  }
}

/** Needs a scope of its own, since it reads bodies as bytes. */
export function callSystemImageRoutes(app: App, context: Context) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(
    '/images/:id',
    {
      bodyLimit: SIZE_LIMITS.imageMegabytes * MEGABYTE,
      schema: {
        summary: 'Upload or replace a picture',
        consumes: ['image/jpeg', 'image/png', 'image/webp'],
        params: idParams,
        response: noContent,
      },
    },
    async ({ params, body }, reply) => {
      await putImage(context, params.id, Buffer.isBuffer(body) ? body : Buffer.alloc(0));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/images/:id',
    { schema: { summary: 'Delete a picture', params: idParams, response: noContent } },
    async (request, reply) => {
      await deleteImage(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
