import {
  BOARD_KIND_NAMES,
  type BoardKind,
  type SchoolType,
} from '@notice-board/contract';
import { uniqBy } from 'es-toolkit';
import { asSourceError, SourceError } from '../sites/errors';
import { PLATFORMS } from '../sites/platforms';
import type {
  BoardSource,
  ListedPost,
  PlatformName,
  SchoolBoards,
  SiteClass,
  SiteMeal,
  SitePost,
  SiteReader,
} from '../sites/types';

// One teacher may have renamed or closed the board.
const MOST_CLASSES_TRIED = 3;

export type Found<Result> = Result | SourceError;
type NamedClass = Pick<SiteClass, 'name' | 'homeUrl'>;

/** What a school's menus led to. */
export interface SiteMenus {
  platform: PlatformName;
  boards: SchoolBoards;
  classes: Found<NamedClass[]>;
}

/** A board, as far as it could be read. */
export interface BoardExam {
  kind: BoardKind;
  name: string;
  source?: BoardSource;
  posts?: ListedPost[];
  newest?: SitePost;
  failure?: SourceError;
}

export interface Exam extends Omit<SiteMenus, 'boards'> {
  type: SchoolType;
  boards: BoardExam[];
  meals: Found<SiteMeal[]>;
  /** What robots.txt says of the files and pictures, which are not fetched. */
  barredFiles: SourceError[];
}

export interface Examiner {
  reader: SiteReader;
  checkRobots(url: URL): Promise<void>;
  readThisWeeksMeals(): Promise<SiteMeal[]>;
  classNoticeLabel?: string;
}

async function examineBoard(
  { reader }: Examiner,
  kind: BoardKind,
  source: Found<BoardSource>,
  name = BOARD_KIND_NAMES.ko[kind],
): Promise<BoardExam> {
  if (source instanceof SourceError) {
    return { kind, name, failure: source };
  }
  const board: BoardExam = { kind, name, source };
  try {
    board.posts = (await reader.readList(source)).posts;
    const [newest, next] = board.posts.toSorted(
      (a, b) => Number(a.pinned) - Number(b.pinned),
    );
    // One locked post is no fault of the board.
    board.newest =
      newest &&
      (await reader
        .readPost(source, newest)
        .catch(error =>
          next ? reader.readPost(source, next) : Promise.reject(error),
        ));
  } catch (error) {
    board.failure = asSourceError(error);
  }
  return board;
}

/** The first class whose board can be read, or else the first class. */
async function examineClasses(
  examiner: Examiner,
  classes: NamedClass[],
): Promise<BoardExam[]> {
  const failed: BoardExam[] = [];
  for (const { name, homeUrl } of classes.slice(0, MOST_CLASSES_TRIED)) {
    const board = await examineBoard(
      examiner,
      'classNotice',
      await examiner.reader
        .findClassBoard(homeUrl, examiner.classNoticeLabel)
        .catch(asSourceError),
      `${name} ${BOARD_KIND_NAMES.ko.classNotice}`,
    );
    if (!board.failure) {
      return [board];
    }
    failed.push(board);
  }
  return failed.slice(0, 1);
}

async function findBarredFiles(
  { checkRobots }: Examiner,
  boards: BoardExam[],
): Promise<SourceError[]> {
  const barredAmong = async (urls: URL[]): Promise<SourceError[]> => {
    const refusals = await Promise.all(
      urls.map(url => checkRobots(url).catch(asSourceError)),
    );
    return uniqBy(
      refusals.flatMap(refusal =>
        refusal?.reason === 'robots' ? refusal : [],
      ),
      refusal => refusal.message,
    );
  };
  const folders = await barredAmong(
    boards.flatMap(({ source }) =>
      source
        ? PLATFORMS[source.platform].files.paths.map(
            path => new URL(path, source.locator),
          )
        : [],
    ),
  );
  return folders.length > 0
    ? folders
    : barredAmong(
        boards
          .flatMap(({ newest }) => newest?.attachments ?? [])
          .map(({ url }) => new URL(url)),
      );
}

/** Reads what a parent would: each kind of board, its newest post, and this week's meals. */
export async function examine(
  examiner: Examiner,
  type: SchoolType,
  {
    platform,
    classes,
    boards: { schoolNotice, homeLetter, weeklyPlans },
  }: SiteMenus,
): Promise<Exam> {
  const [weeklyPlan] = [weeklyPlans].flat();
  const boards = [
    await examineBoard(examiner, 'schoolNotice', schoolNotice),
    await examineBoard(examiner, 'homeLetter', homeLetter),
    ...(weeklyPlan
      ? [await examineBoard(examiner, 'weeklyPlan', weeklyPlan)]
      : []),
    ...(classes instanceof SourceError
      ? []
      : await examineClasses(examiner, classes)),
  ];
  return {
    type,
    platform,
    classes,
    boards,
    meals: await examiner.readThisWeeksMeals().catch(asSourceError),
    barredFiles: await findBarredFiles(examiner, boards),
  };
}
