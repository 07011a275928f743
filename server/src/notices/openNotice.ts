import {
  LIMITS,
  SECOND,
  type Notice,
  type NoticeDetail,
} from '@notice-board/contract';
import { requestAttachments } from '../attachments/requests';
import type { Context } from '../context';
import { ignoreQueued } from '../sites/errors';
import { intervals } from '../util/intervals';
import { within } from '../util/waiting';
import { presentNotices } from './present';
import { findFollowedNotice, type FollowedNotice } from './queries';
import { rereadNotice } from './reread';
import { updateNotice } from './rows';

// Long enough for a phone that is still waiting to ask again.
const WANTED_FOR = 2 * LIMITS.noticeWaitSeconds * SECOND;
const INTERVALS_FOR_A_HUGE_PAGE = 6;

/** Openings have a page read once an interval. One that comes sooner books the next read, or a correction just made would wait for another parent. */
async function readForParent(
  context: Context,
  deviceKey: number,
  { id, openedAt, checkAt, bodyTooLarge }: FollowedNotice,
): Promise<void> {
  const { db, clock } = context;
  const gap = intervals(context, bodyTooLarge ? INTERVALS_FOR_A_HUGE_PAGE : 1);
  const isBooked = openedAt > clock.now();
  const readAt = Math.min(
    isBooked ? openedAt : openedAt + gap,
    checkAt ?? Infinity,
  );
  await requestAttachments(db, context, [id], deviceKey);
  if (readAt <= clock.now()) {
    await rereadNotice(context, id, {
      lane: 'parent',
      deviceKey,
      signal: AbortSignal.timeout(WANTED_FOR),
    });
    await updateNotice(db, { id, openedAt: clock.now() });
    await requestAttachments(db, context, [id], deviceKey);
  } else if (readAt !== checkAt && !bodyTooLarge) {
    await updateNotice(db, { id, openedAt: readAt, checkAt: readAt });
  }
}

/** Gives a notice, and has its page read again and its letters fetched. The answer waits for the page for `waitMs` at most. */
export async function openNotice(
  context: Context,
  deviceKey: number,
  id: string,
  waitMs: number,
): Promise<NoticeDetail> {
  const { db, log } = context;
  let row = await findFollowedNotice(db, deviceKey, id);
  const reading = readForParent(context, deviceKey, row)
    .catch(ignoreQueued)
    .catch(error =>
      log.error({ err: error, id }, 'could not read an opened notice'),
    );
  if (waitMs > 0) {
    await within(waitMs, reading);
    row = await findFollowedNotice(db, deviceKey, id);
  }
  const [notice] = await presentNotices(db, [row]);
  return {
    ...(notice as Notice),
    rereadFailed:
      row.failingSince !== null && !row.withdrawn && !row.bodyPending,
  };
}
