import { HOUR, MINUTE } from '@notice-board/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  followedClass,
  pass,
  postDaily,
  requestsFor,
  titlesOf,
} from '../support/scene';

async function searchedBoard(prepare, options = {}) {
  const scene = await followedClass({
    prepare: ({ board }) => prepare(board),
    ...options,
  });
  const { server, phone } = scene;
  const { boardId } = await scene.subscription();
  const search = async () =>
    (await phone.call('GET', `/boards/${boardId}/notices?q=줄넘기`)).body;
  /** Asks, lets the reading that it starts end, and asks again. */
  const searchOn = async () => {
    await search();
    await server.context.sites.settled();
    return search();
  };
  return { ...scene, search, searchOn };
}

test('a search has 90 days read, and says how far it has got', async () => {
  const { server, phone, search, searchOn } = await searchedBoard(board => {
    postDaily(board, 140);
    [3, 60, 90].forEach(age => (board.posts[age].body = '줄 넘기 대회'));
    board.posts[19].date = '2025-01-01';
  });
  const pages = requestsFor(server, '/view/');
  expect(await search()).toMatchObject({
    items: [{ title: '3일 전' }],
    searchedSince: '2026-04-27',
    complete: false,
  });
  const { items, ...coverage } = await searchOn();
  expect(titlesOf(items)).toEqual(['3일 전', '60일 전', '90일 전']);
  expect(coverage).toEqual({ searchedSince: '2026-02-12', complete: true });
  expect(pages).toHaveLength(91 - 20);
  expect(await phone.takePushes()).toEqual([]);
});

test('in autumn a search reaches the start of the school year', async () => {
  const { searchOn } = await searchedBoard(
    board => {
      const march = postDaily(board, 30, '2026-03-10');
      march[9].body = '줄넘기';
      postDaily(board, 20, '2026-11-02').push(...march);
    },
    { now: '2026-11-02T15:00:00+09:00' },
  );
  expect(await searchOn()).toMatchObject({
    items: [{ postedAt: '2026-03-01' }],
    searchedSince: '2026-03-01',
    complete: true,
  });
});

test('a search claims no day whose letter or page is still to be read, and gives up on a private or broken one', async () => {
  const { server, searchOn } = await searchedBoard(board => {
    postDaily(board, 30);
    board.posts[21].fault = 'private';
    board.posts[23].files = ['안내장.hwp'];
    board.posts[25].fault = 'error';
  });
  expect(await searchOn()).toMatchObject({
    searchedSince: '2026-04-21',
    complete: false,
  });
  await server.runJobs();
  expect(await searchOn()).toMatchObject({
    searchedSince: '2026-04-19',
    complete: false,
  });
  await pass(server, 10 * MINUTE, HOUR);
  expect(await searchOn()).toMatchObject({ complete: true });
});

test('reading stops when nobody searches any more', async () => {
  const { server, search } = await searchedBoard(board => postDaily(board, 90));
  const interest = new AbortController();
  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(interest.signal);
  onTestFinished(() => timeout.mockRestore());
  let pages = 0;
  server.province.onRequest = ({ url }) =>
    url.includes('/view/') && ++pages && interest.abort();
  await search();
  await server.context.sites.settled();
  await server.runJobs();
  expect(pages).toBeGreaterThan(0);
  expect(pages).toBeLessThanOrEqual(5);
});
