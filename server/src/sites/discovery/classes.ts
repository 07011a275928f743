import { schoolYearAt } from '@notice-board/contract';
import type { AnyNode, Element } from 'domhandler';
import { uniq, uniqBy } from 'es-toolkit';
import { ancestorsOf, enclosing, piecesOf } from '../../html/dom';
import { labelOf, menuLabelOf } from '../pages/labels';
import { linksOf, targetsBelow } from '../pages/links';
import { fieldOf, type Page } from '../pages/page';
import { isPassing, whyMissing } from '../pages/refusal';
import { supported, type Platform, type SiteHome } from '../platform';
import type { Visit } from '../session';
import { asSourceError, SourceError } from '../errors';
import type { BoardSource, SiteClass } from '../types';
import { headingFinder, LONGEST_LABEL } from './classHeadings';
import { COURSE_HEADING, describeClass, GRADE_HEADING } from './classLabel';
import { isRestricted, menuAddresses, ownLinks } from './menus';

const CLASS_MENU =
  /^(우리|사이버)?(학급|반별|학년|우리반)별?(홈페이지|홈피|홈|마당|누리집|이야기|소식|목록|안내|방)?$/;
const CLASS_TAB = new RegExp(
  [CLASS_MENU, GRADE_HEADING, COURSE_HEADING]
    .map(form => form.source)
    .join('|'),
);
const NOTICE_BOARD = /^(우리반|학급|오늘의|\S{1,8}반)?알림장$/;
const YEAR_HEADING =
  /^20\d\d ?학년도( ?(사이버 ?)?학급 ?(홈|홈페이지|목록|마당)?)?$/;
const MOST_CLASS_LINKS = 3000;
const MOST_PAGES = 16;
const LEVELS_IN_ROW = 3;
const BUTTON = /^(홈페이지|홈|이동|입장|방문|보기|go|)(하기)?$/i;
const NAME_PART = /^\d ?학년$|.반$|^\d-\d+$|유치원$/;

/** A button's class is named by the rest of its row. */
function nameBeside(
  button: Element,
  classesBelow: Map<AnyNode, Set<string>>,
): string {
  const row = ancestorsOf(button)
    .slice(0, LEVELS_IN_ROW)
    .findLast(box => classesBelow.get(box)?.size === 1);
  return piecesOf(row ?? [])
    .flatMap(({ text }) => (NAME_PART.test(text) ? text : []))
    .join(' ');
}

/** For links that carry no year, whose pages may serve one year's class after another's. */
function statedYear(page: Page): number | undefined {
  const headed = uniq(
    piecesOf(page.root).flatMap(({ text, node }) =>
      YEAR_HEADING.test(text) && !enclosing(node, 'a', 'button')
        ? parseInt(text, 10)
        : [],
    ),
  );
  return (
    Number(fieldOf(page, 'srchClasYear')) ||
    (headed.length === 1 ? headed[0] : undefined)
  );
}

function classesOn(home: SiteHome, page: Page, now: number): SiteClass[] {
  const links = ownLinks(home, page).flatMap(({ element, url }) => {
    const address = url && home.platform.classes?.classAt(url);
    return address
      ? [{ ...address, element, homeUrl: url.href, label: labelOf(element) }]
      : [];
  });
  if (links.length > MOST_CLASS_LINKS) {
    throw new SourceError(
      'notUnderstood',
      `${page.url} has over ${MOST_CLASS_LINKS} links to classes.`,
      { tooLarge: true },
    );
  }
  const classesBelow = targetsBelow(links, link => link.sourceId);
  const headingsAbove = headingFinder(links.map(({ element }) => element));
  const named = new Set(
    links.flatMap(({ label, sourceId }) =>
      BUTTON.test(label) ? [] : sourceId,
    ),
  );
  const pageYear = statedYear(page) ?? schoolYearAt(now);
  return links
    .flatMap(link => {
      if (!BUTTON.test(link.label)) {
        return link;
      }
      return named.has(link.sourceId)
        ? []
        : { ...link, label: nameBeside(link.element, classesBelow) };
    })
    .filter(
      ({ label }) =>
        label &&
        label.length <= LONGEST_LABEL &&
        !CLASS_MENU.test(label.replaceAll(' ', '')),
    )
    .map(({ element, label, sourceId, homeUrl, schoolYear = pageYear }) => ({
      ...describeClass(label, headingsAbove(element)),
      sourceId,
      homeUrl,
      schoolYear,
    }));
}

