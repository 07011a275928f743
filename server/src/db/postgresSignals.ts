import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND } from '@notice-board/contract';
import { chunk } from 'es-toolkit';
import type pg from 'pg';
import type { Logger } from 'pino';
import { batched } from '../util/batched';
import type { SignalName, Signals } from './database';

const CHANNEL = 'notice_board';
// A NOTIFY payload holds 8,000 bytes.
const KEYS_PER_MESSAGE = 500;
// Each query is a commit. A lone signal goes at once.
const NOTIFYING = { maxBatchSize: 100, restMs: 50 };

type Message = [sender: string, name: SignalName, keys: readonly number[]];

export class PostgresSignals implements Signals {
  private readonly sender = randomUUID();
  private readonly events = new EventEmitter();
  private listening?: pg.PoolClient;
  private closed = false;
  private lastSent?: Promise<unknown>;

  private readonly notify = batched(
    NOTIFYING,
    async (messages: readonly Message[]) => {
      await this.pool
        .query('select pg_notify($1, unnest(cast($2 as text[])))', [
          CHANNEL,
          messages.map(message => JSON.stringify(message)),
        ])
        .catch(error =>
          this.log.warn({ err: error }, 'could not signal other processes'),
        );
      return [...messages];
    },
  );

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
  ) {}

  send(name: SignalName, keys: readonly number[]): void {
    this.events.emit(name, keys);
    for (const part of chunk(keys, KEYS_PER_MESSAGE)) {
      this.lastSent = this.notify([this.sender, name, part]);
    }
  }

  listen(
    name: SignalName,
    listener: (keys: readonly number[] | 'all') => void,
  ): void {
    this.events.on(name, listener);
  }

  async connect(): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      client.release(true);
      throw error;
    }
    this.listening = client;
    client.on('notification', ({ payload = '' }) => {
      const [sender, name, keys] = JSON.parse(payload) as Message;
      if (sender !== this.sender) {
        this.events.emit(name, keys);
      }
    });
    client.once('error', () => {
      this.disconnect();
      this.reconnectLater();
    });
    if (this.closed) {
      this.disconnect();
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.disconnect();
    await this.lastSent;
  }

  private disconnect(): void {
    this.listening?.release(true);
    this.listening = undefined;
  }

  private reconnectLater(): void {
    if (this.closed) {
      return;
    }
    setTimeout(() => {
      this.connect().then(
        () =>
          this.events
            .eventNames()
            .forEach(name => this.events.emit(name, 'all')),
        () => this.reconnectLater(),
      );
    }, SECOND).unref();
  }
}
