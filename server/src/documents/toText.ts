import type { Block, Cell, Run } from './blocks';

/** A message has no links, so an address follows its words unless they already spell it. */
function lineText(runs: Run[]): string {
  const words = runs.map(run => run.text).join('');
  return runs
    .map(({ text, format: { href } }, index) => {
      const endsLink =
        href?.startsWith('http') && runs[index + 1]?.format.href !== href;
      return href &&
        endsLink &&
        !words.includes(new URL(href).hostname.replace(/^www\./, ''))
        ? `${text} (${href})`
        : text;
    })
    .join('')
    .replaceAll('\u00a0', ' ');
}

function rowText(cells: Cell[]): string {
  const texts = cells.map(cell => toText(cell.blocks));
  const filled = texts.filter(Boolean);
  // An empty cell keeps its place, so that the others stay under their headings.
  return filled.length > 1
    ? texts.map(text => text.replace(/\s+/g, ' ').trim() || '-').join(' | ')
    : (filled[0] ?? '');
}

function blockText(block: Block): string {
  switch (block.type) {
    case 'text':
      return block.lines.map(lineText).join('\n');
    case 'quote':
      return toText(block.blocks);
    case 'list':
      return block.items
        .map(
          (item, index) =>
            `${block.start === undefined ? '•' : `${block.start + index}.`} ${toText(item).replace(/\n+/g, '\n  ')}`,
        )
        .join('\n');
    case 'table':
      return block.rows.map(rowText).filter(Boolean).join('\n');
    default:
      return '';
  }
}

export function toText(blocks: Block[]): string {
  return blocks.map(blockText).filter(Boolean).join('\n\n');
}
