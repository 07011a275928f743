import { setTimeout } from 'node:timers/promises';
import {
  SECOND,
  unavailableReasonSchema,
  type AttachmentContent,
} from '@notice-board/contract';
import PQueue from 'p-queue';
import { followedBy } from '../boards/followedBy';
import type { Context } from '../context';
import { UnreadableFile } from '../convert/unreadable';
import type { AttachmentRow } from '../db/tables/attachments';
import { withPictureIds } from '../documents/pictureAddresses';
import type { OpenFile } from '../files/fileStore';
import { ApiError } from '../http/errors';
import { withApiDeadline } from '../sites/apiDeadline';
import { QueuedError, SourceError } from '../sites/errors';
import { imagesOf, WHOLE, type Conversions } from './conversions';
import type { AttachmentFetcher } from './fetcher';
import { unpackLetter } from './packedLetter';
import type { AttachmentQueue } from './queue';
import { requestRows } from './requests';

// Any process may be the one that fetches it, so only the database tells when it is done.
const LOOK_AGAIN_MS = 50;
const WAIT_FOR_PICTURE = 30 * SECOND;
// An image view sends no device id, so all of them share one device's turns.
const ANY_IMAGE_VIEW = 0;

const NOT_READY = {
  kind: null,
  html: '',
  text: '',
  pages: [],
  pagesLead: false,
  links: [],
};
const notFound = (): ApiError => new ApiError('not_found');

function whyMissing({ reason, wantedBy }: AttachmentRow): Error {
  const known = unavailableReasonSchema.safeParse(reason ?? 'siteDown');
  return wantedBy === null
    ? new SourceError(
        known.data ?? 'notUnderstood',
        'The picture cannot be read.',
      )
    : new QueuedError();
}

/** Gives parents letters and pictures, fetching first what is not here yet. */
export class AttachmentServing {
  private readonly remaking = new PQueue({ concurrency: 3 });

  constructor(
    private readonly context: Context,
    private readonly conversions: Conversions,
    private readonly fetcher: AttachmentFetcher,
    private readonly queue: AttachmentQueue,
    private readonly stopping: AbortSignal,
  ) {}

  async letter(
    id: string,
    deviceKey: number,
    waitMs: number,
  ): Promise<AttachmentContent> {
    const { status, reason, digest } = await this.whenFetched(
      await this.find(id, deviceKey),
      deviceKey,
      waitMs,
    );
    if (status !== 'ready') {
      return { status, reason, ...NOT_READY };
    }
    const letter = await this.context.db
      .selectFrom('conversions')
      .selectAll()
      .where('digest', '=', digest)
      .executeTakeFirstOrThrow(notFound);
    const { html, text } = unpackLetter(letter.packed);
    return {
      status,
      reason,
      kind: letter.kind,
      html: withPictureIds(html, index => `${id}/${index}`),
      text,
      pages: imagesOf(id, 'pages', letter.pages).map(
        ({ address, width, height }) => ({ url: address, width, height }),
      ),
      pagesLead: letter.pagesLead === 1,
      links: JSON.parse(letter.links),
    };
  }

  /** Without a part, all of the picture. */
  async picture(id: string, askedPart?: string): Promise<OpenFile> {
    const row = await this.whenFetched(
      await this.find(id),
      ANY_IMAGE_VIEW,
      WAIT_FOR_PICTURE,
    );
    if (row.status !== 'ready') {
      throw whyMissing(row);
    }
    const { digest, pictures, pages } = await this.context.db
      .selectFrom('conversions')
      .select(['digest', 'pictures', 'pages'])
      .where('digest', '=', row.digest)
      .executeTakeFirstOrThrow(notFound);
    const images = [
      ...imagesOf(id, 'pictures', pictures),
      ...imagesOf(id, 'pages', pages),
    ];
    const part =
      askedPart === undefined && row.role === 'picture' && images.length > 1
        ? WHOLE
        : images.find(image => image.part === (askedPart ?? '0'))?.part;
    const file =
      part &&
      ((await this.conversions.open(digest, part)) ??
        (await this.conversions.open(await this.remake(row), part)));
    if (!file) {
      throw notFound();
    }
    return file;
  }

  /** Nothing of a withdrawn notice is served. With a device, nothing of a board that it does not follow. */
  private find(id: string, deviceKey?: number): Promise<AttachmentRow> {
    const { db } = this.context;
    let query = db
      .selectFrom('attachments')
      .innerJoin('notices', 'notices.id', 'attachments.noticeId')
      .selectAll('attachments')
      .where('attachments.id', '=', id)
      .where('withdrawn', '=', 0);
    if (deviceKey !== undefined) {
      query = query.where('boardId', 'in', followedBy(db, deviceKey));
    }
    return query.executeTakeFirstOrThrow(notFound);
  }

  /** The row once its fetch has ended, or as it is when the time is up. */
  private async whenFetched(
    asked: AttachmentRow,
    deviceKey: number,
    waitMs: number,
  ): Promise<AttachmentRow> {
    if (asked.status === 'ready') {
      return asked;
    }
    await requestRows(this.context.db, this.context, [asked], deviceKey);
    await this.queue.start();
    const deadline = performance.now() + waitMs;
    let row = await this.find(asked.id);
    while (
      row.wantedBy !== null &&
      performance.now() < deadline &&
      !this.stopping.aborted
    ) {
      await setTimeout(LOOK_AGAIN_MS);
      row = await this.find(asked.id);
    }
    return row;
  }

  /** For pictures that were evicted, or made on another process's disk. Gives the digest of what the site has now. */
  private remake(row: AttachmentRow): Promise<string> {
    return withApiDeadline(ANY_IMAGE_VIEW, asker =>
      this.context.sites.share(`remake ${row.id}`, asker, demand =>
        this.remaking.add(async () => {
          const file = await this.fetcher.originalOf(row, demand);
          await this.conversions.make(file, true).catch(error => {
            throw error instanceof UnreadableFile
              ? new SourceError('notUnderstood', error.message)
              : error;
          });
          return file.digest;
        }),
      ),
    );
  }
}
