import { beginsAnew, endsWord } from '../layout/lines';
import { BLANK_LINE, wordsOf, type Paragraph } from '../layout/parts';
import type { Area } from '../types';
import { sizeOf } from './geometry';
import type { TextLine } from './textLines';

// Distances are in shares of the type size.
const PARAGRAPH_GAP = 1.3;
const LONGEST_LEADING = 1.6;
// In a narrower column the writer's own breaks cannot be told from wrapping.
const NARROWEST_COLUMN = 12;

/** In a table's cell, a writer breaks lines by hand and between words. */
const isWide = (line: TextLine): boolean =>
  sizeOf(line).width >= 2 * NARROWEST_COLUMN * line.size;

function alignOf(line: TextLine, column: Area): Paragraph['align'] {
  const before = (line.left - column.left) / line.size;
  const after = (column.right - line.right) / line.size;
  if (before > 1 && Math.abs(before - after) < Math.max(1, before / 5)) {
    return 'center';
  }
  return after < 1 && before > 6 ? 'right' : undefined;
}

/** A line was wrapped if the next one's first word would not have fitted on it. */
function wraps(above: TextLine, line: TextLine, column: Area): boolean {
  const words = wordsOf(line.spans);
  const firstWord =
    (sizeOf(line).width * `${words} `.indexOf(' ')) / words.length;
  const room = column.right - above.right;
  const end = wordsOf(above.spans).slice(-3);
  const endsSentence = /[가-힣][.!?] ?$/.test(end);
  // The 다. of 합니다. is not the one after 가. and 나.
  const endsVerb = /[니한된있없았었했]$/.test(end) && /^다[.)]/.test(words);
  return (
    sizeOf(above).width >= NARROWEST_COLUMN * above.size &&
    room < (endsSentence ? 0 : firstWord) + line.size &&
    line.top - above.bottom < LONGEST_LEADING * line.size &&
    Math.abs(line.size - above.size) <= line.size / 5 &&
    line.gaps.length === 0 &&
    (endsVerb || !beginsAnew(line))
  );
}

/** Korean is also wrapped inside words. Where a PDF keeps the spaces at its lines' ends, those tell. */
function needsSpace(
  above: TextLine,
  below: string,
  keepsSpaces: boolean,
): boolean {
  const lastWord = wordsOf(above.spans).split(' ').at(-1) ?? '';
  if (/:\/\/|^www\./.test(lastWord)) {
    return !/^[!-~]/.test(below);
  }
  if (/\d[,.:~-]?$/.test(lastWord) && /^\d/.test(below)) {
    return !keepsSpaces && !/^\d{3}/.test(below);
  }
  return (
    !isWide(above) ||
    /[,.!?:]$/.test(lastWord) ||
    (!keepsSpaces && (endsWord(lastWord) || !/[가-힣(-]$/.test(lastWord)))
  );
}

export const endsWithSpace = (line: TextLine): boolean =>
  /[가-힣] $/.test(wordsOf(line.spans).slice(-2)) && isWide(line);

/** Rejoins wrapped lines. `column` is the room that they had. */
export function paragraphsFrom(
  lines: TextLine[],
  column: Area,
  keepsSpaces: boolean,
): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  lines.forEach((line, index) => {
    const [above, open] = [lines[index - 1], paragraphs.at(-1)];
    const align = alignOf(line, column);
    if (above && open && wraps(above, line, column)) {
      const text = needsSpace(above, wordsOf(line.spans), keepsSpaces)
        ? ' '
        : '';
      open.spans.push({ text, format: {}, size: line.size }, ...line.spans);
      open.align = open.align === align ? align : undefined;
      return;
    }
    if (above && line.top - above.bottom > PARAGRAPH_GAP * line.size) {
      paragraphs.push(BLANK_LINE);
    }
    // A numbered line that happens to lie in the middle starts where its neighbours do.
    const isFlush = [above, lines[index + 1]].some(
      other =>
        other &&
        Math.abs(other.left - line.left) < 1 &&
        Math.abs(other.right - line.right) > line.size,
    );
    const isWideItem =
      beginsAnew(line) && line.left - column.left < 5 * line.size;
    paragraphs.push({
      type: 'paragraph',
      spans: [...line.spans],
      align: isFlush || isWideItem ? undefined : align,
      indent: line.left - column.left,
    });
  });
  return paragraphs;
}
