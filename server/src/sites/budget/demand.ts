/** In the order in which spare turns are offered. */
export const LANES = ['poll', 'parent', 'background'] as const;
export type Lane = (typeof LANES)[number];

/** Somebody who wants a request made. */
export type Asker = (
  | { lane: 'poll' }
  | { lane: 'parent'; deviceKey: number }
  // Purposes share the lane evenly, as devices share the parents'.
  | { lane: 'background'; purpose?: string }
) & {
  /** Once it aborts, the asker's requests leave the line. */
  signal?: AbortSignal;
  /** Called when a request is with the site. What it gives is called when that ends. */
  onAtSite?(): () => void;
};

export type Demand = Asker | JointDemand;

/** The demand for work that several share. It stands in the line of each, and takes the first turn that comes. */
export class JointDemand {
  private readonly members = new Set<Demand>();
  private readonly watchers = new Set<(member: Demand) => void>();

  join(member: Demand): void {
    if (!this.members.has(member)) {
      this.members.add(member);
      this.watchers.forEach(watcher => watcher(member));
    }
  }

  /** Tells of each asker behind a demand, and of those that join it later. Gives the way to stop. */
  static watch(demand: Demand, onAsker: (asker: Asker) => void): () => void {
    const stops: (() => void)[] = [];
    if (demand instanceof JointDemand) {
      const onMember = (member: Demand): void =>
        void stops.push(JointDemand.watch(member, onAsker));
      demand.members.forEach(onMember);
      demand.watchers.add(onMember);
      stops.push(() => demand.watchers.delete(onMember));
    } else {
      onAsker(demand);
    }
    return () => stops.forEach(stop => stop());
  }
}
