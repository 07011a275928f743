import { idParamsSchema } from '@notice-board/contract';
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import type { Context, Feature } from '../context';
import { ApiError } from '../http/errors';
import { SourceError } from '../sites/errors';

const MEGABYTE = 1024 * 1024;
const MOST_PICTURE_BYTES = 15 * MEGABYTE;
// No SVG, which can carry scripts.
const RASTER_TYPES = ['png', 'apng', 'jpg', 'gif', 'webp', 'bmp'];

export function attachmentsFeature({ db, sites }: Context): Feature {
  // A whole class opens the same picture within minutes of a push.
  const downloads = new LRUCache<string, Buffer>({
    maxSize: 48 * MEGABYTE,
    sizeCalculation: bytes => bytes.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: async url => {
      const bytes = await sites.readFile(url, MOST_PICTURE_BYTES);
      await rasterTypeOf(bytes);
      return bytes;
    },
  });

  return {
    // An image view sends no device id, so the unguessable address is the permission.
    publicRoutes: api => {
      api.get(
        '/pictures/:id',
        {
          schema: {
            summary: 'A picture in a stored notice',
            params: idParamsSchema,
          },
        },
        async ({ params }, reply) => {
          const picture = await db
            .selectFrom('pictures')
            .select(['url', 'bytes'])
            .where('token', '=', params.id)
            .executeTakeFirstOrThrow(() => new ApiError('not_found'));
          const bytes =
            picture.bytes ?? (await downloads.forceFetch(picture.url ?? ''));
          return reply
            .type(await rasterTypeOf(bytes))
            .headers({
              'cache-control': 'private, max-age=2592000',
              'x-content-type-options': 'nosniff',
            })
            .send(bytes);
        },
      );
    },
  };
}

async function rasterTypeOf(bytes: Buffer): Promise<string> {
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !RASTER_TYPES.includes(type.ext)) {
    throw new SourceError('notUnderstood', 'The file is not a raster picture.');
  }
  return type.mime;
}
