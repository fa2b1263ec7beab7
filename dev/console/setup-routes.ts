import { randomUUID } from 'node:crypto';

import { isAxiosError } from 'axios';
import type { FastifyInstance } from 'fastify';

import type { AlarmType } from '@contract/call-system';

import type { CallSystemApi } from '../call-system/api';
import { FACILITY } from '../sample/facility';
import { type Picture, samplePictures } from '../sample/pictures';

/** Above the server's limit, so that the server is the one to refuse a picture. */
const UPLOAD_LIMIT_BYTES = 100 * 1024 * 1024;

export interface PageSettings {
  previewUrl: string;
  /** Encounters that finished before this time are left out. */
  encountersFrom?: string;
}

export interface Setup extends PageSettings {
  alarmTypes: AlarmType[];
  /** By the id of the resident or device. One with no picture is missing. */
  pictureUrls: Record<string, string>;
}

interface ById<Body = unknown> {
  Params: { id: string };
  Body: Body;
}

/**
 * A call system keeps its own colours and pictures, and the server has no way to read them back.
 * Each change here goes to the server first, and is kept only if the server takes it.
 */
export async function setupRoutes(
  app: FastifyInstance,
  { api, settings }: { api: CallSystemApi; settings: PageSettings },
) {
  let { alarmTypes } = FACILITY;
  const pictures = new Map<string, Picture & { url: string }>();

  const keepPicture = (id: string, picture: Picture) =>
    pictures.set(id, { ...picture, url: `/setup/pictures/${id}?version=${randomUUID()}` });
  for (const picture of await samplePictures()) keepPicture(picture.id, picture);

  const setup = (): Setup => ({
    ...settings,
    alarmTypes,
    pictureUrls: Object.fromEntries([...pictures].map(([id, { url }]) => [id, url])),
  });

  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: UPLOAD_LIMIT_BYTES },
    (_request, bytes, done) => done(null, bytes),
  );

  app.setErrorHandler((error, _request, reply) => {
    if (!isAxiosError(error) || !error.response) throw error;
    return reply.code(error.response.status).send(error.response.data);
  });

  app.get('/setup', setup);

  app.put<ById<{ colorHex: string }>>('/setup/colors/:id', async ({ params, body }) => {
    const recoloured = alarmTypes.map((type) =>
      type.id === params.id ? { ...type, colorHex: body.colorHex } : type,
    );
    await api.putFacility({ ...FACILITY, alarmTypes: recoloured });
    alarmTypes = recoloured;
    return setup();
  });

  app.get<ById>('/setup/pictures/:id', ({ params }, reply) => {
    const picture = pictures.get(params.id);
    if (!picture) return reply.callNotFound();
    return reply
      .type(picture.contentType)
      .header('Cache-Control', 'max-age=86400')
      .send(picture.bytes);
  });

  app.put<ById<Buffer>>('/setup/pictures/:id', async ({ params, headers, body }) => {
    const picture = { contentType: headers['content-type'] ?? '', bytes: body };
    await api.putImage(params.id, picture);
    keepPicture(params.id, picture);
    return setup();
  });

  app.delete<ById>('/setup/pictures/:id', async ({ params }) => {
    await api.deleteImage(params.id);
    pictures.delete(params.id);
    return setup();
  });
}
