import { postedDate } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import type { Entry } from '../directory/entries';
import { SourceError } from '../sites/errors';
import type { Exam, Found } from './examine';
import { causeOf, judge } from './judge';

export const REPORT_COLUMNS = [
  'code',
  'name',
  'type',
  'platform',
  'boards',
  'classes',
  'newestPost',
  'meals',
  'verdict',
  'cause',
  'detail',
] as const;
export const BETWEEN_CAUSES = '; ';

export type ReportRow = Partial<
  Record<(typeof REPORT_COLUMNS)[number], string>
>;

function findingsOf({ platform, boards, classes, meals }: Exam): ReportRow {
  const dates = boards.flatMap(({ posts = [] }) =>
    posts.map(post => postedDate(post.postedAt)),
  );
  return {
    platform,
    boards: boards.flatMap(({ kind, posts }) => (posts ? kind : [])).join(' '),
    classes: String(classes instanceof SourceError ? 0 : classes.length),
    newestPost: dates.sort().at(-1),
    meals: meals instanceof SourceError ? meals.reason : String(meals.length),
  };
}

export function reportRowOf(
  { id, name, type }: Entry,
  exam: Found<Exam>,
): ReportRow {
  const { verdict, problems } = judge(exam);
  return {
    code: id,
    name,
    type,
    ...(exam instanceof SourceError ? {} : findingsOf(exam)),
    verdict,
    cause: uniq(problems.map(causeOf)).join(BETWEEN_CAUSES),
    detail: uniq(problems.map(({ error }) => error.message)).join(' '),
  };
}
