import { isTag, type AnyNode, type Element } from 'domhandler';
import {
  BLOCK_TAGS,
  elementsIn,
  enclosing,
  isBlank,
  isNamed,
  isWithin,
  labelledBy,
  linesOf,
  siblingsAfter,
  textOf,
  type Piece,
} from '../../html/dom';
import { skinsLabelCell } from './labels';

const FILE_LABELS =
  '첨부 ?파일 ?목록|첨부 ?파일|첨부 ?자료|파일 ?첨부|첨부|파일|다운로드 횟수';
export const FILE_LABEL = new RegExp(
  `^(${FILE_LABELS}) ?(\\(?\\d+개?\\)?)? ?:? ?(없음|[이가] 없습니다\\.?)?$`,
);
const FILE_WORDS = new RegExp(
  `${FILE_LABELS}|(전체 ?)?(다운로드|내려받기)|미리 ?보기|바로 ?(보기|듣기)|URL ?복사|없음|[([].{0,30}?[)\\]]|[KM]?B(ytes?)?|[\\s\\d.:,|회-]`,
  'gi',
);
const UP_TO_EXTENSION = /^.*\.[a-z]\w{1,4}(?![\w가-힣./])|^.*파일이 없습니다/i;
const LONGEST_LINE = 500;

export function isNamedForFiles({ attribs }: Element): boolean {
  return /(?<!pro)file|atch|attach/i.test(`${attribs.id} ${attribs.class}`);
}

function isFileLine(line: string): boolean {
  return (
    line.length <= LONGEST_LINE &&
    !/https?:|www\.|@/.test(line) &&
    !line.replace(UP_TO_EXTENSION, '').replace(FILE_WORDS, '')
  );
}

/** Nothing but a label, file names and their buttons. */
function isFileList(node: AnyNode, fileLinks: Set<Element>): boolean {
  const hasPicture = elementsIn(node, 'img').some(
    image =>
      !enclosing(image, 'a') && !/ico|btn/i.test(image.attribs.src ?? ''),
  );
  return (
    !hasPicture &&
    linesOf(node, element => fileLinks.has(element)).every(isFileLine)
  );
}

/** A box with no label or name, which holds files and nothing else. */
export function isBareFileBox(node: AnyNode, fileLinks: Set<Element>): boolean {
  return (
    isNamed(node, 'div') &&
    elementsIn(node).some(element => fileLinks.has(element)) &&
    isFileList(node, fileLinks)
  );
}

/** With no file beside it, the same word may be a line that the teacher typed. */
function isSkinsLabel(label: AnyNode, box: AnyNode, heading: AnyNode): boolean {
  const standsApart = box.parent !== null && isWithin(heading, box.parent);
  const looksTyped =
    enclosing(label, 'p') ||
    (!/없/.test(textOf(box)) &&
      (isNamed(label.parent, 'div') ||
        (isNamed(label.parent, 'td') && elementsIn(box, 'td').length === 1)));
  return elementsIn(box).some(isNamedForFiles) || (standsApart && !looksTyped);
}

function fileListAround(
  label: AnyNode,
  heading: AnyNode,
  fileLinks: Set<Element>,
): AnyNode[] {
  const cell = enclosing(label, 'dt') ?? skinsLabelCell(label, heading);
  if (cell) {
    return labelledBy(cell);
  }
  let top = label;
  while (
    top.parent &&
    !isWithin(heading, top.parent) &&
    isFileList(top.parent, fileLinks)
  ) {
    top = top.parent;
  }
  const holdsFile = (node: AnyNode): boolean =>
    elementsIn(node).some(
      element => fileLinks.has(element) || element.name === 'script',
    );
  const isWhole = isNamed(top, ...BLOCK_TAGS) && holdsFile(top);
  const list = [
    top,
    ...siblingsAfter(
      top,
      next =>
        (isTag(next) ? !holdsFile(next) : isWhole && !isBlank(next)) ||
        !isFileList(next, fileLinks),
    ),
  ];
  return list.some(holdsFile) || isSkinsLabel(label, top, heading) ? list : [];
}

/** The nodes that make up the skin's lists of files, found by their labels among the pieces. */
export function fileListsAmong(
  pieces: Piece[],
  heading: AnyNode,
  fileLinks: Set<Element>,
): AnyNode[] {
  const labels = pieces.filter(({ text }) => FILE_LABEL.test(text));
  // The skin's own labels stand before or after the body, and trying each one costs a pass over it.
  return [...new Set([...labels.slice(0, 3), ...labels.slice(-3)])].flatMap(
    ({ node }) => fileListAround(node, heading, fileLinks),
  );
}
