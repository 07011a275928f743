import type { Block, Cell, Run } from './blocks';
import { toHtml } from './toHtml';

/** The parts that fit whole, and what `cut` saves of the next. */
function startOf<Part>(
  parts: Part[],
  room: number,
  asBlocks: (part: Part) => Block[],
  cut: (part: Part, room: number) => Part[],
): Part[] {
  const kept: Part[] = [];
  let left = room;
  for (const part of parts) {
    const size = toHtml(asBlocks(part)).length;
    if (size > left) {
      return [...kept, ...cut(part, left)];
    }
    kept.push(part);
    left -= size;
  }
  return kept;
}

function shortenBlock(block: Block, room: number): Block[] {
  switch (block.type) {
    case 'text': {
      const lines = startOf<Run[]>(
        block.lines,
        room,
        line => [{ ...block, lines: [line] }],
        () => [],
      );
      return lines.length > 0 ? [{ ...block, lines }] : [];
    }
    case 'quote':
      return [{ ...block, blocks: shorten(block.blocks, room) }];
    case 'list':
      return [
        {
          ...block,
          items: startOf(
            block.items,
            room,
            item => [{ ...block, items: [item] }],
            (item, left) => [shorten(item, left)],
          ),
        },
      ];
    case 'table': {
      const rows = startOf<Cell[]>(
        block.rows,
        room,
        row => [{ ...block, rows: [row] }],
        // A row of one cell is a frame. Any other would mislead without its end.
        ([cell, second], left) =>
          cell && !second
            ? [[{ ...cell, blocks: shorten(cell.blocks, left) }]]
            : [],
      );
      return rows.length > 0 ? [{ ...block, rows }] : [];
    }
    default:
      return [];
  }
}

/** The whole lines and rows that about `room` characters of HTML can hold. */
export function shorten(blocks: Block[], room: number): Block[] {
  return startOf(blocks, room, block => [block], shortenBlock);
}
