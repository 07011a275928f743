import { BOARD_KIND_NAMES, followsClass } from '@notice-board/contract';
import { compact, partition } from 'es-toolkit';
import { textOf } from '../html/dom';
import { SourceError } from '../sites/errors';
import type { BoardExam, Exam, Found } from './examine';

const POSTS_SHOWN = 3;

/** What a step found, or why it failed. */
export function describeStep<Result>(
  name: string,
  found: Found<Result>,
  describe: (result: Result) => string[],
): string {
  return found instanceof SourceError
    ? `${name}: FAILED (${found.reason}). ${found.message}`
    : `${name}: ${describe(found).join('\n    ')}`;
}

function describeBoard({
  kind,
  name,
  source,
  posts,
  newest,
  failure,
}: BoardExam): string[] {
  const [found, listed, read] = [
    source ?? failure,
    source && (posts ?? failure),
    posts && (newest ?? failure),
  ] as const;
  return compact([
    found &&
      describeStep(`${BOARD_KIND_NAMES.en[kind]}s (${name})`, found, board => [
        board.publicUrl,
      ]),
    listed &&
      describeStep('  Posts', listed, all => [
        `${all.length} on page 1`,
        ...all
          .toSorted((a, b) => b.postedAt.localeCompare(a.postedAt))
          .slice(0, POSTS_SHOWN)
          .map(post => `${post.postedAt}  ${post.title}`),
      ]),
    read &&
      describeStep(
        '  Newest post',
        read,
        ({ author, body, attachments, hasUnlistedFiles }) => [
          `by ${author || 'no one named'}, ${textOf(body).length} characters, ${attachments.length} files${hasUnlistedFiles ? ', and more whose addresses could not be read' : ''}`,
        ],
      ),
  ]);
}

export function describeExam({
  type,
  boards,
  classes,
  meals,
  barredFiles,
}: Exam): string {
  const [ofClass, ofSchool] = partition(
    boards,
    ({ kind }) => kind === 'classNotice',
  );
  return [
    ...ofSchool.flatMap(describeBoard),
    describeStep('Classes', classes, all => [
      followsClass(type)
        ? `${all.length} (${all.map(({ name }) => name).join(', ')})`
        : 'a middle or high school needs none',
    ]),
    ...ofClass.flatMap(describeBoard),
    describeStep('Meals this week', meals, all => [
      String(all.length),
      ...all.map(
        meal => `${meal.date}  ${meal.mealType}: ${meal.dishes.join(', ')}`,
      ),
    ]),
    ...(barredFiles.length > 0
      ? barredFiles
      : ['not barred by robots.txt']
    ).map(found =>
      describeStep<string>('Files and pictures', found, text => [text]),
    ),
  ].join('\n');
}
