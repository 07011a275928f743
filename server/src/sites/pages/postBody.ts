import { hasChildren, isTag, type AnyNode, type Element } from 'domhandler';
import { nextElementSibling } from 'domutils';
import {
  ancestorsOf,
  elementsIn,
  enclosing,
  isBlank,
  isNamed,
  isWithin,
  labelledBy,
  piecesOf,
  siblingsAfter,
  textOf,
  type Piece,
} from '../../html/dom';
import {
  HEADING_TAGS,
  onlyLabel,
  skinsLabelCell,
  SURROUNDINGS,
} from './labels';
import type { PostHeading } from './postHeading';

const BODY_LABEL = onlyLabel('내 ?용|본문');
const OTHER_FACT = onlyLabel(
  '전화(번호)?|연락처|이메일|담당(자|부서)?|부서명?|분류|구분|카테고리|게시 ?기간',
);
const NEIGHBOUR_LABEL = /^[▲▼△▽ ]*(이전|다음) ?글( ?:| ?[이가]? ?없|$)/;
const BUTTON = /^(목록(으로|보기)?|인쇄|답글|댓글.{0,6}|(이전|다음)글 .*)$/;
const COMMENTS =
  /^(댓글|덧글|한 ?줄 ?(의견|답변)|코멘트) ?(목록|쓰기|[[(]?\d+[\])개]?)?$/;
const FOOTER = /copyright|all rights reserved|^개인정보 ?처리 ?방침$/i;
const MOST_PIECES_IN_FACTS = 100;
const MOST_PIECES_IN_LABEL_LINE = 12;

/** A teacher's sentence may hold the same words, in a span of their own. */
function isInSentence({ text, node }: Piece): boolean {
  const line = enclosing(node, 'p');
  return (
    line !== undefined &&
    (piecesOf(line, MOST_PIECES_IN_LABEL_LINE + 1).length >
      MOST_PIECES_IN_LABEL_LINE ||
      (elementsIn(line, 'a').length === 0 &&
        !/^[ :]*$|없/.test(textOf(line).replace(text, ''))))
  );
}

/** A skin gives its comments a heading, a count, a name or a box to type in. A teacher's line has none. */
function headsComments({ text, node }: Piece, start: AnyNode): boolean {
  const boxes = ancestorsOf(node).filter(box => !isWithin(start, box));
  const beside = [node, ...boxes.slice(0, 2)].flatMap(
    level => nextElementSibling(level) ?? [],
  );
  return (
    !enclosing(node, 'p') &&
    (/\d|목록/.test(text) ||
      boxes.some(
        box =>
          isNamed(box, ...HEADING_TAGS, 'a', 'button', 'label', 'form') ||
          (box.name === 'th' && !boxes.some(({ name }) => name === 'table')) ||
          /comment|cmt|repl/i.test(`${box.attribs.id} ${box.attribs.class}`),
      ) ||
      isNamed(beside[0], 'textarea', 'input', 'form', 'ul'))
  );
}

function endsPost(piece: Piece, start: AnyNode): boolean {
  const { text, node } = piece;
  return (
    (NEIGHBOUR_LABEL.test(text) && !isInSentence(piece)) ||
    (COMMENTS.test(text) && headsComments(piece, start)) ||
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

/** A stray tag in a pasted body closes its box early, and leaves the rest beside it. */
export function bodyIn(box: Element): AnyNode[] {
  return [
    ...box.children,
    ...siblingsAfter(
      box,
      node =>
        isTag(node) &&
        !['p', 'table', 'td', 'span', 'br', 'img'].includes(node.name) &&
        (node.name !== 'div' ||
          'class' in node.attribs ||
          'id' in node.attribs),
    ),
  ];
}

/** The body in an unknown skin: what follows the heading, less the lists of files, up to the links to other posts. */
export function bodyAfter(
  { lastNode: start, titleNode: title, following }: PostHeading,
  fileLists: AnyNode[],
): AnyNode[] {
  const end =
    following.find(piece => endsPost(piece, start))?.node ??
    footerAmong(following, start, title);
  const skipped = new Set(fileLists);
  let from = start;
  for (const { text, node } of following.slice(0, MOST_PIECES_IN_FACTS)) {
    if (node === end) {
      break;
    }
    const cell = skinsLabelCell(node, start);
    if (cell && BODY_LABEL.test(text)) {
      skipped.add(cell);
      from = cell;
      break;
    }
    if (cell && OTHER_FACT.test(text)) {
      labelledBy(cell).forEach(part => skipped.add(part));
    }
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
  for (const level of [from, ...ancestorsOf(from)]) {
    const siblings = siblingsAfter(level);
    const body = siblings.flatMap(take);
    if (!isBlank(body)) {
      return body;
    }
    const hasEmptyBodyRow =
      level.parent &&
      isWithin(title, level.parent) &&
      siblings.some(node => isNamed(node, 'tr') && isBlank(node));
    if (ended || hasEmptyBodyRow || from !== start) {
      break;
    }
  }
  return [];
}
