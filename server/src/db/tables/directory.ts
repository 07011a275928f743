import type { School } from '@notice-board/contract';

/** The operator's word on a school, where the official file or the school's menu is wrong. */
export interface OverrideRow {
  schoolId: string;
  field:
    'homepage' | 'phone' | 'schoolNotice' | 'homeLetter' | 'classNoticeLabel';
  value: string;
  /** The official file's homepage or phone, to be put back when the override goes. */
  replaced: string;
}

export interface DirectoryTables {
  overrides: OverrideRow;
  /** One row, counting the imports. */
  directory: { revision: number };
  schools: School & {
    /** The school whose site holds an attached kindergarten's class pages. */
    hostSchoolId: string | null;
    /** 0 once it has left the official file: search hides it, and its followers keep it. */
    listed: number;
  };
}
