import { withHangingLines } from './hangingLines';
import { topLevelBlocks, withoutTags } from './topLevelBlocks';

const LINES_IN_SIGHT = 22;
const CHARACTERS_PER_LINE = 24;
const LINES_PER_PICTURE = 6;
/** A row counts as one piece, unless it is so long that it must be laying out the page. */
const PIECE_END = /<tr>[^]{0,2000}?<\/tr>|\n|<\/(?:p|h3|li|figure)>/g;

export interface Portions {
  /** The blocks that are wholly on the first screen. */
  inSight: string;
  rest: string;
  /** The start of the rest, down to the screen's edge. */
  glimpse: string;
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

function lengthInSight(html: string): number {
  let [lines, end] = [0, 0];
  for (const { 0: ending, index } of html.matchAll(PIECE_END)) {
    lines += linesOf(html.slice(end, index + ending.length));
    end = index + ending.length;
    if (lines >= LINES_IN_SIGHT) {
      return end;
    }
  }
  return html.length;
}

/** The HTML as the renderer takes it. */
export function portionsOf(served: string): Portions {
  const html = served
    // A line break within a text costs nothing, while each `br` would be two more components.
    .replace(/<br ?\/?>/g, '\n')
    // The renderer would give every `img` a line of its own.
    .replace(/<img([^>]* class="icon"[^>]*?)\/?>/g, '<icon$1>\ufffc</icon>');
  const portions = { inSight: '', rest: '', glimpse: '' };
  let room = lengthInSight(html);
  for (const block of topLevelBlocks(html)) {
    portions[block.length <= room ? 'inSight' : 'rest'] +=
      withHangingLines(block);
    if (room > 0 && block.length > room) {
      portions.glimpse = withHangingLines(block.slice(0, room));
    }
    room -= block.length;
  }
  return portions;
}
