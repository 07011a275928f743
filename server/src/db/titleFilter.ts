import type { TitleFilter } from '@notice-board/contract';

export const FILTER_COLUMNS = ['mutedWords', 'onlyGrade'] as const;

export interface FilterColumns {
  mutedWords: string | null;
  onlyGrade: number | null;
}

export function titleFilterOf({
  mutedWords,
  onlyGrade,
}: FilterColumns): TitleFilter {
  return { mutedWords: JSON.parse(mutedWords ?? '[]'), onlyGrade };
}
