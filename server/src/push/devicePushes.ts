import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { rowsOf } from '../db/prepared';

export interface DevicePushes {
  deviceKey: number;
  noticeIds: readonly string[];
}

/** Some devices' pushes, in the form that a query takes. */
export interface NamedPushes {
  deviceKeys: number[];
  names: string[];
}

export function namePushes(pushes: readonly DevicePushes[]): NamedPushes {
  return {
    deviceKeys: pushes.map(({ deviceKey }) => deviceKey),
    names: pushes.flatMap(({ deviceKey, noticeIds }) =>
      noticeIds.map(id => `${deviceKey} ${id}`),
    ),
  };
}

/** IS TRUE keeps PostgreSQL from making a join of it, which it plans badly while the queue is empty. */
export function isNamedIn(db: Db, names: string[]): RawBuilder<SqlBool> {
  return sql`((pushes."deviceKey" || ' ' || pushes."noticeId") in ${rowsOf(db, { texts: names })}) is true`;
}
