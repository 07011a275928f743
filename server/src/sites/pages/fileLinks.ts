import type { AnyNode, Element } from 'domhandler';
import { once, uniqBy } from 'es-toolkit';
import { getPublicSuffix } from 'tough-cookie';
import {
  ancestorsOf,
  elementsIn,
  enclosing,
  isWithin,
  piecesOf,
} from '../../html/dom';
import type { Platform } from '../platform';
import { isNamedForFiles } from './fileLists';
import { BOARD_BUTTON, SURROUNDINGS } from './labels';
import { isClickable, linkAt, squeeze } from './links';
import type { Page } from './page';
import type { PostHeading } from './postHeading';
import { callsTo } from './scripts';

const DOCUMENTS = 'hwpx?|hwt|pdf|docx?|xlsx?|pptx?|odt|txt|csv|zip|7z';
export const DOCUMENT_ENDING = new RegExp(`\\.(${DOCUMENTS})$`, 'i');
export const KNOWN_TYPE = new RegExp(
  `\\.(${DOCUMENTS}|jpe?g|png|gif|bmp|mp[34])(?![a-z\\d])`,
  'i',
);
const DOWNLOAD_BUTTON = /^(다운로드|내려받기)$/;
const PIECES_IN_LINK = 4;

/** A link that may lead to one of the post's files. */
export interface FileLink {
  element: Element;
  url: URL | undefined;
  /** It has the form of the platform's downloads. */
  isDownload?: boolean;
}

interface PostLayout {
  heading: PostHeading;
  body: AnyNode[];
  fileLists: AnyNode[];
  /** The least box that holds both the title and the body. */
  postBox: Element | undefined;
}

export function fileLinksAmong(
  elements: Element[],
  page: Page,
  { files }: Platform,
): FileLink[] {
  const keyedAddress = once(() => files.keyedAddress?.(page));
  return elements.filter(isClickable).flatMap(element => {
    const link = linkAt(element, page.url);
    const key = callsTo('goFileDown', link.script)[0]?.[0];
    const url =
      key && keyedAddress()
        ? new URL(keyedAddress() + encodeURIComponent(squeeze(key)), page.url)
        : link.url;
    const isDownload = files.download.test(url?.pathname ?? '');
    const looksLikeFile =
      isDownload ||
      DOCUMENT_ENDING.test(url?.pathname ?? '') ||
      piecesOf(element, PIECES_IN_LINK).some(
        ({ text }) => KNOWN_TYPE.test(text) || DOWNLOAD_BUTTON.test(text),
      );
    return looksLikeFile &&
      (!enclosing(element, ...SURROUNDINGS) || enclosing(element, 'article'))
      ? { element, url, isDownload }
      : [];
  });
}

/** A school's hosts and its office's end alike. */
const ownerOf = ({ hostname }: URL): string =>
  getPublicSuffix(hostname, { ignoreError: true }) ?? hostname;

/** The post reaches past its box, up to the buttons that lead to the list and to other posts. */
function elementsOfPost(
  { root }: Page,
  { heading, postBox }: PostLayout,
): Set<Element> {
  const box = postBox ?? heading.titleNode.parent ?? root;
  const all = elementsIn(root);
  const buttons = heading.following.find(
    ({ text, node }) => BOARD_BUTTON.test(text) && !isWithin(node, box),
  );
  const end = all.findIndex(element => element === buttons?.node.parent);
  return new Set([...elementsIn(box), ...all.slice(0, end + 1)]);
}

/** Leaves out the site's banners, and a body's links to other people's documents. */
export function ownFileLinks(
  page: Page,
  links: FileLink[],
  layout: PostLayout,
): FileLink[] {
  const listed = new Set(elementsIn(layout.fileLists).filter(isClickable));
  const inPost = once(() => elementsOfPost(page, layout));
  const body = new Set(layout.body);
  const own = links.filter(({ element, url, isDownload }) => {
    if (isDownload || listed.has(element)) {
      return true;
    }
    const boxes = [element, ...ancestorsOf(element)];
    if (boxes.some(box => body.has(box))) {
      // With no address it is a script's, or was pasted from the teacher's own disk.
      return url
        ? ownerOf(url) === ownerOf(page.url)
        : !/^(file|mhtml):/i.test(element.attribs.href ?? '');
    }
    return (
      inPost().has(element) ||
      boxes.some(
        box => isNamedForFiles(box) && !isWithin(layout.heading.titleNode, box),
      )
    );
  });
  return uniqBy(
    [
      ...own,
      ...[...listed]
        .map(element => linkAt(element, page.url))
        .filter(({ url }) => url),
    ],
    link => link.element,
  );
}
