import { memoize } from 'es-toolkit';
import type { Block, Cell, Run } from './blocks';
import { placeCells, type PlacedCell } from './tables';

// A longer merged cell is spelled out once, and then dittoed.
const LONGEST_REPEATED = 40;

/** A message has no links, so an address follows its words unless they already spell it. */
function withAddresses(runs: Run[]): string[] {
  if (!runs.some(run => run.format.href)) {
    return runs.map(run => run.text);
  }
  const words = runs
    .map(run => run.text)
    .join('')
    .toLowerCase();
  const isSpelled = memoize((host: string) =>
    words.includes(host.replace(/^www\./, '')),
  );
  return runs.map(({ text, format: { href } }, index) =>
    href?.startsWith('http') &&
    runs[index + 1]?.format.href !== href &&
    !isSpelled(new URL(href).hostname)
      ? `${text} (${href})`
      : text,
  );
}

/** Nor can a message strike words out, so it says that they are cancelled. */
function lineText(runs: Run[]): string {
  const isStruck = (index: number): boolean =>
    Boolean(runs[index]?.format.strike && runs[index].text.trim());
  const marked = (text: string, index: number): string => {
    if (!isStruck(index)) {
      return text;
    }
    const opening = isStruck(index - 1) ? '' : '[취소: ';
    const closing = isStruck(index + 1) ? '' : ']';
    return text.replace(text.trim(), words => opening + words + closing);
  };
  // Two spaces are those on both sides of an icon.
  return withAddresses(runs)
    .map(marked)
    .join('')
    .replace(/ {2}|\u00a0/g, ' ');
}

function tableText(rows: Cell[][]): string {
  const textOf = memoize((cell: Cell) => toText(cell.blocks));
  const isFilled = ({ cell }: PlacedCell): boolean => textOf(cell) !== '';
  const placed = placeCells(rows);
  // Where a heading spans two columns, it stands over each.
  const columns = new Set(
    placed
      .reduce((most, row) => (row.length > most.length ? row : most), [])
      .map(({ column }) => column),
  );
  const rowText = (row: PlacedCell[]): string => {
    const fields: string[] = [];
    for (const { cell, column, continued } of row) {
      // An empty cell keeps its place, so that the others stay under their headings.
      const text =
        textOf(cell)
          .replace(/\s{2,}|[^\S ]/g, ' ')
          .trim() || '-';
      const again = text.length > LONGEST_REPEATED ? '〃' : text;
      fields.push(continued ? again : text);
      for (let next = column + 1; next < column + cell.colspan; next++) {
        if (columns.has(next)) {
          fields.push(again);
        }
      }
    }
    return fields.join(' | ');
  };
  const lines: string[] = [];
  for (const row of placed) {
    const filled = row.filter(isFilled);
    const [first, second] = filled;
    if (first && !filled.every(({ continued }) => continued)) {
      lines.push(second ? rowText(row) : textOf(first.cell));
    }
  }
  return lines.join('\n');
}

function blockText(block: Block): string {
  switch (block.type) {
    case 'text':
      return block.lines.map(lineText).filter(Boolean).join('\n');
    case 'quote':
      return toText(block.blocks);
    case 'list':
      return block.items
        .map((item, index) => {
          const marker =
            block.markers?.[index] ??
            (block.start === undefined ? '•' : `${block.start + index}.`);
          return `${marker} ${toText(item).replace(/\n+/g, '\n  ')}`;
        })
        .join('\n');
    case 'table':
      return tableText(block.rows);
    default:
      return '';
  }
}

export function toText(blocks: Block[]): string {
  return blocks.map(blockText).filter(Boolean).join('\n\n');
}
