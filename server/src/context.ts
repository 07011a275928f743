import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Settings } from './settings';
import type { Converter } from './convert/converter';
import type { Database } from './db/database';
import type { Api } from './http/api';
import type { SchoolSites } from './sites/schoolSites';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface Context extends Pick<Database, 'db' | 'signals' | 'upkeep'> {
  clock: Clock;
  converter: Converter;
  log: Logger;
  metrics: Registry;
  settings: Settings;
  sites: SchoolSites;
}

/** One pass of background work. Timers only call `run`, so tests call it themselves. */
export interface Job {
  name: string;
  everyMs: number;
  /** The next pass starts on time even while this one waits on a slow site. */
  overlaps?: boolean;
  run(): Promise<void>;
}

export interface Feature {
  /** Routes that need no device id. */
  publicRoutes?(api: Api): void;
  /** Routes that see `request.device`. */
  deviceRoutes?(api: Api): void;
  jobs?: Job[];
  /** Called first at shutdown, to let go of held requests and leases. */
  stop?(): Promise<void> | void;
}
