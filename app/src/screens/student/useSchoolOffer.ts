import {
  followsClass,
  type List,
  type School,
  type SchoolBoard,
  type SchoolClass,
} from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useToday } from '../../hooks/useToday';
import { standingFailureOf, type Failure } from '../../services/http';
import { useAppSelector } from '../../store';
import { selectIsWaitingInLine } from '../../store/selectors';
import { backend } from '../../sync/backend';
import { useSchoolBoardsQuery } from '../../sync/schoolBoards';
import { areLastYears } from '../../utils/schoolYear';

interface Listing<Item> {
  items: Item[] | undefined;
  isLoading: boolean;
  /** Our own server has others to serve first. */
  isInLine: boolean;
  failure: Failure | undefined;
  retry: () => void;
}

export interface SchoolOffer {
  classes: Listing<SchoolClass>;
  boards: Listing<SchoolBoard>;
  /** Why the child may be saved without a class. */
  classless?: 'unreadable' | 'lastYears';
}

function useListing<Item>(
  endpoint: string,
  query: {
    currentData?: List<Item>;
    error?: unknown;
    isFetching: boolean;
    refetch: () => void;
  },
): Listing<Item> {
  const items = query.currentData?.items;
  return {
    items,
    isLoading: !items && query.isFetching,
    isInLine: useAppSelector(state => selectIsWaitingInLine(state, endpoint)),
    failure: items ? undefined : standingFailureOf(query),
    retry: query.refetch,
  };
}

/** The classes and school-wide boards on a school's site. A middle or high school's need no choosing. */
export function useSchoolOffer(school: School | null): SchoolOffer {
  const today = useToday();
  const id = school && followsClass(school.type) ? school.id : skipToken;
  const classes = useListing<SchoolClass>(
    'classes',
    backend.useClassesQuery(id),
  );
  const boards = useListing<SchoolBoard>(
    'schoolBoards',
    useSchoolBoardsQuery(id),
  );
  // A site that is down or under maintenance may well have class pages. One that shows its boards is neither.
  const reason = classes.failure?.reason;
  const lacksClasses = reason !== undefined && reason !== 'siteDown';
  if (lacksClasses && boards.isLoading) {
    return { classes: { ...boards, items: undefined }, boards };
  }
  if (lacksClasses && boards.items?.length) {
    return { classes, boards, classless: 'unreadable' };
  }
  const isOutdated = classes.items && areLastYears(classes.items, today);
  return { classes, boards, classless: isOutdated ? 'lastYears' : undefined };
}
