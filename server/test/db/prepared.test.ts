import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { isAmong, prepared } from '../../src/db/prepared';
import { createTestDatabase } from '../support/database';

test('a prepared query is built once for each set of inputs, and its values stay values', async () => {
  const database = await createTestDatabase();
  const { db, close } = await openDatabase(
    database.url,
    pino({ level: 'silent' }),
  );
  onTestFinished(() => close().then(database.drop));
  const ids = ['plain', `a"b'c`, 'a,b}', '\\', 'NULL', '준비물 👨‍👩‍👧'];
  await db
    .insertInto('pushes')
    .values(
      ids.map((noticeId, position) => ({
        deviceKey: 1,
        noticeId,
        position,
        queuedAt: 0,
      })),
    )
    .execute();
  let builds = 0;
  const read = prepared((trx, { texts, from }) => {
    builds += 1;
    return trx
      .selectFrom('pushes')
      .select('noticeId')
      .where(isAmong(trx, 'noticeId', { texts }))
      .$if(from !== undefined, query => query.where('position', '>=', from))
      .orderBy('position');
  });
  const found = async inputs =>
    (await read(db, inputs)).map(row => row.noticeId);

  for (const texts of [[], ids, ...ids.map(id => [id])]) {
    expect(await found({ texts, from: undefined })).toEqual(texts);
  }
  expect(await found({ texts: ids, from: 4 })).toEqual(ids.slice(4));
  expect(await found({ texts: ids, from: 0 })).toEqual(ids);
  expect(builds).toBe(2);
});
