import { SECOND } from '@notice-board/contract';
import { within } from '../util/waiting';
import { SourceError } from './errors';

// The app takes 15 s of silence for being offline, which a slow school site must not cause.
const PARENT_PATIENCE = 10 * SECOND;

/** Gives up on a slow site in time to answer the phone. The work goes on, so a retry finds it done. */
export async function withApiDeadline<Result>(
  work: Promise<Result>,
): Promise<Result> {
  const done = await within(
    PARENT_PATIENCE,
    work.then(result => ({ result })),
  );
  if (!done) {
    throw new SourceError('siteDown', 'The school’s site is slow.');
  }
  return done.result;
}
