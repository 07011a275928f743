import { minBy } from 'es-toolkit';
import { ancestorsOf, piecesOf } from '../../html/dom';
import { menuLabelOf, type Link } from '../pages/page';
import type { OpenPage, SiteHome } from '../platform';
import { asSourceError, SourceError } from '../errors';
import type { BoardSource, SchoolBoardSources } from '../types';
import { isRestricted, menuAddresses, ownLinks } from './menus';

/** Best first. */
const LABELS: Record<keyof SchoolBoardSources, RegExp[]> = {
  schoolNotice: [/^(학교)?공지사항(\((신|학교)\))?$|^학교공지$/],
  homeLetter: [
    /^가정통신문\((신|학교)\)$/,
    /^(학교)?가정통신문?$/,
    /^[가-힣]{1,6}통신문$/,
  ],
};
const NAMES = { schoolNotice: '공지사항', homeLetter: '가정통신문' };
const SIDE_MATTER =
  /교육청|방과후|늘봄|돌봄|유치원|행정|운영위|학부모회|학생회|학생자치|동아리|동문|동창|도서|급식|영양|보건|기숙사|입학|이전|지난|^구가정/;
const NEWS_MENU = /^(알림|소식|열린|학부모|학교)(마당|소식|광장|공간)$/;
const MOST_MENUS = 3;

/** Other parts of a school have a 공지사항 too, under their own menu. */
function isUnderSideMenu({ element }: Link): boolean {
  return ancestorsOf(element).some(
    item =>
      item.name === 'li' && SIDE_MATTER.test(piecesOf(item)[0]?.text ?? ''),
  );
}

function pick(
  { platform, page }: SiteHome,
  links: Link[],
  kind: keyof SchoolBoardSources,
): BoardSource | SourceError {
  const candidates = links.flatMap(link => {
    const board = isRestricted(link)
      ? new SourceError('loginNeeded', `${NAMES[kind]} is for members only.`)
      : link.url && platform.boardAt(link.url);
    const label = board ? menuLabelOf(link) : '';
    const rank = LABELS[kind].findIndex(form => form.test(label));
    return board && rank >= 0 && !SIDE_MATTER.test(label)
      ? [
          {
            board,
            rank:
              rank +
              (isUnderSideMenu(link) ? LABELS[kind].length : 0) +
              (isRestricted(link) ? 0.5 : 0),
          },
        ]
      : [];
  });
  return (
    minBy(candidates, ({ rank }) => rank)?.board ??
    new SourceError(
      'notUnderstood',
      `Found no ${NAMES[kind]} in the menus of ${page.url}.`,
    )
  );
}

export async function findSchoolBoards(
  home: SiteHome,
  open: OpenPage,
): Promise<SchoolBoardSources> {
  const links = ownLinks(home, home.page);
  let menus: string[] | undefined;
  for (;;) {
    const boards = {
      schoolNotice: pick(home, links, 'schoolNotice'),
      homeLetter: pick(home, links, 'homeLetter'),
    };
    const isComplete = !Object.values(boards).some(
      board => board instanceof SourceError,
    );
    const url = isComplete
      ? undefined
      : (menus ??= menuAddresses(home, home.page, NEWS_MENU).slice(
          0,
          MOST_MENUS,
        )).shift();
    if (!url) {
      return boards;
    }
    await open({ url }).then(
      page => links.push(...ownLinks(home, page)),
      asSourceError,
    );
  }
}
