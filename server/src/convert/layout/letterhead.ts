import { partition, takeWhile, uniqBy } from 'es-toolkit';
import { bandsOf, columnsOf } from './grids';
import {
  figuresOf,
  gridOf,
  isBlank,
  isFilled,
  leavesOf,
  lettersOf,
  paragraphOf,
  paragraphsOf,
  usualSize,
  withParts,
  type Figure,
  type Paragraph,
  type Part,
  type PrintedLetter,
} from './parts';

// These match text without spaces.
const MASTHEAD =
  /^\P{L}*(.{0,12}(학교|유치원))?.{0,4}(가정통신문?|교육통신|학교통신|통신문)\P{L}*$/u;
const IMPRINT =
  /제[\d\-–—~]+호|발행[처일인]|(교무실|행정실|FAX|팩스|TEL)\P{L}{0,3}\d|(홈페이지|누리집):?(http|www)|담당(자|부서)?:/iu;
const MOTTO = /교훈|校訓|원훈|교육목표|비전|(학교|유치원)$/;
const SENTENCE = /니다|니까|세요/;
const LONGEST_ROW = 200;
const LARGEST_CREST = 130;
const SHORTEST_TITLE = 6;
const TITLE_SCALE = 1.15;

/** What stands together in a letterhead: a cell, or a line. */
type Field = Part[];

const isCrest = ({ width, height }: Figure): boolean =>
  Math.max(width, height) <= LARGEST_CREST;

function isLetterheadRow(
  parts: Part[],
  isFirst: boolean,
  headsTable: boolean,
): boolean {
  const letters = lettersOf(parts, LONGEST_ROW);
  const hasCrest =
    isFirst &&
    leavesOf(parts).some(leaf => leaf.type === 'figure' && isCrest(leaf));
  return (
    letters.length <= LONGEST_ROW &&
    (parts.every(isBlank) ||
      paragraphsOf(parts).some(line => MASTHEAD.test(lettersOf([line]))) ||
      (!headsTable &&
        !SENTENCE.test(letters) &&
        (hasCrest || IMPRINT.test(letters))))
  );
}

/** Moves the leading rows that are letterhead into `fields`, and gives the rest. */
function cutLetterhead(parts: Part[], fields: Field[]): Part[] {
  const take = (row: Field[], headsTable = false): boolean => {
    const isTaken = isLetterheadRow(
      row.flat(),
      fields.length === 0,
      headsTable,
    );
    if (isTaken) {
      fields.push(...row.filter(field => !field.every(isBlank)));
    }
    return isTaken;
  };
  for (const [index, part] of parts.entries()) {
    if (part.type !== 'grid') {
      if (!take([[part]])) {
        return parts.slice(index);
      }
      continue;
    }
    const bands = bandsOf(part.cells);
    const taken = takeWhile(bands, (band, place) =>
      take(
        band.map(cell => cell.parts),
        band.length > 1 && columnsOf(band) === columnsOf(bands[place + 1]),
      ),
    );
    const [band, ...below] = bands.slice(taken.length);
    if (band) {
      // A frame around the page holds the letterhead too.
      const isFrame = band.filter(isFilled).length === 1;
      const rest = band.map(cell =>
        isFrame ? withParts(cell, cutLetterhead(cell.parts, fields)) : cell,
      );
      return [gridOf([rest, ...below].flat()), ...parts.slice(index + 1)];
    }
  }
  return [];
}

const plain = ({ spans }: Paragraph): Paragraph =>
  paragraphOf(
    spans.map(({ text, size, format: { href, strike } }) => ({
      text,
      size,
      format: { href, strike },
    })),
  );

export interface SortedLetter {
  body: Part[];
  /** The letterhead's words, which follow the letter so that its title comes first. */
  imprint: Part[];
  crests: Figure[];
}

export function setLetterheadAside({
  parts,
  margins,
}: Omit<PrintedLetter, 'pageCount'>): SortedLetter {
  const fields: Field[] = [];
  const rest = cutLetterhead(parts, fields);
  if (rest.every(isBlank)) {
    return { body: parts, imprint: margins, crests: [] };
  }
  const notes = cutLetterhead(margins, fields);
  const titleSize = usualSize(rest) * TITLE_SCALE;
  const [titles, others] = partition(
    uniqBy(fields, field => lettersOf(field)),
    field => {
      const letters = lettersOf(field);
      return (
        letters.length >= SHORTEST_TITLE &&
        ![MASTHEAD, IMPRINT, MOTTO].some(words => words.test(letters)) &&
        (usualSize(field) >= titleSize || /안내|알림/.test(letters))
      );
    },
  );
  const [crests, banners] = partition(figuresOf(fields.flat()), isCrest);
  return {
    body: [...paragraphsOf(titles.flat()), ...rest],
    imprint: [
      ...notes,
      ...banners,
      ...paragraphsOf(others.flat())
        .map(plain)
        .filter(line => !isBlank(line)),
    ],
    crests,
  };
}
