import { DomHandler, isTag, type Document, type ParentNode } from 'domhandler';
import { Parser } from 'htmlparser2';

const MOST_LEVELS = 500;
const MOST_NODES = 500_000;
const TABLE_PARTS = new Set([
  'table',
  'thead',
  'tbody',
  'tfoot',
  'tr',
  'td',
  'th',
]);

export class HtmlLimitError extends Error {}

export interface ParsedHtml {
  root: Document;
  /** The elements whose end tag never came. */
  leftOpen: ParentNode[];
}

class BoundedTree extends DomHandler {
  private nodeCount = 0;

  get open(): ParentNode[] {
    return this.tagStack;
  }

  protected override addNode(node: Document['children'][number]): void {
    if (isTag(node) && this.tagStack.length > MOST_LEVELS) {
      throw new HtmlLimitError(
        `The page nests deeper than ${MOST_LEVELS} levels.`,
      );
    }
    if (++this.nodeCount > MOST_NODES) {
      throw new HtmlLimitError(`The page has more than ${MOST_NODES} nodes.`);
    }
    super.addNode(node);
  }
}

/** As in a browser, a stray end tag that was pasted into a cell cannot close anything outside it. */
class CellScopedParser extends Parser {
  constructor(
    private readonly html: string,
    private readonly tree: BoundedTree,
  ) {
    super(tree);
  }

  override onclosetag(start: number, end: number): void {
    const name = this.html.slice(start, end).toLowerCase();
    const walls = TABLE_PARTS.has(name) ? ['table'] : ['td', 'th'];
    const nearest = this.tree.open.findLast(
      node => isTag(node) && (node.name === name || walls.includes(node.name)),
    );
    if (
      !nearest ||
      name === 'br' ||
      (isTag(nearest) && nearest.name === name)
    ) {
      super.onclosetag(start, end);
    }
  }
}

export function parseHtml(html: string): ParsedHtml {
  const tree = new BoundedTree();
  const parser = new CellScopedParser(html, tree);
  parser.write(html);
  const leftOpen = tree.open.slice(1);
  parser.end();
  return { root: tree.root, leftOpen };
}
