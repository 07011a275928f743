import type { Element } from 'domhandler';
import { sortBy, uniqBy } from 'es-toolkit';
import { enclosing, isWithin } from '../../html/dom';
import { labelOf, menuLabelOf } from '../pages/labels';
import type { Link } from '../pages/links';
import type { SiteHome } from '../platform';
import type { Visit } from '../session';
import type { SchoolBoardSource } from '../types';
import { menusAbove, ownLinks, SIDE_MATTER } from './menus';

const WEEKLY_PLAN = /주간(학습|교육)/;
const GRADE = /(?<![\d~·,-])([1-6])학년(?!도)/;
const ONLY_GRADE = /^제?[1-6]학년$/;
const ONE_CLASS = /\d반|\d-\d(?!학년)/;

interface MenuItem {
  board: SchoolBoardSource;
  element: Element;
  /** Its own label, then those of the menus that it stands under. */
  labels: [string, ...string[]];
}

function menuItems({ platform }: SiteHome, links: Link[]): MenuItem[] {
  return links.flatMap(link => {
    const board = link.url && platform.boardAt(link.url);
    const label = board ? menuLabelOf(link) : '';
    if (!board || !(WEEKLY_PLAN.test(label) || ONLY_GRADE.test(label))) {
      return [];
    }
    const { element } = link;
    const labels: MenuItem['labels'] = [label, ...menusAbove(link)];
    const grade = Number(GRADE.exec(labels.join(' '))?.[1]) || null;
    return {
      board: { ...board, name: labelOf(element), grade },
      element,
      labels,
    };
  });
}

const isPlan = ({ labels }: MenuItem): boolean =>
  labels.some(label => WEEKLY_PLAN.test(label)) &&
  !labels.some(label => SIDE_MATTER.test(label) || ONE_CLASS.test(label));

function byGrade(items: MenuItem[]): SchoolBoardSource[] {
  const graded = items.flatMap(({ board }) => (board.grade ? board : []));
  return sortBy(
    uniqBy(graded, board => board.grade),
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
  if (!whole || byGrade(plans).length > 0) {
    return byGrade(plans);
  }
  // The menu item may lead to the first grade's board, with the other grades as tabs on its page.
  const page = await visit.open({ url: whole.publicUrl });
  const items = menuItems(home, ownLinks(home, page));
  const ownTab = items.find(
    ({ board }) => board.grade && board.sourceId === whole.sourceId,
  )?.element;
  const tabs = ownTab && (enclosing(ownTab, 'ul', 'ol', 'div') ?? ownTab);
  const graded = byGrade(
    items.filter(
      item => isPlan(item) || (tabs && isWithin(item.element, tabs)),
    ),
  );
  // Tabs that only filter one board leave it one board.
  return uniqBy(graded, board => board.sourceId).length > 1 ? graded : [whole];
}
