import type { AnyNode, Element } from 'domhandler';
import { once, uniq, uniqBy } from 'es-toolkit';
import { getPublicSuffix } from 'tough-cookie';
import { elementsIn, piecesOf, textOf, tidy } from '../../html/dom';
import type { Platform, ScriptedFile } from '../platform';
import type { SiteFile, SitePost } from '../types';
import { isClickable, linkAt, squeeze } from './links';
import type { Page } from './page';
import { callsTo, scriptsIn, stringsIn } from './scripts';

const DOCUMENTS = 'hwpx?|hwt|pdf|docx?|xlsx?|pptx?|odt|txt|csv|zip|7z';
const DOCUMENT_PATH = new RegExp(`\\.(${DOCUMENTS})$`, 'i');
const KNOWN_TYPE = new RegExp(
  `\\.(${DOCUMENTS}|jpe?g|png|gif|bmp|mp[34])(?![a-z\\d])`,
  'i',
);
// What follows the extension is a size, a count or a button: `(115.5KB) (다운횟수:28)`.
const FILE_NAME = /^.*\.(?:[a-z][a-z\d]{1,4}|7z)(?=$|[\s([]|다운|내려)/i;
const OTHER_BUTTON = /보기|듣기|전체|일괄|뷰어|복사/;
const LONGEST_LINE = 500;
const NODES_TO_NAME = 4;
const MOST_NAMES_COMPARED = 100;

/** A link that may lead to one of the post's files. */
export interface FileLink {
  element: Element;
  url: URL | undefined;
  /** It has the form of the platform's downloads. */
  isDownload: boolean;
}

export function fileLinksAmong(
  elements: Element[],
  page: Page,
  { files }: Platform,
): FileLink[] {
  const addressOf = once(() => files.keyedAddress?.(page));
  return elements.filter(isClickable).flatMap(element => {
    const link = linkAt(element, page.url);
    const key = callsTo('goFileDown', link.script)[0]?.[0];
    const url =
      key && addressOf()
        ? new URL(addressOf() + encodeURIComponent(squeeze(key)), page.url)
        : link.url;
    const isDownload = files.download.test(url?.pathname ?? '');
    const text = piecesOf(element, NODES_TO_NAME)
      .map(piece => piece.text)
      .join(' ');
    return isDownload ||
      DOCUMENT_PATH.test(url?.pathname ?? '') ||
      KNOWN_TYPE.test(text) ||
      /^(다운로드|내려받기)$/.test(text)
      ? { element, url, isDownload }
      : [];
  });
}

const nameIn = (text: string): string | undefined =>
  FILE_NAME.exec(tidy(text.slice(0, LONGEST_LINE)))?.[0];

/** A button is named by the text before it, in its own box or the one around that. */
function nameBefore(button: Element): string | undefined {
  let node: AnyNode | null | undefined = button;
  for (let step = 0; node && step < NODES_TO_NAME * 2; step++) {
    node = node.prev ?? node.parent?.prev;
    const name = piecesOf(node ?? [], NODES_TO_NAME)
      .map(({ text }) => nameIn(text))
      .findLast(Boolean);
    if (name) {
      return name;
    }
  }
  return undefined;
}

/** A file often has several links, such as its name and a button. Those that name it come first. */
function filesBehind(links: FileLink[], scripted: SiteFile[]): SiteFile[] {
  const named: SiteFile[] = [];
  const buttons: SiteFile[] = [];
  const unnamed: SiteFile[] = [];
  for (const { element, url, isDownload } of links) {
    const { download = '', title = '' } = element.attribs;
    const text = textOf(element);
    const name = [text, download, title].map(nameIn).find(Boolean);
    const purpose = [text, title, elementsIn(element, 'img')[0]?.attribs.alt]
      .join(' ')
      .replaceAll(name ?? '', '');
    if (!url || (OTHER_BUTTON.test(purpose) && !(isDownload && name))) {
      continue;
    }
    const beside =
      name ??
      (/^$|다운|받기|저장/.test(text) ? nameBefore(element) : undefined);
    const extension = DOCUMENT_PATH.exec(url.pathname)?.[0] ?? '';
    (name ? named : beside ? buttons : unnamed).push({
      name: beside ?? (text || '첨부파일') + extension,
      url: url.href,
    });
  }
  const files = [named, scripted, buttons].reduce((found, more) => {
    const names = new Set(found.map(({ name }) => name));
    return [...found, ...more.filter(({ name }) => !names.has(name))];
  });
  return uniqBy(
    scripted.length > 0 ? files : [...files, ...unnamed],
    file => file.url,
  );
}

function showsMoreThan(files: SiteFile[], lists: AnyNode[]): boolean {
  const shown = uniq(
    [
      ...piecesOf(lists).map(({ text }) => text),
      ...stringsIn(scriptsIn(lists)).filter(text => !/^[*.]|\//.test(text)),
    ].flatMap(text =>
      KNOWN_TYPE.test(text) ? squeeze(nameIn(text) ?? tidy(text)) : [],
    ),
  );
  const names = files.map(({ name }) => squeeze(name));
  return (
    shown.length > names.length &&
    shown
      .slice(0, MOST_NAMES_COMPARED)
      .some(
        text => !names.some(name => text.includes(name) || name.includes(text)),
      )
  );
}

/** A school's hosts and its office's end alike. */
const ownerOf = ({ hostname }: URL): string =>
  getPublicSuffix(hostname, { ignoreError: true }) ?? hostname;

interface Places {
  /** The skin's lists of files. */
  lists: AnyNode[];
  /** The post itself, without the site's menus and banners. */
  post: AnyNode;
}

export function attachmentsOf(
  page: Page,
  links: FileLink[],
  scripted: ScriptedFile[],
  { lists, post }: Places,
): Pick<SitePost, 'attachments' | 'hasUnlistedFiles'> {
  const inLists = new Set(elementsIn(lists));
  const inPost = new Set(links.length > 0 ? elementsIn(post) : []);
  const attachments = filesBehind(
    links.filter(
      ({ element, url, isDownload }) =>
        isDownload ||
        inLists.has(element) ||
        (inPost.has(element) && url && ownerOf(url) === ownerOf(page.url)),
    ),
    scripted.flatMap(({ name, url }) =>
      name && url ? { name: tidy(name), url: url.href } : [],
    ),
  );
  return {
    attachments,
    hasUnlistedFiles:
      scripted.some(
        ({ name, url }) =>
          !(name && url) && !attachments.some(file => file.name === name),
      ) ||
      (attachments.length === 0 &&
        links.some(({ element, url }) =>
          (url ? inLists : inPost).has(element),
        )) ||
      showsMoreThan(attachments, lists),
  };
}
