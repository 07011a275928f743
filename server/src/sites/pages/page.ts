import type { AnyNode, Document, Element } from 'domhandler';
import { decodeBuffer } from 'encoding-sniffer';
import { elementsIn, textOf, tidy } from '../../html/dom';
import { HtmlLimitError, parseHtml } from '../../html/parse';
import { webUrl } from '../../html/urls';
import { SourceError } from '../errors';
import type { Answer } from '../http/types';

export interface Page {
  url: URL;
  root: Document;
  /** The elements that the answer broke off inside. */
  cutShort: AnyNode[];
}

export function parsePage({ url, bytes, contentType }: Answer): Page {
  const html = decodeBuffer(bytes, {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(
      contentType ?? '',
    )?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: 8192,
  });
  try {
    const { root, leftOpen } = parseHtml(html);
    return {
      url: new URL(url),
      root,
      cutShort: /<\/(body|html)>/i.test(html.slice(-200)) ? [] : leftOpen,
    };
  } catch (error) {
    throw error instanceof HtmlLimitError
      ? new SourceError('notUnderstood', error.message, { tooLarge: true })
      : error;
  }
}

/** The value of one of the page's inputs, or else of its address. */
export function fieldOf({ root, url }: Page, name: string): string {
  const input = elementsIn(root, 'input').find(
    ({ attribs }) => attribs.id === name || attribs.name === name,
  );
  return input?.attribs.value || url.searchParams.get(name) || '';
}

/** What a form's inputs would send. */
export function fieldsOf(form: Element | undefined): Record<string, string> {
  return Object.fromEntries(
    elementsIn(form ?? [], 'input').flatMap(
      ({ attribs: { name, value = '' } }) => (name ? [[name, value]] : []),
    ),
  );
}

/** Anything that a visitor can click. `url` is missing when only a script knows where it leads. */
export interface Link {
  element: Element;
  url: URL | undefined;
}

export function scriptOf({
  attribs: { href = '', onclick = '' },
}: Element): string {
  return /^\s*javascript:/i.test(href) ? `${href} ${onclick}` : onclick;
}

/** `sign` leaves out the links whose address or script lacks it, which spares parsing a menu's hundreds of addresses. */
export function linksOf({ root, url }: Page, sign?: RegExp): Link[] {
  return elementsIn(root)
    .filter(
      ({ name, attribs }) =>
        name === 'a' ||
        name === 'area' ||
        attribs.onclick ||
        attribs['data-id'] ||
        (name === 'option' && attribs.value?.includes('/')),
    )
    .filter(
      ({ attribs }) =>
        !sign ||
        attribs['data-id'] ||
        sign.test(`${attribs.href} ${attribs.onclick}`),
    )
    .map(element => {
      const { href = element.attribs.value } = element.attribs;
      const address =
        href && !/^\s*(#|javascript:)/i.test(href)
          ? href
          : /['"]((?:https?:)?\/[^'"]+)['"]/.exec(scriptOf(element))?.[1];
      return { element, url: webUrl(address, url) };
    });
}

const BADGE =
  /^([[(]?(새 ?글|새로운 ?글|new|n|hot|첨부 ?파일( ?있음)?|파일 ?첨부|비밀글)[\])]?|[[(]\d+[\])])$/i;

export function isBadge(text: string): boolean {
  return BADGE.test(text);
}

/** A badge is an element of its own, so the same word typed by a teacher stays. */
export function textWithoutBadges(element: Element): string {
  const bare = textOf(element.children, child => isBadge(textOf(child)));
  return (
    bare.replace(/^(새글|새로운 글) | (새글|새로운 글)$/g, '') ||
    textOf(element)
  );
}

export function labelOf(element: Element): string {
  const { title, alt } = element.attribs;
  const label =
    textWithoutBadges(element) ||
    tidy(elementsIn(element, 'img')[0]?.attribs.alt || alt || title || '');
  return label
    .replace(/\s*\(?(새 ?창(으로)? ?(열림|열기)?|바로 ?가기|더 ?보기)\)?$/, '')
    .replace(/^[^\p{L}\p{N}(]+|[^\p{L}\p{N})]+$/gu, '');
}

/** A menu label, without the spaces that designers put between its syllables. */
export function menuLabelOf({ element }: Link): string {
  return labelOf(element).replaceAll(' ', '');
}
