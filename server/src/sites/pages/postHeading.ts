import type { AnyNode } from 'domhandler';
import {
  ancestorsOf,
  BLOCK_TAGS,
  enclosing,
  isWithin,
  piecesOf,
  type Piece,
} from '../../html/dom';
import {
  HEADING_TAGS,
  isBadge,
  skinsLabelCell,
  textWithoutBadges,
  TITLE_LABEL,
} from './labels';
import { findPostFacts, type PostFacts } from './postFacts';

const PIECES_ABOVE_FACTS = 10;

/** A post's title and facts, and where they stand. */
export interface PostHeading extends Pick<PostFacts, 'author' | 'postedAt'> {
  title: string;
  titleNode: AnyNode;
  lastNode: AnyNode;
  /** Its own pieces, less the author's name, which may be a link. */
  pieces: Piece[];
  /** The page's pieces after it. */
  following: Piece[];
}

/** In the facts' own table, or at the start of a heading that stands beside them. */
function labelsTitle({ text, node }: Piece, facts: AnyNode): boolean {
  const heading = enclosing(node, 'h1', ...HEADING_TAGS);
  return (
    TITLE_LABEL.test(text) &&
    Boolean(
      skinsLabelCell(node, facts) ??
      (heading?.parent &&
        isWithin(facts, heading.parent) &&
        piecesOf(heading, 2).length > 1),
    )
  );
}

/** The title stands near the facts under its own label, or else just before them. */
function titleIndexOf(pieces: Piece[], { first, last }: PostFacts): number {
  const facts = pieces[first]?.node;
  const from = Math.max(first - PIECES_ABOVE_FACTS, 0);
  const label = pieces
    .slice(from, last + 2)
    .findIndex(piece => facts && labelsTitle(piece, facts));
  const isWords = ({ text, node }: Piece): boolean =>
    !isBadge(text) && !enclosing(node, 'button', 'caption');
  return label < 0
    ? pieces.slice(0, first).findLastIndex(isWords)
    : pieces.findIndex(
        (piece, index) => index > from + label && isWords(piece),
      );
}

/** The whole line that the piece is part of. */
function titleAround({ node, text }: Piece, facts: AnyNode): string {
  const apart = ancestorsOf(node).filter(
    ancestor => !isWithin(facts, ancestor),
  );
  const line = apart.find(({ name }) => BLOCK_TAGS.has(name)) ?? apart.at(-1);
  return (line ? textWithoutBadges(line, TITLE_LABEL) : text).replace(
    /^제목 ?: ?/,
    '',
  );
}

export function findPostHeading(
  pieces: Piece[],
  now: number,
): PostHeading | undefined {
  const facts = findPostFacts(pieces, now);
  if (!facts) {
    return undefined;
  }
  const { author, postedAt, first, last } = facts;
  const titleIndex = titleIndexOf(pieces, facts);
  const end = Math.max(titleIndex, last);
  const [title, firstFact, lastPiece] = [
    pieces[titleIndex],
    pieces[first],
    pieces[end],
  ];
  return (
    title &&
    firstFact &&
    lastPiece && {
      author,
      postedAt,
      title: titleAround(title, firstFact.node),
      titleNode: title.node,
      lastNode: lastPiece.node,
      pieces: pieces
        .slice(Math.min(titleIndex, first), end + 1)
        .filter(({ text }) => text !== author),
      following: pieces.slice(end + 1),
    }
  );
}
