import { uniqBy } from 'es-toolkit';

// Some Android phones drop an app's notifications past 24. Group summaries and the service's own count too.
const TRAY_ROOM = 23;

export interface TrayEntry {
  id: string;
  studentId: string;
}

/** Of entries given oldest first, those that fit the tray: each student's newest, then the newest of the rest. */
export function entriesThatFit(entries: TrayEntry[]): Set<string> {
  const newestFirst = uniqBy([...entries].reverse(), entry => entry.id);
  const leaders = uniqBy(newestFirst, entry => entry.studentId).slice(
    0,
    Math.floor(TRAY_ROOM / 2),
  );
  const others = newestFirst.filter(
    entry =>
      !leaders.includes(entry) &&
      leaders.some(leader => leader.studentId === entry.studentId),
  );
  return new Set(
    [...leaders, ...others]
      .slice(0, TRAY_ROOM - leaders.length)
      .map(entry => entry.id),
  );
}
