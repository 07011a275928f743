import { withHangingLines } from './hangingLines';
import { topLevelBlocks, withoutTags } from './topLevelBlocks';

const LINES_IN_SIGHT = 22;
const CHARACTERS_PER_LINE = 24;
const LINES_PER_PICTURE = 6;
/** A row counts as one piece, unless it is so long that it must be laying out the page. */
const PIECE_END = /<tr>[^]{0,2000}?<\/tr>|\n|<\/(?:p|h3|li|figure)>/g;

interface Portions {
  /** The blocks that are wholly on the first screen. */
  inSight: string;
  rest: string;
  /** The start of the rest, down to the screen's edge. */
  glimpse: string;
  hasMore: boolean;
}

function linesOf(piece: string): number {
  // A row's cells stand side by side.
  const perLine = CHARACTERS_PER_LINE * (piece.endsWith('</tr>') ? 1.5 : 1);
  return (
    Math.ceil(withoutTags(piece).length / perLine) +
    (/<\/(p|h3|tr)>$/.test(piece) ? 0.5 : 0) +
    LINES_PER_PICTURE * (piece.split('<img').length - 1)
  );
}

function lengthOfLines(html: string, count: number): number {
  let [lines, end] = [0, 0];
  for (const { 0: ending, index } of html.matchAll(PIECE_END)) {
    lines += linesOf(html.slice(end, index + ending.length));
    end = index + ending.length;
    if (lines >= count) {
      return end;
    }
  }
  return html.length;
}

/** About `mostLines` of the HTML, as the renderer takes it. It closes the elements that a cut leaves open. */
export function portionsOf(served: string, mostLines: number): Portions {
  const html = served
    // A line break within a text costs nothing, while each `br` would be two more components.
    .replace(/<br ?\/?>/g, '\n')
    // The renderer would give every `img` a line of its own.
    .replace(/<img([^>]* class="icon"[^>]*?)\/?>/g, '<icon$1>\ufffc</icon>');
  const shown = html.slice(0, lengthOfLines(html, mostLines));
  const hasMore = linesOf(html.slice(shown.length)) >= 1;
  const portions = { inSight: '', rest: '', glimpse: '', hasMore };
  let room = lengthOfLines(shown, LINES_IN_SIGHT);
  for (const block of topLevelBlocks(shown)) {
    portions[block.length <= room ? 'inSight' : 'rest'] +=
      withHangingLines(block);
    if (room > 0 && block.length > room) {
      portions.glimpse = withHangingLines(block.slice(0, room));
    }
    room -= block.length;
  }
  return portions;
}
