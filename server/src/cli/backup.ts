import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { refuseMissingDatabase } from '../db/open';
import { openSqliteFile } from '../db/sqlite';
import { isPostgresUrl } from '../settings';

export function backUp(databaseUrl: string, file: string): void {
  if (isPostgresUrl(databaseUrl)) {
    throw new Error(
      'backup copies a SQLite database. For PostgreSQL use pg_dump.',
    );
  }
  refuseMissingDatabase(databaseUrl);
  if (existsSync(file)) {
    throw new Error(`${file} exists already. Name a new file.`);
  }
  if (!existsSync(dirname(file))) {
    throw new Error(`There is no folder ${dirname(file)}.`);
  }
  // Renamed once whole, so that a copy cut short never looks like a backup.
  const partial = `${file}.${randomUUID()}.partial`;
  const source = openSqliteFile(databaseUrl, { readonly: true });
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    // One snapshot. The page-by-page backup API starts over whenever the server writes.
    source.prepare('vacuum into ?').run(partial);
    renameSync(partial, file);
  } finally {
    source.close();
    rmSync(partial, { force: true });
  }
}
