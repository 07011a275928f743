import { DAY, HOUR, isReadAs, MINUTE } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  allNotices,
  followedClass,
  pass,
  postDaily,
  postMany,
  requestsFor,
  serverForTest,
} from '../support/scene';

test.each([
  [{ body: '<p>9시로 바뀌었습니다</p>' }, { bodyText: '9시로 바뀌었습니다' }],
  [{ title: '고친 제목' }, { title: '고친 제목' }],
  [{ files: ['수정본.hwp'] }, { attachments: [{ name: '수정본.hwp' }] }],
])(
  'an edit of %j updates and marks the notice, with no second push',
  async (edit, expected) => {
    const { server, board, phone, notices } = await followedClass();
    const [{ id, title, bodyText }] = await notices();
    Object.assign(board.posts[0], edit);
    await pass(server, HOUR);
    const [edited, ...others] = await notices();
    expect(edited).toMatchObject({
      ...expected,
      id,
      edited: true,
      earlier: [{ title, bodyText }],
    });
    expect(others.some(notice => notice.edited)).toBe(false);
    expect(await phone.takePushes()).toEqual([]);
  },
);

test.each([4, 19])(
  'a fee that changes in a notice of %i days ago is seen on opening it',
  async age => {
    const { server, board, phone, notices } = await followedClass({
      prepare: scene => (postDaily(scene.board, 20)[age].body = '10,000원'),
    });
    const { id } = (await notices())[age];
    const open = async wait =>
      (await phone.call('GET', `/notices/${id}?wait=${wait}`)).body;
    board.posts[age].body = '15,000원';
    const reads = requestsFor(server, `/${board.posts[age].id}`);

    expect((await open(0)).bodyText).toBe('10,000원');
    expect(await open(10)).toMatchObject({
      bodyText: '15,000원',
      earlier: [{ bodyText: '10,000원' }],
    });
    server.clock.advance(9 * MINUTE);
    await open(10);
    expect(reads).toHaveLength(1);
    server.clock.advance(MINUTE);
    await open(10);
    expect(reads).toHaveLength(2);
  },
);

test('a time that changes in the evening makes the morning’s notice unread within the hour', async () => {
  const { server, board, subscription, notices } = await followedClass({
    now: '2026-05-13T08:50:00+09:00',
  });
  const post = board.post({ title: '내일 출발', body: '9:30 출발' });
  await pass(server, 10 * MINUTE, 9.5 * HOUR);
  const [read] = await notices();
  post.body = '8:40 출발';
  await pass(server, 59 * MINUTE);

  const { newestNotice, recentNotices } = await subscription();
  expect(newestNotice).toMatchObject({
    id: read.id,
    edited: true,
    preview: '8:40 출발',
  });
  expect(isReadAs(read.contentKey, recentNotices[0])).toBe(false);
});

test('a post is read again hourly on its first day, daily for a week, and then left alone', async () => {
  const { server, board } = await followedClass({
    prepare: scene => postDaily(scene.board, 1),
  });
  const start = server.clock.now();
  const reads = requestsFor(server, `/${board.posts[0].id}`);
  while (server.clock.now() < start + 10 * DAY) {
    server.clock.advance(HOUR);
    await server.runJob('recheck');
  }
  expect(reads.map(time => (time - start) / HOUR)).toEqual([
    ...range(1, 24),
    ...range(24, 8 * 24, 24),
  ]);
});

test('a correction whose read fails is found by the next try', async () => {
  const { server, board, notices } = await followedClass({
    prepare: scene => postDaily(scene.board, 20),
  });
  const post = Object.assign(board.posts[9], {
    title: '고친 제목',
    body: '고친 글',
    fault: 'error',
  });
  await pass(server, 10 * MINUTE);
  post.fault = undefined;
  await pass(server, 10 * MINUTE);
  expect((await notices())[9]).toMatchObject({
    title: '고친 제목',
    bodyText: '고친 글',
    earlier: [{ title: '9일 전' }],
  });
});

test('a maintenance page with a date changes nothing', async () => {
  const { server, board, notices } = await followedClass({
    prepare: scene => postMany(scene.board, 15),
  });
  const before = await notices();
  board.posts.forEach(post => (post.fault = 'datedMaintenance'));
  await pass(server, HOUR, HOUR);
  expect((await notices()).slice(0, 15)).toEqual(before.slice(0, 15));
});

test('a title that the list cuts short is pushed whole, and only a real change to it is a correction', async () => {
  const server = await serverForTest();
  const school = server.province.schools.boardCntsMiddle;
  const phone = await server.newPhone();
  const { body } = await phone.addStudent('지우', school.id);
  await pass(server, 0);
  const title =
    '2026학년도 1학기 현장체험학습 참가 신청서 제출 및 안전 교육 실시 안내 (1차)';
  const post = school.board('공지사항').post({ title });
  await pass(server, 10 * MINUTE);
  expect(await phone.takePushes()).toMatchObject([{ body: title }]);

  const notice = async () =>
    (await allNotices(phone, body.subscriptions[0].boardId))[1];
  school.board('공지사항').post({ title: '다음 글' });
  await pass(server, HOUR);
  expect(await notice()).toMatchObject({ title, version: 1 });
  post.title = title.replace('1차', '2차');
  await pass(server, HOUR, DAY);
  expect(await notice()).toMatchObject({
    title: post.title,
    earlier: [{ title }],
  });
});

test('a corrected title makes a notice unread even when its page is private', async () => {
  const { server, board, notices } = await followedClass();
  const post = board.post({ title: '9:30 출발', fault: 'private' });
  await pass(server, HOUR);
  const [read] = await notices();
  post.title = '8:40 출발';
  await pass(server, HOUR);
  const [corrected] = await notices();
  expect(corrected).toMatchObject({
    title: '8:40 출발',
    earlier: [{ title: '9:30 출발' }],
  });
  expect(isReadAs(read.contentKey, corrected)).toBe(false);
});

test('a fee that changes between two openings minutes apart is seen an interval after the first', async () => {
  const { server, board, phone, notices } = await followedClass({
    prepare: scene => postDaily(scene.board, 20),
  });
  const { id } = (await notices())[10];
  const open = () => phone.call('GET', `/notices/${id}?wait=10`);
  const reads = requestsFor(server, `/${board.posts[10].id}`);
  await open();
  board.posts[10].body = '15,000원';
  for (const minutes of [2, 7, 1]) {
    await open();
    await pass(server, minutes * MINUTE);
  }
  expect((await notices())[10].bodyText).toBe('15,000원');
  await open();
  expect(reads).toHaveLength(2);
});
