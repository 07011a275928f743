import { DAY } from '@notice-board/contract';
import { describe, expect, test } from 'vitest';
import { followedClass, postMany, titlesOf } from '../support/scene';

// Recent enough to be news, and too old for a first read to take all of them.
const OLDER = { date: '2026-05-04' };

describe.each(['elementary', 'nttElementary'])('on the site of %s', at => {
  test('following a board with 200 old posts alerts nobody, nor does following it again after its purge', async () => {
    const { server, phone, student, school, pollForAlerts, notices } =
      await followedClass({
        at,
        prepare: ({ board }) => postMany(board, 200, OLDER),
      });
    expect(await pollForAlerts()).toEqual([]);
    const [before] = await notices();

    await phone.call('DELETE', `/students/${student.id}`);
    const storedAfter = async days => {
      server.clock.advance(days * DAY);
      await server.runJob('purge-notices');
      return (
        await server.context.db.selectFrom('notices').select('id').execute()
      ).length;
    };
    expect(await storedAfter(29)).toBe(205);
    expect(await storedAfter(1)).toBe(0);

    await phone.addStudent('민준', school.id, '3학년 2반');
    expect(await pollForAlerts()).toEqual([]);
    expect((await notices())[0].id).toBe(before.id);
  });

  test('the first post on an empty board alerts once', async () => {
    const { board, pollForAlerts, subscription } = await followedClass({
      at,
      prepare: scene => (scene.board.posts = []),
    });
    expect(await subscription()).toMatchObject({
      status: 'ok',
      newestNotice: null,
    });
    board.post({ title: '첫 알림장' });
    expect(await pollForAlerts()).toEqual(['첫 알림장']);
    expect(await pollForAlerts()).toEqual([]);
  });

  test('25 posts between two polls, under 3 pinned rows, alert 25 times in order', async () => {
    const { board, pollForAlerts, notices } = await followedClass({
      at,
      prepare: scene => postMany(scene.board, 3, { pinned: true }, '고정'),
    });
    const posts = postMany(board, 25);
    expect(await pollForAlerts()).toEqual(titlesOf(posts));
    expect(titlesOf(await notices())).toEqual(titlesOf(board.posts));
  });

  test('posts behind a page that failed are still found', async () => {
    const { board, pollForAlerts } = await followedClass({ at });
    const posts = titlesOf(postMany(board, 25));
    Object.assign(board, { fault: 'error', faultFromPage: 2 });
    expect(await pollForAlerts()).toEqual(posts.slice(15));
    board.fault = undefined;
    expect(await pollForAlerts()).toEqual(posts.slice(0, 15));
  });

  test('a post added while the parent scrolls 45 posts of one date causes no gap and no repeat', async () => {
    const { board, phone, subscription, pollForAlerts } = await followedClass({
      at,
      prepare: scene => postMany(scene.board, 45, OLDER),
    });
    const expected = titlesOf(board.posts);
    const { boardId } = await subscription();
    const seen = [];
    for (let cursor = ''; cursor !== undefined;) {
      const { body } = await phone.call(
        'GET',
        `/boards/${boardId}/notices?cursor=${cursor}`,
      );
      seen.push(titlesOf(body.items));
      cursor = body.nextCursor;
      board.post({ title: `사이 ${seen.length}` });
    }
    expect(seen.map(page => page.length)).toEqual([20, 20, 10]);
    expect(seen.flat()).toEqual(expected);
    expect(await pollForAlerts()).toEqual(['사이 1', '사이 2', '사이 3']);
  });

  test('older pages have no gap after the school deleted many newer posts', async () => {
    const { board, notices } = await followedClass({
      at,
      prepare: scene => postMany(scene.board, 60, OLDER),
    });
    const expected = titlesOf(board.posts);
    board.posts.slice(1, 16).forEach(post => board.remove(post));
    expect(titlesOf(await notices())).toEqual(expected);
  });

  test.each([
    ['blank', 'siteDown'],
    ['redesigned', 'notUnderstood'],
    ['login', 'loginNeeded'],
    ['maintenance', 'notUnderstood'],
    ['error', 'siteDown'],
    ['gone', 'removed'],
    ['endless', 'notUnderstood'],
  ])(
    'a %s page makes the board unavailable (%s), keeps its notices, and recovers quietly',
    async (fault, reason) => {
      const { board, pollForAlerts, subscription, notices } =
        await followedClass({ at });
      board.fault = fault;
      expect(await pollForAlerts()).toEqual([]);
      expect(await subscription()).toMatchObject({
        status: 'unavailable',
        reason,
      });
      expect(await notices()).toHaveLength(5);
      board.fault = undefined;
      expect(await pollForAlerts()).toEqual([]);
      expect(await subscription()).toMatchObject({
        status: 'ok',
        reason: null,
      });
    },
  );

  test('renumbered posts neither alert nor double, and a new one among them alerts', async () => {
    const { board, pollForAlerts, notices } = await followedClass({
      at,
      prepare: scene => postMany(scene.board, 30, { title: '알림장' }),
    });
    const before = await notices();
    board.renumber();
    board.post({ title: '새 소식' });
    expect(await pollForAlerts()).toEqual(['새 소식']);
    expect((await notices()).slice(1).map(notice => notice.id)).toEqual(
      before.map(notice => notice.id),
    );
  });

  test('an old post that gets pinned does not alert', async () => {
    const { board, pollForAlerts, notices } = await followedClass({
      at,
      prepare: scene => postMany(scene.board, 40, OLDER),
    });
    board.posts[30].pinned = true;
    expect(await pollForAlerts()).toEqual([]);
    expect(titlesOf((await notices()).filter(notice => notice.pinned))).toEqual(
      [board.posts[30].title],
    );
    board.posts[30].pinned = false;
    await pollForAlerts();
    expect((await notices()).filter(notice => notice.pinned)).toEqual([]);
  });

  test('a new pinned post alerts once', async () => {
    const { board, pollForAlerts } = await followedClass({ at });
    board.post({ title: '긴급 휴업', pinned: true });
    expect(await pollForAlerts()).toEqual(['긴급 휴업']);
  });

  test('a second post with the same title and date alerts too', async () => {
    const { board, pollForAlerts } = await followedClass({ at });
    board.post({ title: '알림장' });
    expect(await pollForAlerts()).toEqual(['알림장']);
    board.post({ title: '알림장' });
    expect(await pollForAlerts()).toEqual(['알림장']);
  });

  test('a board that the school moves keeps its id, its followers and their switches, with no flood', async () => {
    const { server, school, board, pollForAlerts, subscription, notices } =
      await followedClass({ at });
    const muted = await server.newPhone();
    const { body } = await muted.addStudent('서연', school.id, '3학년 2반');
    await muted.call('PATCH', `/subscriptions/${body.subscriptions[0].id}`, {
      pushEnabled: false,
    });
    const before = await subscription();
    board.changeId();
    board.renumber();
    board.post({ title: '옮긴 뒤 첫 글' });

    expect(await pollForAlerts()).toEqual(['옮긴 뒤 첫 글']);
    const after = await subscription();
    expect(after).toMatchObject({ id: before.id, status: 'ok' });
    expect(after.boardId).toBe(before.boardId);
    expect(await notices()).toHaveLength(6);
    expect(
      (await muted.call('GET', '/students')).body.items[0].subscriptions,
    ).toMatchObject([{ boardId: after.boardId, pushEnabled: false }]);
  });

  test.each(['login', 'error'])(
    'a post whose page fails (%s) still alerts, and gets its body later',
    async fault => {
      const { server, board, pollForAlerts, notices } = await followedClass({
        at,
      });
      const posts = postMany(board, 10, { body: '<p>본문</p>' });
      posts[9].fault = fault;
      expect(await pollForAlerts()).toHaveLength(10);
      const [tenth, ...others] = (await notices()).slice(0, 10);
      expect(tenth).toMatchObject({
        title: '소식 10',
        bodyPending: true,
        sourceUrl: expect.stringContaining(String(posts[9].id)),
      });
      expect(others.map(notice => notice.bodyText)).toEqual(
        Array(9).fill('본문'),
      );

      posts[9].fault = undefined;
      await server.runJob('recheck');
      expect((await notices())[0]).toMatchObject({
        bodyText: '본문',
        bodyPending: false,
        edited: false,
      });
      expect(await pollForAlerts()).toEqual([]);
    },
  );
});

