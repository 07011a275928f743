import { DAY, HOUR } from '@notice-board/contract';
import { typedBody } from '@notice-board/stand-in';
import { expect, test } from 'vitest';
import { followedClass, postMany, titlesOf } from '../support/scene';

async function later(server, milliseconds) {
  server.clock.advance(milliseconds);
  await server.runJob('poll');
  await server.runJob('recheck');
}

test.each([
  [{ body: '<p>9시로 바뀌었습니다</p>' }, { bodyText: '9시로 바뀌었습니다' }],
  [{ title: '고친 제목' }, { title: '고친 제목' }],
  [{ files: ['수정본.hwp'] }, { attachments: [{ name: '수정본.hwp' }] }],
])(
  'an edit of %j updates and marks the notice, with no second push',
  async (edit, expected) => {
    const { server, board, phone, notices } = await followedClass();
    Object.assign(board.posts[0], edit);
    await later(server, HOUR);
    const [edited, ...others] = await notices();
    expect(edited).toMatchObject({ ...expected, edited: true });
    expect(others.some(notice => notice.edited)).toBe(false);
    expect(await phone.takePushes()).toEqual([]);
  },
);

test('a recent post is read again a few times over three days, and then left alone', async () => {
  const { server, board } = await followedClass();
  const start = server.clock.now();
  const hours = [];
  server.province.onRequest = ({ url }) =>
    url.includes(`/${board.posts[0].id}`) &&
    hours.push((server.clock.now() - start) / HOUR);
  while (server.clock.now() < start + 6 * DAY) {
    await later(server, HOUR);
  }
  expect(hours).toEqual([1, 3, 9, 27, 51, 75]);
});

test('a deleted post is withdrawn with its body, pictures and held push, and comes back if it is restored', async () => {
  const { server, board, phone, notices, subscription } = await followedClass();
  const post = board.post({
    title: '잘못 올린 글',
    body: '<p>명단</p><img src="/files/a.png">',
    files: ['명단.xlsx'],
  });
  await server.poll();
  const [{ id, bodyHtml }] = await notices();
  const picture = server.url + /src="(.*?)"/.exec(bodyHtml)[1];
  expect((await fetch(picture)).status).toBe(200);

  board.remove(post);
  await later(server, HOUR);
  expect((await notices())[0]).toMatchObject({
    id,
    withdrawn: true,
    bodyHtml: '',
    bodyText: '',
    attachments: [],
  });
  expect((await fetch(picture)).status).toBe(404);
  expect((await subscription()).recentNoticeIds).not.toContain(id);
  expect(await phone.takePushes()).toEqual([]);

  board.posts.unshift(post);
  await later(server, HOUR);
  expect((await notices())[0]).toMatchObject({
    id,
    withdrawn: false,
    bodyText: '명단',
  });
});

test('neither leaving page 1 nor a 404 on a listed post is a deletion', async () => {
  const { server, board, notices } = await followedClass();
  const posts = postMany(board, 12);
  await server.poll();
  posts[11].fault = 'gone';
  await later(server, HOUR);
  expect(
    (await notices()).filter(notice => notice.withdrawn || notice.bodyPending),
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
