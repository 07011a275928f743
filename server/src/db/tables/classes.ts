import type { SchoolClass } from '@notice-board/contract';

export interface ClassRow extends SchoolClass {
  schoolId: string;
  homeUrl: string;
}

export interface ClassTables {
  classes: ClassRow;
  siteMenus: {
    schoolId: string;
    part: string;
    /** The homepage that it was read from. */
    source: string;
    readAt: number;
    /** JSON. */
    found: string;
  };
}
