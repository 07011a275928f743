export interface ClusterTables {
  ratePlans: {
    number: number;
    /** JSON. */
    plan: string;
  };
  sitePauses: { site: string; until: number; slowsServer: string | null };
}
