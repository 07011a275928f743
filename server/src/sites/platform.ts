import type { Attachment, SeoulDate } from '@notice-board/contract';
import type { Element } from 'domhandler';
import type { Link, Page } from './pages/page';
import type { PageRequest } from './http/types';
import type { BoardSource, SiteMeal } from './types';

export interface PostLink {
  element: Element;
  sourcePostId: string;
  url: string;
}

export type OpenPage = (request: PageRequest) => Promise<Page>;

/** What one family of school sites does its own way: mostly the forms of its addresses. */
export interface Platform {
  name: string;
  /** The school's id within one of this platform's addresses. */
  siteOf(url: URL): string | undefined;
  boardAt(url: URL): BoardSource | undefined;
  classAt(url: URL): { sourceId: string; schoolYear?: number } | undefined;
  /** Picks the class's own board from the links on its home page that are labelled as a notice board. */
  classBoardAmong(links: Link[], home: Page): BoardSource | undefined;
  isPost(url: URL): boolean;
  /** The links on a list page that may lead to the board's own posts. */
  postLinks(list: Page): PostLink[];
  /** Matches, in a page's bytes, each place where a post's id may stand. */
  postIdPattern: RegExp;
  pageRequest(firstPage: Page, pageNo: number): PageRequest;
  fileAddress: RegExp;
  filesInScripts?(post: Page): Attachment[];
  /** Class names in the known skins. They settle doubts, and nothing depends on them. */
  hints: { title: string[]; body: string[]; pinnedRow: string[] };
  readMeals(
    home: SiteHome,
    week: SeoulDate[],
    open: OpenPage,
  ): Promise<SiteMeal[]>;
}

export interface SiteHome {
  page: Page;
  platform: Platform;
  /** The site's origin and id, such as `https://school.example/garam`. */
  base: string;
}
