import { escapeUTF8 } from 'entities';
import type { Block, Cell, Picture, TextFormat, Run } from './blocks';

type Attributes = Record<string, string | number | false | undefined>;

function openTag(name: string, attributes: Attributes = {}): string {
  return `<${name}${Object.entries(attributes)
    .map(([key, value]) =>
      value ? ` ${key}="${escapeUTF8(String(value))}"` : '',
    )
    .join('')}>`;
}

const element = (
  name: string,
  inside: string,
  attributes?: Attributes,
): string => `${openTag(name, attributes)}${inside}</${name}>`;

export function tagsOf({
  href,
  bold,
  italic,
  underline,
  strike,
  script,
  color,
  highlight,
}: TextFormat): [open: string, close: string] {
  const style = href
    ? ''
    : [color && `color:${color}`, highlight && `background-color:${highlight}`]
        .filter(Boolean)
        .join(';');
  const names = [
    href && 'a',
    style && 'span',
    bold && 'b',
    italic && 'i',
    underline && !href && 'u',
    strike && 's',
    script,
  ].flatMap(name => name || []);
  return [
    names
      .map((name, index) => openTag(name, index === 0 ? { href, style } : {}))
      .join(''),
    names
      .map(name => `</${name}>`)
      .reverse()
      .join(''),
  ];
}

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

function runHtml({ text, format, icon }: Run): string {
  const [open, close] = tagsOf(format);
  return open + (icon ? iconHtml(icon) : escapeUTF8(text)) + close;
}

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
  const style = [
    lone?.align && `text-align:${lone.align}`,
    shade && `background-color:${shade}`,
  ]
    .filter(Boolean)
    .join(';');
  return element(name, lone ? linesHtml(lone.lines) : toHtml(blocks), {
    ...attributes,
    style,
  });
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
