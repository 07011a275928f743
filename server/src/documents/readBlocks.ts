import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { clamp } from 'es-toolkit';
import {
  BLOCK_TAGS,
  elementsIn,
  enclosing,
  rowsOf,
  tidy,
  UNSEEN_TAGS,
} from '../html/dom';
import { webUrl } from '../html/urls';
import { NO_FORMAT, type Block, type Cell, type TextFormat } from './blocks';
import { shade } from './colours';
import { Flow } from './flow';
import { withCommonGlyphs } from './glyphs';
import { isIconSized } from './icons';
import { linkAddress } from './links';
import { numberItems } from './listMarkers';
import { tableBlock } from './tables';
import { formatWithin, styleOf, wholeNumber, type Style } from './textFormat';

// Deeper tables, lists and quotes keep their words and lose their frames.
const MOST_FRAMES = 6;
const MOST_COLUMNS_SPANNED = 100;
const EMBEDS = ['iframe', 'video', 'audio', 'embed'];

interface BodyOrigin {
  postUrl: string;
  /** Gives the address under which a picture is items, from its web address or data URL. Without one it is left out. */
  pictureAddress(source: string): string | undefined;
}

interface Place {
  origin: BodyOrigin;
  format: TextFormat;
  frames: number;
  /** The cells that their table reads by itself. */
  cells: Set<Element>;
}

const isHidden = (element: Element, style = styleOf(element)): boolean =>
  style.display === 'none' || 'hidden' in element.attribs;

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
    const [rowStyle, style] = [styleOf(row), styleOf(cell)];
    const ofRow = formatWithin(row, rowStyle, place.format, true);
    const format = formatWithin(cell, style, ofRow, true);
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
      shade: shade(style.background) ?? shade(rowStyle.background),
      blocks: blocksOf(cell.children, { ...place, format }),
    };
  };
  const read = rows.map((cells, index) =>
    cells
      .filter(cell => styleOf(cell).display !== 'none')
      .map(cell => readCell(cell, rows.length - index)),
  );
  const block = tableBlock(read);
  if (block) {
    flow.addBlock(block);
  }
}

function pourList(list: Element, flow: Flow, place: Place): void {
  const lead: AnyNode[] = [];
  const items: { element: Element; nodes: AnyNode[] }[] = [];
  for (const child of list.children) {
    if (isTag(child) && child.name === 'li' && !isHidden(child)) {
      items.push({ element: child, nodes: [] });
    }
    // Editors put a sub-list beside its item, not inside it.
    (items.at(-1)?.nodes ?? lead).push(child);
  }
  flow.endLine();
  lead.forEach(node => pour(node, flow, place));
  flow.endLine();
  const numbering = numberItems(
    list,
    items.map(item => item.element),
  );
  const filled = items
    .map(({ nodes }, index) => ({
      blocks: blocksOf(nodes, place),
      marker: numbering?.markers[index] ?? '',
    }))
    .filter(item => item.blocks.length > 0);
  if (filled.length > 0) {
    const markers = filled.map(item => item.marker);
    const isPlain =
      !numbering ||
      markers.every(
        (marker, index) => marker === `${numbering.start + index}.`,
      );
    flow.addBlock({
      type: 'list',
      start: numbering?.start,
      markers: isPlain ? undefined : markers,
      items: filled.map(item => item.blocks),
    });
  }
}

function pourAddress(href: string | undefined, flow: Flow): void {
  if (href) {
    flow.endLine();
    flow.addText(href, { href });
    flow.endLine();
  }
}

function pourPicture(
  { attribs }: Element,
  style: Style,
  flow: Flow,
  place: Place,
): void {
  const written = (attribs['data-src'] ?? attribs.src)?.trim() || undefined;
  const source =
    written && /^data:image\//i.test(written)
      ? written
      : webUrl(written, place.origin.postUrl)?.href;
  const address = source && place.origin.pictureAddress(source);
  if (!address) {
    return;
  }
  const picture = {
    address,
    alt: tidy(attribs.alt ?? ''),
    width: wholeNumber(style.width ?? attribs.width),
    height: wholeNumber(style.height ?? attribs.height),
  };
  if (isIconSized(picture)) {
    flow.addIcon(picture, place.format);
    return;
  }
  flow.addPicture(picture);
  // A tap on a picture zooms it, so its link stands below.
  pourAddress(
    place.format.href === source ? undefined : place.format.href,
    flow,
  );
}

function pourElement(element: Element, flow: Flow, outer: Place): void {
  const { name, attribs, children } = element;
  const { origin, frames, cells } = outer;
  const style = styleOf(element);
  if (UNSEEN_TAGS.has(name) || isHidden(element, style) || cells.has(element)) {
    return;
  }
  const isBlock = BLOCK_TAGS.has(name) || style.display === 'block';
  const format = formatWithin(element, style, outer.format, isBlock);
  format.href =
    name === 'a' ? linkAddress(attribs.href, origin.postUrl) : format.href;
  const place = { origin, format, frames, cells };
  const framed = frames < MOST_FRAMES &&
    isBlock && { origin, format, frames: frames + 1, cells };

  if (name === 'br') {
    flow.breakLine();
  } else if (name === 'hr') {
    flow.addBlock({ type: 'rule' });
  } else if (name === 'img') {
    pourPicture(element, style, flow, place);
  } else if (EMBEDS.includes(name)) {
    pourAddress(
      linkAddress(
        elementsIn(element).find(part => part.attribs.src)?.attribs.src,
        origin.postUrl,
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
    origin,
    format: NO_FORMAT,
    frames: 0,
    cells: new Set(),
  });
}
