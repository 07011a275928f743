import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';

const output = (command: string, ...options: string[]): string =>
  spawnSync(command, options, { encoding: 'utf8' }).stdout?.trim() ?? '';

const PROGRAMS = output('pg_config', '--bindir');

export const hasPostgres = existsSync(join(PROGRAMS, 'initdb'));

/** A throwaway PostgreSQL server on loopback. */
export async function startPostgres() {
  const folder = join(tmpdir(), `notice-board-pg-${randomUUID()}`);
  const port = await getPort({ host: '127.0.0.1' });
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? {
          uid: Number(output('id', '-u', 'postgres')),
          gid: Number(output('id', '-g', 'postgres')),
        }
      : {};
  const run = (program: string, ...options: string[]): void =>
    void execFileSync(join(PROGRAMS, program), ['-D', folder, ...options], {
      ...user,
      cwd: tmpdir(),
    });
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = (): void =>
    run('pg_ctl', '-o', options, '-l', join(folder, 'log'), 'start');
  const stop = (): void => run('pg_ctl', '-m', 'immediate', 'stop');

  run(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    close: (): void => {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
