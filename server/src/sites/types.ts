import type { Meal, SchoolClass, SeoulDate } from '@notice-board/contract';
import type { AnyNode } from 'domhandler';
import type { SourceError } from './errors';
import type { Answer } from './http/types';

export type PlatformName = 'ntt' | 'usm' | 'boardCnts' | 'dggb';

export interface BoardLocation {
  platform: PlatformName;
  /** The address that the platform reads the board from. */
  locator: string;
  /** Opens the board in a fresh browser. */
  publicUrl: string;
}

export interface BoardSource extends BoardLocation {
  /** The site's own id for the board, unique within the site. */
  sourceId: string;
}

export interface SchoolBoardSource extends BoardSource {
  /** As the school's menu has it. */
  name: string;
  /** Set where the school keeps a board for each grade. */
  grade: number | null;
}

export interface SchoolBoards {
  schoolNotice: SchoolBoardSource | SourceError;
  homeLetter: SchoolBoardSource | SourceError;
  weeklyPlans: SchoolBoardSource[] | SourceError;
}

export type MealLocation = Pick<BoardLocation, 'platform' | 'locator'>;

export interface SiteClass extends Omit<SchoolClass, 'id'> {
  /** The site's own id for the class page, unique within the site across years. */
  sourceId: string;
  homeUrl: string;
  /** Null when neither its label nor its heading tells, as with a lone 새싹반. */
  kindergarten: boolean | null;
}

export interface PostAddress {
  /** The site's serial number for the post: digits, rising with each new post. */
  sourcePostId: string;
  /** Opens the post in a fresh browser, or its board where a post has no address of its own. */
  url: string;
  /** As the list has it. It tells the post from a site's own notice that is served in its place. */
  title?: string;
}

export interface ListedPost extends PostAddress {
  title: string;
  /** In the form of `Notice.postedAt`. */
  postedAt: string;
  /** The year in `postedAt` is our guess. */
  lacksYear?: boolean;
  pinned: boolean;
  /** The list marks it as private. */
  locked?: boolean;
}

export interface FirstPage {
  /** Distinct, in the site's order. Empty only when the page says that the board is. */
  posts: ListedPost[];
  /** Stays the same while the page lists the same posts, whatever its view counts do. */
  fingerprint: string;
  /** Pages count from 1. Past the last one a site gives no posts, or repeats earlier ones. */
  readPage(pageNo: number): Promise<ListedPost[]>;
}

export interface SiteFile {
  name: string;
  url: string;
}

export interface FileAddress {
  url: string;
  postUrl: string;
  /** From an earlier read, to be spared a file that has not changed. */
  validator?: string | null;
}

export interface SitePost {
  title: string;
  author: string;
  postedAt: string;
  /** As the teacher pasted it: not yet cleaned. */
  body: AnyNode[];
  attachments: SiteFile[];
  /** The post shows files whose addresses could not be read. */
  hasUnlistedFiles: boolean;
}

export type SiteMeal = Omit<Meal, 'schoolId'>;

/** All the meals of a run of days, ends included. */
export interface MealSpan {
  from: SeoulDate;
  to: SeoulDate;
  meals: SiteMeal[];
}

/** A school's home page, opened once. */
export interface SchoolSite {
  platform: PlatformName;
  url: string;
  /** The page's title and first heading, which name the school. */
  name: string;
  findSchoolBoards(): Promise<SchoolBoards>;
  listClasses(): Promise<SiteClass[]>;
  findMealMenu(): Promise<MealLocation>;
}

/** Reads school sites, whatever their platform. Each method rejects with a `SourceError`. */
export interface SiteReader {
  openSite(homepageUrl: string): Promise<SchoolSite>;
  /** `label` is a school's own name for 알림장. */
  findClassBoard(classHomeUrl: string, label?: string): Promise<BoardSource>;
  readList(board: BoardLocation): Promise<FirstPage>;
  /** Null, at almost no cost, when the page still has the fingerprint. */
  readListIfChanged(
    board: BoardLocation,
    fingerprint: string | null,
  ): Promise<FirstPage | null>;
  /**
   * The reason is `removed` when the post's page is gone or leads to the list, and `loginNeeded`
   * when it is private. Any other says nothing of the post.
   */
  readPost(board: BoardLocation, post: PostAddress): Promise<SitePost>;
  /** The first half of `readPost`. The second is `parsePost`. */
  fetchPost(board: BoardLocation, post: PostAddress): Promise<Answer>;
  /** The seven days from a Sunday, and the days around them that came with the same pages. */
  readMeals(menu: MealLocation, sunday: SeoulDate): Promise<MealSpan>;
  /** Null when the file still has its validator. */
  readFile(
    board: BoardLocation,
    file: FileAddress,
    maxBytes: number,
  ): Promise<{ bytes: Buffer; validator: string | null } | null>;
}
