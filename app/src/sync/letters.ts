import type { AttachmentContent, Notice } from '@notice-board/contract';
import { isEqual, noop } from 'es-toolkit';
import { BACKEND_CALLS } from '../services/endpoints';
import { letterShelf } from '../storage/letterShelf';
import { whenCacheIsCleared } from '../store/otherCaches';
import { callBackend } from './callBackend';

const MOST_IN_MEMORY = 200;

type LetterOwner = Pick<Notice, 'id' | 'contentKey'>;

const inMemory = new Map<string, AttachmentContent>();

whenCacheIsCleared(() => {
  inMemory.clear();
  return letterShelf.clear();
});

/** A correction may have replaced the file, so a letter that was stored before it is not used. */
const nameOf = (notice: LetterOwner, fileId: string): string =>
  `${fileId} ${notice.contentKey}`;

function remember(name: string, letter: AttachmentContent): void {
  inMemory.set(name, letter);
  [...inMemory.keys()]
    .slice(0, -MOST_IN_MEMORY)
    .forEach(old => inMemory.delete(old));
}

/** A letter that was used lately, in time for a screen's first frame. */
export function letterAtHand(
  notice: LetterOwner,
  fileId: string,
): AttachmentContent | undefined {
  return inMemory.get(nameOf(notice, fileId));
}

export async function storedLetter(
  notice: LetterOwner,
  fileId: string,
): Promise<AttachmentContent | undefined> {
  const name = nameOf(notice, fileId);
  const text =
    !inMemory.has(name) &&
    (await letterShelf.read(notice.id, name).catch(noop));
  if (text) {
    remember(name, JSON.parse(text));
  }
  return inMemory.get(name);
}

/** Brings the stored letters of the first notices into memory. */
export async function warmLetters(notices: readonly Notice[]): Promise<void> {
  const files = notices.flatMap(notice =>
    notice.attachments.map(({ id }) => ({ notice, id })),
  );
  for (const { notice, id } of files.slice(0, MOST_IN_MEMORY / 2)) {
    await storedLetter(notice, id);
  }
}

/** Undefined when the server gave no answer. A letter that is ready is stored. */
export async function fetchLetter(
  notice: LetterOwner,
  fileId: string,
  { wait, signal }: { wait?: number; signal?: AbortSignal },
): Promise<AttachmentContent | undefined> {
  const name = nameOf(notice, fileId);
  const write = letterShelf.writerFor(notice.id, name);
  const { data } = await callBackend<AttachmentContent>({
    ...BACKEND_CALLS.attachment(fileId),
    params: { wait },
    signal,
  });
  if (data?.status !== 'ready') {
    return data;
  }
  if (!isEqual(data, inMemory.get(name))) {
    remember(name, data);
    write(JSON.stringify(data)).catch(noop);
  }
  return inMemory.get(name);
}
