import {
  hasChildren,
  isTag,
  isText,
  type AnyNode,
  type Element,
  type Text,
} from 'domhandler';

export const UNSEEN_TAGS = new Set([
  'script',
  'style',
  'title',
  'template',
  'noscript',
  'select',
  'xml',
  'svg',
]);

export const BLOCK_TAGS = new Set(
  'address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tbody td textarea tfoot th thead tr ul'.split(
    ' ',
  ),
);

// Most texts have nothing but ASCII, whole syllables and single spaces.
const MAY_BE_UNTIDY = /[^ -~가-힣]| {2}/;

/** One line, composed, without the control characters that a database or a notification refuses. */
export function tidy(text: string): string {
  const trimmed = text.trim();
  if (!MAY_BE_UNTIDY.test(trimmed)) {
    return trimmed;
  }
  return trimmed
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function isNamed(
  node: AnyNode | null | undefined,
  ...names: string[]
): boolean {
  return node != null && isTag(node) && names.includes(node.name);
}

export function hasClass(element: Element, names: readonly string[]): boolean {
  return (
    element.attribs.class?.split(/\s+/).some(name => names.includes(name)) ??
    false
  );
}

/** Visits the nodes and all below them in page order. Returning false skips a node's children. */
export function walk(
  nodes: AnyNode | readonly AnyNode[],
  visit: (node: AnyNode) => boolean | void,
): void {
  for (const node of 'type' in nodes ? [nodes] : nodes) {
    if (visit(node) !== false && hasChildren(node)) {
      walk(node.children, visit);
    }
  }
}

/** The elements with one of the names, or all of them, the given nodes included. */
export function elementsIn(
  nodes: AnyNode | readonly AnyNode[],
  ...names: string[]
): Element[] {
  const found: Element[] = [];
  walk(nodes, node => {
    if (isTag(node) && (names.length === 0 || names.includes(node.name))) {
      found.push(node);
    }
  });
  return found;
}

/** Nearest first. */
export function ancestorsOf(node: AnyNode): Element[] {
  const ancestors: Element[] = [];
  for (
    let parent = node.parent;
    parent && isTag(parent);
    parent = parent.parent
  ) {
    ancestors.push(parent);
  }
  return ancestors;
}

export function enclosing(
  node: AnyNode,
  ...names: string[]
): Element | undefined {
  return ancestorsOf(node).find(ancestor => names.includes(ancestor.name));
}

export function isWithin(node: AnyNode, container: AnyNode): boolean {
  return (
    node === container ||
    (node.parent !== null && isWithin(node.parent, container))
  );
}

/** The siblings after a node, up to the first that `ends` the run. */
export function siblingsAfter(
  node: AnyNode,
  ends?: (sibling: AnyNode) => boolean,
): AnyNode[] {
  const siblings: AnyNode[] = [];
  for (let next = node.next; next && !ends?.(next); next = next.next) {
    siblings.push(next);
  }
  return siblings;
}

/** A visible text node that is not blank. */
export interface Piece {
  text: string;
  node: Text;
}

export function piecesOf(
  nodes: AnyNode | readonly AnyNode[],
  most = Infinity,
): Piece[] {
  const pieces: Piece[] = [];
  const fills = (node: AnyNode): boolean => {
    const text = isText(node) && node.data.trim() && tidy(node.data);
    return text
      ? pieces.push({ text, node }) >= most
      : hasChildren(node) &&
          !(isTag(node) && UNSEEN_TAGS.has(node.name)) &&
          node.children.some(fills);
  };
  ('type' in nodes ? [nodes] : nodes).some(fills);
  return pieces;
}

export function firstTextOf(nodes: AnyNode | readonly AnyNode[]): string {
  return piecesOf(nodes, 1)[0]?.text ?? '';
}

/** The visible text, split where a browser starts a new line. */
export function linesOf(
  nodes: AnyNode | readonly AnyNode[],
  omit?: (element: Element) => boolean,
): string[] {
  const spell = (node: AnyNode): string => {
    if (isText(node)) {
      return node.data.replaceAll('\n', ' ');
    }
    if (
      !hasChildren(node) ||
      (isTag(node) && (UNSEEN_TAGS.has(node.name) || omit?.(node)))
    ) {
      return '';
    }
    const inside = node.children.map(spell).join('');
    return isTag(node) && (node.name === 'br' || BLOCK_TAGS.has(node.name))
      ? `\n${inside}\n`
      : inside;
  };
  return [nodes]
    .flat()
    .map(spell)
    .join('')
    .split('\n')
    .map(tidy)
    .filter(Boolean);
}

export function textOf(
  nodes: AnyNode | readonly AnyNode[],
  omit?: (element: Element) => boolean,
): string {
  return linesOf(nodes, omit).join(' ');
}

export function isBlank(nodes: AnyNode | readonly AnyNode[]): boolean {
  return (
    !firstTextOf(nodes) &&
    elementsIn(nodes, 'img', 'iframe', 'video').length === 0
  );
}

/** A `th` or a `dt`, and the cells that it labels. */
export function labelledBy(label: Element): AnyNode[] {
  const rowsBelow = siblingsAfter(label.parent ?? label)
    .filter(isTag)
    .slice(0, Math.max(Number(label.attribs.rowspan) - 1 || 0, 0));
  return [
    label,
    ...siblingsAfter(label, next => isNamed(next, label.name)),
    ...rowsBelow,
  ];
}

/** A table's own rows of cells, whatever wraps them and whichever end tags are missing. */
export function rowsOf(table: Element): Element[][] {
  const rows: Element[][] = [];
  walk(table.children, node => {
    const name = isTag(node) ? node.name : '';
    const isCell = name === 'td' || name === 'th';
    if (name === 'tr' || (isCell && rows.length === 0)) {
      rows.push([]);
    }
    if (isCell) {
      rows.at(-1)?.push(node as Element);
    }
    return name !== 'table';
  });
  return rows;
}
