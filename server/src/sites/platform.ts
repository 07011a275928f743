import type { SeoulDate } from '@notice-board/contract';
import type { Element } from 'domhandler';
import { SourceError } from './errors';
import type { Answer } from './http/types';
import type { Link } from './pages/links';
import type { Page } from './pages/page';
import type { Visit } from './session';
import type { BoardSource, PlatformName, PostAddress, SiteMeal } from './types';

/** A post's page holds the pictures that were pasted into it. */
export const MOST_POST_BYTES = 48 * 2 ** 20;

export interface PostLink extends PostAddress {
  element: Element;
  locked?: boolean;
}

/** What one family of school sites does its own way. */
export interface Platform {
  name: PlatformName;
  /** The school's id within one of this platform's addresses. Empty where the host alone tells. */
  siteOf(url: URL): string | undefined;
  boardAt(url: URL): BoardSource | undefined;
  isPost(url: URL): boolean;

  fetchList(visit: Visit, locator: string): Promise<Answer>;
  fetchLaterPage(visit: Visit, first: Page, pageNo: number): Promise<Answer>;
  fetchPost(visit: Visit, post: PostAddress, locator: string): Promise<Answer>;

  /** The links on a list page that may lead to the board's own posts. */
  postLinks(list: Page): PostLink[];
  /** Matches, in a page's bytes, each place where a post's id may stand. */
  postIdPattern: RegExp;
  /** The id of the post that a page says it shows. Empty when it does not say. */
  postIdOn(post: Page): string;
  files: PostFiles;
  /** Class names in the known skins. They settle doubts, and nothing depends on them. */
  hints: { title: string[]; body: string[]; pinnedRow: string[] };

  /** These two are missing where too little is known of the pages to read them. */
  classes?: ClassPages;
  meals?: MealPages;
}

/** A part is missing when the script computes or garbles it. */
export interface ScriptedFile {
  name?: string;
  url?: URL;
}

export interface PostFiles {
  /** Where the site keeps files and pictures, for asking robots.txt. */
  paths: string[];
  /** The form of a download's path. */
  download: RegExp;
  /** What stands before the key in the address that `goFileDown(key)` opens. */
  keyedAddress?(post: Page): string;
  inScripts?(post: Page): ScriptedFile[];
}

export interface ClassPages {
  classAt(url: URL): { sourceId: string; schoolYear?: number } | undefined;
  /** Picks the class's own board from the links on its home page that are labelled as a notice board. */
  boardAmong(links: Link[], classHome: Page): BoardSource | undefined;
}

export type MealsByDay = Map<SeoulDate, SiteMeal[]>;

export interface MealPages {
  /** Gives the locator that `read` takes. */
  find(visit: Visit, home: SiteHome): Promise<string>;
  /** Each day of the week, and any other that the same pages tell in full. */
  read(visit: Visit, locator: string, week: SeoulDate[]): Promise<MealsByDay>;
}

export interface SiteHome {
  page: Page;
  platform: Platform;
  origin: string;
  /** As `siteOf` gives it. */
  site: string;
}

export function supported<Part extends 'classes' | 'meals'>(
  platform: Platform,
  part: Part,
): NonNullable<Platform[Part]> {
  const pages = platform[part];
  if (!pages) {
    throw new SourceError(
      'unsupportedPlatform',
      `The ${part} of ${platform.name} sites are not supported.`,
    );
  }
  return pages;
}

export function mealsByDay(days: SeoulDate[], meals: SiteMeal[]): MealsByDay {
  return new Map(
    days.map(day => [day, meals.filter(({ date }) => date === day)]),
  );
}

/** A board that is read from the address that a visitor opens. */
export function boardSource(
  platform: PlatformName,
  sourceId: string,
  url: string,
): BoardSource {
  return { platform, sourceId, locator: url, publicUrl: url };
}
