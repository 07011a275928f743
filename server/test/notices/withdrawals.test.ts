import { DAY, HOUR, MINUTE } from '@notice-board/contract';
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

const INTERVAL = 10 * MINUTE;
const withdrawnAmong = notices =>
  titlesOf(notices.filter(notice => notice.withdrawn));

test.each([
  ['from page 2', 25, 14, undefined],
  ['as the oldest of four', 4, 3, 'gone'],
  ['with its address leading to the list', 12, 0, 'toList'],
  ['by making it private', 12, 9, 'private'],
  ['with its address showing an unknown page', 25, 14, 'redesigned'],
])(
  'a post that is deleted %s is withdrawn by two reads an interval apart',
  async (_how, count, index, fault) => {
    const { server, school, board, notices } = await followedClass({
      prepare: scene => {
        scene.board.posts = [];
        postMany(scene.board, count);
      },
    });
    const post = board.posts[index];
    school.deletedPostFault = fault;
    board.remove(post);
    await pass(server, HOUR, INTERVAL - 1);
    expect(withdrawnAmong(await notices())).toEqual([]);
    await pass(server, 1);
    expect(withdrawnAmong(await notices())).toEqual([post.title]);
  },
);

test('a deleted post of a month ago is withdrawn after it is opened, and in days if it is not', async () => {
  const { server, board, phone, notices } = await followedClass({
    prepare: scene => postDaily(scene.board, 45),
  });
  const { id } = (await notices())[31];
  await pass(server, 0);
  [42, 31].forEach(age => board.remove(board.posts[age]));
  await phone.call('GET', `/notices/${id}?wait=10`);
  await pass(server, INTERVAL);
  expect(withdrawnAmong(await notices())).toEqual(['31일 전']);
  await pass(server, DAY, INTERVAL);
  expect(withdrawnAmong(await notices())).toEqual(['31일 전', '42일 전']);
});

test('a withdrawn notice serves nothing, and comes back whole with its push', async () => {
  const { server, board, phone, notices, subscription } = await followedClass();
  const post = board.post({
    title: '잘못 올린 글',
    body: '<p>명단</p><img src="/files/a.png">',
    files: ['명단.xlsx'],
  });
  await server.poll();
  const [{ id, bodyHtml, contentKey }] = await notices();
  const pictureStatus = async () =>
    (await fetch(server.url + /src="(.*?)"/.exec(bodyHtml)[1])).status;
  expect(await pictureStatus()).toBe(200);

  board.remove(post);
  await pass(server, INTERVAL, INTERVAL);
  const [withdrawn] = await notices();
  expect(withdrawn).toMatchObject({
    id,
    withdrawn: true,
    bodyHtml: '',
    attachments: [],
  });
  expect(JSON.stringify(withdrawn)).not.toContain('명단');
  expect(await pictureStatus()).toBe(404);
  expect((await subscription()).recentNoticeIds).not.toContain(id);
  expect(await phone.takePushes()).toEqual([]);

  const held = phone.call('POST', '/push/sync', { wait: 50 });
  board.posts.unshift(post);
  await pass(server, INTERVAL);
  expect((await held).body.items).toMatchObject([{ id }]);
  expect((await notices())[0]).toMatchObject({
    id,
    withdrawn: false,
    bodyText: '명단',
    version: 1,
    contentKey,
  });
  expect(await pictureStatus()).toBe(200);
});

test('a withdrawn post is looked for at widening gaps, and erased after 30 days', async () => {
  const { server, board, notices } = await followedClass({
    prepare: scene => (postDaily(scene.board, 2)[0].body = '명단'),
  });
  const [post] = board.posts;
  const storedTexts = async () => {
    await server.runJob('purge-notices');
    const { db } = server.context;
    return JSON.stringify([
      await db.selectFrom('notices').selectAll().execute(),
      await db.selectFrom('noticeTexts').selectAll().execute(),
    ]);
  };
  board.remove(post);
  await pass(server, INTERVAL, INTERVAL);
  const start = server.clock.now();
  const reads = requestsFor(server, `/${post.id}`);
  for (let count = 0; count < 16; count++) {
    server.clock.advance(INTERVAL);
    await server.runJob('recheck');
  }
  expect(reads.map(time => (time - start) / INTERVAL)).toEqual([
    1, 2, 4, 8, 16,
  ]);
  await pass(server, 29 * DAY);
  expect(await storedTexts()).toContain('명단');
  await pass(server, DAY);
  expect(await storedTexts()).not.toContain('명단');

  board.posts.unshift(post);
  await pass(server, INTERVAL);
  expect((await notices())[0]).toMatchObject({
    withdrawn: false,
    bodyText: '명단',
  });
});

