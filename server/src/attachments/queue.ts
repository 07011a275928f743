import { MINUTE } from '@notice-board/contract';
import type { Context } from '../context';
import { isSqlite } from '../db/prepared';
import type { AttachmentRow } from '../db/tables/attachments';
import type { Asker } from '../sites/budget/demand';
import { ignoreQueued } from '../sites/errors';
import { sharedRuns } from '../util/waiting';
import type { AttachmentFetcher } from './fetcher';
import { FOR_A_PARENT } from './requests';

// A file is held in memory from its download to its conversion, so each lane has only a few under way.
const PLACES = 6;
// One slow site, or one parent's album, must leave places for the others.
const PLACES_FOR_ONE = 3;
// Longer than a download and a conversion may take.
const LEASE = 2 * MINUTE;

const filling = <Value>(values: Value[]): Value[] =>
  values.filter(
    value => values.filter(other => other === value).length >= PLACES_FOR_ONE,
  );

/** Works off the attachments that are due, apart for those that a parent waits for. */
export class AttachmentQueue {
  private readonly underWay = new Map<AttachmentRow, Promise<void>>();
  private readonly share = sharedRuns<void>();
  private mayHaveWork = false;

  constructor(
    private readonly context: Context,
    private readonly fetcher: AttachmentFetcher,
    private readonly stopping: AbortSignal,
  ) {}

  /** Starts all that has a place. Each that ends starts the next. */
  start(): Promise<void> {
    this.mayHaveWork = true;
    return this.share('start', async () => {
      while (this.mayHaveWork && !this.stopping.aborted) {
        this.mayHaveWork = false;
        const row = (await this.claim(true)) ?? (await this.claim(false));
        if (row) {
          this.underWay.set(row, this.work(row));
          this.mayHaveWork = true;
        }
      }
    });
  }

  /** Resolves once all that was due is done. */
  async run(): Promise<void> {
    await this.start();
    await this.share('finish', async () => {
      while (this.underWay.size > 0) {
        await Promise.all(this.underWay.values());
        await this.start();
      }
    });
  }

  private work(row: AttachmentRow): Promise<void> {
    const { sites, log } = this.context;
    const { id, url, wantedBy } = row;
    const asker: Asker =
      wantedBy === null
        ? { lane: 'background', purpose: 'files' }
        : { lane: 'parent', deviceKey: wantedBy };
    return sites
      .share(`attachment ${id}`, asker, demand =>
        this.fetcher.fetch(row, demand),
      )
      .catch(ignoreQueued)
      .finally(() => this.underWay.delete(row))
      .then(() => this.start())
      .catch(error => {
        if (!this.stopping.aborted) {
          log.error({ err: error, url }, 'could not read an attachment');
        }
      });
  }

  private async claim(forParent: boolean): Promise<AttachmentRow | undefined> {
    const { db, clock } = this.context;
    const inLane = [...this.underWay.keys()].filter(
      row => (row.wantedBy !== null) === forParent,
    );
    if (inLane.length >= PLACES) {
      return undefined;
    }
    const taker = forParent ? 'wantedBy' : 'host';
    const full = filling(inLane.map(row => row[taker]));
    const unclaimed = db
      .selectFrom('attachments')
      .select('id')
      .$if(full.length > 0, query => query.where(taker, 'not in', full))
      .limit(1)
      .$if(!isSqlite(db), query => query.forUpdate().skipLocked());
    const next = forParent
      ? unclaimed.where('fetchAt', '=', FOR_A_PARENT).orderBy('position')
      : // The latest first, so that news does not wait behind a search's history.
        unclaimed
          .where('fetchAt', '>', FOR_A_PARENT)
          .where('fetchAt', '<=', clock.now())
          .orderBy('fetchAt', 'desc');
    return db
      .updateTable('attachments')
      .set({
        fetchAt: clock.now() + LEASE,
        ...(!forParent && { wantedBy: null }),
      })
      .where('id', '=', next)
      .returningAll()
      .executeTakeFirst();
  }
}
