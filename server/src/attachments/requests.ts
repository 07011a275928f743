import { chunk } from 'es-toolkit';
import type { Db } from '../db/database';
import { isAmong, prepared } from '../db/prepared';
import type { AttachmentRow } from '../db/tables/attachments';
import { intervals, type Timing } from '../util/intervals';

const IDS_PER_STATEMENT = 500;
// The rest of an album is fetched as a parent's phone asks for each picture.
const MOST_PICTURES_AHEAD = 40;
export const MOST_TIMED_RETRIES = 6;

/** The `fetchAt` of what a parent waits for. */
export const FOR_A_PARENT = 0;

/** A minute, at the usual poll interval. */
const firstRetryGap = (context: Timing): number => intervals(context, 0.1);

/** After 1, 4 and 16 minutes, and 1, 4 and 17 hours. From then on, only when a parent asks. */
export function nextRetry(context: Timing, failures: number): number | null {
  return failures > MOST_TIMED_RETRIES
    ? null
    : context.clock.now() + firstRetryGap(context) * 4 ** (failures - 1);
}

/** Asking without pause must not hammer a failing site. */
function canHurry(
  context: Timing,
  { status, failures, checkedAt, wantedBy }: AttachmentRow,
): boolean {
  return (
    wantedBy === null &&
    (failures > 0
      ? context.clock.now() - checkedAt >= firstRetryGap(context)
      : status === 'pending')
  );
}

/** Has the rows fetched, on a device's share of the budget if one waits. */
export async function requestRows(
  db: Db,
  context: Timing,
  rows: AttachmentRow[],
  deviceKey?: number,
): Promise<void> {
  const forParent = deviceKey !== undefined;
  const wanted = rows.filter(row =>
    forParent
      ? canHurry(context, row)
      : row.status === 'pending' && row.fetchAt === null,
  );
  for (const part of chunk(wanted, IDS_PER_STATEMENT)) {
    await db
      .updateTable('attachments')
      .set(
        forParent
          ? { fetchAt: FOR_A_PARENT, wantedBy: deviceKey }
          : { fetchAt: context.clock.now() },
      )
      .where(
        'id',
        'in',
        part.map(row => row.id),
      )
      .where('status', '!=', 'ready')
      .execute();
  }
}

const readUnready = prepared(
  (db, { noticeIds }: { noticeIds: readonly string[] }) =>
    db
      .selectFrom('attachments')
      .selectAll()
      .where(isAmong(db, 'noticeId', { texts: noticeIds }))
      .where('status', '!=', 'ready')
      .where(({ eb, or }) =>
        or([eb('role', '=', 'file'), eb('position', '<', MOST_PICTURES_AHEAD)]),
      ),
);

/** Has the notices' pictures and files fetched. */
export async function requestAttachments(
  db: Db,
  context: Timing,
  noticeIds: readonly string[],
  deviceKey?: number,
): Promise<void> {
  if (noticeIds.length > 0) {
    await requestRows(
      db,
      context,
      await readUnready(db, { noticeIds }),
      deviceKey,
    );
  }
}
