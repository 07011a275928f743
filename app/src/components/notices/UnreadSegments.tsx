import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store';
import { selectUnreadIds } from '../../store/unread';
import { Segments } from '../common/Segments';

/** The segment that holds all the others' notices. */
export const ALL = '';

export interface UnreadSegmentsProps {
  options: { value: string; label: string; boards: Subscription[] }[];
  selected: string;
  onSelect: (value: string) => void;
}

/** Each segment counts the unread notices of its boards. A lone one is no choice, and is not drawn. */
export function UnreadSegments({
  options,
  isSearching,
  ...choice
}: UnreadSegmentsProps & { isSearching: boolean }): ReactElement | null {
  const counts = useAppSelector(
    state => options.map(({ boards }) => selectUnreadIds(state, boards).length),
    shallowEqual,
  );
  return options.length > 1 ? (
    <Segments
      options={options.map((option, index) => ({
        ...option,
        // Beside a search, a number would be read as its hits.
        unread: isSearching ? 0 : counts[index],
      }))}
      {...choice}
    />
  ) : null;
}