test.each(['gone', 'deleted', 'private', 'toList', 'redesigned'])(
  'post pages that answer "%s" under healthy lists change nothing',
  async fault => {
    const { server, board, phone, notices } = await followedClass({
      prepare: scene => (postDaily(scene.board, 40)[38].pinned = true),
    });
    const posts = postMany(board, 15);
    await pass(server, INTERVAL);
    const before = await notices('changedSince=0');
    board.posts.forEach(post => (post.fault = fault));
    await pass(server, HOUR, INTERVAL, INTERVAL);
    expect(await notices('changedSince=0')).toEqual(before);
    expect((await phone.takePushes()).map(push => push.body)).toEqual(
      titlesOf(posts),
    );
  },
);

test.each([
  [
    'unpinned while its page fails',
    (_board, post) => Object.assign(post, { pinned: false, fault: 'gone' }),
    [],
  ],
  ['deleted', (board, post) => board.remove(post), ['55일 전']],
])(
  'an old pinned post that is %s is judged at its own place',
  async (_what, change, withdrawn) => {
    const { server, board, notices } = await followedClass({
      prepare: scene => (postDaily(scene.board, 80)[55].pinned = true),
    });
    change(board, board.posts[55]);
    await pass(server, INTERVAL, INTERVAL, INTERVAL);
    expect(withdrawnAmong(await notices('changedSince=0'))).toEqual(withdrawn);
  },
);

test.each([1, 4])(
  'a board that is empty for %i polls comes back whole, with no alert',
  async polls => {
    const { server, board, phone, notices } = await followedClass({
      prepare: scene => postDaily(scene.board, 45),
    });
    const { posts } = board;
    const before = await notices('changedSince=0');
    board.posts = [];
    await pass(server, ...Array(polls).fill(INTERVAL));
    expect(withdrawnAmong(await notices())).toHaveLength(polls > 1 ? 20 : 0);
    board.posts = posts;
    await pass(server, INTERVAL);

    const after = await notices();
    expect(after.slice(0, 20)).toEqual(before);
    expect(titlesOf(after)).toEqual(titlesOf(posts));
    expect(await phone.takePushes()).toEqual([]);
  },
);

test('a post that the list lacks but whose page answers stays, and is not read at every poll', async () => {
  const { server, board, notices } = await followedClass({
    prepare: scene => postDaily(scene.board, 4),
  });
  const hidden = board.posts[3];
  const rowsOn = board.rowsOn.bind(board);
  board.rowsOn = pageNo => rowsOn(pageNo).filter(row => row.post !== hidden);
  const reads = requestsFor(server, `/${hidden.id}`);
  for (const title of ['하나', '둘', '셋']) {
    board.post({ title });
    await pass(server, INTERVAL);
  }
  expect(withdrawnAmong(await notices())).toEqual([]);
  expect(reads).toHaveLength(1);
});

test.each(['error', 'maintenance'])(
  'a post that the list lacks stays while its page answers "%s"',
  async fault => {
    const { server, school, board, notices } = await followedClass();
    school.deletedPostFault = fault;
    board.remove(board.posts[1]);
    await pass(server, HOUR, INTERVAL, INTERVAL);
    expect(withdrawnAmong(await notices())).toEqual([]);
  },
);

test('a post that the list locks after we have read it is withdrawn until it is unlocked', async () => {
  const server = await serverForTest();
  const school = server.province.schools.boardCntsMiddle;
  const board = school.board('공지사항');
  const post = board.post({ title: '나중에 잠근 글', body: '명단' });
  board.post({ title: '처음부터 잠긴 글', locked: true });
  const phone = await server.newPhone();
  const { body } = await phone.addStudent('지우', school.id);
  const notices = () => allNotices(phone, body.subscriptions[0].boardId);
  await pass(server, 0);

  post.locked = true;
  await pass(server, INTERVAL, INTERVAL);
  expect(withdrawnAmong(await notices())).toEqual([post.title]);
  board.post({ title: '다음 글' });
  await pass(server, INTERVAL);
  expect(withdrawnAmong(await notices())).toEqual([post.title]);
  post.locked = false;
  await pass(server, INTERVAL);
  expect((await notices())[2]).toMatchObject({
    withdrawn: false,
    bodyText: '명단',
    version: 1,
  });
});
