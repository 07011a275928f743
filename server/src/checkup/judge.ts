import { followsClass, type BoardKind } from '@notice-board/contract';
import { SourceError } from '../sites/errors';
import type { Exam, Found } from './examine';

export const VERDICTS = ['ok', 'partial', 'failed'] as const;

export interface Problem {
  part: 'site' | 'classes' | BoardKind | 'files' | 'meals';
  error: SourceError;
}

export interface Judgement {
  verdict: (typeof VERDICTS)[number];
  /** Gravest first. */
  problems: Problem[];
}

/** `failed` leaves a parent nothing to follow. A board that the type does not need may be absent, but not broken. */
export function judge(exam: Found<Exam>): Judgement {
  if (exam instanceof SourceError) {
    return { verdict: 'failed', problems: [{ part: 'site', error: exam }] };
  }
  const { type, classes, boards, meals, barredFiles } = exam;
  const needs: BoardKind[] = followsClass(type)
    ? ['classNotice']
    : ['schoolNotice', 'homeLetter'];
  const problemOf = (part: Problem['part'], error: unknown): Problem[] =>
    error instanceof SourceError ? [{ part, error }] : [];
  const problems = [
    ...problemOf('classes', followsClass(type) && classes),
    ...[
      ...boards.filter(({ kind }) => needs.includes(kind)),
      ...boards.filter(({ kind, source }) => source && !needs.includes(kind)),
    ].flatMap(({ kind, failure }) => problemOf(kind, failure)),
    ...barredFiles.flatMap(error => problemOf('files', error)),
    // It holds for the whole province, and nobody can mend it.
    ...problemOf('meals', meals).filter(
      ({ error }) => error.reason !== 'unsupportedPlatform',
    ),
  ];
  if (!boards.some(({ posts }) => posts)) {
    return { verdict: 'failed', problems };
  }
  return { verdict: problems.length > 0 ? 'partial' : 'ok', problems };
}

/** The same for all schools that have the problem, such as `classes: loginNeeded`. */
export function causeOf({ part, error }: Problem): string {
  return `${part}: ${error.reason}`;
}
