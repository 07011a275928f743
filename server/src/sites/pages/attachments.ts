import type { AnyNode, Element } from 'domhandler';
import { uniq, uniqBy } from 'es-toolkit';
import { elementsIn, piecesOf, textOf, tidy } from '../../html/dom';
import type { ScriptedFile } from '../platform';
import type { SiteFile, SitePost } from '../types';
import { DOCUMENT_ENDING, KNOWN_TYPE, type FileLink } from './fileLinks';
import { FILE_LABEL } from './fileLists';
import { squeeze } from './links';
import type { Page } from './page';
import { scriptsIn, stringsIn } from './scripts';

// What follows the extension is a size, a count or a button: `(115.5KB) (다운횟수:28)`.
const FILE_NAME = /^.*\.(?:[a-z][a-z\d]{1,4}|7z)(?=$|[\s([]|다운|내려)/i;
const OTHER_BUTTON = /보기|듣기|전체|일괄|뷰어|복사|도움말|설치/;
const LONGEST_LINE = 500;
const NODES_TO_NAME = 4;
const MOST_NAMES_COMPARED = 100;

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
    const extension = DOCUMENT_ENDING.exec(url.pathname)?.[0] ?? '';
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

function namesShown({ root }: Page, lists: AnyNode[]): string[] {
  const inScripts = stringsIn(scriptsIn(root)).filter(
    text => !/\/|(^|[ *,;|])\./.test(text) && DOCUMENT_ENDING.test(text),
  );
  const inLists = piecesOf(lists).flatMap(({ text }) =>
    KNOWN_TYPE.test(text) ? (nameIn(text) ?? text) : [],
  );
  return uniq([...inLists, ...inScripts].map(name => squeeze(tidy(name))));
}

/** The page counts more files than these, or names one that is not among them. */
function showsMoreThan(
  files: SiteFile[],
  page: Page,
  lists: AnyNode[],
): boolean {
  const shown = namesShown(page, lists);
  const names = files.map(({ name }) => squeeze(name));
  return (
    piecesOf(lists).some(
      ({ text }) =>
        FILE_LABEL.test(text) &&
        Number(/(\d+)[개)]/.exec(text)?.[1]) > files.length,
    ) ||
    (shown.length > names.length &&
      shown
        .slice(0, MOST_NAMES_COMPARED)
        .some(
          text =>
            !names.some(name => text.includes(name) || name.includes(text)),
        ))
  );
}

export function attachmentsOf(
  page: Page,
  links: FileLink[],
  scripted: ScriptedFile[],
  lists: AnyNode[],
): Pick<SitePost, 'attachments' | 'hasUnlistedFiles'> {
  const attachments = filesBehind(
    links,
    scripted.flatMap(({ name, url }) =>
      name && url ? { name: tidy(name), url: url.href } : [],
    ),
  );
  const names = new Set(attachments.map(({ name }) => name));
  const isLost = (name: string | undefined): boolean =>
    !names.has(tidy(name ?? ''));
  return {
    attachments,
    hasUnlistedFiles:
      scripted.some(({ name, url }) => !(name && url) && isLost(name)) ||
      links.some(({ element, url }) => {
        const name = !url && nameIn(textOf(element));
        return !url && (name ? isLost(name) : names.size === 0);
      }) ||
      showsMoreThan(attachments, page, lists),
  };
}
