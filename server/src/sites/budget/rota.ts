import { hash, randomUUID } from 'node:crypto';
import { minBy } from 'es-toolkit';
import { divideRate, SHARES, type Shares, type Wants } from './shares';

/** A process takes no turn unless it has read the plans within this time. */
export const PLAN_TRUSTED_MS = 750;
const CATCH_UP_MS = 250;

/** The live processes, with what each wants by server. Every process derives the same turns from it. */
export type Plan = {
  id: string;
  seenAt: number;
  wants: Record<string, Wants>;
}[];

interface ReplacedPlan {
  plan: Plan;
  successor: Plan;
  /** How long each other process may go on taking its turns by this plan. */
  followedUntil: Map<string | undefined, number>;
  forgetAt: number;
}

function portionsOf(
  plan: Plan,
  server: string,
): { id?: string; part: number; shares: Shares }[] {
  return divideRate(plan.map(({ wants }) => wants[server])).map(
    (portion, index) => ({ ...portion, id: plan[index]?.id }),
  );
}

/** Weighted rendezvous hashing, so that a small change in the plan moves few turns. */
function holderOf(
  plan: Plan,
  server: string,
  turn: number,
): string | undefined {
  return plan.length === 1
    ? plan[0]?.id
    : minBy(portionsOf(plan, server), ({ id, part }) => {
        const draw = hash('sha256', `${id} ${turn}`, 'buffer').readUInt32BE();
        return -Math.log(draw / 2 ** 32) / Math.max(part, 0);
      })?.id;
}

/**
 * Says which turns are this process's. It gives a turn up as soon as it reads a plan that says so,
 * and takes one over only once nobody can still be following an older plan. So no turn is taken twice.
 */
export class Rota {
  readonly id = randomUUID();
  /** Called when a turn is first lost because the plans were not read in time. */
  onLapse?: () => void;
  private current: Plan = [];
  private replaced: ReplacedPlan[] = [];
  private restsUntil = 0;
  /** Unset in a process that has no database, and so no others to share with. */
  private trustedUntil?: number;

  /** `read` gives the plans written since it was last called, oldest first. */
  async follow(read: () => Promise<Plan[]>): Promise<Plan> {
    this.trustedUntil ??= 0;
    const askedAt = Date.now();
    this.replaced = this.replaced.filter(({ forgetAt }) => forgetAt > askedAt);
    (await read()).forEach(plan => this.adopt(plan));
    this.trustedUntil = askedAt + PLAN_TRUSTED_MS;
    return this.current;
  }

  holds(server: string, turn: number, turnAt: number): boolean {
    if (this.trustedUntil && this.trustedUntil <= Date.now()) {
      this.trustedUntil = 0;
      this.onLapse?.();
    }
    const mayBeAnothers = ({ plan, followedUntil }: ReplacedPlan): boolean =>
      (followedUntil.get(holderOf(plan, server, turn)) ?? 0) >= turnAt;
    return (
      this.trustedUntil === undefined ||
      (this.trustedUntil > 0 &&
        turnAt >= this.restsUntil &&
        holderOf(this.current, server, turn) === this.id &&
        !this.replaced.some(mayBeAnothers))
    );
  }

  /** Only a process that is alone knows how full the last second was. */
  catchUpMs(): number {
    return this.current.length > 1 ? 0 : CATCH_UP_MS;
  }

  /** The part of this process's turns that each lane has the first right to. */
  sharesAt(server: string): Shares {
    const portions =
      this.current.length > 1 ? portionsOf(this.current, server) : [];
    return portions.find(({ id }) => id === this.id)?.shares ?? SHARES;
  }

  private adopt(next: Plan): void {
    const now = Date.now();
    const lapsesAt = now + PLAN_TRUSTED_MS;
    const others = this.current.filter(({ id }) => id !== this.id);
    this.replaced.push({
      plan: this.current,
      successor: next,
      followedUntil: new Map(others.map(({ id }) => [id, lapsesAt])),
      forgetAt: lapsesAt + PLAN_TRUSTED_MS,
    });
    // An empty plan says that every process has stopped.
    if (next.length === 0) {
      this.replaced = [];
      this.restsUntil = 0;
    } else if (this.current.length === 1) {
      // The process that was alone may just have caught up.
      this.restsUntil = lapsesAt + CATCH_UP_MS;
    }
    this.current = next;
    for (const { id, seenAt } of next) {
      for (const { successor, followedUntil } of this.replaced) {
        // A process reads before it writes, so one that has written since the successor has seen it.
        if (!successor.some(then => then.id === id && then.seenAt === seenAt)) {
          followedUntil.set(id, Math.min(followedUntil.get(id) ?? 0, now));
        }
      }
    }
  }
}
