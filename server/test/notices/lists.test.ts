import { DAY, HOUR, MINUTE } from '@notice-board/contract';
import { typedBody } from '@notice-board/stand-in';
import { expect, test } from 'vitest';
import {
  allNotices,
  followedClass,
  pass,
  postDaily,
  postMany,
  requestsFor,
  serverForTest,
  titlesOf,
} from '../support/scene';

test.each([
  [20, '2026-04-15'],
  [27, '2026-05-03'],
  [50, '2026-05-03'],
  [10, '2019-01-01'],
  [30, '2026-05-13'],
])(
  'of 65 daily posts all are listed in the site’s order, though number %i is dated %s',
  async (number, date) => {
    const { board, notices, pollForAlerts } = await followedClass({
      prepare: scene => (postDaily(scene.board, 65)[number - 1].date = date),
    });
    expect(titlesOf(await notices())).toEqual(titlesOf(board.posts));
    expect(await pollForAlerts()).toEqual([]);
  },
);

test('a board whose old posts are numbered backwards is listed in the site’s order too', async () => {
  const { board, notices, pollForAlerts } = await followedClass({
    prepare: scene => {
      const ids = postDaily(scene.board, 65).map(post => post.id);
      scene.board.posts.forEach(post => (post.id = ids.pop()));
    },
  });
  board.post({ title: '새 글' });
  expect(await pollForAlerts()).toEqual(['새 글']);
  expect(titlesOf(await notices())).toEqual(titlesOf(board.posts));
});

test('a gap in a stored board heals by itself, with no alert', async () => {
  const { server, board, phone, notices } = await followedClass({
    prepare: scene => postMany(scene.board, 45),
  });
  await server.context.db
    .deleteFrom('notices')
    .where('title', 'in', titlesOf(board.posts.slice(15, 34)))
    .execute();
  await pass(server, 2 * DAY);
  expect(titlesOf(await notices())).toEqual(titlesOf(board.posts));
  expect(await phone.takePushes()).toEqual([]);
});

test('all 35 posts of the last week count as unread from the first read on', async () => {
  const { subscription, notices } = await followedClass({
    prepare: ({ board }) => {
      postDaily(board, 30, '2026-05-05');
      postMany(board, 35, { date: '2026-05-06' });
    },
  });
  expect((await subscription()).recentNoticeIds).toHaveLength(35);
  await notices();
  expect((await subscription()).recentNoticeIds).toHaveLength(35);
});

test('a first read lists the posts, and an old body comes when it is opened or later', async () => {
  const server = await serverForTest();
  const school = server.province.schools.elementary;
  postDaily(school.board('3학년 2반'), 20);
  const phone = await server.newPhone();
  const pages = requestsFor(server, '/view/');
  const { body } = await phone.addStudent('민준', school.id, '3학년 2반');
  const notices = () => allNotices(phone, body.subscriptions[0].boardId);
  const withBody = async () =>
    titlesOf((await notices()).filter(notice => !notice.bodyPending));
  expect(await withBody()).toEqual(['0일 전']);

  const opened = await phone.call(
    'GET',
    `/notices/${(await notices())[17].id}?wait=10`,
  );
  expect(opened.body).toMatchObject({ bodyPending: false, version: 1 });
  expect(await withBody()).toEqual(['0일 전', '17일 전']);
  await pass(server, 0);
  expect(await withBody()).toHaveLength(20);
  expect(pages).toHaveLength(20);
});

test('an old pinned post is among the pinned at once, and in the list only at its place', async () => {
  const { board, notices } = await followedClass({
    prepare: scene => (postDaily(scene.board, 70)[55].pinned = true),
  });
  expect(await notices('pinned=true')).toMatchObject([
    { title: '55일 전', bodyPending: false },
  ]);
  expect(titlesOf(await notices())).toEqual(titlesOf(board.posts));
});

test('changedSince gives just what was added, corrected or withdrawn', async () => {
  const { server, board, notices, subscription } = await followedClass({
    prepare: scene => postMany(scene.board, 25),
  });
  const { revision } = await subscription();
  await pass(server, HOUR);
  expect((await subscription()).revision).toBe(revision);

  board.posts[22].body = '<p>고침</p>';
  board.remove(board.posts[12]);
  board.post({ title: '새 글' });
  await pass(server, HOUR, 10 * MINUTE);
  expect(await notices(`changedSince=${revision}&limit=2`)).toMatchObject([
    { title: '새 글' },
    { title: '소식 13', withdrawn: true },
    { title: '소식 3', bodyText: '고침' },
  ]);
  expect(
    await notices(`changedSince=${(await subscription()).revision}`),
  ).toEqual([]);
});

test.each([
  ['준비물', ['둘']],
  ['<9회>', ['하나']],
  ['오늘의 공부', ['하나']],
  ['quiz', ['셋']],
  ['100%', ['셋']],
  ['%', ['셋']],
  ['_', []],
  ["' or 1=1 --", []],
  ['준비물'.normalize('NFD'), ['둘']],
])('a search for %s finds %j', async (q, titles) => {
  const { notices } = await followedClass({
    prepare: ({ board }) => {
      board.posts = [];
      board.post({
        title: '하나',
        body: typedBody('받아쓰기 <9회>\n<오늘의 공부>'),
      });
      board.post({
        title: '둘',
        body: '<span>준비</span><span>물은</span> 줄자',
      });
      board.post({ title: '셋', body: 'QUIZ 100%' });
    },
  });
  expect(titlesOf(await notices(`q=${encodeURIComponent(q)}`))).toEqual(titles);
});

test('only notices from 7 days before following can be unread', async () => {
  const { subscription, notices } = await followedClass({
    prepare: ({ board }) => {
      board.posts = [];
      ['2026-05-05', '2026-05-06', '2026-05-13'].forEach(date =>
        board.post({ title: date, date }),
      );
    },
  });
  expect((await subscription()).recentNoticeIds).toEqual(
    (await notices()).slice(0, 2).map(notice => notice.id),
  );
});

test('a device that does not follow the board gets neither its list nor its notices', async () => {
  const { server, notices } = await followedClass();
  const [{ id, boardId }] = await notices();
  const stranger = await server.newPhone();
  expect((await stranger.call('GET', `/notices/${id}`)).status).toBe(404);
  expect(
    (await stranger.call('GET', `/boards/${boardId}/notices`)).status,
  ).toBe(404);
});
