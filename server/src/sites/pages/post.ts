import type { Element } from 'domhandler';
import {
  ancestorsOf,
  elementsIn,
  hasClass,
  isWithin,
  piecesOf,
} from '../../html/dom';
import type { Platform } from '../platform';
import type { SitePost } from '../types';
import { attachmentsOf } from './attachments';
import { fileLinksAmong, ownFileLinks } from './fileLinks';
import { fileListsAmong, isBareFileBox } from './fileLists';
import { whyNoPost, whyNotThePost, type AskedPost } from './impostors';
import { textWithoutBadges } from './labels';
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
  const fileLinks = fileLinksAmong(fromTitleOn, page, platform);
  const fileElements = new Set(fileLinks.map(link => link.element));
  const fileLists = fileListsAmong(following, lastNode, fileElements).filter(
    node => !bodyBox || !isWithin(node, bodyBox),
  );
  const body = bodyBox
    ? bodyIn(bodyBox).filter(
        node => node.parent === bodyBox || !isBareFileBox(node, fileElements),
      )
    : bodyAfter(heading, fileLists);

  const bodyEnd = bodyBox ?? body.at(-1);
  const postBox =
    bodyEnd && ancestorsOf(bodyEnd).find(box => isWithin(titleNode, box));
  if (postBox ? page.cutShort.includes(postBox) : page.cutShort.length > 0) {
    throw cutShortError(page);
  }
  const hasKnownSkin = bodyBox !== undefined;
  const failure = whyNotThePost(
    page,
    platform,
    { heading, body, hasKnownSkin },
    asked,
  );
  if (failure) {
    throw failure;
  }

  const titleBox = elements.find(
    box =>
      hasClass(box, platform.hints.title) && elementsIn(box, 'a').length === 0,
  );
  return {
    title: titleBox ? textWithoutBadges(titleBox) : heading.title,
    author: heading.author,
    postedAt: heading.postedAt,
    body,
    ...attachmentsOf(
      page,
      ownFileLinks(page, fileLinks, { fileLists, body, postBox, heading }),
      platform.files.inScripts?.(page) ?? [],
      fileLists,
    ),
  };
}
