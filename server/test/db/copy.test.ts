import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { createTestDatabase } from '../support/database';
import { hasPostgres, startPostgres } from '../support/postgres';
import { runCommand } from '../support/process';
import { createReleasedDatabase, RELEASED } from '../support/released';
import { allRows } from '../support/rows';
import { serverForTest } from '../support/scene';
import { phoneWithId } from '../support/server';

const postgres = hasPostgres ? await startPostgres() : undefined;
afterAll(() => postgres?.close());

const copy = (from, to) =>
  runCommand(['copy-database', to.url], { DATABASE_URL: from.url });
const lasting = async ({ url }) => omit(await allRows(url), ['ratePlans']);
const forTest = database => {
  onTestFinished(database.drop);
  return database;
};

test.runIf(hasPostgres)(
  'every row survives a move to PostgreSQL and back, and a held alert comes once',
  async () => {
    const first = forTest(await createReleasedDatabase(''));
    const second = await createTestDatabase(postgres.url);
    const third = forTest(await createTestDatabase(''));
    expect((await copy(first, second)).stdout).toMatch(
      /students: 8 of 8 rows[^]*Copied/,
    );
    expect((await copy(second, third)).code).toBe(0);
    expect(await lasting(second)).toEqual(await lasting(first));
    expect(await lasting(third)).toEqual(await lasting(first));

    const server = await serverForTest({
      database: second,
      now: RELEASED.stoppedAt,
    });
    const phone = phoneWithId(() => server.url, RELEASED.deviceIds[1]);
    expect(await phone.takePushes()).toMatchObject([{ body: '내일 준비물' }]);
    expect(await phone.takePushes()).toEqual([]);
    const newcomer = await server.newPhone();
    expect((await newcomer.call('GET', '/students')).body.items).toEqual([]);
  },
);

const RULES = {
  sqlite: 'select sql from sqlite_schema order by 1',
  postgres: `select indexdef from pg_indexes where schemaname = 'public'
    union all select conname || pg_get_constraintdef(oid) from pg_constraint
    union all select attname || attidentity::text from pg_attribute where attidentity <> ''
    order by 1`,
};

test.for(hasPostgres ? ['sqlite', 'postgres'] : ['sqlite'])(
  'a copy on %s has the indexes and constraints of a new database',
  async kind => {
    const create = async () =>
      forTest(await createTestDatabase(kind === 'sqlite' ? '' : postgres.url));
    const rulesOf = async ({ url }) => {
      const { db, close } = await openDatabase(url, pino({ level: 'silent' }));
      return (await sql.raw(RULES[kind]).execute(db).finally(close)).rows;
    };
    const [copied, fresh] = [await create(), await create()];
    const source = forTest(await createReleasedDatabase(''));
    expect((await copy(source, copied)).code).toBe(0);
    expect(JSON.stringify(await rulesOf(copied))).toContain('noticesInOrder');
    expect(await rulesOf(copied)).toEqual(await rulesOf(fresh));
  },
);

test('a target that holds data is refused and left as it was, and so is a missing source', async () => {
  const source = forTest(await createReleasedDatabase(''));
  const target = forTest(await createReleasedDatabase());
  const before = await allRows(target.url);
  expect(await copy(source, target)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/holds data, in .*students/),
  });
  expect(await allRows(target.url)).toEqual(before);
  expect((await copy(source, source)).code).toBe(1);
  expect((await copy({ url: `${source.url}.typo` }, target)).stderr).toContain(
    'There is no database at',
  );
});
