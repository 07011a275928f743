import { searchForm } from '@notice-board/contract';
import { useState } from 'react';
import { useDebounced } from '../useDebounced';

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The words to search for, once typing has paused. */
  query: string;
}

export function useSearchText(start = ''): SearchText {
  const [text, setText] = useState(start);
  // Pasted text may hold tabs and the like, which the server refuses.
  const words = useDebounced(text).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  const isBlank = text === '' || searchForm(words) === '';
  return { text, setText, query: isBlank ? '' : words.trim().normalize('NFC') };
}
