import type { SchoolClass } from '@notice-board/contract';

export interface ClassRow extends SchoolClass {
  schoolId: string;
  homeUrl: string;
}

export interface ClassTables {
  classes: ClassRow;
}
