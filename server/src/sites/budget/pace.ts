import { SECOND } from '@notice-board/contract';
import { clamp } from 'es-toolkit';

// Timers fire late. A turn may be taken this long after its time, and the gaps are wider to make up for it.
const LATENESS_MS = 25;

interface Rules {
  isOurs(turn: number, at: number): boolean;
  /** How much later still a turn may be taken that was missed while this process was busy. */
  catchUpMs(): number;
}

/** When a request may go to one server. Turns are evenly spaced and numbered by the wall clock, so all processes count them alike. */
export class Pace {
  private readonly gap: number;
  private nextTurn = 0;
  private readonly taken: { at: number }[] = [];

  constructor(
    readonly perSecond: number,
    private readonly rules: Rules,
  ) {
    this.gap = (SECOND + LATENESS_MS) / perSecond;
  }

  /** Takes a turn and gives 0, or gives the milliseconds until it is worth trying again. */
  take(wantedSince: number): number {
    const { gap, rules } = this;
    const now = Date.now();
    const crowdedFor = this.crowdedFor(now);
    if (crowdedFor > 0) {
      return crowdedFor;
    }
    const oldest =
      clamp(wantedSince, now - rules.catchUpMs(), now) - LATENESS_MS;
    const upcoming = Math.floor(now / gap) + 1;
    const turn = clamp(this.nextTurn, Math.ceil(oldest / gap), upcoming);
    this.nextTurn = Math.min(turn + 1, upcoming);
    if (turn === upcoming || !rules.isOurs(turn, turn * gap)) {
      return Math.max(1, this.nextTurn * gap - now);
    }
    const taken = { at: now };
    this.taken.push(taken);
    // The request leaves among the pending promises, which may be slow, so it counts from their end.
    queueMicrotask(() => process.nextTick(() => (taken.at = Date.now())));
    return 0;
  }

  /** Catching up never puts more than the rate into one second. */
  private crowdedFor(now: number): number {
    const { taken } = this;
    const most = Math.ceil(this.perSecond);
    const span = most * this.gap;
    while (Math.abs(now - (taken[0]?.at ?? now)) >= span) {
      taken.shift();
    }
    return taken.length < most ? 0 : Number(taken[0]?.at) + span - now;
  }
}
