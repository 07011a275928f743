import type { Db } from '../db/database';

/** `sources` holds each picture's web address or data URL, by its token. */
export async function storePictures(
  trx: Db,
  noticeId: string,
  sources?: Map<string, string>,
): Promise<void> {
  for (const [token, source] of sources ?? []) {
    const picture = /^data:/i.test(source)
      ? { bytes: Buffer.from(source.slice(source.indexOf(',') + 1), 'base64') }
      : { url: source };
    await trx
      .insertInto('pictures')
      .values({ token, noticeId, ...picture })
      .execute();
  }
}

export async function replacePictures(
  trx: Db,
  noticeId: string,
  sources?: Map<string, string>,
): Promise<void> {
  await trx.deleteFrom('pictures').where('noticeId', '=', noticeId).execute();
  await storePictures(trx, noticeId, sources);
}
