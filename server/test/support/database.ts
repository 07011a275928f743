import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function runOnPostgres(url, statements) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** An empty database: in the PostgreSQL server at TEST_POSTGRES_URL when that is set, else a SQLite file. */
export async function createTestDatabase(
  postgresUrl = process.env.TEST_POSTGRES_URL,
) {
  if (!postgresUrl) {
    const folder = await mkdtemp(join(tmpdir(), 'notice-board-'));
    return {
      url: join(folder, 'test.sqlite'),
      drop: () => rm(folder, { recursive: true, force: true }),
    };
  }
  const administer = statement => runOnPostgres(postgresUrl, statement);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, postgresUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
