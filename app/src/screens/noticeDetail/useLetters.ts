import {
  LIMITS,
  type Notice,
  type NoticeAttachment,
} from '@notice-board/contract';
import { useMemo, useState } from 'react';
import { fetchLetter, letterAtHand, storedLetter } from '../../sync/letters';
import { lettersOf, type Letter, type LetterAnswer } from './letters';
import { useKeepAsking } from './useKeepAsking';

/** A notice's attachments as letters: stored ones at once, and the others as the server reads them. */
export function useLetters(
  notice: Notice | undefined,
  isWatched: boolean,
): Letter[] {
  const [answers, setAnswers] = useState<Record<string, LetterAnswer>>({});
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
  const topic = notice?.attachments.map(file => keyOf(notice, file)).join();

  useKeepAsking(isWatched && (topic ?? false), async (signal, round) => {
    if (!notice) {
      return false;
    }
    const show = (file: NoticeAttachment, answer: LetterAnswer): void => {
      const key = keyOf(notice, file);
      setAnswers(known =>
        known[key] === answer || signal.aborted
          ? known
          : { ...known, [key]: answer },
      );
    };
    const due =
      round === 0
        ? notice.attachments.filter(file => file.status !== 'unreadable')
        : letters
            .filter(({ state }) => state === 'pending' || state === 'notLoaded')
            .flatMap(letter => letter.files);
    const unsettled = await Promise.all(
      due.map(async (file, index) => {
        const stored = await storedLetter(notice, file.id);
        if (stored) {
          show(file, stored);
        }
        // One call at a time is held open, since a phone has few connections.
        const wait = round > 0 && index === 0 ? LIMITS.noticeWaitSeconds : 0;
        const answer =
          (await fetchLetter(notice, file.id, { wait, signal })) ?? stored;
        show(file, answer ?? 'notLoaded');
        return !answer || answer.status === 'pending';
      }),
    );
    return unsettled.includes(true);
  });
  return letters;
}

function keyOf(notice: Notice, file: NoticeAttachment): string {
  return `${notice.contentKey} ${file.id} ${file.status}`;
}
