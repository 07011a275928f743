import type { AnyNode, Document, Element } from 'domhandler';
import { elementsIn, tidy } from '../../html/dom';
import { HtmlLimitError, parseHtml } from '../../html/parse';
import { SourceError } from '../errors';
import type { Answer } from '../http/types';
import { decode } from './decode';

const GARBLED = /\ufffd{3}/;

export interface Page {
  url: URL;
  root: Document;
  /** The elements that the answer broke off inside. */
  cutShort: AnyNode[];
}

export function parsePage(answer: Answer): Page {
  const html = decode(answer);
  if (GARBLED.test(html) && !/[가-힣]{3}/.test(html)) {
    throw new SourceError(
      'notUnderstood',
      `The page at ${answer.url} is not in the encoding that it names.`,
    );
  }
  try {
    const { root, leftOpen } = parseHtml(html);
    return {
      url: new URL(answer.url),
      root,
      cutShort: /<\/(body|html)>/i.test(html.slice(-200)) ? [] : leftOpen,
    };
  } catch (error) {
    throw error instanceof HtmlLimitError
      ? new SourceError('notUnderstood', error.message, { tooLarge: true })
      : error;
  }
}

/** The value of one of the page's fields, or else of its address. */
export function fieldOf({ root, url }: Page, name: string): string {
  const field = elementsIn(root, 'input', 'select').find(
    ({ attribs }) => attribs.id === name || attribs.name === name,
  );
  const chosen = elementsIn(field ?? [], 'option').find(
    ({ attribs }) => 'selected' in attribs,
  );
  return tidy(
    (chosen ?? field)?.attribs.value || url.searchParams.get(name) || '',
  );
}

/** What a form's inputs would send. */
export function fieldsOf(form: Element | undefined): Record<string, string> {
  return Object.fromEntries(
    elementsIn(form ?? [], 'input').flatMap(
      ({ attribs: { name, value = '', type = '', checked } }) =>
        name &&
        (checked !== undefined || !/checkbox|radio|button|submit/i.test(type))
          ? [[name, value]]
          : [],
    ),
  );
}
