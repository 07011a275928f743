import {
  unreadableReasonSchema,
  type UnreadableReason,
} from '@notice-board/contract';
import { changeBoard } from '../boards/changeBoard';
import { locationOf, markNoticeChanged } from '../boards/store';
import type { Context } from '../context';
import { UnreadableFile } from '../convert/unreadable';
import type { AttachmentRow } from '../db/tables/attachments';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, QueuedError, SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import type { Conversions } from './conversions';
import { download, type Download } from './download';
import { writeNoticeTexts } from './noticeTexts';
import { readPastedPicture } from './pastedPictures';
import { MOST_TIMED_RETRIES, nextRetry } from './requests';

// Until then a site that is down leaves the file pending, since most such failures pass.
const FAILURES_BEFORE_TELLING = 3;

function reasonOf(error: SourceError): UnreadableReason {
  if (error.tooLarge) {
    return 'tooLarge';
  }
  return isPassing(error)
    ? 'siteDown'
    : unreadableReasonSchema.catch('unknownFormat').parse(error.reason);
}

/** Takes an attachment from pending to ready or unreadable. */
export class AttachmentFetcher {
  constructor(
    private readonly context: Context,
    private readonly conversions: Conversions,
    private readonly stopping: AbortSignal,
  ) {}

  async fetch(row: AttachmentRow, demand: Demand): Promise<void> {
    const file = await this.originalOf(row, demand).catch(asSourceError);
    await this.record(
      row,
      file instanceof SourceError
        ? this.afterFailure(row, file)
        : await this.convert(row, file),
    );
  }

  async originalOf(
    { id, noticeId, url, digest }: AttachmentRow,
    demand: Demand,
  ): Promise<Download> {
    const { db, sites } = this.context;
    if (!url && digest) {
      return {
        bytes: await readPastedPicture(db, id),
        digest,
        validator: null,
      };
    }
    const place = await db
      .selectFrom('notices')
      .innerJoin('boards', 'boards.id', 'notices.boardId')
      .select(['sourceUrl', 'platform', 'locator', 'publicUrl'])
      .where('notices.id', '=', noticeId)
      .executeTakeFirstOrThrow(
        () => new SourceError('removed', 'The notice is no longer stored.'),
      );
    return download(
      {
        reader: sites.reader(demand),
        location: locationOf(place),
        postUrl: place.sourceUrl,
      },
      url,
    );
  }

  private afterFailure(
    row: AttachmentRow,
    error: SourceError,
  ): Partial<AttachmentRow> {
    const reason = reasonOf(error);
    if (reason === 'tooLarge') {
      return { status: 'unreadable', reason };
    }
    const failures = row.failures + 1;
    const retryAt = nextRetry(this.context, failures);
    return {
      failures,
      fetchAt: retryAt && Math.max(retryAt, error.retryAt ?? 0),
      ...((reason !== 'siteDown' || failures >= FAILURES_BEFORE_TELLING) && {
        status: 'unreadable',
        reason,
      }),
    };
  }

  private async convert(
    row: AttachmentRow,
    file: Download,
  ): Promise<Partial<AttachmentRow>> {
    const had = {
      digest: file.digest,
      validator: file.validator,
      size: file.bytes.length,
    };
    try {
      await this.conversions.ensure(file, row.wantedBy !== null);
      return { ...had, status: 'ready', reason: null };
    } catch (error) {
      if (error instanceof UnreadableFile) {
        return { ...had, status: 'unreadable', reason: error.reason };
      }
      if (this.stopping.aborted) {
        throw new QueuedError();
      }
      // Neither the file nor the site is to blame, so it stays pending.
      this.context.log.error(
        { err: error, url: row.url },
        'could not convert a file',
      );
      const failures = Math.min(row.failures + 1, MOST_TIMED_RETRIES);
      return { failures, fetchAt: nextRetry(this.context, failures) };
    }
  }

  /** Phones learn of it by the board's revision. The notice's version stays, as it is no correction. */
  private async record(
    row: AttachmentRow,
    outcome: Partial<AttachmentRow>,
  ): Promise<void> {
    const { context } = this;
    const notice = await context.db
      .selectFrom('notices')
      .select('boardId')
      .where('id', '=', row.noticeId)
      .executeTakeFirst();
    if (!notice) {
      return;
    }
    await changeBoard(context, notice.boardId, async (trx, board) => {
      const updated = await trx
        .updateTable('attachments')
        .set({
          checkedAt: context.clock.now(),
          failures: 0,
          fetchAt: null,
          wantedBy: null,
          ...outcome,
        })
        .where('id', '=', row.id)
        // Another process may have been quicker.
        .where('status', '!=', 'ready')
        .returning(['status', 'reason'])
        .executeTakeFirst();
      if (
        updated &&
        (updated.status !== row.status || updated.reason !== row.reason)
      ) {
        await writeNoticeTexts(trx, row.noticeId);
        await markNoticeChanged(trx, context, board, row.noticeId);
      }
    });
  }
}
