import {
  schoolQuerySchema,
  type School,
  type SchoolType,
} from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounced } from '../../hooks/useDebounced';
import { standingFailureOf, type Failure } from '../../services/http';
import { backend } from '../../sync/backend';

interface SchoolSearchState {
  isTooShort: boolean;
  /** Undefined until the first answer. */
  schools: School[] | undefined;
  failure: Failure | undefined;
  retry: () => void;
}

/** Only the newest query's answer is ever shown. With no match of the chosen type, other types are offered. */
export function useSchoolSearch(
  text: string,
  type: SchoolType,
): SchoolSearchState {
  const q = schoolQuerySchema.shape.q.safeParse(useDebounced(text)).data;
  const ofType = backend.useSchoolsQuery(q ? { q, type } : skipToken);
  const isWidened = ofType.currentData?.items.length === 0;
  const ofAnyType = backend.useSchoolsQuery(q && isWidened ? { q } : skipToken);
  const query = isWidened ? ofAnyType : ofType;
  const { data, isFetching, refetch } = query;
  return {
    isTooShort: !q,
    // Earlier matches stay while a syllable is being composed. An earlier "none" does not.
    schools: isFetching && !data?.items.length ? undefined : data?.items,
    failure: standingFailureOf(query),
    retry: refetch,
  };
}
