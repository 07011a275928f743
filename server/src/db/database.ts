import type { Kysely } from 'kysely';
import type { CheckupTables } from './tables/checkups';
import type { ClassTables } from './tables/classes';
import type { ClusterTables } from './tables/cluster';
import type { DirectoryTables } from './tables/directory';
import type { FollowingTables } from './tables/following';
import type { MealTables } from './tables/meals';
import type { NoticeTables } from './tables/notices';
import type { AttachmentTables } from './tables/attachments';
import type { PushTables } from './tables/push';

/** On both databases an instant is epoch milliseconds in a bigint, and a flag is 0 or 1. */
export type Tables = DirectoryTables &
  ClassTables &
  NoticeTables &
  AttachmentTables &
  FollowingTables &
  PushTables &
  MealTables &
  CheckupTables &
  ClusterTables;

/** The connection, or a transaction on it. */
export type Db = Kysely<Tables>;

/** Each carries the keys of the devices that it concerns. */
export type SignalName = 'pushesChanged' | 'devicesChanged';

/** Tells every `serve` process, this one too, of a committed change. */
export interface Signals {
  /** Call it after the commit. It never throws. */
  send(name: SignalName, keys: readonly number[]): void;
  /** `'all'` comes after a lost connection, when any signal may have been missed. */
  listen(
    name: SignalName,
    listener: (keys: readonly number[] | 'all') => void,
  ): void;
}

/** What SQLite's files need from us. PostgreSQL does it all by itself. */
export interface Upkeep {
  /** Resolves once all that was committed would outlive a power cut. */
  syncToDisk(): Promise<void>;
  /** Moves the latest commits from the log into the database's file. */
  checkpoint(): Promise<void>;
  /** Leaves no deleted row readable in the files. */
  wipeDeleted(): Promise<void>;
  /** Writes the whole database anew, without its free space. */
  compact(): Promise<void>;
  sizeInBytes(): Promise<number>;
}

export interface Database {
  db: Db;
  signals: Signals;
  upkeep: Upkeep;
  close(): Promise<void>;
}
