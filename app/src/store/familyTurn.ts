import { Mutex } from 'es-toolkit';

const turn = new Mutex();

/** Changes to the students take turns, or a restore could undo an edit or a deletion. */
export async function inFamilyTurn<Result>(
  change: () => Promise<Result>,
): Promise<Result> {
  await turn.acquire();
  return change().finally(() => turn.release());
}
