import { oneAtATime } from '../utils/oneAtATime';

/** Saves and mending take turns, or mending could undo a save that the phone has yet to record. */
export const withFamilyLock = oneAtATime();
