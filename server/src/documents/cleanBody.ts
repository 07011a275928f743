import type { Notice } from '@notice-board/contract';
import type { AnyNode } from 'domhandler';
import sanitizeHtml from 'sanitize-html';
import { SourceError } from '../sites/errors';
import { LINK_SCHEMES } from './links';
import { readBlocks, type BodyOrigin } from './readBlocks';
import { toHtml } from './toHtml';
import { toText } from './toText';

const MOST_CHARACTERS = 300_000;
const COLOUR = [/^#[\da-f]{6}$/];

const ALLOW_LIST: sanitizeHtml.IOptions = {
  allowedTags:
    'p h3 br hr blockquote ul ol li table tr td th a img span b i u s sup sub'.split(
      ' ',
    ),
  allowedAttributes: {
    '*': ['style'],
    a: ['href'],
    img: ['src', 'alt', 'width', 'height'],
    ol: ['start'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedStyles: {
    '*': {
      color: COLOUR,
      'background-color': COLOUR,
      'text-align': [/^(center|right)$/],
    },
  },
  allowedSchemes: LINK_SCHEMES,
};

/** Writes a pasted body anew, as small HTML and as a plain message. The allow-list has the last word. */
export function cleanBody(
  nodes: readonly AnyNode[],
  origin: BodyOrigin,
): Pick<Notice, 'bodyHtml' | 'bodyText'> {
  const blocks = readBlocks(nodes, origin);
  const html = toHtml(blocks);
  if (html.length > MOST_CHARACTERS) {
    throw new SourceError(
      'notUnderstood',
      `The cleaned body is over ${MOST_CHARACTERS} characters.`,
    );
  }
  return { bodyHtml: sanitizeHtml(html, ALLOW_LIST), bodyText: toText(blocks) };
}
