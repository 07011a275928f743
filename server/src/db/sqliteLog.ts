import { once } from 'node:events';
import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';
import type Sqlite from 'better-sqlite3';
import { noop } from 'es-toolkit';
import { builtPath } from '../util/builtPath';

const CHECKPOINTER = builtPath('server/cli/checkpointer.js');
// The log starts over only when a commit finds all of it copied. Past this size the commit copies the last few pages itself.
const MOST_PAGES = 4000;

/** SQLite's write-ahead log. A commit only appends to it, and waiting for the disk is left to other threads. */
export class SqliteLog {
  private readonly path: string;
  /** A database in memory has none. */
  private descriptor?: number;
  private checkpointer?: Worker;
  private copying: Promise<unknown> = Promise.resolve();

  constructor(private readonly file: Sqlite.Database) {
    file.pragma('journal_mode = WAL');
    file.pragma('synchronous = NORMAL');
    file.pragma(`wal_autocheckpoint = ${MOST_PAGES}`);
    // With its links resolved, as the log's name is.
    [{ file: this.path }] = file.pragma('database_list') as [{ file: string }];
    // The first read makes the log.
    file.pragma('schema_version');
    this.descriptor = file.memory
      ? undefined
      : openSync(`${this.path}-wal`, 'r+');
  }

  /** What `synchronous = FULL` would do at every commit. */
  async syncToDisk(): Promise<void> {
    if (this.descriptor) {
      await promisify(fdatasync)(this.descriptor);
    }
  }

  async checkpoint(): Promise<void> {
    this.checkpointer ??= new Worker(CHECKPOINTER, {
      workerData: this.path,
      execArgv: [],
    }).on('error', () => (this.checkpointer = undefined));
    this.checkpointer.postMessage('checkpoint');
    const copied = once(this.checkpointer, 'message');
    this.copying = copied.catch(noop);
    await copied;
  }

  /** Resolves once the checkpoint that is under way has ended. */
  async untilCopied(): Promise<void> {
    await this.copying;
  }

  /** Without waiting for another process's reader, such as a backup, since that wait would block this whole process. */
  async tryToEmpty(): Promise<boolean> {
    const { file } = this;
    await this.copying;
    const patience = file.pragma('busy_timeout', { simple: true });
    file.pragma('busy_timeout = 0');
    try {
      return !file.pragma('wal_checkpoint(truncate)', { simple: true });
    } finally {
      file.pragma(`busy_timeout = ${patience}`);
    }
  }

  async close(): Promise<void> {
    await this.copying;
    const { checkpointer } = this;
    if (checkpointer) {
      checkpointer.postMessage('end');
      await once(checkpointer, 'exit');
    }
    await this.syncToDisk();
    if (this.descriptor) {
      closeSync(this.descriptor);
      this.descriptor = undefined;
    }
  }
}
