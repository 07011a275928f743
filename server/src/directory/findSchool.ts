import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { firstFound } from '../http/errors';
import type { Entry } from './entries';

const readSchool = prepared((db, { id }: { id: string }) =>
  db.selectFrom('schools').selectAll().where('id', '=', id),
);

export async function findSchool(db: Db, id: string): Promise<Entry> {
  return firstFound(await readSchool(db, { id }), 'school');
}
