import { SECOND } from '@notice-board/contract';
import { clamp } from 'es-toolkit';
import { LANES, type Lane } from './demand';

/** The part of a server's request rate that each lane can always have. */
export const SHARES: Record<Lane, number> = {
  poll: 1 / 2,
  parent: 1 / 4,
  background: 1 / 10,
};

// Timers fire late. A turn may be taken this long after its time, and the gaps are wider to make up for it.
const LATENESS_MS = 25;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

export interface Turn {
  number: number;
  at: number;
  /** The lane that has the first right to it. */
  lane?: Lane;
}

export class Rota {
  private readonly gap: number;

  constructor(readonly requestsPerSecond: number) {
    this.gap = (SECOND + LATENESS_MS) / requestsPerSecond;
  }

  turnAfter(_server: string, taken: number): Turn {
    const now = Date.now();
    const number = clamp(
      taken + 1,
      Math.ceil((now - LATENESS_MS) / this.gap),
      Math.floor(now / this.gap) + 1,
    );
    let point = ((number % 1e6) * GOLDEN_RATIO) % 1;
    const lane = LANES.find(candidate => (point -= SHARES[candidate]) < 0);
    return { number, at: number * this.gap, lane };
  }
}
