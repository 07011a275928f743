export interface ClusterTables {
  processes: { id: string; seenAt: number };
}
