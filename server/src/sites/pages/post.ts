import { isTag, type AnyNode, type Element } from 'domhandler';
import {
  ancestorsOf,
  BLOCK_TAGS,
  elementsIn,
  enclosing,
  hasClass,
  isWithin,
  piecesOf,
  siblingsAfter,
  type Piece,
} from '../../html/dom';
import type { Platform } from '../platform';
import type { SitePost } from '../types';
import { attachmentsOf } from './attachments';
import { SURROUNDINGS, TITLE_LABEL } from './labels';
import { isBadge, linksOf, textWithoutBadges, type Page } from './page';
import { bodyAfter } from './postBody';
import { findPostFacts, type PostFacts } from './postFacts';
import { cutShortError, whyMissing } from './refusal';

/** The title stands just before the facts, or just after them under its own label. */
function titleIndexOf(pieces: Piece[], { first, last }: PostFacts): number {
  const next = pieces[last + 1];
  const tableOf = (piece: Piece | undefined): Element | undefined =>
    piece && enclosing(piece.node, 'table');
  return next &&
    TITLE_LABEL.test(next.text) &&
    enclosing(next.node, 'th', 'dt') &&
    tableOf(next) === tableOf(pieces[last])
    ? last + 2
    : pieces
        .slice(0, first)
        .findLastIndex(
          ({ text, node }) =>
            !isBadge(text) && !enclosing(node, 'button', 'caption'),
        );
}

/** The whole line that the piece is part of. */
function titleAround({ node, text }: Piece, facts: AnyNode): string {
  const apart = ancestorsOf(node).filter(
    ancestor => !isWithin(facts, ancestor),
  );
  const line = apart.find(({ name }) => BLOCK_TAGS.has(name)) ?? apart.at(-1);
  return (line ? textWithoutBadges(line) : text).replace(/^제목( ?: ?| )/, '');
}

/** A stray tag in a pasted body closes its box early, and leaves the rest beside it. */
function contentOf(box: Element): AnyNode[] {
  return [
    ...box.children,
    ...siblingsAfter(
      box,
      node =>
        isTag(node) &&
        !['p', 'table', 'td', 'span', 'br', 'img'].includes(node.name) &&
        (node.name !== 'div' ||
          'class' in node.attribs ||
          'id' in node.attribs),
    ),
  ];
}

/** A heading that links to another post is a row of the list, where some sites send the visitors of a deleted post. */
function leadsElsewhere(
  heading: Piece[],
  page: Page,
  platform: Platform,
  sourcePostId?: string,
): boolean {
  const idIn = ({ href }: URL): string | undefined =>
    href.match(platform.postIdPattern)?.[0].match(/\d+/g)?.at(-1);
  const around = new Set(heading.flatMap(({ node }) => ancestorsOf(node)));
  return linksOf(page, new RegExp(platform.postIdPattern.source)).some(
    ({ element, url }) => {
      const id =
        (url && idIn(url)) ??
        (element.name === 'a' && element.attribs['data-id']);
      return (
        around.has(element) && id && id !== (sourcePostId || idIn(page.url))
      );
    },
  );
}

export function readPostPage(
  page: Page,
  platform: Platform,
  now: number,
  sourcePostId?: string,
): SitePost {
  const pieces = piecesOf(page.root);
  const facts = findPostFacts(pieces, now);
  const titleIndex = facts ? titleIndexOf(pieces, facts) : -1;
  const headingEnd = Math.max(titleIndex, facts?.last ?? -1);
  const [titlePiece, firstFact, lastOfHeading] = [
    pieces[titleIndex],
    pieces[facts?.first ?? -1],
    pieces[headingEnd],
  ];
  if (
    !facts ||
    !titlePiece ||
    !firstFact ||
    !lastOfHeading ||
    !platform.isPost(page.url) ||
    enclosing(titlePiece.node, 'a')?.attribs['data-id'] ||
    leadsElsewhere(
      pieces
        .slice(titleIndex, headingEnd + 1)
        .filter(({ text }) => text !== facts.author),
      page,
      platform,
      sourcePostId,
    )
  ) {
    throw whyMissing(page, 'post');
  }

  const elements = elementsIn(page.root);
  const fromTitleOn = new Set(
    elements.slice(
      Math.max(elements.indexOf(titlePiece.node.parent as Element), 0),
    ),
  );
  const fileLinks = linksOf(page, platform.fileAddress).filter(
    ({ url, element }) =>
      url &&
      platform.fileAddress.test(url.pathname) &&
      fromTitleOn.has(element) &&
      (!enclosing(element, ...SURROUNDINGS) || enclosing(element, 'article')),
  );
  const titleBox = elements.find(
    element =>
      hasClass(element, platform.hints.title) &&
      elementsIn(element, 'a').length === 0,
  );
  const bodyBox = elements.find(element =>
    hasClass(element, platform.hints.body),
  );
  const body = bodyBox
    ? contentOf(bodyBox)
    : bodyAfter(
        lastOfHeading.node,
        titlePiece.node,
        pieces.slice(headingEnd + 1),
        new Set(fileLinks.map(link => link.element)),
      );

  const bodyEnd = bodyBox ?? body.at(-1);
  const postBox =
    bodyEnd &&
    ancestorsOf(bodyEnd).find(ancestor => isWithin(titlePiece.node, ancestor));
  if (postBox ? page.cutShort.includes(postBox) : page.cutShort.length > 0) {
    throw cutShortError(page);
  }
  return {
    title: titleBox
      ? textWithoutBadges(titleBox)
      : titleAround(titlePiece, firstFact.node),
    author: facts.author,
    postedAt: facts.postedAt,
    body,
    hasUnlistedFiles: false,
    attachments: attachmentsOf(
      fileLinks,
      platform.filesInScripts?.(page) ?? [],
    ),
  };
}
