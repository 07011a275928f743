import { hasPostgres, startPostgres } from '../server/test/support/postgres';
import { run } from './run';

if (hasPostgres || process.env.CI) {
  const postgres = await startPostgres();
  process.on('exit', postgres.close);
  run('vitest run server', { TEST_POSTGRES_URL: postgres.url });
} else {
  console.log('Skipped the tests on PostgreSQL, which is not installed.');
}
