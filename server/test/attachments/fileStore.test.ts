import { mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import cacache from 'cacache';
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
  const settings = readSettings({ FILES_FOLDER: folder, FILES_QUOTA_MB: '1' });
  return {
    folder,
    store: new FileStore(settings),
    restarted: new FileStore(settings),
  };
}

async function kept(store, keys) {
  let found = '';
  for (const key of keys) {
    const file = await store.open(key);
    found += file ? key : '';
    await file?.handle.close();
  }
  return found;
}

test('the files that were unused longest make room, also after a restart', async () => {
  const { store, restarted } = await megabyteOfDisk();
  for (const key of 'abcd') {
    await store.put(key, quarter(key));
  }
  await kept(store, 'a');
  await store.put('e', quarter('e'));
  expect(await kept(store, 'abcde')).toBe('ade');

  await Promise.all([...'fghij'].map(key => restarted.put(key, quarter(key))));
  expect(await kept(restarted, 'adefghij')).toMatch(/^g?hij$/);
  await expect(restarted.put('k', Buffer.alloc(2 ** 21))).rejects.toThrow(
    'FILES_QUOTA_MB',
  );
});

test('removing one key leaves another with the same bytes', async () => {
  const { store } = await megabyteOfDisk();
  await store.put('a', quarter(0));
  await store.put('b', quarter(0));
  expect(await store.sizeInBytes()).toBe(2 ** 18);
  await store.sweep(async () => ['a']);
  expect(await kept(store, 'ab')).toBe('b');
});

test('a file that was cut short counts as missing, and can be stored again', async () => {
  const { store, folder } = await megabyteOfDisk();
  await store.put('a', quarter(0));
  await truncate((await cacache.get.info(folder, 'a')).path, 10);
  expect(await kept(store, 'a')).toBe('');
  await store.put('a', quarter(0));
  expect(await kept(store, 'a')).toBe('a');
});
