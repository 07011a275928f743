export interface CheckupTables {
  /** The schools that an unfinished `check-province` has done. */
  checkups: {
    schoolId: string;
    /** A digest of the homepage and overrides that the school was checked with. */
    source: string;
    checkedAt: number;
    /** Its row of the report, as JSON. */
    result: string;
  };
}
