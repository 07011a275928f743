import { seoulDate, type SeoulDate } from '@notice-board/contract';
import type { Fault } from './faults';

export interface PostFile {
  name: string;
  bytes: Uint8Array;
  fault?: Fault;
}

export interface Post {
  id: number;
  title: string;
  /** HTML, as an editor would store it. */
  body: string;
  author: string;
  date: SeoulDate;
  /** A bare name stands for a short text file. */
  files: (string | PostFile)[];
  pinned: boolean;
  /** Only Gangwon's form of boardCnts shows it. */
  locked?: boolean;
  fault?: Fault;
}

export type Draft = Pick<Post, 'title'> & Partial<Post>;

export interface Calendar {
  now(): number;
  nextSerial(): number;
}

export const POSTS_PER_PAGE = 10;

export class Board {
  id: number;
  /** Newest first. */
  posts: Post[] = [];
  /** Strikes its list pages from `faultFromPage` on. */
  fault?: Fault;
  faultFromPage = 1;

  constructor(
    readonly label: string,
    private readonly calendar: Calendar,
  ) {
    this.id = calendar.nextSerial();
  }

  post(draft: Draft): Post {
    const post = {
      body: '<p>자세한 내용은 학교로 문의해 주세요.</p>',
      author: '김**',
      date: seoulDate(this.calendar.now()),
      files: [],
      pinned: false,
      ...draft,
      id: this.calendar.nextSerial(),
    };
    this.posts.unshift(post);
    return post;
  }

  remove(post: Post): void {
    this.posts = this.posts.filter(other => other !== post);
  }

  renumber(): void {
    for (const post of this.posts.toReversed()) {
      post.id = this.calendar.nextSerial();
    }
  }

  changeId(): void {
    this.id = this.calendar.nextSerial();
  }

  /** Pinned posts head every page, and stand again in their place. */
  rowsOn(pageNo: number): { post: Post; number?: number }[] {
    const from = (pageNo - 1) * POSTS_PER_PAGE;
    return [
      ...this.posts.filter(post => post.pinned).map(post => ({ post })),
      ...this.posts.slice(from, from + POSTS_PER_PAGE).map((post, index) => ({
        post,
        number: this.posts.length - from - index,
      })),
    ];
  }
}
