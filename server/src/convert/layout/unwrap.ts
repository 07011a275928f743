import { concatMap } from '../concatMap';
import { cutWhere } from '../cutWhere';
import {
  bandsOf,
  columnsOf,
  isBlankToFill,
  rowsOf,
  withoutSpacers,
} from './grids';
import {
  BLANK_LINE,
  boxOf,
  figuresOf,
  gridOf,
  hasWords,
  inOneLine,
  isBlank,
  isFilled,
  isLonger,
  lettersOf,
  paragraphOf,
  paragraphsOf,
  withParts,
  type GridCell,
  type Part,
} from './parts';

// Lengths count letters without spaces.
const LONGEST_TITLE = 70;
const LONGEST_LABEL = 20;
const SHORTEST_PROSE = 120;
// A frame around more than a screen or two only narrows it.
const LONGEST_FRAMED = 400;
const SECTION_NUMBER =
  /^([\dⅠ-Ⅻ①-⑳IVX]{1,3}\.?|[^\p{L}\d]|[<[]?(붙임|서식|참고|별첨|별지)\d*[>\]]?)$/u;

const partsOf = (cells: GridCell[]): Part[] =>
  concatMap(cells, cell => cell.parts);
const holdsGrid = (cell: GridCell): boolean =>
  cell.parts.some(part => part.type === 'grid');
const isProse = (cell: GridCell): boolean =>
  holdsGrid(cell) || isLonger(cell.parts, SHORTEST_PROSE - 1);

/** One cell under the other, in a frame where the page set a short passage apart. */
function stacked(cells: GridCell[]): Part[] {
  const parts = concatMap(cells, cell => [...cell.parts, BLANK_LINE]);
  const { length } = lettersOf(parts, LONGEST_FRAMED);
  const isTitle =
    length <= LONGEST_TITLE &&
    paragraphsOf(parts).filter(line => !isBlank(line)).length <= 2;
  const frame = cells.find(cell => cell.ruled);
  return frame && !isTitle && length <= LONGEST_FRAMED && !cells.some(holdsGrid)
    ? [
        boxOf({
          ...frame,
          parts,
          shade: cells.length === 1 ? frame.shade : undefined,
        }),
      ]
    : [BLANK_LINE, ...parts];
}

/** Whether the cells say anything by standing beside each other. */
function isTable(cells: GridCell[]): boolean {
  const rows = rowsOf(
    cells.filter(
      cell => paragraphsOf(cell.parts).some(hasWords) || isBlankToFill(cell),
    ),
  ).filter(row => row.length > 1);
  // A newsletter's columns, or a passage beside a picture with its caption.
  const areColumns = (row: GridCell[]): boolean =>
    isLonger(row[0]?.parts ?? [], LONGEST_LABEL) &&
    (row.some(isProse) ||
      (rows.length === 1 && figuresOf(partsOf(cells)).length > 0));
  return cells.filter(isFilled).length > 1 && !rows.every(areColumns);
}

function unwrapPiece(piece: GridCell[]): Part[] {
  const cells = withoutSpacers(piece);
  const filled = cells.filter(isFilled);
  const [first, second] = filled;
  if (
    filled.length === 2 &&
    first &&
    second &&
    first.row === second.row &&
    SECTION_NUMBER.test(lettersOf(first.parts)) &&
    !isLonger(second.parts, LONGEST_TITLE) &&
    !holdsGrid(second) &&
    figuresOf(partsOf(filled)).length === 0
  ) {
    return [BLANK_LINE, paragraphOf(inOneLine(partsOf(filled))), BLANK_LINE];
  }
  return isTable(cells) ? [gridOf(cells)] : stacked(filled);
}

/** Cuts out the rows that run across the whole grid: titles, passages and notes. A table's heading and dividers stay. */
function piecesOf(cells: GridCell[]): GridCell[][] {
  const runs = cutWhere(
    bandsOf(cells),
    (above, band) => (above.length === 1) !== (band.length === 1),
  );
  const roles = runs.map((run, index) => {
    const [above, below] = [runs[index - 1]?.at(-1), runs[index + 1]?.[0]];
    const members = concatMap(run, band => band);
    const mayStay =
      below && members.length === run.length && !members.some(holdsGrid);
    const divides = mayStay && columnsOf(above) === columnsOf(below);
    const heads =
      mayStay &&
      run.length === 1 &&
      members.every(cell => cell.ruled && !isLonger(cell.parts, LONGEST_LABEL));
    return { members, holdsAbove: divides, holdsBelow: divides || heads };
  });
  return cutWhere(
    roles,
    (above, role) => !above.holdsBelow && !role.holdsAbove,
  ).map(piece => concatMap(piece, role => role.members));
}

/** Replaces the grids that only lay out the page by what they hold. */
export function unwrap(parts: Part[]): Part[] {
  return concatMap(parts, part => {
    if (part.type !== 'grid') {
      return [part];
    }
    const cells = part.cells.map(cell => withParts(cell, unwrap(cell.parts)));
    return concatMap(piecesOf(withoutSpacers(cells)), unwrapPiece);
  });
}
