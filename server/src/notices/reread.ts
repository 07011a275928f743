import { writeNoticeTexts } from '../attachments/noticeTexts';
import { requestAttachments } from '../attachments/requests';
import { storeAttachments } from '../attachments/store';
import { changeBoard } from '../boards/changeBoard';
import { boardWithId, locationOf, markNoticeChanged } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import { readContent, type Content } from './content';
import { listLacks } from './laterPages';
import { noticeWithId, updateNotice, withContent } from './rows';
import { afterAbsence, type Absence } from './schedule';
import { announceReturn } from './storeListing';
import { fullTitle } from './titles';

// If a list or another process changed one of these during the read, the read is repeated.
const READ_AGAINST = [
  'currentPostId',
  'sourceUrl',
  'title',
  'postedAt',
  'version',
  'bodyPending',
  'withdrawn',
] as const;

export type PageRead = Promise<Content | SourceError>;

const isTitleOf = ({ title, pageTitle }: NoticeRow, onPage: string): boolean =>
  onPage === pageTitle || onPage === fullTitle(title, onPage);

const saysGone = ({ reason }: SourceError): boolean =>
  reason === 'removed' || reason === 'loginNeeded';

/** A deleted post's address may also lead to the home page, or to words that we do not know. */
function mayBeGone(error: SourceError, notice: NoticeRow): boolean {
  const isOdd = error.reason === 'notUnderstood' && !isPassing(error);
  return (
    saysGone(error) || (isOdd && (!notice.bodyPending || notice.unlisted === 1))
  );
}

async function examine(
  context: Context,
  board: BoardRow,
  notice: NoticeRow,
  demand: Demand,
  begun?: PageRead,
): Promise<Content | Absence> {
  const reader = context.sites.reader(demand);
  const page = await (begun ??
    readContent(
      context,
      reader,
      locationOf(board),
      { ...notice, url: notice.sourceUrl },
      notice,
    ));
  if (page instanceof SourceError) {
    if (!mayBeGone(page, notice)) {
      return 'failed';
    }
    // A notice that has lost its id may find another post at its address.
  } else if (
    notice.currentPostId !== null ||
    isTitleOf(notice, page.columns.pageTitle)
  ) {
    return page;
  }
  // A broken site can say "not found" of every post, so the list has to agree.
  const isLacking =
    notice.withdrawn ||
    (await listLacks(context, board, notice, demand).catch(asSourceError));
  if (isLacking instanceof SourceError) {
    return 'failed';
  }
  if (isLacking) {
    return 'missing';
  }
  return page instanceof SourceError && !saysGone(page) ? 'failed' : 'gone';
}

async function storeFinding(
  trx: Db,
  context: Context,
  board: BoardRow,
  before: NoticeRow,
  finding: Content | Absence,
): Promise<void> {
  const { id } = before;
  const update = (changes: Partial<NoticeRow>): Promise<unknown> =>
    updateNotice(trx, { id, leasedUntil: 0, ...changes });
  const notice = await noticeWithId(trx, id);
  if (
    !notice ||
    READ_AGAINST.some(column => notice[column] !== before[column])
  ) {
    await update({ checkAt: context.clock.now() });
  } else if (typeof finding === 'string') {
    const changes = afterAbsence(context, notice, finding);
    await update(changes);
    if (changes.withdrawn) {
      await markNoticeChanged(trx, context, board, id);
    }
  } else {
    const changes = withContent(context, notice, finding);
    await update(changes);
    await storeAttachments(trx, id, finding.attachments);
    // The letters of a correction, and of a post that was stored on its first day, are fetched ahead.
    if (
      finding.earlier ||
      (notice.bodyPending && notice.freshAt === notice.storedAt)
    ) {
      await requestAttachments(trx, context, [id]);
    }
    if (finding.changed || notice.withdrawn || changes.title !== notice.title) {
      await writeNoticeTexts(trx, id);
      await markNoticeChanged(trx, context, board, id);
    }
  }
}

/**
 * Reads a notice's own page, for its missing body, a correction, its withdrawal or its return.
 * It never alerts. `begun` is a read of the page that is under way.
 */
export function rereadNotice(
  context: Context,
  id: string,
  demand: Demand,
  begun?: PageRead,
): Promise<void> {
  return context.sites.share(`notice ${id}`, demand, async joint => {
    const notice = await noticeWithId(context.db, id);
    const board = notice && (await boardWithId(context.db, notice.boardId));
    if (!notice || !board) {
      return;
    }
    const finding = await examine(context, board, notice, joint, begun);
    await changeBoard(context, board.id, (trx, locked) =>
      storeFinding(trx, context, locked, notice, finding),
    );
    if (notice.withdrawn && typeof finding !== 'string') {
      await announceReturn(context, board.id);
    }
  });
}
