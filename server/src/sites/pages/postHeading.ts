import type { AnyNode, Element } from 'domhandler';
import {
  ancestorsOf,
  BLOCK_TAGS,
  enclosing,
  isWithin,
  type Piece,
} from '../../html/dom';
import {
  HEADING_TAGS,
  isBadge,
  textWithoutBadges,
  TITLE_LABEL,
} from './labels';
import { findPostFacts, type PostFacts } from './postFacts';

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

/** The title stands just before the facts, or just after them under its own label. */
function titleIndexOf(pieces: Piece[], { first, last }: PostFacts): number {
  const [lastFact, next, value] = pieces.slice(last, last + 3);
  const around = (
    piece: Piece | undefined,
    ...tags: string[]
  ): Element | undefined => piece && enclosing(piece.node, ...tags);
  const sharesWithLabel = (
    piece: Piece | undefined,
    ...tags: string[]
  ): boolean => around(piece, ...tags) === around(next, ...tags);
  const isLabelled =
    TITLE_LABEL.test(next?.text ?? '') &&
    ((around(next, 'th', 'dt') && sharesWithLabel(lastFact, 'table')) ||
      (around(next, 'h1', ...HEADING_TAGS) &&
        sharesWithLabel(value, 'h1', ...HEADING_TAGS)));
  return isLabelled
    ? last + 2
    : pieces
        .slice(0, first)
        .findLastIndex(
          ({ text, node }) =>
            !isBadge(text) && !enclosing(node, 'button', 'caption'),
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
