import type { Element } from 'domhandler';
import { copyOfFormat, type TextFormat } from './blocks';
import { vivid } from './colours';

// Word processors write dozens of declarations, many of them invalid, on each word. Only these are read.
const DECLARATION =
  /(?:^|;)\s*(color|background(?:-color)?|font-(?:weight|style)|text-(?:align|decoration(?:-line)?)|display|white-space(?:-collapse)?|vertical-align|list-style(?:-type)?|width|height)\s*:([^;!]*)/gi;
const SHORTHANDS = new Map([
  ['background-color', 'background'],
  ['text-decoration-line', 'text-decoration'],
  ['white-space-collapse', 'white-space'],
  ['list-style-type', 'list-style'],
]);

const FORMAT_OF_TAG = new Map<string, TextFormat>([
  ...['b', 'strong', 'dt'].map(tag => [tag, { bold: true }] as const),
  ...['i', 'em'].map(tag => [tag, { italic: true }] as const),
  ...['u', 'ins'].map(tag => [tag, { underline: true }] as const),
  ...['s', 'strike', 'del'].map(tag => [tag, { strike: true }] as const),
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(
    tag => [tag, { heading: true }] as const,
  ),
  ...['pre', 'textarea'].map(tag => [tag, { keepsLineBreaks: true }] as const),
  ['sup', { script: 'sup' }],
  ['sub', { script: 'sub' }],
  ['center', { align: 'center' }],
  ['mark', { highlight: '#ffff00' }],
  ['table', { align: undefined, highlight: undefined }],
]);

export type Style = Record<string, string | undefined>;

export function styleOf({ attribs }: Element): Style {
  const style: Style = { color: attribs.color, background: attribs.bgcolor };
  const written = attribs.style ?? '';
  // `matchAll` would copy the pattern for each element.
  for (let match; (match = DECLARATION.exec(written));) {
    const [, name = '', value = ''] = match;
    const property = name.toLowerCase();
    style[SHORTHANDS.get(property) ?? property] = value.trim().toLowerCase();
  }
  return style;
}

export function formatWithin(
  element: Element,
  style: Style,
  outer: TextFormat,
  isBlock: boolean,
): TextFormat {
  const format = Object.assign(
    copyOfFormat(outer),
    FORMAT_OF_TAG.get(element.name),
  );
  const align = style['text-align'] ?? element.attribs.align?.toLowerCase();
  if (align && isBlock && element.name !== 'table') {
    format.align = align === 'center' || align === 'right' ? align : undefined;
  }
  if (style.color && style.color !== 'inherit') {
    format.color = vivid(style.color);
  }
  if (style['font-weight'] && style['font-weight'] !== 'inherit') {
    format.bold = /bold|[6-9]00/.test(style['font-weight']);
  }
  if (style['font-style']) {
    format.italic = style['font-style'] === 'italic';
  }
  if (style['white-space']) {
    format.keepsLineBreaks = /^pre|break-spaces/.test(style['white-space']);
  }
  format.highlight =
    (isBlock ? undefined : vivid(style.background)) ?? format.highlight;
  format.script ??= style['vertical-align'] === 'super' ? 'sup' : undefined;
  format.underline ||= style['text-decoration']?.includes('underline');
  format.strike ||= style['text-decoration']?.includes('line-through');
  return format;
}

export function wholeNumber(text: string | undefined): number | undefined {
  return /^\s*\d{1,5}(\.\d+)?(px)?\s*$/.test(text ?? '')
    ? parseInt(text ?? '', 10)
    : undefined;
}
