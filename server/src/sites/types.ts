import type {
  Attachment,
  Meal,
  SchoolClass,
  SeoulDate,
  UnavailableReason,
} from '@notice-board/contract';
import type { AnyNode } from 'domhandler';

/** Every failure to read a school site is one of these. */
export class SourceError extends Error {
  /** The instant that the site's Retry-After named. No request reaches it before then. */
  readonly retryAt?: number;

  constructor(
    readonly reason: UnavailableReason,
    message: string,
    options?: ErrorOptions & { retryAt?: number },
  ) {
    super(message, options);
    this.retryAt = options?.retryAt;
  }
}

/** For a `catch` that expects a site's failure. Our own faults pass through. */
export function asSourceError(error: unknown): SourceError {
  if (error instanceof SourceError) {
    return error;
  }
  throw error;
}

export interface BoardSource {
  /** The site's own id for the board, unique within the site. */
  sourceId: string;
  listUrl: string;
}

export interface SchoolBoardSources {
  schoolNotice: BoardSource | SourceError;
  homeLetter: BoardSource | SourceError;
}

export interface SiteClass extends Omit<SchoolClass, 'id'> {
  /** The site's own id for the class page, unique within the site across years. */
  sourceId: string;
  homeUrl: string;
  /** Null when neither its label nor its heading tells, as with a lone 새싹반. */
  kindergarten: boolean | null;
}

export interface ListedPost {
  /** The site's serial number for the post: digits, rising with each new post. */
  sourcePostId: string;
  title: string;
  /** In the form of `Notice.postedAt`. */
  postedAt: string;
  pinned: boolean;
  url: string;
}

export interface FirstPage {
  /** Distinct, in the site's order. Empty only when the page says that the board is. */
  posts: ListedPost[];
  /** Stays the same while the page lists the same posts, whatever its view counts do. */
  fingerprint: string;
  /** Pages count from 1. Past the last one a site gives no posts, or repeats earlier ones. */
  readPage(pageNo: number): Promise<ListedPost[]>;
}

export interface SitePost {
  title: string;
  author: string;
  postedAt: string;
  /** As the teacher pasted it: not yet cleaned. */
  body: AnyNode[];
  attachments: Attachment[];
}

export type SiteMeal = Omit<Meal, 'schoolId'>;

export interface PageRequest {
  url: string;
  /** Makes it a POST of these fields. */
  form?: Record<string, string>;
}

export interface Answer {
  /** After redirects. */
  url: string;
  bytes: Buffer;
  contentType?: string;
}

export type Fetch = (
  request: PageRequest,
  maxBytes?: number,
) => Promise<Answer>;

/** Reads school sites, whatever their platform. Each method rejects with a `SourceError`. */
export interface SiteReader {
  findSchoolBoards(homepageUrl: string): Promise<SchoolBoardSources>;
  listClasses(homepageUrl: string): Promise<SiteClass[]>;
  findClassBoard(classHomeUrl: string): Promise<BoardSource>;
  readList(listUrl: string): Promise<FirstPage>;
  /** Null, at almost no cost, when the page still has the fingerprint. */
  readListIfChanged(
    listUrl: string,
    fingerprint: string | null,
  ): Promise<FirstPage | null>;
  /** The reason is `removed` only when the post's own page confirms its deletion. */
  readPost(url: string): Promise<SitePost>;
  /** The seven days from a Sunday. Empty only when the school posted none. */
  readMeals(homepageUrl: string, sunday: SeoulDate): Promise<SiteMeal[]>;
  readFile(url: string, maxBytes: number): Promise<Buffer>;
}

/** Its own methods are for a parent who waits: their requests go first. */
export interface SchoolSites extends SiteReader {
  /** The same methods for polling and other work that nobody waits on. */
  background: SiteReader;
  /** The key that the request rate is counted by. Hosts with one address share it. Never rejects. */
  serverOf(host: string): Promise<string>;
  /** The hosts whose server already has seconds of requests waiting for their turn. */
  busyHosts(): string[];
  /** Keeps this process to its share of each server's request rate. */
  shareRateAmong(processCount: number): void;
  /** Ends the requests in flight. */
  close(): Promise<void>;
}
