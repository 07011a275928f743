import type { School } from '@notice-board/contract';

export interface DirectoryTables {
  /** One row, counting the imports. */
  directory: { revision: number };
  schools: School & {
    /** The school whose site holds an attached kindergarten's class pages. */
    hostSchoolId: string | null;
    /** 0 once it has left the official file: search hides it, and its followers keep it. */
    listed: number;
  };
}
