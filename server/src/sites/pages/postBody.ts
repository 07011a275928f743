import { hasChildren, isTag, type AnyNode, type Element } from 'domhandler';
import {
  ancestorsOf,
  BLOCK_TAGS,
  elementsIn,
  enclosing,
  isNamed,
  isWithin,
  linesOf,
  siblingsAfter,
  textOf,
  type Piece,
} from '../../html/dom';
import { onlyLabel, SURROUNDINGS } from './labels';

const FILE_LABELS = '첨부 ?파일|첨부|파일|다운로드 횟수';
const FILE_LABEL = new RegExp(
  `^(${FILE_LABELS}) ?(\\(?\\d+개?\\)?)? ?:? ?(없음|[이가] 없습니다\\.?)?$`,
);
const FILE_WORDS = new RegExp(
  `${FILE_LABELS}|(전체 ?)?(다운로드|내려받기)|미리 ?보기|바로 ?(보기|듣기)|URL ?복사|없음|\\(.{0,30}?\\)|[\\d.,]+ ?[KM]?B|[\\s\\d:,|-]`,
  'gi',
);
const FILE_LINE = /\.[a-z]\w{1,4}(?![\w가-힣./])|파일이 없습니다/i;
const BODY_LABEL = onlyLabel('내 ?용|본문');
const NEIGHBOUR_LABEL = /^[▲▼△▽ ]*(이전|다음) ?글( ?:| ?[이가]? ?없|$)/;
const BUTTON = /^(목록(으로|보기)?|인쇄|답글|댓글.{0,6}|(이전|다음)글 .*)$/;
const COMMENTS =
  /^(댓글|덧글|한 ?줄 ?(의견|답변)|코멘트) ?(목록|쓰기|[[(]?\d+[\])개]?)?$/;
const FOOTER = /copyright|all rights reserved|^개인정보 ?처리 ?방침$/i;

const isBlank = (nodes: AnyNode | AnyNode[]): boolean =>
  !textOf(nodes) && elementsIn(nodes, 'img', 'iframe', 'video').length === 0;

/** Nothing but a label, file names and their buttons. */
function isFileList(node: AnyNode, fileLinks: Set<Element>): boolean {
  const omit = (element: Element): boolean => fileLinks.has(element);
  const hasPicture = elementsIn(node, 'img').some(
    image =>
      !enclosing(image, 'a') && !/ico|btn/i.test(image.attribs.src ?? ''),
  );
  return (
    !hasPicture &&
    linesOf(node, omit).every(
      line =>
        !line.replace(FILE_WORDS, '') ||
        (FILE_LINE.test(line) && !/https?:|www\.|@/.test(line)),
    )
  );
}

function fileListAround(
  label: AnyNode,
  start: AnyNode,
  fileLinks: Set<Element>,
): AnyNode[] {
  let top = label;
  while (
    top.parent &&
    !isWithin(start, top.parent) &&
    isFileList(top.parent, fileLinks)
  ) {
    top = top.parent;
  }
  const holdsLink = (node: AnyNode): boolean =>
    elementsIn(node).some(element => fileLinks.has(element));
  const beside = siblingsAfter(
    top,
    sibling =>
      !isFileList(sibling, fileLinks) ||
      (isTag(sibling)
        ? !holdsLink(sibling)
        : isNamed(top, ...BLOCK_TAGS) && holdsLink(top) && !isBlank(sibling)),
  );
  const list = [top, ...beside];
  // The bare word within a teacher's sentence is no label.
  return list.some(holdsLink) || !enclosing(label, 'p') ? list : [];
}

/** A teacher's sentence may hold the same words, in a span of their own. */
function isInSentence({ text, node }: Piece): boolean {
  const line = enclosing(node, 'p');
  return (
    line !== undefined &&
    elementsIn(line, 'a').length === 0 &&
    !/^[ :]*$|없/.test(textOf(line).replace(text, ''))
  );
}

function endsPost({ text, node }: Piece): boolean {
  return (
    (NEIGHBOUR_LABEL.test(text) && !isInSentence({ text, node })) ||
    (COMMENTS.test(text) && !enclosing(node, 'p')) ||
    (BUTTON.test(text) && Boolean(enclosing(node, 'a', 'button')))
  );
}

/** The box of the page's last copyright line. An earlier one was pasted with the body. */
function footerAmong(
  following: Piece[],
  start: AnyNode,
  title: AnyNode,
): AnyNode | undefined {
  const line = following.findLast(({ text }) => FOOTER.test(text))?.node;
  const box =
    line && ancestorsOf(line).findLast(part => !isWithin(start, part));
  const postBox = ancestorsOf(start).find(part => isWithin(title, part));
  return box && box.parent !== postBox ? box : line;
}

/**
 * The body in an unknown skin: what follows the post's heading, less the list of files, up to the
 * links to other posts. `following` are the page's pieces after `start`, the heading's last node.
 */
export function bodyAfter(
  start: AnyNode,
  title: AnyNode,
  following: Piece[],
  fileLinks: Set<Element>,
): AnyNode[] {
  const endIndex = following.findIndex(endsPost);
  const end = following[endIndex]?.node ?? footerAmong(following, start, title);
  const skipped = new Set<AnyNode>();
  const labels = following
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(({ text }) => FILE_LABEL.test(text));
  // The skin's own labels stand before or after the body, and trying each one costs a pass over it.
  for (const { node } of new Set([
    ...labels.slice(0, 3),
    ...labels.slice(-3),
  ])) {
    fileListAround(node, start, fileLinks).forEach(part => skipped.add(part));
  }
  const opening = following.find(
    ({ node }) => ![node, ...ancestorsOf(node)].some(part => skipped.has(part)),
  );
  const labelCell =
    opening &&
    BODY_LABEL.test(opening.text) &&
    enclosing(opening.node, 'th', 'dt');
  if (
    labelCell &&
    enclosing(labelCell, 'table') === enclosing(start, 'table')
  ) {
    skipped.add(labelCell);
  }
  const mixed = new Set<AnyNode>(
    [...skipped, end ?? []].flat().flatMap(ancestorsOf),
  );

  let ended = false;
  const take = (node: AnyNode): AnyNode[] => {
    ended ||=
      node === end ||
      isNamed(node, ...SURROUNDINGS) ||
      (isTag(node) &&
        /foot(?!note)/i.test(`${node.attribs.id} ${node.attribs.class}`));
    if (ended || skipped.has(node)) {
      return [];
    }
    // These belong to the skin's table or list, since the teacher's own come whole.
    return hasChildren(node) &&
      (mixed.has(node) || isNamed(node, 'tbody', 'tr', 'td', 'dd', 'li'))
      ? node.children.flatMap(take)
      : [node];
  };
  for (const level of [start, ...ancestorsOf(start)]) {
    const siblings = siblingsAfter(level);
    const body = siblings.flatMap(take);
    if (!isBlank(body)) {
      return body;
    }
    const hasEmptyBodyRow =
      level.parent &&
      isWithin(title, level.parent) &&
      siblings.some(node => isNamed(node, 'tr') && isBlank(node));
    if (ended || hasEmptyBodyRow) {
      break;
    }
  }
  return [];
}
