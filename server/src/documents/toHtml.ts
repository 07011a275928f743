import { escapeUTF8 } from 'entities';
import type { Block, Cell, Picture, TextFormat, Run } from './blocks';

type Attributes = Record<string, string | number | false | undefined>;

function openTag(name: string, attributes?: Attributes): string {
  let tag = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    tag += value ? ` ${key}="${escapeUTF8(String(value))}"` : '';
  }
  return `${tag}>`;
}

const element = (
  name: string,
  inside: string,
  attributes?: Attributes,
): string => `${openTag(name, attributes)}${inside}</${name}>`;

const declarations = (first?: string, second?: string): string | undefined =>
  first && second ? `${first};${second}` : first || second;

/** A link has the look of a link, whatever its colours. */
function formatted(words: string, format: TextFormat): string {
  const { href, color, highlight } = format;
  let html = format.script ? element(format.script, words) : words;
  html = format.strike ? element('s', html) : html;
  html = format.underline && !href ? element('u', html) : html;
  html = format.italic ? element('i', html) : html;
  html = format.bold ? element('b', html) : html;
  if (href) {
    return element('a', html, { href });
  }
  const style = declarations(
    color && `color:${color}`,
    highlight && `background-color:${highlight}`,
  );
  return style ? element('span', html, { style }) : html;
}

/** Whether words in the two formats are written the same. */
export const lookAlike = (one: TextFormat, other: TextFormat): boolean =>
  one === other || formatted('', one) === formatted('', other);

function imageTag(
  { address, alt, width, height }: Picture,
  more?: Attributes,
): string {
  return openTag('img', { src: address, alt, width, height, ...more });
}

function pictureHtml(picture: Picture): string {
  const { alt, strips, words } = picture;
  return strips
    ? element(
        'figure',
        strips
          .map((strip, index) => imageTag({ ...strip, alt: index ? '' : alt }))
          .join(''),
      )
    : imageTag(picture, { 'data-words': words?.join(' ') });
}

export const iconHtml = (icon: Picture): string =>
  imageTag(icon, { class: 'icon' });

const runHtml = ({ text, format, icon }: Run): string =>
  formatted(icon ? iconHtml(icon) : escapeUTF8(text), format);

const linesHtml = (lines: Run[][]): string =>
  lines.map(runs => runs.map(runHtml).join('')).join('<br>');

/** A lone paragraph needs no element of its own inside a cell or an item. */
function container(
  name: string,
  blocks: Block[],
  attributes: Attributes = {},
  shade?: string,
): string {
  const lone =
    blocks.length === 1 && blocks[0]?.type === 'text' && !blocks[0].heading
      ? blocks[0]
      : undefined;
  attributes.style = declarations(
    lone?.align && `text-align:${lone.align}`,
    shade && `background-color:${shade}`,
  );
  return element(
    name,
    lone ? linesHtml(lone.lines) : toHtml(blocks),
    attributes,
  );
}

function cellHtml({ header, colspan, rowspan, shade, blocks }: Cell): string {
  return container(
    header ? 'th' : 'td',
    blocks,
    { colspan: colspan > 1 && colspan, rowspan: rowspan > 1 && rowspan },
    shade,
  );
}

function blockHtml(block: Block): string {
  switch (block.type) {
    case 'text':
      return element(block.heading ? 'h3' : 'p', linesHtml(block.lines), {
        style: block.align && `text-align:${block.align}`,
      });
    case 'picture':
      return pictureHtml(block);
    case 'rule':
      return '<hr>';
    case 'quote':
      return block.blocks.length > 0
        ? container('blockquote', block.blocks)
        : '';
    case 'list':
      return element(
        block.start === undefined ? 'ul' : 'ol',
        block.items
          .map((item, index) =>
            container('li', item, { 'data-marker': block.markers?.[index] }),
          )
          .join(''),
        { start: block.start !== 1 && block.start?.toString() },
      );
    case 'table':
      return element(
        'table',
        block.rows
          .map(cells => element('tr', cells.map(cellHtml).join('')))
          .join(''),
      );
  }
}

export function toHtml(blocks: Block[]): string {
  return blocks.map(blockHtml).join('');
}
