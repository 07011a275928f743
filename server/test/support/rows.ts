import { sortBy } from 'es-toolkit';
import { pino } from 'pino';
import { connect } from '../../src/db/open';

/** Every row of every table, by table, read without migrating. */
export async function allRows(url) {
  const { db, close } = await connect(url, pino({ level: 'silent' }));
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = sortBy(await db.selectFrom(name).selectAll().execute(), [
      row => JSON.stringify(row),
    ]);
  }
  await close();
  return rows;
}
