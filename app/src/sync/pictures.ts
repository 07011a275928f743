import { MINUTE, SECOND } from '@notice-board/contract';
import { isAxiosError } from 'axios';
import { noop, retry, Semaphore } from 'es-toolkit';
import { httpClient } from '../services/http';
import { letterShelf } from '../storage/letterShelf';
import { whenCacheIsCleared } from '../store/otherCaches';

// Android allows five calls to a host, and two may be held open.
const connections = new Semaphore(2);
const WHILE_QUEUED = {
  retries: 20,
  delay: 3 * SECOND,
  shouldRetry: (error: unknown) => isAxiosError(error) && error.status === 429,
};

const MOST_CHARACTERS_IN_MEMORY = 4_000_000;

export interface OwnedPicture {
  noticeId: string;
  url: string;
}

const downloads = new Map<string, Promise<string>>();
let inMemory = new Map<string, string>();

whenCacheIsCleared(async () => inMemory.clear());

/** A picture that was brought into memory, in time for a screen's first frame. */
export const pictureAtHand = (url: string): string | undefined =>
  inMemory.get(url);

const storedPicture = async (
  noticeId: string,
  url: string,
): Promise<string | void> =>
  inMemory.get(url) ?? letterShelf.read(noticeId, url).catch(noop);

/** Leaves in memory those of the stored pictures that fit, the first ones first, and no others. */
export async function warmPictures(
  pictures: readonly OwnedPicture[],
): Promise<void> {
  const warm = new Map<string, string>();
  let room = MOST_CHARACTERS_IN_MEMORY;
  for (const { noticeId, url } of pictures) {
    const length = await letterShelf.lengthOf(noticeId, url);
    const picture =
      length && length <= room && (await storedPicture(noticeId, url));
    if (picture) {
      warm.set(url, picture);
      room -= picture.length;
    }
  }
  inMemory = warm;
}

async function fetchPicture(url: string): Promise<Blob> {
  await connections.acquire();
  const { data, headers } = await httpClient
    .get<Blob>(url, {
      responseType: 'blob',
      timeout: MINUTE,
      allowAbsoluteUrls: false,
      // A copy in the system's own cache would outlast "Clear cache".
      headers: { 'cache-control': 'no-store' },
    })
    .finally(() => connections.release());
  const type = String(headers['content-type']);
  // A Wi-Fi sign-in page answers 200 too.
  if (!type.startsWith('image/')) {
    throw new Error('The answer is no picture.');
  }
  // Android's blob has no type of its own.
  return data.slice(0, data.size, type);
}

function dataUrlOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

async function download(noticeId: string, url: string): Promise<string> {
  const write = letterShelf.writerFor(noticeId, url);
  const picture = await dataUrlOf(await fetchPicture(url));
  write(picture).catch(noop);
  return picture;
}

/** A picture as a data URL, from the phone's shelf or else from the server. An address never changes its bytes. */
export async function loadPicture(
  noticeId: string,
  url: string,
): Promise<string> {
  const stored = await storedPicture(noticeId, url);
  if (stored) {
    return stored;
  }
  const loading =
    downloads.get(url) ??
    download(noticeId, url).finally(() => downloads.delete(url));
  downloads.set(url, loading);
  return loading;
}

/** For a screen. Background work does not wait in line, since its timer may never fire. */
export const awaitPicture = (noticeId: string, url: string): Promise<string> =>
  retry(() => loadPicture(noticeId, url), WHILE_QUEUED);
