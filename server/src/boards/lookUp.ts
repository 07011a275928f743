import type { BoardRow } from '../db/tables/notices';
import type { Entry } from '../directory/entries';
import { asSourceError, SourceError } from '../sites/errors';
import type {
  BoardSource,
  SchoolBoardSources,
  SiteReader,
} from '../sites/types';
import { sharedRuns } from '../util/waiting';
import type { Classes } from './classes';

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

/** Finds where a board is on its school's site today. */
export class BoardFinder {
  private readonly shareSchool = sharedRuns<SchoolBoardSources>();
  private readonly shareClass = sharedRuns<BoardSource>();

  constructor(
    private readonly reader: SiteReader,
    private readonly classes: Classes,
  ) {}

  find(
    school: Entry,
    { boardKey, kind, classId }: BoardIdentity,
  ): Promise<BoardSource | SourceError> {
    const search =
      kind === 'classNotice'
        ? this.shareClass(boardKey, () =>
            this.findClassBoard(school, classId ?? ''),
          )
        : this.shareSchool(school.id, () =>
            this.reader.findSchoolBoards(school.homepageUrl),
          ).then(boards => boards[kind as keyof SchoolBoardSources]);
    return search.catch(asSourceError);
  }

  private async findClassBoard(
    school: Entry,
    classId: string,
  ): Promise<BoardSource> {
    const known = await this.classes.find(school, classId);
    const board = await this.reader
      .findClassBoard(known?.homeUrl ?? '')
      .catch(asSourceError);
    if (!(board instanceof SourceError)) {
      return board;
    }
    // The class's page may have moved with the school's site.
    const listed = await this.classes.list(school).then(
      all => all.find(({ id }) => id === classId),
      error => void asSourceError(error),
    );
    if (!listed || listed.homeUrl === known?.homeUrl) {
      throw board;
    }
    return this.reader.findClassBoard(listed.homeUrl);
  }
}
