import {
  passesFilter,
  type Notice,
  type TitleFilter,
} from '@notice-board/contract';
import { isEqual, orderBy, pick } from 'es-toolkit';
import type { Cache } from './cache';
import type { FollowedBoard } from './child';

/**
 * The server's summary of a board, with what the phone has learnt since: corrections, withdrawals
 * and newly muted words. It stays the same object when there is nothing to add.
 */
export function amendSummary(
  board: FollowedBoard,
  filter: TitleFilter,
  { notices, revisions }: Pick<Cache, 'notices' | 'revisions'>,
): FollowedBoard {
  const { boardId, newestNotice } = board;
  // Until they are mended to its revision, the notices are older than the summary.
  const fresh = revisions[boardId] === board.revision ? notices : {};
  const counts = ({ id }: Pick<Notice, 'id'>): boolean =>
    !notices[id] ||
    (!fresh[id]?.withdrawn && passesFilter(notices[id].title, filter));
  const renewed = <Told extends { id: string; version?: number }>(
    told: Told,
  ): Told => {
    const held = fresh[told.id];
    const fields = Object.keys(told) as (keyof Notice & keyof Told)[];
    return held &&
      held.version >= (told.version ?? 0) &&
      fields.some(field => !Object.is(held[field], told[field]))
      ? { ...told, ...pick(held, fields) }
      : told;
  };
  const newestHeld = (): Notice | undefined =>
    orderBy(
      Object.values(notices).filter(notice => notice.boardId === boardId),
      ['order'],
      ['desc'],
    ).find(notice => !notice.withdrawn && counts(notice));

  const amended = {
    ...board,
    recentNotices: board.recentNotices.filter(counts).map(renewed),
    newestNotice:
      newestNotice &&
      (counts(newestNotice) ? renewed(newestNotice) : (newestHeld() ?? null)),
  };
  return isEqual(amended, board) ? board : amended;
}
