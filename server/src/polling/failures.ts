import {
  BOARD_KIND_NAMES,
  type UnavailableReason,
} from '@notice-board/contract';
import type { Db } from '../db/database';

export interface FailingBoard {
  schoolId: string;
  school: string;
  board: string;
  url: string;
  reason: UnavailableReason | null;
  cause: string | null;
  since: string | null;
  /** Devices. */
  followers: number;
}

/** The followed boards that are failing now, by their school's name. */
export async function listFailingBoards(db: Db): Promise<FailingBoard[]> {
  const rows = await db
    .selectFrom('boards')
    .innerJoin('schools', 'schools.id', 'boards.schoolId')
    .leftJoin('classes', 'classes.id', 'boards.classId')
    .select(['boards.schoolId', 'schools.name as school', 'homepageUrl'])
    .select(['classes.name as className', 'kind', 'publicUrl'])
    .select(['reason', 'cause', 'failingSince'])
    .select(({ selectFrom }) =>
      selectFrom('subscriptions')
        .select(({ fn }) =>
          fn.count<number>('deviceKey').distinct().as('count'),
        )
        .whereRef('boardId', '=', 'boards.id')
        .as('followers'),
    )
    .where('status', '=', 'unavailable')
    .where('unfollowedAt', 'is', null)
    .orderBy('schools.name')
    .orderBy('schools.id')
    .orderBy('kind')
    .orderBy('classes.name')
    .execute();
  return rows.map(row => ({
    schoolId: row.schoolId,
    school: row.school,
    board: [row.className, BOARD_KIND_NAMES.ko[row.kind]].join(' ').trim(),
    url: row.publicUrl ?? row.homepageUrl,
    reason: row.reason,
    cause: row.cause,
    since: row.failingSince ? new Date(row.failingSince).toISOString() : null,
    followers: row.followers ?? 0,
  }));
}
