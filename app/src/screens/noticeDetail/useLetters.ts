import {
  LIMITS,
  type Notice,
  type NoticeAttachment,
} from '@notice-board/contract';
import { useEffect, useMemo, useReducer } from 'react';
import { fetchLetter, letterAtHand, storedLetter } from '../../sync/letters';
import { lettersOf, type Letter, type LetterAnswer } from './letters';
import { useKeepAsking } from './useKeepAsking';

type Answers = Record<string, LetterAnswer>;

const keyOf = (notice: Notice, file: NoticeAttachment): string =>
  `${notice.contentKey} ${file.id} ${file.status}`;

const withAnswer = (
  known: Answers,
  [key, answer]: [string, LetterAnswer],
): Answers => (known[key] === answer ? known : { ...known, [key]: answer });

/** A notice's attachments as letters: stored ones at once, and the others as the server reads them. */
export function useLetters(
  notice: Notice | undefined,
  isWatched: boolean,
): Letter[] {
  const [answers, note] = useReducer(withAnswer, {});
  const letters = useMemo(
    () =>
      notice
        ? lettersOf(
            notice.attachments,
            file =>
              letterAtHand(notice, file.id) ?? answers[keyOf(notice, file)],
          )
        : [],
    [answers, notice],
  );

  useEffect(() => {
    notice?.attachments
      .filter(file => !letterAtHand(notice, file.id))
      .forEach(async file => {
        const stored = await storedLetter(notice, file.id);
        if (stored) {
          note([keyOf(notice, file), stored]);
        }
      });
  }, [notice]);

  const topic = notice?.attachments.map(file => keyOf(notice, file)).join();
  useKeepAsking(isWatched && (topic ?? false), async (signal, round) => {
    if (!notice) {
      return false;
    }
    // A stored letter is asked for once too, since its pictures may have moved.
    const due = letters
      .filter(
        ({ state }) =>
          state !== 'unreadable' && (round === 0 || state !== 'ready'),
      )
      .flatMap(letter => letter.files);
    const unsettled = await Promise.all(
      due.map(async (file, index) => {
        // One call at a time is held open, since a phone has few connections.
        const wait = index === due.length - 1 ? LIMITS.noticeWaitSeconds : 0;
        const answer = await fetchLetter(notice, file.id, { wait, signal });
        if (!signal.aborted) {
          note([keyOf(notice, file), answer ?? 'notLoaded']);
        }
        return !answer || answer.status === 'pending';
      }),
    );
    return unsettled.includes(true);
  });
  return letters;
}
