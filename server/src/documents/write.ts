import { omit } from 'es-toolkit';
import sanitizeHtml from 'sanitize-html';
import type { Block } from './blocks';
import { LINK_SCHEMES } from './links';
import { shorten } from './shorten';
import { toHtml } from './toHtml';
import { toText } from './toText';

const MOST_CHARACTERS = 300_000;
// Of a longer document a parent needs only enough to tell what the original is about.
const CHARACTERS_OF_START = 20_000;
const STYLE =
  /^(((background-)?color:#[\da-f]{6}|text-align:(center|right))(;|$))+$/;

const ALLOW_LIST: sanitizeHtml.IOptions = {
  allowedTags:
    'p h3 br hr blockquote ul ol li table tr td th a figure img span b i u s sup sub'.split(
      ' ',
    ),
  allowedAttributes: {
    '*': ['style'],
    a: ['href'],
    img: ['src', 'alt', 'width', 'height', 'data-words'],
    li: ['data-marker'],
    ol: ['start'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedClasses: { img: ['icon'] },
  // `allowedStyles` would start a CSS parser for each cell.
  parseStyleAttributes: false,
  transformTags: {
    '*': (tagName, attribs) => ({
      tagName,
      attribs:
        attribs.style === undefined || STYLE.test(attribs.style)
          ? attribs
          : omit(attribs, ['style']),
    }),
  },
  allowedSchemes: LINK_SCHEMES,
};

export interface WrittenDocument {
  html: string;
  text: string;
  /** It was too long for a phone, and this is only its start. */
  isCut: boolean;
}

/** Writes a document as small HTML and as a plain message. The allow-list has the last word. */
export function writeBlocks(blocks: Block[]): WrittenDocument {
  const whole = toHtml(blocks);
  // Merged cells are repeated in the text, which can make it the longer one.
  const text = whole.length > MOST_CHARACTERS ? undefined : toText(blocks);
  if (text !== undefined && text.length <= MOST_CHARACTERS) {
    return { html: sanitizeHtml(whole, ALLOW_LIST), text, isCut: false };
  }
  const start = shorten(blocks, CHARACTERS_OF_START);
  return {
    html: sanitizeHtml(toHtml(start), ALLOW_LIST),
    text: toText(start),
    isCut: true,
  };
}
