import type { Element } from 'domhandler';
import {
  ancestorsOf,
  elementsIn,
  enclosing,
  hasClass,
  isWithin,
  piecesOf,
} from '../../html/dom';
import type { Platform } from '../platform';
import type { SitePost } from '../types';
import { attachmentsOf, fileLinksAmong } from './attachments';
import { fileListsAmong, isNamedForFiles } from './fileLists';
import { whyNoPost, whyNotThePost, type AskedPost } from './impostors';
import { SURROUNDINGS, textWithoutBadges } from './labels';
import type { Page } from './page';
import { bodyAfter, bodyIn } from './postBody';
import { findPostHeading } from './postHeading';
import { cutShortError } from './refusal';

export function readPostPage(
  page: Page,
  platform: Platform,
  now: number,
  asked: AskedPost = {},
): SitePost {
  const heading = findPostHeading(piecesOf(page.root), now);
  if (!heading) {
    throw whyNoPost(page, platform);
  }
  const { titleNode, lastNode, following } = heading;
  const elements = elementsIn(page.root);
  const fromTitleOn = elements.slice(
    Math.max(elements.indexOf(titleNode.parent as Element), 0),
  );
  const bodyBox = fromTitleOn.find(
    box => hasClass(box, platform.hints.body) && !isWithin(lastNode, box),
  );
  const fileLinks = fileLinksAmong(fromTitleOn, page, platform).filter(
    ({ element }) =>
      !enclosing(element, ...SURROUNDINGS) || enclosing(element, 'article'),
  );
  const fileLists = fileListsAmong(
    following,
    lastNode,
    new Set(fileLinks.map(link => link.element)),
  ).filter(node => !bodyBox || !isWithin(node, bodyBox));
  const body = bodyBox ? bodyIn(bodyBox) : bodyAfter(heading, fileLists);

  const bodyEnd = bodyBox ?? body.at(-1);
  const postBox =
    bodyEnd && ancestorsOf(bodyEnd).find(box => isWithin(titleNode, box));
  const failure = whyNotThePost(
    page,
    platform,
    { heading, body, hasKnownSkin: bodyBox !== undefined },
    asked,
  );
  if (postBox ? page.cutShort.includes(postBox) : page.cutShort.length > 0) {
    throw cutShortError(page);
  }
  if (failure) {
    throw failure;
  }

  const post = postBox ?? page.root;
  const bodyNodes = new Set(body);
  const unlabelledLists = fromTitleOn.filter(
    box =>
      isNamedForFiles(box) &&
      isWithin(box, post) &&
      !isWithin(bodyEnd ?? lastNode, box) &&
      ![box, ...ancestorsOf(box)].some(node => bodyNodes.has(node)),
  );
  const titleBox = elements.find(
    box =>
      hasClass(box, platform.hints.title) && elementsIn(box, 'a').length === 0,
  );
  return {
    title: titleBox ? textWithoutBadges(titleBox) : heading.title,
    author: heading.author,
    postedAt: heading.postedAt,
    body,
    ...attachmentsOf(page, fileLinks, platform.files.inScripts?.(page) ?? [], {
      lists: [...fileLists, ...unlabelledLists],
      post,
    }),
  };
}
