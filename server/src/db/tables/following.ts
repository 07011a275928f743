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
    /** Given by the parent where there is no class to tell it. */
    grade: number | null;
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
    followedAt: number;
  };
}
