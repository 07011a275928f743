import type {
  AttachmentContent,
  NoticeAttachment,
} from '@notice-board/contract';
import { partition, sortBy, union } from 'es-toolkit';
import { isPrintOf, type NamedLetter } from '../../utils/sameLetter';

export type LetterAnswer = AttachmentContent | 'notLoaded';

type ReadyLetter = { state: 'ready'; content: AttachmentContent };

/** One thing to read. It has two files when the school posted it both as HWP and as PDF. */
export type Letter = { files: [NoticeAttachment, ...NoticeAttachment[]] } & (
  | ReadyLetter
  | { state: 'unreadable'; reason: NoticeAttachment['reason'] }
  | { state: 'pending' | 'notLoaded' }
);

function letterOf(
  file: NoticeAttachment,
  answer: LetterAnswer | undefined,
): Letter {
  const files: Letter['files'] = [file];
  if (file.status === 'unreadable') {
    return { files, state: 'unreadable', reason: file.reason };
  }
  if (answer === 'notLoaded') {
    return { files, state: answer };
  }
  if (!answer || answer.status === 'pending') {
    return { files, state: 'pending' };
  }
  return answer.status === 'ready'
    ? { files, state: 'ready', content: answer }
    : { files, state: 'unreadable', reason: answer.reason };
}

export function lettersOf(
  files: readonly NoticeAttachment[],
  answerFor: (file: NoticeAttachment) => LetterAnswer | undefined,
): Letter[] {
  const letters = new Set(files.map(file => letterOf(file, answerFor(file))));
  const ready = [...letters].filter(letter => letter.state === 'ready');
  const named = ({
    files: [{ name }],
    content,
  }: Letter & ReadyLetter): NamedLetter => ({
    name,
    ...content,
  });
  for (const print of ready) {
    const original = ready.find(
      other =>
        other.files.length === 1 && isPrintOf(named(print), named(other)),
    );
    if (original) {
      letters.delete(print);
      original.files.push(...print.files);
      original.content = {
        ...original.content,
        pages: print.content.pages,
        links: union(original.content.links, print.content.links),
      };
    }
  }
  return sortBy(
    [...letters],
    [letter => Math.min(...letter.files.map(file => files.indexOf(file)))],
  );
}

const MOST_OPEN_PICTURES = 10;

/** Pictures show in place. Of the documents, the first that is or may become readable is open. */
export function openAtFirst(letters: readonly Letter[]): Letter[] {
  const [pictures, documents] = partition(
    letters.filter(({ state }) => state === 'ready' || state === 'pending'),
    letter => letter.state === 'ready' && letter.content.kind === 'image',
  );
  return [...documents.slice(0, 1), ...pictures.slice(0, MOST_OPEN_PICTURES)];
}
