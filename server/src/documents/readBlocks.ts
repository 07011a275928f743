import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { clamp } from 'es-toolkit';
import {
  BLOCK_TAGS,
  elementsIn,
  enclosing,
  isNamed,
  rowsOf,
  tidy,
  UNSEEN_TAGS,
} from '../html/dom';
import { webUrl } from '../html/urls';
import type { Block, Cell, TextFormat } from './blocks';
import { Flow } from './flow';
import { withCommonGlyphs } from './glyphs';
import { linkAddress } from './links';
import { lookWithin, shadeOf, styleOf } from './textFormat';

// Deeper tables, lists and quotes keep their words and lose their frames.
const MOST_FRAMES = 6;
const MOST_COLUMNS_SPANNED = 100;
const EMBEDS = ['iframe', 'video', 'audio', 'embed'];

export interface BodyOrigin {
  postUrl: string;
  /** Gives the address under which a picture is shown, from its web address or data URL. */
  pictureAddress(source: string): string;
}

interface Place extends BodyOrigin {
  format: TextFormat;
  frames: number;
  /** The cells that their table reads by itself. */
  cells: Set<Element>;
}

const wholeNumber = (text: string | undefined): number | undefined =>
  /^\s*\d{1,5}(px)?\s*$/.test(text ?? '')
    ? parseInt(text ?? '', 10)
    : undefined;

function blocksOf(nodes: readonly AnyNode[], place: Place): Block[] {
  const flow = new Flow();
  nodes.forEach(node => pour(node, flow, place));
  return flow.finish();
}

function pourTable(table: Element, flow: Flow, place: Place): void {
  const rows = rowsOf(table);
  rows.flat().forEach(cell => place.cells.add(cell));
  // Its caption, and any text that strayed between its cells.
  table.children.forEach(child => pour(child, flow, place));
  const readCell = (cell: Element, rowsLeft: number): Cell => {
    const row = enclosing(cell, 'tr') ?? cell;
    const format = [row, cell].reduce(
      (outer, part) => lookWithin(part, styleOf(part), outer, true),
      place.format,
    );
    return {
      header: cell.name === 'th',
      colspan: clamp(
        wholeNumber(cell.attribs.colspan) ?? 1,
        1,
        MOST_COLUMNS_SPANNED,
      ),
      rowspan: Math.min(
        (wholeNumber(cell.attribs.rowspan) ?? 1) || rowsLeft,
        rowsLeft,
      ),
      shade: shadeOf(cell) ?? shadeOf(row),
      blocks: blocksOf(cell.children, { ...place, format }),
    };
  };
  const read = rows.map((cells, index) =>
    cells
      .filter(cell => styleOf(cell).display !== 'none')
      .map(cell => readCell(cell, rows.length - index)),
  );
  const [first, second] = read.flat().filter(cell => cell.blocks.length > 0);
  if (first) {
    // Empty cells around a single one are only its ornament.
    flow.addBlock({
      type: 'table',
      rows: second ? read : [[{ ...first, colspan: 1, rowspan: 1 }]],
    });
  }
}

function pourList(list: Element, flow: Flow, place: Place): void {
  const items: Block[][] = [];
  for (const child of list.children) {
    const blocks = blocksOf([child], place);
    // Editors put a sub-list beside its item, not inside it.
    items.push(
      isNamed(child, 'li') ? blocks : (items.pop() ?? []).concat(blocks),
    );
  }
  const start =
    list.name === 'ol' ? (wholeNumber(list.attribs.start) ?? 1) : undefined;
  const filled = items.filter(item => item.length > 0);
  if (filled.length > 0) {
    flow.addBlock({ type: 'list', start, items: filled });
  }
}

function pourAddress(href: string | undefined, flow: Flow): void {
  if (href) {
    flow.endLine();
    flow.addText(href, { href });
    flow.endLine();
  }
}

function pourPicture({ attribs }: Element, flow: Flow, place: Place): void {
  const written = (attribs['data-src'] ?? attribs.src)?.trim() || undefined;
  const source =
    written && /^data:image\//i.test(written)
      ? written
      : webUrl(written, place.postUrl)?.href;
  if (source) {
    flow.addBlock({
      type: 'picture',
      address: place.pictureAddress(source),
      alt: tidy(attribs.alt ?? ''),
      width: wholeNumber(attribs.width),
      height: wholeNumber(attribs.height),
    });
    // A tap on a picture zooms it, so its link stands below.
    pourAddress(
      place.format.href === source ? undefined : place.format.href,
      flow,
    );
  }
}

function pourElement(element: Element, flow: Flow, outer: Place): void {
  const { name, attribs, children } = element;
  const style = styleOf(element);
  if (
    UNSEEN_TAGS.has(name) ||
    style.display === 'none' ||
    'hidden' in attribs ||
    outer.cells.has(element)
  ) {
    return;
  }
  const isBlock = BLOCK_TAGS.has(name) || style.display === 'block';
  const format = lookWithin(element, style, outer.format, isBlock);
  format.href =
    name === 'a' ? linkAddress(attribs.href, outer.postUrl) : format.href;
  const place = { ...outer, format };
  const framed = outer.frames < MOST_FRAMES &&
    isBlock && { ...place, frames: outer.frames + 1 };

  if (name === 'br') {
    flow.breakLine();
  } else if (name === 'hr') {
    flow.addBlock({ type: 'rule' });
  } else if (name === 'img') {
    pourPicture(element, flow, place);
  } else if (EMBEDS.includes(name)) {
    pourAddress(
      linkAddress(
        elementsIn(element).find(part => part.attribs.src)?.attribs.src,
        outer.postUrl,
      ),
      flow,
    );
  } else if (framed && name === 'table') {
    pourTable(element, flow, framed);
  } else if (framed && (name === 'ul' || name === 'ol')) {
    pourList(element, flow, framed);
  } else if (framed && name === 'blockquote') {
    flow.addBlock({ type: 'quote', blocks: blocksOf(children, framed) });
  } else if (isBlock) {
    flow.endLine();
    children.forEach(child => pour(child, flow, place));
    flow.endLine();
  } else {
    children.forEach(child => pour(child, flow, place));
  }
}

function pour(node: AnyNode, flow: Flow, place: Place): void {
  if (isTag(node)) {
    pourElement(node, flow, place);
  } else if (isText(node)) {
    const text = withCommonGlyphs(node.data);
    (place.format.keepsLineBreaks ? text.split('\n') : [text]).forEach(
      (line, index) => {
        if (index > 0) {
          flow.breakLine();
        }
        flow.addText(line, place.format);
      },
    );
  }
}

export function readBlocks(
  nodes: readonly AnyNode[],
  origin: BodyOrigin,
): Block[] {
  return blocksOf(nodes, {
    ...origin,
    format: {},
    frames: 0,
    cells: new Set(),
  });
}
