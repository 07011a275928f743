import type { Element } from 'domhandler';
import { uniqBy } from 'es-toolkit';
import { textOf, tidy } from '../../html/dom';
import type { SiteFile } from '../types';
import type { Link } from './page';

// What follows the extension is a size, a count or a button: `(115.5KB) (다운횟수:28)`.
const FILE_NAME = /^.*\.(?:[a-z][a-z\d]{1,4}|7z)(?=$|[\s([])/i;
const LONGEST_LINE = 500;

function fileNameOf(link: Element): string | undefined {
  const { download = '', title = '' } = link.attribs;
  const beside = link.parent
    ? textOf(link.parent, ({ name }) => name === 'a')
    : '';
  return [textOf(link), tidy(download), tidy(title), beside]
    .map(text => FILE_NAME.exec(text.slice(0, LONGEST_LINE))?.[0])
    .find(Boolean);
}

/** A file often has several links, such as its name and a button. */
export function attachmentsOf(
  fileLinks: Link[],
  scripted: SiteFile[],
): SiteFile[] {
  const linked = fileLinks.map(({ element, url }) => ({
    name: fileNameOf(element),
    label: textOf(element),
    url: String(url),
  }));
  const named = linked.flatMap(({ name, url }) =>
    name ? [{ name, url }] : [],
  );
  const unnamed = linked
    .filter(({ label }) => !/보기|듣기|전체/.test(label))
    .map(({ label, url }) => ({ name: label || '첨부파일', url }));
  const onlyScripted = scripted.filter(
    file => !named.some(({ name }) => name === file.name),
  );
  return uniqBy(
    [...named, ...onlyScripted, ...(onlyScripted.length > 0 ? [] : unnamed)],
    file => file.url,
  );
}
