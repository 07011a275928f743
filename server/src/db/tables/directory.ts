import type { School } from '@notice-board/contract';

export interface DirectoryTables {
  schools: School & {
    /** The school whose site holds an attached kindergarten's class pages. */
    hostSchoolId: string | null;
    /** 0 once it has left the official file and only its followers keep it. */
    listed: number;
  };
}
