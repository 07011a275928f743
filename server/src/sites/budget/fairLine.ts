import { SECOND } from '@notice-board/contract';

// A class list takes several requests, one after another, and should not queue anew for each.
export const TURNS_PER_VISIT = 6;
const PLACE_KEPT_FOR = 2 * SECOND;

export type Owner = number | string | undefined;

interface Place<Ticket> {
  tickets: Set<Ticket>;
  turnsTaken: number;
  keptUntil: number;
}

/** Owners come to the front in rotation, however many tickets each holds. */
export class FairLine<Ticket> {
  private readonly places = new Map<Owner, Place<Ticket>>();
  private pace = { calls: 0, at: 0 };
  size = 0;

  countOwners(): number {
    return [...this.places.values()].filter(place => place.tickets.size > 0)
      .length;
  }

  /** A moving average over about a second. */
  callsPerSecond(): number {
    return (
      this.pace.calls * Math.exp(-Math.abs(Date.now() - this.pace.at) / SECOND)
    );
  }

  heldBy(owner: Owner): number {
    return this.places.get(owner)?.tickets.size ?? 0;
  }

  /** Gives the way to take the ticket out, which is also needed once it has been called. */
  add(owner: Owner, ticket: Ticket): () => void {
    const place = this.places.get(owner) ?? {
      tickets: new Set(),
      turnsTaken: 0,
      keptUntil: 0,
    };
    this.places.set(owner, place);
    this.size += 1;
    place.tickets.add(ticket);
    return () => {
      this.size -= Number(place.tickets.delete(ticket));
    };
  }

  callNext(): Ticket | undefined {
    const now = Date.now();
    this.pace = { calls: this.callsPerSecond() + 1, at: now };
    for (const [owner, place] of this.places) {
      const [ticket] = place.tickets;
      if (ticket) {
        place.keptUntil = now + PLACE_KEPT_FOR;
        if (++place.turnsTaken % TURNS_PER_VISIT === 0) {
          this.places.delete(owner);
          this.places.set(owner, place);
        }
        return ticket;
      }
      if (place.keptUntil <= now) {
        this.places.delete(owner);
      }
    }
    return undefined;
  }
}
