// A thread of its own, so that no call waits while the write-ahead log is copied into the database.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const file = new Sqlite(workerData, { fileMustExist: true });

parentPort?.on('message', (order: 'checkpoint' | 'end') => {
  if (order === 'end') {
    file.close();
    parentPort?.close();
  } else {
    file.pragma('wal_checkpoint(passive)');
    parentPort?.postMessage('done');
  }
});
