import type { FirstPage, ListedPost } from '../sites/types';
import { lastInSequence, sortKeyOf } from './matchPosts';

/** Gathers the distinct posts of a board's pages, read in order. */
export class PageWalk {
  readonly posts: ListedPost[] = [];
  /** A page brought nothing new, so the board has no more. */
  ended = false;
  private readonly ids = new Set<string>();

  constructor(private readonly first: FirstPage) {}

  get last(): ListedPost | undefined {
    return lastInSequence(this.posts);
  }

  /** In the form of `BoardRow.completeDownTo`. */
  get completeDownTo(): string {
    return this.last && !this.ended ? sortKeyOf(this.last) : '';
  }

  async read(pageNo: number): Promise<void> {
    const unseen = (await this.first.readPage(pageNo)).filter(
      post => !this.ids.has(post.sourcePostId),
    );
    for (const post of unseen) {
      this.ids.add(post.sourcePostId);
      this.posts.push(post);
    }
    this.ended = unseen.length === 0;
  }
}
