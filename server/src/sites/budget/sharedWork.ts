import { JointDemand, type Demand } from './demand';

/** Callers that ask for the same key share one run, which keeps the pace of the best placed and lasts while any wants it. */
export class SharedWork {
  private readonly runs = new Map<
    string,
    { demand: JointDemand; result: Promise<unknown> }
  >();

  join<Result>(
    key: string,
    member: Demand,
    work: (demand: Demand) => Promise<Result>,
  ): Promise<Result> {
    const running = this.runs.get(key);
    const demand = running?.demand ?? new JointDemand();
    demand.join(member);
    const result =
      running?.result ?? work(demand).finally(() => this.runs.delete(key));
    this.runs.set(key, { demand, result });
    return result as Promise<Result>;
  }

  async settled(): Promise<void> {
    while (this.runs.size > 0) {
      await Promise.allSettled([...this.runs.values()].map(run => run.result));
    }
  }
}
