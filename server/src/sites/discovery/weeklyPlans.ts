import { isForGrade } from '@notice-board/contract';
import type { Element } from 'domhandler';
import { prevElementSibling } from 'domutils';
import { range, sortBy, uniqBy } from 'es-toolkit';
import { ancestorsOf, enclosing, isNamed, isWithin } from '../../html/dom';
import { HEADING_TAGS, labelOf, menuLabelOf } from '../pages/labels';
import type { Link } from '../pages/links';
import type { SiteHome } from '../platform';
import type { Visit } from '../session';
import type { SchoolBoardSource } from '../types';
import { menusAbove, ownLinks, SIDE_MATTER } from './menus';

const WEEKLY_PLAN = /주간(학습|교육)/;
const GRADES = /(?<!\d)(?:[1-6][~·,-])*[1-6]학년(?!도)/;
const ONLY_GRADES = new RegExp(`^제?${GRADES.source}$`);
const ONE_CLASS = /\d반|\d-\d(?!학년)/;
const LEVELS_TO_HEADING = 3;

interface MenuItem {
  board: SchoolBoardSource;
  element: Element;
  /** Its own label, then those that it stands under. */
  labels: string[];
  grades: number[];
}

/** Some skins put a menu's name before its items, not around them. */
function headingBefore(item: Element): string[] {
  for (const box of ancestorsOf(item).slice(0, LEVELS_TO_HEADING)) {
    let before = prevElementSibling(box);
    while (before?.name === 'dd') {
      before = prevElementSibling(before);
    }
    if (before) {
      return isNamed(before, ...HEADING_TAGS)
        ? [menuLabelOf({ element: before })]
        : [];
    }
  }
  return [];
}

function menuItems({ platform }: SiteHome, links: Link[]): MenuItem[] {
  return links.flatMap(link => {
    const { element, url } = link;
    const source = url && platform.boardAt(url);
    const label = source ? menuLabelOf(link) : '';
    if (!source || !(WEEKLY_PLAN.test(label) || ONLY_GRADES.test(label))) {
      return [];
    }
    const item = enclosing(element, 'li') ?? element;
    const labels = [label, ...menusAbove(link), ...headingBefore(item)];
    const [named] = GRADES.exec(labels.join(' ')) ?? [];
    return {
      board: { ...source, name: labelOf(element), grade: null },
      element,
      labels,
      grades: range(1, 7).filter(grade => named && isForGrade(named, grade)),
    };
  });
}

const isPlan = ({ labels }: MenuItem): boolean =>
  labels.some(label => WEEKLY_PLAN.test(label)) &&
  !labels.some(label => SIDE_MATTER.test(label) || ONE_CLASS.test(label));

/** None where the grades are only filters on one board. */
function boardsByGrade(items: MenuItem[]): SchoolBoardSource[] {
  const graded = uniqBy(
    items.filter(({ grades }) => grades.length > 0),
    ({ grades }) => grades[0],
  );
  const boards = graded.flatMap(({ board, grades }) =>
    grades.map(grade => ({ ...board, grade })),
  );
  return graded.length > 1 &&
    uniqBy(boards, board => board.sourceId).length === 1
    ? []
    : sortBy(
        uniqBy(boards, board => board.grade),
        ['grade'],
      );
}

/** The school's one board of weekly plans, or its board for each grade. */
export async function findWeeklyPlans(
  visit: Visit,
  home: SiteHome,
  links: Link[],
): Promise<SchoolBoardSource[]> {
  const plans = menuItems(home, links).filter(isPlan);
  const whole = plans[0]?.board;
  const inMenu = boardsByGrade(plans);
  if (!whole || inMenu.length > 0) {
    return inMenu;
  }
  // The menu item may lead to the first grade's board, with the other grades as tabs on its page.
  const page = await visit.open({ url: whole.publicUrl });
  const items = menuItems(home, ownLinks(home, page));
  const ownTab = items.find(
    ({ board, grades }) =>
      grades.length > 0 && board.sourceId === whole.sourceId,
  )?.element;
  const tabs = ownTab && (enclosing(ownTab, 'ul', 'ol', 'div') ?? ownTab);
  const onPage = boardsByGrade(
    items.filter(
      item => isPlan(item) || (tabs && isWithin(item.element, tabs)),
    ),
  );
  return onPage.length > 0 ? onPage : [whole];
}
