import { isForGrade } from '@notice-board/contract';
import { difference } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store';
import { selectNotice } from '../../store/selectors';
import type { Followers } from '../../utils/followers';
import type { NoticePages } from './types';

/** Leaves out the weekly plans of other grades, where a school keeps them all on one board. */
export function useOwnGrades(
  pages: NoticePages,
  followers: Followers,
): NoticePages {
  const { ids: loaded } = pages;
  const hasGradedBoard = Object.values(followers)
    .flat()
    .some(({ board }) => board.onlyGrade !== null);
  const others = useAppSelector(
    state =>
      (hasGradedBoard ? loaded : [])?.filter(id => {
        const { boardId = '', title = '' } = selectNotice(state, id) ?? {};
        return followers[boardId]?.every(
          ({ board }) => !isForGrade(title, board.onlyGrade),
        );
      }) ?? [],
    shallowEqual,
  );
  const ids = useMemo(
    () => loaded && difference(loaded, others),
    [loaded, others],
  );
  return { ...pages, ids };
}
