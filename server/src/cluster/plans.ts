import { Mutex, noop } from 'es-toolkit';
import type { Db } from '../db/database';
import { PLAN_TRUSTED_MS, type Plan } from '../sites/budget/rota';
import type { SchoolSites } from '../sites/schoolSites';

const SILENCE_OF_THE_DEAD = 2 * PLAN_TRUSTED_MS;
const PLANS_KEPT = 200;
const MOST_ATTEMPTS = 5;

/** The processes' common log of plans. Each adds a plan that is the last one with its own entry renewed. */
export class PlanLog {
  private readonly oneAtATime = new Mutex();
  private lastNumber = 0;

  constructor(
    private readonly db: Db,
    private readonly budget: SchoolSites['budget'],
  ) {
    // The next regular pass reports a failure.
    budget.rota.onLapse = () => void this.attend().catch(noop);
  }

  /** A process that is alone only reads. */
  attend(): Promise<void> {
    const { id } = this.budget.rota;
    return this.amend((others, isListed) => {
      const seenAt = Date.now();
      return isListed && others.length === 0
        ? undefined
        : [
            ...others.filter(
              other => other.seenAt > seenAt - SILENCE_OF_THE_DEAD,
            ),
            { id, seenAt, wants: this.budget.wants() },
          ];
    });
  }

  leave(): Promise<void> {
    return this.amend((others, isListed) => (isListed ? others : undefined));
  }

  private async amend(
    change: (others: Plan, isListed: boolean) => Plan | undefined,
  ): Promise<void> {
    await this.oneAtATime.acquire();
    try {
      for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
        const last = await this.read();
        const others = last.filter(({ id }) => id !== this.budget.rota.id);
        const next = change(others, others.length < last.length);
        if (!next || (await this.append(next))) {
          return;
        }
      }
    } finally {
      this.oneAtATime.release();
    }
  }

  private read(): Promise<Plan> {
    return this.budget.rota.follow(async () => {
      const rows = await this.db
        .selectFrom('ratePlans')
        .selectAll()
        .where('number', '>', this.lastNumber)
        .orderBy('number')
        .execute();
      this.lastNumber = rows.at(-1)?.number ?? this.lastNumber;
      return rows.map(row => JSON.parse(row.plan));
    });
  }

  /** False when another process wrote first. */
  private async append(plan: Plan): Promise<boolean> {
    const number = this.lastNumber + 1;
    const written = await this.db
      .insertInto('ratePlans')
      .values({ number, plan: JSON.stringify(plan) })
      .onConflict(conflict => conflict.doNothing())
      .returning('number')
      .executeTakeFirst();
    await this.read();
    if (number % PLANS_KEPT === 0) {
      await this.db
        .deleteFrom('ratePlans')
        .where('number', '<=', number - PLANS_KEPT)
        .execute();
    }
    return written !== undefined;
  }
}
