import { createContext, useContext } from 'react';
import type { TNode } from 'react-native-render-html';
import { TYPE } from '../../constants/theme';

/** The width of the body, or of the cell that is being drawn. */
export const FrameWidth = createContext(0);

export const BLOCK_GAP = 14;
export const QUOTE_INDENT = 15;
const INDENTS: Record<string, number> = {
  blockquote: QUOTE_INDENT,
  li: 2 * TYPE.reading.fontSize,
};

export function useAvailableWidth(tnode: TNode): number {
  let width = useContext(FrameWidth);
  for (
    let outer = tnode.parent;
    outer && outer.tagName !== 'td' && outer.tagName !== 'th';
    outer = outer.parent
  ) {
    width -= INDENTS[outer.tagName ?? ''] ?? 0;
  }
  return width;
}
