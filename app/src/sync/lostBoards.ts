import { seoulDate, type Home } from '@notice-board/contract';
import { differenceBy } from 'es-toolkit';
import { store } from '../store';
import { alertLog } from '../store/alertLog';

/** A server that lost a board pushes its latest days again. What the phone has listed already is no news. */
export function silenceKnownNotices(copy: Home): void {
  const { family, serverCopy } = store.getState();
  const since = seoulDate(serverCopy.inStepAt ?? Date.now());
  const ids = differenceBy(
    Object.values(family.boards).flat(),
    copy.items.flatMap(student => student.subscriptions),
    board => board.boardId,
  )
    .flatMap(board => board.recentNotices)
    .filter(notice => notice.order >= since)
    .map(notice => notice.id);
  if (ids.length > 0) {
    store.dispatch(alertLog.actions.shown(ids));
  }
}
