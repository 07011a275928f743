import { DAY } from '@notice-board/contract';
import { findBoard } from '../boards/lookUp';
import { changeBoard } from '../boards/changeBoard';
import {
  locationOf,
  recordFailedLookUp,
  setBoardLocation,
} from '../boards/store';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { findSchool } from '../directory/findSchool';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import type { FirstPage } from '../sites/types';

// The old address of a moved board may go on answering.
const LOOK_UP_GAP = DAY;

interface Opened {
  board: BoardRow;
  /** Null while it is as the last poll saw it. */
  first: FirstPage | SourceError | null;
}

/** Reads a board's first page, from wherever the school keeps the board now. */
export async function openBoard(
  context: Context,
  board: BoardRow,
  demand: Demand,
): Promise<Opened> {
  const reader = context.sites.reader(demand);
  const read = async (at: BoardRow): Promise<FirstPage | null> =>
    reader.readListIfChanged(locationOf(at), at.fingerprint);

  const first = await read(board).catch(asSourceError);
  // A site that has only just gone down has not moved its board.
  const mayHaveMoved =
    first instanceof SourceError
      ? first.reason !== 'siteDown' || board.failures > 0
      : context.clock.now() - board.lookedUpAt >= LOOK_UP_GAP;
  if (!mayHaveMoved) {
    return { board, first };
  }

  const found = await findBoard(
    context,
    await findSchool(context.db, board.schoolId),
    board,
    demand,
  );
  if (found instanceof SourceError) {
    if (!isPassing(found)) {
      await recordFailedLookUp(context, board);
    }
    return { board, first: board.locator === null ? found : first };
  }
  const placed = await changeBoard(context, board.id, (trx, locked) =>
    setBoardLocation(trx, context, locked, found),
  );
  return placed && placed.locator !== board.locator
    ? { board: placed, first: await read(placed).catch(asSourceError) }
    : { board, first };
}
