import type { SchoolBoard } from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import type { Entry } from '../directory/entries';
import { siteOverridesOf } from '../directory/overrides';
import { listFromMenus } from '../menus/lists';
import type { MenuBoard } from '../menus/store';
import { boardsAmong, overriddenBoards, visitForBoards } from '../menus/visit';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import type { BoardSource } from '../sites/types';
import { findClass, listFreshClasses } from './classes';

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

/** A board that several grades share is on offer to each of them, under one key. */
function offersOf(
  { id: schoolId }: Entry,
  boards: MenuBoard[],
): OfferedBoard[] {
  return boards.map(({ kind, name, grade, ...location }) => {
    const grades = boards
      .filter(
        other => other.kind === kind && other.sourceId === location.sourceId,
      )
      .flatMap(other => other.grade ?? []);
    const boardKey = [schoolId, kind, ...grades].join('/');
    return { boardKey, schoolId, kind, classId: null, name, grade, location };
  });
}

/** The school-wide boards that can be followed. */
export async function boardsOnOffer(
  context: Context,
  school: Entry,
  demand: Demand,
): Promise<OfferedBoard[]> {
  const boards = await listFromMenus(context, school, demand, {
    part: 'boards',
    among: findings => boardsAmong(findings.boards),
    servesWhenStale: stored => stored.length > 0,
  }).catch(async error => {
    const overridden = boardsAmong(await overriddenBoards(context.db, school));
    return error instanceof SourceError && overridden.length > 0
      ? overridden
      : Promise.reject(error);
  });
  return offersOf(school, boards);
}

async function findSchoolBoard(
  context: Context,
  school: Entry,
  kind: MenuBoard['kind'],
  boardKey: string,
  demand: Demand,
): Promise<BoardSource | SourceError> {
  if (kind !== 'weeklyPlan') {
    return (
      (await overriddenBoards(context.db, school))[kind] ??
      (await visitForBoards(context, school, demand)).boards[kind]
    );
  }
  const { boards } = await visitForBoards(context, school, demand);
  if (boards.weeklyPlans instanceof SourceError) {
    return boards.weeklyPlans;
  }
  return (
    offersOf(school, boardsAmong(boards)).find(
      offer => offer.boardKey === boardKey,
    )?.location ??
    new SourceError(
      'removed',
      'The school’s menus no longer name this board of weekly plans.',
    )
  );
}

async function findClassBoard(
  context: Context,
  school: Entry,
  classId: string,
  demand: Demand,
): Promise<BoardSource> {
  const reader = context.sites.reader(demand);
  const { classNoticeLabel } = await siteOverridesOf(context.db, school.id);
  const known = await findClass(context, school, classId, demand);
  const board = await reader
    .findClassBoard(known?.homeUrl ?? '', classNoticeLabel)
    .catch(asSourceError);
  if (!(board instanceof SourceError)) {
    return board;
  }
  // The class's page may have moved with the school's site.
  const listed = await listFreshClasses(context, school, demand).then(
    all => all.find(({ id }) => id === classId),
    error => void asSourceError(error),
  );
  if (!listed || listed.homeUrl === known?.homeUrl) {
    throw board;
  }
  return reader.findClassBoard(listed.homeUrl, classNoticeLabel);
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
      : findSchoolBoard(context, school, kind, boardKey, demand);
  return search.catch(asSourceError);
}
