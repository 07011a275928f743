import type {
  Attachment,
  Meal,
  SchoolClass,
  SeoulDate,
} from '@notice-board/contract';
import type { AnyNode } from 'domhandler';
import type { SourceError } from './errors';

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
