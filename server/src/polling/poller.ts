import { SECOND } from '@notice-board/contract';
import {
  boardWithId,
  recordFailedPoll,
  recordGoodPolls,
} from '../boards/store';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import type { Demand } from '../sites/budget/demand';
import { ignoreQueued, SourceError } from '../sites/errors';
import { batched } from '../util/batched';
import { within } from '../util/waiting';
import { createPollingMetrics } from './metrics';
import { pollBoard } from './pollBoard';
import { createWaker } from './recovery';

// Nearly every poll finds nothing new, and these share their commits.
const UNCHANGED = { maxBatchSize: 200, restMs: 40 };
const PARENT_WAITS = 6 * SECOND;

/** `due` is given for a poll whose time has come, and not for one that a parent asks for. */
export type Poll = (
  board: BoardRow,
  demand: Demand,
  due?: { onIdle(): void },
) => Promise<void>;

function createPoller(context: Context): Poll {
  const { db, sites, log } = context;
  const { polls } = createPollingMetrics(context);
  const wakeNeighbours = createWaker(context);
  const recordUnchanged = batched(UNCHANGED, async (ids: readonly string[]) => {
    await recordGoodPolls(db, context, ids);
    return [...ids];
  });

  return async (board, demand, due) => {
    const outcome = await sites.share(`poll ${board.id}`, demand, joint =>
      pollBoard(context, board, joint),
    );
    polls.inc({ outcome: outcome instanceof SourceError ? 'failed' : outcome });
    if (outcome === 'unchanged') {
      due?.onIdle();
      await recordUnchanged(board.id);
    } else if (outcome === 'changed') {
      if (board.status === 'unavailable') {
        await wakeNeighbours(board);
      }
    } else {
      await recordFailedPoll(context, board, outcome, {
        wasDue: due !== undefined,
      });
      const { reason, message: cause } = outcome;
      if (reason !== board.reason) {
        log.warn(
          { boardId: board.id, reason, cause },
          'a board became unavailable',
        );
      }
    }
  };
}

const pollers = new WeakMap<Context, Poll>();

/** The server's way to poll a board and record the outcome. A poll that loses its place in our own queue rejects, and blames nobody. */
export function pollerOf(context: Context): Poll {
  const poll = pollers.get(context) ?? createPoller(context);
  pollers.set(context, poll);
  return poll;
}

/** Polls boards on a device's share of the budget, for a few seconds at most. */
export async function pollNow(
  context: Context,
  deviceKey: number,
  boardIds: readonly string[],
): Promise<void> {
  const demand = {
    lane: 'parent',
    deviceKey,
    signal: AbortSignal.timeout(PARENT_WAITS),
  } as const;
  const polls = boardIds.map(async id => {
    const board = await boardWithId(context.db, id);
    return board && pollerOf(context)(board, demand).catch(ignoreQueued);
  });
  await within(PARENT_WAITS, Promise.all(polls));
}
