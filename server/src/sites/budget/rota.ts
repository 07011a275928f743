import { hash, randomUUID } from 'node:crypto';
import { minBy } from 'es-toolkit';
import { divideRate, SHARES, type Shares, type Wants } from './shares';

/** A process takes no turn unless it has read the plans within this time. */
export const PLAN_TRUSTED_MS = 750;

/** The live processes, with what each wants by server. Every process derives the same turns from it. */
export type Plan = {
  id: string;
  seenAt: number;
  wants: Record<string, Wants>;
}[];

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
  private replaced: { plan: Plan; bindsUntil: number }[] = [];
  /** Unset in a process that has no database, and so no others to share with. */
  private trustedUntil?: number;

  /** `read` gives the plans written since it was last called, oldest first. */
  async follow(read: () => Promise<Plan[]>): Promise<Plan> {
    this.trustedUntil ??= 0;
    const askedAt = Date.now();
    const plans = await read();
    const now = Date.now();
    this.replaced = this.replaced.filter(({ bindsUntil }) => bindsUntil > now);
    for (const plan of plans) {
      // An empty plan says that every process has stopped.
      this.replaced =
        plan.length > 0 && this.current.length > 0
          ? [
              ...this.replaced,
              { plan: this.current, bindsUntil: now + PLAN_TRUSTED_MS },
            ]
          : [];
      this.current = plan;
    }
    this.trustedUntil = askedAt + PLAN_TRUSTED_MS;
    return this.current;
  }

  holds(server: string, turn: number): boolean {
    const now = Date.now();
    if (this.trustedUntil && this.trustedUntil <= now) {
      this.trustedUntil = 0;
      this.onLapse?.();
    }
    const isOurs = (plan: Plan): boolean =>
      holderOf(plan, server, turn) === this.id;
    return (
      this.trustedUntil === undefined ||
      (now < this.trustedUntil &&
        isOurs(this.current) &&
        this.replaced.every(
          ({ plan, bindsUntil }) => bindsUntil <= now || isOurs(plan),
        ))
    );
  }

  /** The part of this process's turns that each lane has the first right to. */
  sharesAt(server: string): Shares {
    const portions =
      this.current.length > 1 ? portionsOf(this.current, server) : [];
    return portions.find(({ id }) => id === this.id)?.shares ?? SHARES;
  }
}
