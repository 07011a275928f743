import type { EarlierContent, Notice } from '@notice-board/contract';
import { diffArrays, type ChangeObject } from 'diff';
import { difference, intersection } from 'es-toolkit';

/** Past this many edits, comparing is slow and the text counts as rewritten. */
const MOST_EDITS = 200;

export interface Piece {
  text: string;
  change?: 'added' | 'removed';
}

export interface NoticeChanges {
  /** Empty when the title stayed. */
  title: Piece[];
  lines: Piece[][];
  pictures: boolean;
  files: { name: string; change: 'added' | 'removed' | 'replaced' }[];
}

function compare(
  before: string[],
  after: string[],
  comparator?: (old: string, now: string) => boolean,
): Omit<ChangeObject<string[]>, 'count'>[] {
  return (
    diffArrays(before, after, { comparator, maxEditLength: MOST_EDITS }) ?? [
      { value: before, added: false, removed: true },
      { value: after, added: true, removed: false },
    ]
  );
}

// Whole words, so that 10,000원 is struck out and not just one of its digits.
const wordsOf = (line: string): string[] => line.split(/\s+/).filter(Boolean);

const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map(line => wordsOf(line).join(' '))
    .filter(Boolean);

const changedWords = (before: string, after: string): Piece[] =>
  compare(wordsOf(before), wordsOf(after))
    .filter(({ value }) => value.length > 0)
    .map(({ value, added, removed }) => ({
      text: value.join(' '),
      ...(added && { change: 'added' }),
      ...(removed && { change: 'removed' }),
    }));

function areAlike(before: string, after: string): boolean {
  const [old, now] = [wordsOf(before), wordsOf(after)];
  return 2 * intersection(old, now).length >= Math.max(old.length, now.length);
}

/** Lines that were replaced by others. One that was only reworded is shown once, with its old words in place. */
function replacedLines(before: string[], after: string[]): Piece[][] {
  let [old, now] = [0, 0];
  return compare(before, after, areAlike).flatMap(({ value, added, removed }) =>
    value.map(() =>
      changedWords(
        added ? '' : (before[old++] ?? ''),
        removed ? '' : (after[now++] ?? ''),
      ),
    ),
  );
}

export function changedLines(before: string, after: string): Piece[][] {
  const parts = compare(linesOf(before), linesOf(after));
  return parts.flatMap(({ value, added, removed }, index) => {
    const next = parts[index + 1];
    if (removed) {
      return replacedLines(value, next?.added ? next.value : []);
    }
    return added && !parts[index - 1]?.removed ? replacedLines([], value) : [];
  });
}

export function changesSince(
  before: EarlierContent,
  notice: Notice,
): NoticeChanges {
  const steps = notice.earlier.slice(0, notice.earlier.indexOf(before) + 1);
  const names = notice.attachments.map(file => file.name);
  const title = changedWords(before.title, notice.title);
  const files = {
    replaced: intersection(
      intersection(names, before.fileNames),
      steps.flatMap(step => step.replacedFileNames),
    ),
    added: difference(names, before.fileNames),
    removed: difference(before.fileNames, names),
  };
  return {
    title: title.some(piece => piece.change) ? title : [],
    lines: changedLines(before.bodyText, notice.bodyText),
    pictures: steps.some(step => step.picturesChanged),
    files: (['replaced', 'added', 'removed'] as const).flatMap(change =>
      files[change].map(name => ({ name, change })),
    ),
  };
}

/** The content that this parent last read. One who read none may still have seen the first in an alert. */
export function contentToCompare(
  { earlier, contentKey }: Notice,
  readKey: string | undefined,
): EarlierContent | undefined {
  const others = earlier.filter(content => content.contentKey !== contentKey);
  return readKey === contentKey
    ? others[0]
    : (others.find(content => content.contentKey === readKey) ?? others.at(-1));
}
