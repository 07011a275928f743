import { MINUTE, SECOND } from '@notice-board/contract';
import PQueue from 'p-queue';
import { locationOf } from '../boards/store';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { readContent, type Content } from '../notices/content';
import type { AddedPost } from '../notices/reconcile';
import type { PageRead } from '../notices/reread';
import { isCutShort } from '../notices/titles';
import { SourceError } from '../sites/errors';
import { within } from '../util/waiting';

const PAGES_AT_ONCE = 4;
// One slow page must not hold back the alerts. But a push cannot be mended, so it waits longer for its title.
const WAIT_FOR_BODIES = 4 * SECOND;
const WAIT_FOR_TITLES = MINUTE;

export interface NewPages {
  /** The pages that were read in time, by post id. */
  contents: Map<string, Content>;
  /** The reads that are still under way, by notice id. */
  late: Map<string, PageRead>;
}

/** Reads the pages of the posts that are about to be pushed, newest first. */
export async function readNewPosts(
  context: Context,
  board: BoardRow,
  posts: AddedPost[],
): Promise<NewPages> {
  const reader = context.sites.reader({ lane: 'poll' });
  const queue = new PQueue({ concurrency: PAGES_AT_ONCE });
  const contents = new Map<string, Content>();
  const late = new Map<string, PageRead>();
  const titles: Promise<void>[] = [];
  const bodies: Promise<void>[] = [];
  for (const post of posts.toReversed()) {
    const needsTitle = isCutShort(post.title);
    const read = queue.add(
      () => readContent(context, reader, locationOf(board), post),
      {
        priority: Number(needsTitle),
      },
    );
    late.set(post.id, read);
    (needsTitle ? titles : bodies).push(
      read.then(page => {
        late.delete(post.id);
        if (!(page instanceof SourceError)) {
          contents.set(post.sourcePostId, page);
        }
      }),
    );
  }
  await Promise.all([
    within(WAIT_FOR_TITLES, Promise.all(titles)),
    within(WAIT_FOR_BODIES, Promise.all(bodies)),
  ]);
  return { contents: new Map(contents), late: new Map(late) };
}
