import { oneAtATime } from '../utils/oneAtATime';

/** Changes to the students take turns, or a restore could undo an edit or a deletion. */
export const withFamilyLock = oneAtATime();