test('a backdated post alerts unless it is over 14 days older than the last good poll', async () => {
  const { board, pollForAlerts, notices } = await followedClass({
    prepare: scene => postMany(scene.board, 30),
  });
  board.post({ title: '15일 전', date: '2026-04-28' });
  board.post({ title: '14일 전', date: '2026-04-29' });
  expect(await pollForAlerts()).toEqual(['14일 전']);
  expect(await notices()).toHaveLength(37);
});

test('a post made during a month of outage alerts once the site is back', async () => {
  const { server, school, board, pollForAlerts } = await followedClass();
  school.fault = 'error';
  board.post({ title: '장애 중의 글' });
  await pollForAlerts();
  server.clock.advance(30 * DAY);
  school.fault = undefined;
  expect(await pollForAlerts()).toEqual(['장애 중의 글']);
});

test('a page full of backdated posts hides no new one below it', async () => {
  const { board, pollForAlerts } = await followedClass();
  board.post({ title: '내일 준비물' });
  postMany(board, 12, { date: '2025-09-01' });
  expect(await pollForAlerts()).toEqual(['내일 준비물']);
});

test('new namesakes above a page that fails are not taken for renumbered posts', async () => {
  const { board, pollForAlerts } = await followedClass({
    prepare: scene => scene.board.post({ title: '알림장' }),
  });
  postMany(board, 11, { title: '알림장' });
  Object.assign(board, { fault: 'error', faultFromPage: 2 });
  const early = await pollForAlerts();
  board.fault = undefined;
  expect([...early, ...(await pollForAlerts())]).toHaveLength(11);
});

test('a new board that numbers its posts from the start alerts, and overwrites no old notice', async () => {
  const { board, pollForAlerts, notices } = await followedClass();
  const before = await notices();
  const { id } = board.posts.at(-1);
  board.posts = [];
  board.changeId();
  board.post({ title: '새 게시판의 첫 글' }).id = id;
  expect(await pollForAlerts()).toEqual(['새 게시판의 첫 글']);
  expect((await notices()).slice(1)).toEqual(before);
});
