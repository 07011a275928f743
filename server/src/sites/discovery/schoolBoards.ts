import { minBy } from 'es-toolkit';
import { labelOf, menuLabelOf } from '../pages/labels';
import type { Link } from '../pages/links';
import type { SiteHome } from '../platform';
import { asSourceError, SourceError } from '../errors';
import type { Visit } from '../session';
import type { SchoolBoardSource, SchoolBoards } from '../types';
import {
  isRestricted,
  menuAddresses,
  menusAbove,
  ownLinks,
  SIDE_MATTER,
} from './menus';
import { findWeeklyPlans } from './weeklyPlans';

/** Best first. */
const LABELS = {
  schoolNotice: [/^(학교)?공지사항(\((신|학교)\))?$|^학교공지$/],
  homeLetter: [
    /^가정통신문\((신|학교)\)$/,
    /^(학교)?가정통신문?$/,
    /^[가-힣]{1,6}통신문$/,
  ],
};
const NAMES = { schoolNotice: '공지사항', homeLetter: '가정통신문' };
const NEWS_MENU = /^(알림|소식|열린|학부모|학교)(마당|소식|광장|공간)$/;
const MOST_MENUS = 3;

/** Other parts of a school have a 공지사항 too, under their own menu. */
function isUnderSideMenu(link: Link): boolean {
  return menusAbove(link).some(label => SIDE_MATTER.test(label));
}

function pick(
  { platform, page }: SiteHome,
  links: Link[],
  kind: keyof typeof LABELS,
): SchoolBoardSource | SourceError {
  const candidates = links.flatMap(link => {
    const board = isRestricted(link)
      ? new SourceError('loginNeeded', `${NAMES[kind]} is for members only.`)
      : link.url && platform.boardAt(link.url);
    const label = board ? menuLabelOf(link) : '';
    const rank = LABELS[kind].findIndex(form => form.test(label));
    return board && rank >= 0 && !SIDE_MATTER.test(label)
      ? [
          {
            board:
              board instanceof SourceError
                ? board
                : { ...board, name: labelOf(link.element), grade: null },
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
  visit: Visit,
  home: SiteHome,
): Promise<SchoolBoards> {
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
      const weeklyPlans = await findWeeklyPlans(visit, home, links).catch(
        asSourceError,
      );
      return { ...boards, weeklyPlans };
    }
    await visit
      .open({ url })
      .then(page => links.push(...ownLinks(home, page)), asSourceError);
  }
}
