import { isTag, type AnyNode, type Element } from 'domhandler';
import {
  ancestorsOf,
  BLOCK_TAGS,
  elementsIn,
  enclosing,
  isNamed,
  piecesOf,
  textOf,
} from '../../html/dom';
import { SURROUNDINGS } from './labels';
import type { Page } from './page';

const SIDE_HEADING =
  /^((최근|최신|인기|새로 올라온) ?(게시[물글]|댓?글|소식|자료|사진|앨범)|오늘의 ?(급식|식단|일정)|학사 ?일정|팝업존)$/;
const SIDE_NAME = /^([ls]nb|a?side(bar)?)$/i;

/** The same words may be a menu item, or a badge on a post. */
function isHeading(node: AnyNode): boolean {
  return (
    !enclosing(node, 'a', 'li') &&
    (!isNamed(node.parent, 'span', 'em', 'i') ||
      Boolean(enclosing(node, 'h2', 'h3', 'h4', 'h5')))
  );
}

function boxUnder(heading: AnyNode): AnyNode | undefined {
  for (const level of [heading, ...ancestorsOf(heading).slice(0, 2)]) {
    for (let node = level.next; node; node = node.next) {
      if (isTag(node) && BLOCK_TAGS.has(node.name)) {
        return node;
      }
    }
  }
  return undefined;
}

/** Menus and widgets, which stand on every page of a site and say nothing of this one. */
export function sideBoxesOf({ root }: Page): Set<AnyNode> {
  const named = elementsIn(root).filter(
    ({ name, attribs }) =>
      SURROUNDINGS.includes(name) ||
      SIDE_NAME.test(attribs.id ?? attribs.class ?? ''),
  );
  const headed = piecesOf(root)
    .filter(({ text, node }) => SIDE_HEADING.test(text) && isHeading(node))
    .flatMap(({ node }) => boxUnder(node) ?? []);
  return new Set([...named, ...headed]);
}

/** What the page itself says. Links are menus and titles. */
export function ownWordsOf(page: Page): string {
  const sideBoxes = sideBoxesOf(page);
  return textOf(
    page.root,
    (element: Element) => element.name === 'a' || sideBoxes.has(element),
  );
}
