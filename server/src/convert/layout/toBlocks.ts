import { NO_FORMAT, type Block } from '../../documents/blocks';
import { Flow } from '../../documents/flow';
import { rowsOf } from './grids';
import { markerOf, rejoinBrokenLines, startOf } from './lines';
import { Outline } from './outline';
import {
  isBlank,
  isLonger,
  lettersOf,
  usualSize,
  type Figure,
  type Grid,
  type Paragraph,
  type Part,
  type ShownPicture,
} from './parts';
import { closeUp, NO_BREAK, ruleWords } from './spacing';

const HEADING_SCALE = 1.2;
const LONGEST_HEADING = 60;
const SIGNATURE = /^[\d.년월일]+$|(학교|원)장(귀하|[[(].*)?$/;
// On a phone this is over two lines, and needs air before the next.
const SHORTEST_PASSAGE = 50;
// Spaces that push a line this far set it to the right.
const FAR_RIGHT = 200;
const SMALLEST_MISSED_PICTURE = 60;
const MISSED_PICTURE = '[그림은 원본 파일에서 볼 수 있어요]';

interface Setting {
  pictures: Map<Figure, ShownPicture>;
  /** The size of the running text. Without it nothing is a heading. */
  textSize?: number;
  /** The letters of the line that the letter opens with, if that is centred. */
  title?: string;
}

function isHeading(
  line: Paragraph,
  { textSize = Infinity, title }: Setting,
): boolean {
  const headingSize = textSize * HEADING_SCALE;
  const hasLargeType = line.spans.some(({ size }) => size >= headingSize);
  if (!hasLargeType && title === undefined) {
    return false;
  }
  const letters = lettersOf([line]);
  const standsOut = (): boolean =>
    hasLargeType &&
    usualSize([line]) >= headingSize &&
    !/니다|니까|[:：]/.test(letters);
  return (
    letters.length <= LONGEST_HEADING &&
    (letters === title || standsOut()) &&
    !SIGNATURE.test(letters)
  );
}

function pourParagraph(
  line: Paragraph,
  flow: Flow,
  outline: Outline,
  setting: Setting,
): void {
  const heading = isHeading(line, setting) || undefined;
  const marker = markerOf(line);
  const start = startOf(line);
  const align = line.align ?? (start >= FAR_RIGHT ? 'right' : undefined);
  const isPassage = !align && !marker && isLonger([line], SHORTEST_PASSAGE - 1);
  if (heading || align || isPassage) {
    outline.end();
  }
  const level = heading || align ? 0 : outline.levelOf(marker, start);
  if (isPassage) {
    flow.breakLine();
  }
  flow.addText(NO_BREAK.repeat(2 * level), NO_FORMAT);
  for (const span of closeUp(line.spans)) {
    const icon = span.icon && setting.pictures.get(span.icon);
    if (icon) {
      flow.addIcon(icon, span.format);
    }
    flow.addText(span.text, span.format);
  }
  flow.endLine({ align, heading });
  if (isPassage) {
    flow.breakLine();
  }
}

function pourCaption(words: string, flow: Flow, href?: string): void {
  flow.addText(words, { align: 'center', href });
  flow.endLine();
}

function pourFigure(figure: Figure, flow: Flow, { pictures }: Setting): void {
  const picture = pictures.get(figure);
  if (picture) {
    flow.addBlock({ type: 'picture', ...picture });
    // Where a letter has several codes, only their places tell them apart.
    picture.links.forEach(href =>
      pourCaption(new URL(href).hostname, flow, href),
    );
  } else if (Math.min(figure.width, figure.height) >= SMALLEST_MISSED_PICTURE) {
    pourCaption(MISSED_PICTURE, flow);
  }
}

const tableOf = ({ cells }: Grid, { pictures }: Setting): Block => ({
  type: 'table',
  rows: rowsOf(cells).map(row =>
    row.map(({ colspan, rowspan, shade, parts }) => ({
      header: false,
      colspan,
      rowspan,
      shade,
      blocks: toBlocks(parts, { pictures }),
    })),
  ),
});

export function toBlocks(parts: Part[], setting: Setting): Block[] {
  const flow = new Flow();
  const outline = new Outline();
  for (const part of rejoinBrokenLines(parts)) {
    const rule = part.type === 'paragraph' ? ruleWords(part.spans) : undefined;
    if (isBlank(part)) {
      flow.breakLine();
    } else if (part.type === 'grid') {
      flow.addBlock(tableOf(part, setting));
    } else if (part.type === 'figure') {
      pourFigure(part, flow, setting);
    } else if (rule === undefined) {
      pourParagraph(part, flow, outline, setting);
    } else {
      flow.addBlock({ type: 'rule' });
      pourCaption(rule, flow);
      flow.breakLine();
    }
  }
  return flow.finish();
}
