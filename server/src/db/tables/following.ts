import type { DeviceRegistration, Locale } from '@notice-board/contract';
import type { Generated } from 'kysely';

export interface FollowingTables {
  devices: {
    /** Never used again after an erasure. */
    key: Generated<number>;
    idHash: string;
    platform: DeviceRegistration['platform'];
    pushToken: string | null;
    locale: Locale;
    quietEnabled: number;
    quietStart: string;
    quietEnd: string;
    timeZone: string;
    createdAt: number;
    lastSeenAt: number;
  };
  students: {
    deviceKey: number;
    id: string;
    /** Rises in the order that the device added its students. */
    position: number;
    label: string;
    schoolId: string;
    classId: string | null;
    /** The class's, or else the parent's word. */
    grade: number | null;
    schoolYear: number | null;
    createdAt: number;
  };
  subscriptions: {
    id: string;
    deviceKey: number;
    studentId: string;
    boardId: string;
    pushEnabled: number;
    /** JSON. */
    mutedWords: Generated<string>;
    /** On a weekly plan board for all grades: titles that name only other grades are left out. */
    onlyGrade: number | null;
    /** Opens the unread window. A restored student brings its own. */
    followedAt: number;
    /** When this database learnt of it. */
    savedAt: Generated<number>;
  };
}
