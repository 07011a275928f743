import { isTag, type AnyNode, type Element } from 'domhandler';
import {
  ancestorsOf,
  elementsIn,
  enclosing,
  isNamed,
  piecesOf,
  rowsOf,
  textOf,
} from '../../html/dom';
import { labelOf } from '../pages/labels';
import { COURSE_HEADING, GRADE_HEADING } from './classLabel';

export const LONGEST_LABEL = 40;

const isGroup = (text: string): boolean =>
  GRADE_HEADING.test(text) || COURSE_HEADING.test(text);

function columnHeadings(table: Element): [AnyNode, string][] {
  const [heading = [], ...rows] = rowsOf(table);
  const labels = heading.map(labelOf);
  return labels.filter(label => GRADE_HEADING.test(label)).length > 1 ||
    labels.filter(label => COURSE_HEADING.test(label)).length > 1
    ? rows
        .filter(cells => cells.length === labels.length)
        .flatMap(cells =>
          cells.map((cell, at): [AnyNode, string] => [cell, labels[at] ?? '']),
        )
    : [];
}

/** A tab names its pane by the pane's id, or else by its place. */
function tabHeadings(
  box: Element,
  holdsClasses: Set<AnyNode>,
): [AnyNode, string][] {
  const panes = box.children
    .filter(isTag)
    .filter(
      child =>
        holdsClasses.has(child) && !isNamed(child, 'a', 'li', 'tr', 'td'),
    );
  const [first, second] = panes;
  if (!first || !second) {
    return [];
  }
  const before = [box, first].flatMap(node => {
    const siblings = node.parent?.children ?? [];
    return siblings.slice(0, siblings.indexOf(node));
  });
  const tabs = piecesOf(before.filter(node => !holdsClasses.has(node))).flatMap(
    ({ text, node }) => {
      const tab =
        isGroup(text) && enclosing(node, 'a', 'button', 'label', 'li');
      return tab ? { text, targets: Object.values(tab.attribs) } : [];
    },
  );
  return panes.flatMap((pane, at): [AnyNode, string][] => {
    const { id } = pane.attribs;
    const tab =
      tabs.find(({ targets }) =>
        targets.some(target => target.replace('#', '') === id),
      ) ?? (tabs.length === panes.length ? tabs[at] : undefined);
    return tab ? [[pane, tab.text]] : [];
  });
}

/** The short texts that stand before a node, nearest first: one of each tag. */
function headingsBefore(level: Element, holdsClasses: Set<AnyNode>): string[] {
  const byTag = new Map<string, string>();
  for (let node = level.prev; node; node = node.prev) {
    const spanning = isNamed(node, 'tr')
      ? elementsIn(node, 'th', 'td').find(cell => cell.attribs.rowspan)
      : undefined;
    const heading = spanning ?? node;
    const tag = isTag(heading) ? heading.name : '';
    if (!holdsClasses.has(heading) && !byTag.has(tag)) {
      const text = textOf(heading) || (isTag(heading) && labelOf(heading));
      if (text && text.length <= LONGEST_LABEL) {
        byTag.set(tag, text);
      }
    }
  }
  return [...byTag.values()];
}

/** For a page's links to classes, gives the headings that each stands under, nearest first. */
export function headingFinder(links: Element[]): (link: Element) => string[] {
  const holdsClasses = new Set(
    links.flatMap(link => [link, ...ancestorsOf(link)]),
  );
  const distant = new Map(
    [...holdsClasses].flatMap(box =>
      box.name === 'table'
        ? columnHeadings(box)
        : tabHeadings(box, holdsClasses),
    ),
  );
  return link =>
    [link, ...ancestorsOf(link)].flatMap(level =>
      [distant.get(level) ?? [], headingsBefore(level, holdsClasses)].flat(),
    );
}
