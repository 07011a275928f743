import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FileStore } from '../../src/files/fileStore';
import { readSettings } from '../../src/settings';

const quarter = fill => Buffer.alloc(2 ** 18, fill);

async function megabyteOfDisk() {
  const folder = await mkdtemp(join(tmpdir(), 'notice-board-files-'));
  let now = Date.now();
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => ++now);
  onTestFinished(() => {
    clock.mockRestore();
    return rm(folder, { recursive: true });
  });
  return () =>
    new FileStore(readSettings({ FILES_FOLDER: folder, FILES_QUOTA_MB: '1' }));
}

async function kept(store, keys) {
  let found = '';
  for (const key of keys) {
    const file = await store.open(key);
    found +=
      file && (await buffer(file.stream)).length === file.size ? key : '';
  }
  return found;
}

test('the files that were unused longest make room, also after a restart', async () => {
  const start = await megabyteOfDisk();
  const store = start();
  for (const key of 'abcd') {
    await store.put(key, quarter(key));
  }
  await kept(store, 'a');
  await store.put('e', quarter('e'));
  expect(await kept(store, 'abcde')).toBe('ade');

  const restarted = start();
  await Promise.all([...'fghij'].map(key => restarted.put(key, quarter(key))));
  expect(await kept(restarted, 'adefghij')).toMatch(/^g?hij$/);
  await expect(restarted.put('k', Buffer.alloc(2 ** 21))).rejects.toThrow(
    'FILES_QUOTA_MB',
  );
});

test('removing one key leaves another with the same bytes', async () => {
  const store = (await megabyteOfDisk())();
  await store.put('a', quarter(0));
  await store.put('b', quarter(0));
  await store.sweep(async () => ['a']);
  expect(await kept(store, 'ab')).toBe('b');
});
