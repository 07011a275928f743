import { HOUR } from '@notice-board/contract';
import { PLATFORM_NAMES, typedBody } from '@notice-board/stand-in';
import { describe, expect, test } from 'vitest';
import {
  allNotices,
  postMany,
  serverForTest,
  titlesOf,
} from '../support/scene';

const LONG_TITLE =
  '2026학년도 1학기 학교폭력 예방을 위한 학부모 연수와 공개 수업 참관 신청 안내';

/** A parent who follows both boards of a middle school, after their first read. */
async function followedSchool(platform, postsPerBoard = 3) {
  const server = await serverForTest();
  const school = server.province.schools.middle;
  school.platform = platform;
  const [board, letters] = ['공지사항', '가정통신문'].map(name =>
    school.board(name),
  );
  for (const each of [board, letters]) {
    each.posts = [];
    postMany(each, postsPerBoard, { date: '2026-05-11' }, each.label);
  }
  const phone = await server.newPhone();
  const { body: student } = await phone.addStudent('서연', school.id);
  await server.runJobs();
  const requests = [];
  server.province.onRequest = ({ url }) =>
    url !== '/robots.txt' && requests.push(url);
  return {
    server,
    school,
    board,
    letters,
    phone,
    requests,
    notices: (kind = 'schoolNotice') =>
      allNotices(
        phone,
        student.subscriptions.find(each => each.kind === kind).boardId,
      ),
    pollForAlerts: async () => {
      await server.poll();
      return (await phone.takePushes())
        .map(push => `${push.title}: ${push.body}`)
        .sort();
    },
  };
}

describe.each(PLATFORM_NAMES)('on %s', platform => {
  test('a post is pushed whole and once, with addresses that a fresh browser opens', async () => {
    const { server, board, notices, pollForAlerts } =
      await followedSchool(platform);
    const file = { name: `신청서 (1), "최종".hwp`, bytes: Buffer.from('내용') };
    board.post({
      title: LONG_TITLE,
      author: '이**',
      body: typedBody('참가비 <10,000원>'),
      files: [file],
    });
    expect(await pollForAlerts()).toEqual([`서연 · 공지사항: ${LONG_TITLE}`]);
    board.post({ title: '다음 소식' });
    server.clock.advance(2 * HOUR);
    expect(await pollForAlerts()).toEqual(['서연 · 공지사항: 다음 소식']);
    await server.runJob('recheck');

    const [, notice] = await notices();
    expect(notice).toMatchObject({
      title: LONG_TITLE,
      author: '이**',
      bodyText: '참가비 <10,000원>',
      attachments: [{ name: file.name }],
      hasUnlistedFiles: false,
      edited: false,
    });
    const open = async url => (await fetch(url)).text();
    expect(await open(notice.attachments[0].url)).toBe('내용');
    expect(await open(notice.sourceUrl)).toContain(
      platform === 'dggb' ? 'boardFrm' : LONG_TITLE,
    );
  });

  test('history is paged to its end, and two boards keep their own posts', async () => {
    const { board, letters, notices, pollForAlerts } = await followedSchool(
      platform,
      34,
    );
    board.posts[20].pinned = true;
    postMany(board, 12, {}, '공지');
    postMany(letters, 12, {}, '편지');
    expect(await pollForAlerts()).toHaveLength(24);
    expect(titlesOf(await notices())).toEqual(titlesOf(board.posts));
    expect(titlesOf(await notices('homeLetter'))).toEqual(
      titlesOf(letters.posts),
    );
  });

  test('an unchanged poll is one request a board', async () => {
    const { requests, pollForAlerts } = await followedSchool(platform);
    expect(await pollForAlerts()).toEqual([]);
    expect(requests).toHaveLength(2);
  });

  test('sessions that keep ending hide no post and withdraw none', async () => {
    const { server, school, board, notices, pollForAlerts } =
      await followedSchool(platform);
    const post = board.post({ title: '체험학습', body: '10,000원' });
    school.sessions.clear();
    expect(await pollForAlerts()).toEqual(['서연 · 공지사항: 체험학습']);
    post.body = '15,000원';
    for (const job of ['recheck', 'poll', 'recheck', 'poll', 'sweep']) {
      server.clock.advance(HOUR);
      school.sessions.clear();
      await server.runJob(job);
    }
    const shown = await notices();
    expect(titlesOf(shown)).toEqual(titlesOf(board.posts));
    expect(shown[0]).toMatchObject({ bodyText: '15,000원', edited: true });
    expect(shown.filter(notice => notice.withdrawn)).toEqual([]);
  });

  test.each([undefined, 'toList', 'private'])(
    'a deleted post is withdrawn (its address: %s), and a maintenance page changes none',
    async fault => {
      const { server, school, board, notices } = await followedSchool(platform);
      const before = await notices();
      school.deletedPostFault = fault;
      board.remove(board.posts[1]);
      board.posts.forEach(post => (post.fault = 'datedMaintenance'));
      for (let round = 0; round < 3; round++) {
        server.clock.advance(12 * HOUR);
        await server.runJobs();
      }
      expect((await notices()).filter(notice => !notice.withdrawn)).toEqual([
        before[0],
        before[2],
      ]);
    },
  );

  test('meals and classes are read, or said not to be supported', async () => {
    const server = await serverForTest();
    const school = server.province.schools.elementary;
    school.platform = platform;
    school.mealsOn = date =>
      date === '2026-05-12'
        ? { 중식: { lines: ['현미밥', '미역국 (5.6)'], kcal: 612.5 } }
        : {};
    const phone = await server.newPhone();
    const ask = async path =>
      (await phone.call('GET', `/schools/${school.id}/${path}`)).body;
    const unsupported = { reason: 'unsupportedPlatform' };
    expect(await ask('meals?from=2026-05-10&to=2026-05-16')).toMatchObject(
      platform.startsWith('boardCnts')
        ? unsupported
        : {
            items: [
              {
                date: '2026-05-12',
                mealType: 'lunch',
                dishes: ['현미밥', '미역국'],
                allergens: [5, 6],
                kcal: 612.5,
              },
            ],
          },
    );
    expect(await ask('classes')).toMatchObject(
      ['usm', 'ntt'].includes(platform)
        ? { items: { length: 18 } }
        : unsupported,
    );
  });
});
