import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/database';

/** The ids of a device's boards, for use inside another query. */
export function followedBy(
  db: Db,
  deviceKey: number,
): SelectQueryBuilder<Tables, 'subscriptions', { boardId: string }> {
  return db
    .selectFrom('subscriptions')
    .select('boardId')
    .where('deviceKey', '=', deviceKey);
}
