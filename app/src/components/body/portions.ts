import { withHangingLines } from './hangingLines';
import { topLevelBlocks, withoutTags } from './topLevelBlocks';

const LINES_IN_SIGHT = 22;
const CHARACTERS_PER_LINE = 28;
const LINES_PER_PICTURE = 6;

function linesOf(block: string): number {
  const count = (pattern: RegExp): number => block.match(pattern)?.length ?? 0;
  return (
    Math.max(
      withoutTags(block).length / CHARACTERS_PER_LINE,
      count(/\n|<tr|<li/g),
    ) +
    LINES_PER_PICTURE * count(/<img/g) +
    1
  );
}

/** The HTML as the renderer takes it: what fills the first screen, and the rest. */
export function portionsOf(html: string): { inSight: string; rest: string } {
  const blocks = topLevelBlocks(
    html
      // A line break within a text costs nothing, while each `br` would be two more components.
      .replace(/<br ?\/?>/g, '\n')
      // The renderer would give every `img` a line of its own.
      .replace(/<img([^>]* class="icon"[^>]*?)\/?>/g, '<icon$1>\ufffc</icon>'),
  );
  let lines = 0;
  const portions = { inSight: '', rest: '' };
  for (const block of blocks) {
    if (lines < LINES_IN_SIGHT) {
      portions.inSight += withHangingLines(block);
      lines += linesOf(block);
    } else {
      portions.rest += withHangingLines(block);
    }
  }
  return portions;
}