/** This year's classes and next year's, or the newest when the school has not made this year's yet. */
function currentClasses(classes: SiteClass[], now: number): SiteClass[] {
  const fromYear = Math.min(
    schoolYearAt(now),
    Math.max(...classes.map(found => found.schoolYear)),
  );
  const uses = new Map<string, number>();
  return classes
    .filter(found => found.schoolYear >= fromYear)
    .sort((a, b) => b.schoolYear - a.schoolYear)
    .map(found => {
      const key = `${found.schoolYear} ${found.name}`;
      const use = (uses.get(key) ?? 0) + 1;
      uses.set(key, use);
      return use > 1 ? { ...found, name: `${found.name} (${use})` } : found;
    });
}

/** Looks on the home page, behind its class menus, and behind their tabs for grades and courses. */
export async function listClasses(
  visit: Visit,
  home: SiteHome,
): Promise<SiteClass[]> {
  const { now } = visit;
  const { classAt } = supported(home.platform, 'classes');
  const addresses = new Set(menuAddresses(home, home.page, CLASS_MENU));
  const behindMenus: SiteClass[] = [];
  let refusal: SourceError | undefined;
  let opened = 0;
  for (const url of addresses) {
    const page = await visit.open({ url }).catch(asSourceError);
    if (page instanceof SourceError) {
      // A list that lacks a grade would look complete.
      if (isPassing(page)) {
        throw page;
      }
      refusal = page;
    } else {
      behindMenus.push(...classesOn(home, page, now));
      refusal ??=
        behindMenus.length === 0 ? whyMissing(page, 'class pages') : undefined;
      menuAddresses(home, page, CLASS_TAB)
        .filter(tab => !classAt(new URL(tab)))
        .forEach(tab => addresses.add(tab));
    }
    if (++opened === MOST_PAGES) {
      break;
    }
  }
  const classes = uniqBy(
    [...behindMenus, ...classesOn(home, home.page, now)],
    found => found.sourceId,
  );
  if (classes.length > 0) {
    return currentClasses(classes, now);
  }
  if (
    linksOf(home.page).some(
      link => isRestricted(link) && CLASS_MENU.test(menuLabelOf(link)),
    )
  ) {
    throw new SourceError(
      'loginNeeded',
      'The class pages are for members only.',
    );
  }
  throw (
    refusal ??
    new SourceError(
      'notUnderstood',
      `Found no class pages at ${home.page.url}.`,
    )
  );
}

/** Only a board labelled 알림장, or as the operator says, will do: a class's other boards hold pupils' names and writing. */
export function findClassBoard(
  classHome: Page,
  platform: Platform,
  ownLabel?: string,
): BoardSource {
  const items = linksOf(classHome).filter(
    ({ url }) => !(url && platform.isPost(url)),
  );
  const words = (label: string): string =>
    label
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, '');
  const named = items.filter(
    link => ownLabel && words(menuLabelOf(link)) === words(ownLabel),
  );
  const labelled =
    named.length > 0
      ? named
      : items.filter(link => NOTICE_BOARD.test(menuLabelOf(link)));
  const board = supported(platform, 'classes').boardAmong(
    labelled.filter(link => !isRestricted(link)),
    classHome,
  );
  if (!board) {
    throw labelled.some(isRestricted)
      ? new SourceError('loginNeeded', '알림장 is for members only.')
      : whyMissing(classHome, '알림장 in the class’s menu');
  }
  return board;
}
