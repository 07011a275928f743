import { crc32 } from 'node:zlib';
import { isTag, type Element } from 'domhandler';
import { maxBy, minBy, uniqBy } from 'es-toolkit';
import { ancestorsOf, elementsIn, isNamed, textOf } from '../../html/dom';
import type { Platform, PostLink } from '../platform';
import { isClickable, linkAt, squeeze, type Link } from './links';
import { rowsAround, type Row, type Surroundings } from './listRows';
import type { Page } from './page';

/** Ends the address of a post that is known only from its row. The rest of it opens the list. */
export const ONLY_LISTED = '#only-listed';

function attributesOf({ attribs }: Element): string {
  return Object.entries(attribs)
    .filter(([name]) => /^(href|onclick|data-)/.test(name))
    .map(([name, value]) => `${name}="${squeeze(value)}"`)
    .join(' ');
}

/** The link's number that is most like a neighbour's id, or else one made from its address. A link with neither opens nothing. */
function idOf(
  { element, url }: Link,
  { sourcePostId: near }: Row,
  list: Page,
): string | undefined {
  const numbers =
    url && url.host !== list.url.host
      ? []
      : (attributesOf(element).match(/(?<![a-z\d])[1-9]\d*/gi) ?? []);
  const ofTheList = new Set(list.url.search.match(/\d+/g));
  return (
    minBy(
      numbers.filter(
        id => Math.abs(id.length - near.length) <= 1 && !ofTheList.has(id),
      ),
      id => Math.abs(Number(id) - Number(near)),
    ) ??
    (url && !/login/i.test(url.pathname) ? `0${crc32(url.href)}` : undefined)
  );
}

function strayLinkIn(
  row: Element,
  neighbour: Row,
  list: Page,
  platform: Platform,
): PostLink[] {
  const element = maxBy(
    elementsIn(row).filter(isClickable),
    link => textOf(link).length,
  );
  const link = element && linkAt(element, list.url, squeeze);
  const sourcePostId = link && idOf(link, neighbour, list);
  return sourcePostId && !(link.url && platform.isPost(link.url))
    ? [{ element, sourcePostId, url: new URL(ONLY_LISTED, list.url).href }]
    : [];
}

/** Adds the dated rows among the known ones whose link has an unknown form, so that a parent still gets their titles. */
export function withStrayRows(
  known: Row[],
  list: Page,
  around: Surroundings,
): Row[] {
  const { platform } = around;
  const taken = new Set(known.flatMap(({ top }) => [top, ...ancestorsOf(top)]));
  const ids = new Set(known.map(({ sourcePostId }) => sourcePostId));
  const strays = uniqBy(
    known.filter(({ postedAt, top }) => postedAt && isNamed(top, 'tr', 'li')),
    ({ top }) => top.parent,
  )
    .flatMap(neighbour =>
      (neighbour.top.parent?.children ?? [])
        .filter(isTag)
        .filter(row => !taken.has(row))
        .flatMap(row => strayLinkIn(row, neighbour, list, platform)),
    )
    .filter(({ sourcePostId }) => !ids.has(sourcePostId));
  if (strays.length === 0) {
    return known;
  }
  const links = new Map(
    [...known, ...strays].map(link => [link.element, link]),
  );
  // A link of a known form that the platform passed over is another board's, unless this board numbers it.
  return rowsAround(
    elementsIn(list.root).flatMap(element => links.get(element) ?? []),
    around,
  ).filter(
    ({ sourcePostId, postedAt, numbered, element }) =>
      ids.has(sourcePostId) ||
      (postedAt &&
        (numbered || !attributesOf(element).match(platform.postIdPattern))),
  );
}
