import { addDays } from '@notice-board/contract';
import { orderBy, range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reconcile } from '../../src/notices/reconcile';

const NOW = Date.parse('2026-05-13T15:00:00+09:00');
const RUNS = Number(process.env.PROPERTY_RUNS ?? 60);

const postOf = (serial, age) => ({
  sourcePostId: String(serial),
  title: `글 ${serial}`,
  postedAt: addDays('2026-05-13', -age),
  pinned: false,
  url: '',
});

/** A board and its notices, kept in memory. */
function createStore() {
  const board = {
    boardKey: 'key',
    lastPolledAt: null,
    polledUpTo: 0,
    completeDownTo: null,
    listedSince: null,
  };
  const stored = [];
  const read = (site, rowCount, purpose) => {
    const posts = uniq([
      ...site.filter(post => post.pinned),
      ...site.slice(0, rowCount),
    ]);
    const listing = {
      purpose,
      posts,
      firstPageSize: 10,
      fromTop: true,
      toEnd: rowCount > site.length,
      brokenOff: false,
      revision: 0,
    };
    const meaning = reconcile(board, stored, listing, NOW);
    stored.forEach(notice =>
      Object.assign(notice, meaning.changes.get(notice.id)),
    );
    for (const { url, pinned, ...post } of meaning.added) {
      const state = {
        withdrawn: 0,
        unlisted: 0,
        revision: 0,
        pinned: Number(pinned),
      };
      stored.push({
        ...post,
        ...state,
        sourceUrl: url,
        currentPostId: post.sourcePostId,
      });
    }
    Object.assign(board, meaning.progress, { lastPolledAt: NOW });
    return meaning;
  };
  const served = () =>
    orderBy(stored, ['position'], ['desc']).filter(
      ({ position }) => position >= (board.completeDownTo ?? -Infinity),
    );
  return { read, served };
}

const step = fc.tuple(
  fc.constantFrom('post', 'pin', 'unpin', 'remove', 'read', 'read'),
  fc.nat(99),
);

test('what is served is always the top of the site’s list, and reading the same list again changes nothing', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 40 }), steps => {
      let site = range(90, 0, -1).map(serial =>
        postOf(serial, (serial * 7) % 40),
      );
      let serial = 90;
      const { read, served } = createStore();
      for (const [action, number] of steps) {
        const post = site[number % site.length];
        if (action === 'post') {
          site.unshift(postOf(++serial, number % 20));
        } else if (action === 'remove') {
          site = site.filter(other => other !== post);
        } else if (action === 'pin') {
          post.pinned = true;
        } else if (action === 'unpin') {
          site.slice(number).forEach(other => (other.pinned = false));
        } else {
          const rowCount = 20 + Math.floor(number ** 2 / 100);
          read(site, 20, 'poll');
          read(site, rowCount, 'sweep');
          const titles = site.map(({ title }) => title);
          const ours = () =>
            served()
              .map(({ title }) => title)
              .filter(title => titles.includes(title));
          const before = ours();
          expect(before).toEqual(titles.slice(0, before.length));
          expect(read(site, rowCount, 'sweep').added).toEqual([]);
          expect(ours()).toEqual(before);
        }
      }
    }),
    { seed: 10, numRuns: RUNS },
  );
});

test('only a list that states its years moves a notice into a later one', () => {
  const { read, served } = createStore();
  read([postOf(1, 370)], 10, 'poll');
  read([{ ...postOf(1, 5), lacksYear: true }], 10, 'poll');
  expect(served()).toMatchObject([{ postedAt: '2025-05-08' }]);
  read([postOf(1, 5)], 10, 'poll');
  expect(served()).toMatchObject([{ postedAt: '2026-05-08' }]);
});
