import type { Notice } from '@notice-board/contract';
import { useEffect, useState } from 'react';
import { storedLetter } from '../../sync/letters';

type LetterTexts = ReadonlyMap<Notice, string>;

async function readLetterTexts(notices: Notice[]): Promise<LetterTexts> {
  const texts = new Map<Notice, string>();
  for (const notice of notices) {
    for (const { id } of notice.attachments) {
      const { text = '' } = (await storedLetter(notice, id)) ?? {};
      texts.set(notice, `${texts.get(notice) ?? ''}\n${text}`);
    }
  }
  return texts;
}

/** The text of each notice's letters, as far as the phone stores them. Undefined until it is read. */
export function useLetterTexts(
  notices: Record<string, Notice> | undefined,
): LetterTexts | undefined {
  const [texts, setTexts] = useState<LetterTexts>();
  useEffect(() => {
    let isWanted = true;
    if (notices) {
      readLetterTexts(Object.values(notices)).then(
        read => isWanted && setTexts(read),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [notices]);
  return texts;
}
