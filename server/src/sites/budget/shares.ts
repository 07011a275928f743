import { mapValues, sortBy, sum, sumBy } from 'es-toolkit';
import { LANES, type Lane } from './demand';

export type Shares = Record<Lane, number>;

/** The part of a server's request rate that each lane can always have. */
export const SHARES: Shares = {
  poll: 1 / 2,
  parent: 1 / 4,
  background: 1 / 10,
};

export interface Want {
  /** A part of the server's rate. */
  part: number;
  /** How many devices or purposes want it. */
  owners: number;
}

/** What one process wants of one server. */
export type Wants = Record<Lane, Want>;

/** Evenly by owner, but nobody gets more than they want. */
function shareOut(total: number, wants: (Want | undefined)[]): number[] {
  const given = wants.map(() => 0);
  const modestFirst = sortBy(
    wants.flatMap((want, index) => (want ? { ...want, index } : [])),
    [({ part, owners }) => part / owners],
  );
  let ownersLeft = sumBy(modestFirst, want => want.owners);
  for (const { part, owners, index } of modestFirst) {
    given[index] = Math.min(part, ((total - sum(given)) * owners) / ownersLeft);
    ownersLeft -= owners;
  }
  return given;
}

/** Divides one server's rate among the processes, as one scheduler would if it held all their requests. */
export function divideRate(
  processes: (Wants | undefined)[],
): { part: number; shares: Shares }[] {
  const wanted = mapValues(SHARES, (_share, lane) =>
    sumBy(processes, wants => wants?.[lane].part ?? 0),
  );
  const totals = mapValues(SHARES, (share, lane) =>
    Math.min(share, wanted[lane]),
  );
  const spare = (): number => Math.max(0, 1 - sum(Object.values(totals)));
  for (const lane of LANES) {
    totals[lane] = Math.min(wanted[lane], totals[lane] + spare());
  }
  const byLane = mapValues(totals, (total, lane) =>
    shareOut(
      total,
      processes.map(wants => wants?.[lane]),
    ),
  );
  return processes.map((_wants, index) => {
    const own = mapValues(byLane, parts => parts[index] ?? 0);
    const part = sum(Object.values(own)) + spare() / processes.length;
    return {
      part,
      shares: part > 0 ? mapValues(own, ofLane => ofLane / part) : SHARES,
    };
  });
}
