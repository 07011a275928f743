import { DAY, HOUR, SECOND } from '@notice-board/contract';
import { expect, test } from 'vitest';
import {
  pass,
  postDaily,
  postMany,
  serverForTest,
  titlesOf,
} from '../support/scene';

async function unreadBoard() {
  const server = await serverForTest();
  const school = server.province.schools.middle;
  ['공지사항', '가정통신문'].forEach(name =>
    postDaily(school.board(name), 5, '2026-05-12'),
  );
  const join = async () => {
    const phone = await server.newPhone();
    await phone.addStudent('지우', school.id);
    return {
      ...phone,
      alerts: async () => (await phone.takePushes()).map(push => push.body),
    };
  };
  return { server, school, board: school.board('공지사항'), join };
}

test('a child is added while the site is down; a post of the next day alerts once, and Home recovers', async () => {
  const { server, school, board, join } = await unreadBoard();
  school.fault = 'error';
  const parent = await join();
  await pass(server, 0, DAY);
  board.post({ title: '휴업 안내' });
  school.fault = undefined;
  await pass(server, HOUR, HOUR);
  expect(await parent.alerts()).toEqual(['휴업 안내']);
  expect(
    (await parent.call('GET', '/students')).body.items[0].subscriptions,
  ).toMatchObject([
    { status: 'ok', newestNotice: { title: '휴업 안내' } },
    { status: 'ok' },
  ]);
});

test('a late first read alerts each parent from the day of their own save, and one who has just saved to nothing', async () => {
  const { server, board, join } = await unreadBoard();
  const early = await join();
  board.post({ title: '수요일' });
  server.clock.advance(DAY);
  const late = await join();
  board.post({ title: '목요일' });
  server.clock.advance(1);
  const prompt = await join();
  await pass(server, 10 * SECOND, HOUR);
  expect(await early.alerts()).toEqual(['수요일', '목요일']);
  expect(await late.alerts()).toEqual(['목요일']);
  expect(await prompt.alerts()).toEqual([]);
});

test('a late first read loses none of the posts behind a page that fails', async () => {
  const { server, board, join } = await unreadBoard();
  const parent = await join();
  const posts = postMany(board, 14);
  Object.assign(board, { fault: 'error', faultFromPage: 2 });
  await pass(server, HOUR);
  board.fault = undefined;
  await pass(server, HOUR);
  expect(await parent.alerts()).toEqual(titlesOf(posts));
});
