import {
  attachmentContentSchema,
  HOUR,
  idParamsSchema,
  idSchema,
  noticeDetailQuerySchema,
  SECOND,
} from '@notice-board/contract';
import type { Context, Feature } from '../context';
import { sendFile } from '../files/sendFile';
import { Conversions } from './conversions';
import { AttachmentFetcher } from './fetcher';
import { sweepPastedPictures } from './pastedPictures';
import { AttachmentQueue } from './queue';
import { AttachmentServing } from './serving';

const PICTURE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=2592000',
  'x-content-type-options': 'nosniff',
};

export function attachmentsFeature(context: Context): Feature {
  const stopping = new AbortController();
  const { signal } = stopping;
  const conversions = new Conversions(context);
  const fetcher = new AttachmentFetcher(context, conversions, signal);
  const queue = new AttachmentQueue(context, fetcher, signal);
  const serving = new AttachmentServing(
    context,
    conversions,
    fetcher,
    queue,
    signal,
  );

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
        async ({ params }, reply) =>
          sendFile(reply, await serving.picture(params.id), PICTURE_HEADERS),
      );
      api.get(
        '/pictures/:id/:part',
        {
          schema: {
            summary: 'A strip of a picture, or a letter’s picture or page',
            params: idParamsSchema.extend({ part: idSchema }),
          },
        },
        async ({ params }, reply) =>
          sendFile(
            reply,
            await serving.picture(params.id, params.part),
            PICTURE_HEADERS,
          ),
      );
    },
    deviceRoutes: api => {
      api.get(
        '/attachments/:id',
        {
          schema: {
            summary: 'What a followed notice’s file says',
            params: idParamsSchema,
            querystring: noticeDetailQuerySchema,
            response: { 200: attachmentContentSchema },
          },
        },
        ({ device, params, query }) =>
          serving.letter(params.id, device.key, query.wait * SECOND),
      );
    },
    jobs: [
      {
        name: 'attachments',
        everyMs: SECOND / 4,
        overlaps: true,
        run: () => queue.run(),
      },
      {
        name: 'sweep-files',
        everyMs: HOUR,
        run: async () => {
          await conversions.sweep();
          await sweepPastedPictures(context);
        },
      },
    ],
    stop: () => stopping.abort(),
  };
}
