import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import type { Entry } from './entries';

export function findSchool(db: Db, id: string): Promise<Entry> {
  return db
    .selectFrom('schools')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'school'));
}
