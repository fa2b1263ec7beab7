import { convertUpload } from './convert';
import { type Context, inTransaction } from '../context';
import { Refusal } from '../errors';
import { reviseFacility } from '../facility/change-facility';
import { fingerprint } from '../sha256';

export async function putImage(context: Context, id: string, upload: Buffer) {
  const { picture, thumbnail } = await convertUpload(upload);
  const version = fingerprint(Buffer.concat([Buffer.from(id), picture]));
  const columns = { version, picture, thumbnail };

  await inTransaction(context, async (transaction) => {
    const changed = await transaction.db
      .insertInto('images')
      .values({ id, ...columns })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(columns).where('images.version', '<>', version),
      )
      .returning('id')
      .executeTakeFirst();
    if (changed) await reviseFacility(transaction);
  });
}

export const deleteImage = (context: Context, id: string) =>
  inTransaction(context, async (transaction) => {
    const deleted = await transaction.db
      .deleteFrom('images')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (deleted) await reviseFacility(transaction);
  });

export async function readImage({ db }: Context, version: string, size: 'picture' | 'thumbnail') {
  const image = await db
    .selectFrom('images')
    .select(size)
    .where('version', '=', version)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'There is no such picture'));
  return image[size];
}
