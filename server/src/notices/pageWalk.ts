import type { SeoulDate } from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import type { FirstPage } from '../sites/types';
import { inSequence, type Listing, type StoredNotice } from './listing';
import { wholeSince } from './progress';
import { reconcile, type Reconciliation } from './reconcile';
import { storedNotices } from './storeListing';

const MOST_PAGES = 100;

/** Reads a board's pages in order, and knows after each what they would mean if stored. */
export class PageWalk {
  listing!: Listing;
  meaning!: Reconciliation;
  /** The last page read. */
  private pageNo = 1;

  private constructor(
    private readonly context: Context,
    readonly board: BoardRow,
    readonly stored: StoredNotice[],
    private readonly first: FirstPage,
    private readonly purpose: Listing['purpose'],
  ) {
    this.restart(true);
  }

  static async from(
    context: Context,
    board: BoardRow,
    first: FirstPage,
    purpose: Listing['purpose'],
  ): Promise<PageWalk> {
    return new PageWalk(
      context,
      board,
      await storedNotices(context.db, { boardId: board.id }),
      first,
      purpose,
    );
  }

  /** Posts come and go, so the page that a position is on is a guess. This steps back until one starts at or above it. */
  async skipTo(position: number): Promise<void> {
    const isAbove = (notice: StoredNotice): boolean =>
      !notice.pinned && !notice.withdrawn && notice.position >= position;
    const pageSize = inSequence(this.first.posts).length || Infinity;
    for (
      let pageNo = Math.ceil(this.stored.filter(isAbove).length / pageSize);
      pageNo > 1;
      pageNo--
    ) {
      this.restart(false);
      await this.read(pageNo);
      if (this.meaning.readFrom >= position) {
        return;
      }
    }
    this.restart(true);
  }

  async readUntil(
    isEnough: (meaning: Reconciliation) => boolean,
  ): Promise<void> {
    const lastPage = this.pageNo + MOST_PAGES - 1;
    while (
      !this.listing.toEnd &&
      this.pageNo < lastPage &&
      !isEnough(this.meaning)
    ) {
      await this.read(this.pageNo + 1);
    }
  }

  /** No post from the date on is left further down. */
  reaches(date: SeoulDate): boolean {
    const since = wholeSince(this.listing.posts);
    return since !== undefined && since <= date;
  }

  private restart(fromTop: boolean): void {
    const { purpose, first, board } = this;
    const posts = first.posts.filter(post => fromTop || post.pinned);
    this.pageNo = 1;
    this.take({
      purpose,
      posts,
      firstPageSize: posts.length,
      fromTop,
      toEnd: first.posts.length === 0,
      brokenOff: false,
      revision: board.revision,
    });
  }

  /** Past its last page a site lists nothing, or an earlier page again. */
  private async read(pageNo: number): Promise<void> {
    const { posts } = this.listing;
    const seen = new Set(
      [...this.first.posts, ...posts].map(post => post.sourcePostId),
    );
    const unseen = (await this.first.readPage(pageNo)).filter(
      post => !seen.has(post.sourcePostId),
    );
    this.pageNo = pageNo;
    this.take({
      ...this.listing,
      posts: [...posts, ...unseen],
      toEnd: unseen.length === 0,
    });
  }

  private take(listing: Listing): void {
    this.listing = listing;
    this.meaning = reconcile(
      this.board,
      this.stored,
      listing,
      this.context.clock.now(),
    );
  }
}
