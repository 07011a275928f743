import type { Block, LineFormat, Picture, TextFormat, Run } from './blocks';
import { lookAlike } from './toHtml';
import { withLinks } from './typedLinks';

const NO_BREAK = '\u00a0';
// Teachers push text across a wide page with spaces, which a phone has no room for.
const WIDEST_GAP = 4;
const ODD_SPACES = /^ | {2}|[^\S ]/;

const gap = (spaces: string): string =>
  NO_BREAK.repeat(Math.min(spaces.length, WIDEST_GAP));

const isSeen = (run: Run): boolean => Boolean(run.icon ?? run.text.trim());

/** Gathers text into lines and paragraphs the way a browser lays it out. */
export class Flow {
  private readonly blocks: Block[] = [];
  private line: Run[] = [];
  private afterBlankLine = false;
  /** The picture that the present line began with. */
  private openPicture?: Picture;

  addText(words: string, format: TextFormat): void {
    const last = this.line.at(-1);
    const collapsed = words.replace(/[ \t\r\n\f]{2,}|[\t\r\n\f]/g, ' ');
    const text =
      collapsed[0] === ' ' && (!last || last.text.at(-1) === ' ')
        ? collapsed.slice(1)
        : collapsed;
    if (text) {
      this.line.push({ text, format });
    }
  }

  addIcon(icon: Picture, format: TextFormat): void {
    this.line.push({ text: '', format, icon });
  }

  /** A picture that stands in the line, and may be too large to stay there. */
  addPicture(picture: Picture): void {
    const block: Block = {
      type: 'picture',
      ...picture,
      words: this.openPicture || this.line.some(isSeen) ? ['before'] : [],
    };
    this.addBlock(block);
    this.openPicture = block;
  }

  /** A `br`, which makes a blank line where the line is empty. */
  breakLine(): void {
    this.afterBlankLine ||= this.line.length === 0;
    this.endLine();
  }

  /** Without a format of its own, a line has that of its first word. */
  endLine(own?: LineFormat): void {
    const first = this.line.find(isSeen);
    const format = first && (own ?? first.format);
    if (format) {
      this.openPicture?.words?.push('after');
    }
    this.openPicture = undefined;
    const last = this.blocks.at(-1);
    if (
      format &&
      last?.type === 'text' &&
      !this.afterBlankLine &&
      last.align === format.align &&
      last.heading === format.heading
    ) {
      last.lines.push(joinRuns(this.line));
    } else if (format) {
      this.blocks.push({
        type: 'text',
        align: format.align,
        heading: format.heading,
        lines: [joinRuns(this.line)],
      });
    }
    this.afterBlankLine =
      !format && (this.afterBlankLine || this.line.length > 0);
    this.line = [];
  }

  addBlock(block: Block): void {
    this.endLine();
    this.blocks.push(block);
  }

  finish(): Block[] {
    this.endLine();
    return this.blocks;
  }
}

/** Undoes the span per word. A space takes the format of the words before it. */
function joinRuns(line: Run[]): Run[] {
  const joined: Run[] = [];
  let last: Run | undefined;
  for (const run of line.slice(0, line.findLastIndex(isSeen) + 1)) {
    if (
      last &&
      !last.icon &&
      !run.icon &&
      (lookAlike(last.format, run.format) ||
        (!run.text.trim() && !last.format.href))
    ) {
      last.text += run.text;
    } else {
      joined.push((last = run));
    }
  }
  const runs: Run[] = [];
  for (const run of joined) {
    if (run.icon) {
      runs.push(run);
      continue;
    }
    const kept = run === last ? run.text.trimEnd() : run.text;
    run.text = ODD_SPACES.test(kept)
      ? kept.replace(/\s+/g, (spaces, at) =>
          run === joined[0] && at === 0
            ? gap(spaces)
            : `${gap(spaces).slice(1)} `,
        )
      : kept;
    withLinks(run).forEach(part => runs.push(part));
  }
  return runs;
}
