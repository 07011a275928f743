import { BOARD_KIND_NAMES, type SchoolBoard } from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import type { Entry } from '../directory/entries';
import { asSourceError, SourceError } from '../sites/errors';
import type {
  BoardSource,
  SchoolBoardSources,
  SiteReader,
} from '../sites/types';
import type { Demand } from '../sites/budget/demand';
import { findClass, listClasses, type Classes } from './classes';

export type BoardIdentity = Pick<
  BoardRow,
  'boardKey' | 'schoolId' | 'kind' | 'classId'
>;

export function boardsOf(
  schoolId: string,
  classId: string | null,
): BoardIdentity[] {
  const kinds = classId
    ? (['classNotice'] as const)
    : (['homeLetter', 'schoolNotice'] as const);
  return kinds.map(kind => ({
    boardKey: `${schoolId}/${classId ?? kind}`,
    schoolId,
    kind,
    classId,
  }));
}

export type OfferedBoard = BoardIdentity &
  Omit<SchoolBoard, 'id'> & { location: BoardSource };

function readSchoolBoards(
  { sites }: Context,
  school: Entry,
  demand: Demand,
): Promise<SchoolBoardSources> {
  return sites.share(`boards ${school.id}`, demand, joint =>
    sites.reader(joint).findSchoolBoards(school.homepageUrl),
  );
}

/** The school-wide boards that can be followed. */
export async function boardsOnOffer(
  context: Context,
  school: Entry,
  demand: Demand,
): Promise<OfferedBoard[]> {
  const found = await readSchoolBoards(context, school, demand);
  return (['schoolNotice', 'homeLetter'] as const).flatMap(kind => {
    const location = found[kind];
    return location instanceof SourceError
      ? []
      : {
          boardKey: `${school.id}/${kind}`,
          schoolId: school.id,
          kind,
          classId: null,
          name: BOARD_KIND_NAMES.ko[kind],
          grade: null,
          location,
        };
  });
}

async function findClassBoard(
  context: Context,
  school: Entry,
  classId: string,
  demand: Demand,
): Promise<BoardSource> {
  const reader = context.sites.reader(demand);
  const known = await findClass(context, school, classId, demand);
  const board = await reader
    .findClassBoard(known?.homeUrl ?? '')
    .catch(asSourceError);
  if (!(board instanceof SourceError)) {
    return board;
  }
  // The class's page may have moved with the school's site.
  const listed = await listClasses(context, school, demand).then(
    all => all.find(({ id }) => id === classId),
    error => void asSourceError(error),
  );
  if (!listed || listed.homeUrl === known?.homeUrl) {
    throw board;
  }
  return reader.findClassBoard(listed.homeUrl);
}

/** Finds where a board is on its school's site now. */
export function findBoard(
  context: Context,
  school: Entry,
  { boardKey, kind, classId }: BoardIdentity,
  demand: Demand,
): Promise<BoardSource | SourceError> {
  const search =
    kind === 'classNotice'
      ? context.sites.share(`class board ${boardKey}`, demand, joint =>
          findClassBoard(context, school, classId ?? '', joint),
        )
      : readSchoolBoards(context, school, demand).then(
          boards => boards[kind as keyof SchoolBoardSources],
        );
  return search.catch(asSourceError);
}

/** @deprecated */
export class BoardFinder {
  constructor(
    _reader: SiteReader,
    private readonly classes: Classes,
  ) {}
  find(
    school: Entry,
    board: BoardIdentity,
  ): Promise<BoardSource | SourceError> {
    return findBoard(this.classes.context, school, board, { lane: 'poll' });
  }
}
