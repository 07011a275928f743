import { addDays } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { followedClass, titlesOf } from '../support/scene';

const TODAY = '2026-05-13';

/** 민준's class posts daily for 70 days, and the middle school that two sisters share every fifth day. */
async function family() {
  const scene = await followedClass({
    prepare: ({ board, server }) => {
      const { middle } = server.province.schools;
      [board, ...middle.boards].forEach(each => (each.posts = []));
      for (let ago = 69; ago >= 0; ago--) {
        const date = addDays(TODAY, -ago);
        board.post({
          title: `알림 ${ago}`,
          date,
          body:
            ago === 60
              ? '<p>준비물</p><p>내일은 현장 체험 학습 가는 날</p>'
              : '<p>숙제</p>',
        });
        if (ago % 5 === 0) {
          middle.board('공지사항').post({ title: `공지 ${ago}`, date });
          middle.board('가정통신문').post({
            title: `통신 ${ago}`,
            date,
            files: ago === 5 ? ['현장체험학습 100%.txt'] : [],
          });
        }
      }
    },
  });
  const { server, phone } = scene;
  const sisters = [];
  for (const label of ['서연', '서윤']) {
    sisters.push(
      (await phone.addStudent(label, server.province.schools.middle.id)).body
        .id,
    );
  }
  await server.runJob('poll');
  const timeline = async query =>
    (await phone.call('GET', `/timeline?${new URLSearchParams(query)}`)).body;
  return { ...scene, sisters, timeline };
}

test('the timeline has every board’s posts once and in order, also past what was stored and while more arrive', async () => {
  const { server, board, sisters, student, timeline } = await family();
  const expected = [board, ...server.province.schools.middle.boards]
    .flatMap(each => each.posts)
    .sort((a, b) => b.id - a.id);
  const items = [];
  for (let cursor = ''; cursor !== undefined;) {
    const page = await timeline({ cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
    board.post({ title: `새 글 ${items.length}` });
    await server.poll();
  }
  expect(titlesOf(items)).toEqual(titlesOf(expected));
  expect(items.slice(0, 3).map(item => item.studentIds)).toEqual([
    sisters,
    sisters,
    [student.id],
  ]);
  expect(
    titlesOf((await timeline({ studentId: sisters[1], limit: 3 })).items),
  ).toEqual(['통신 0', '공지 0', '통신 5']);
  expect(
    (await (await server.newPhone()).call('GET', '/timeline')).body.items,
  ).toEqual([]);
});

test('a board whose older pages fail does not hold up the others', async () => {
  const { board, timeline } = await family();
  board.fault = 'error';
  expect((await timeline({ limit: 100 })).items.at(-1).title).toBe('공지 65');
});

test('a search ignores spacing, reads back for what is not stored, and says how far it has got', async () => {
  const { server, timeline } = await family();
  const search = () => timeline({ q: '현장체험학습' });
  expect((await search()).complete).toBe(false);
  await expect
    .poll(() => server.runJobs().then(search))
    .toMatchObject({ complete: true, searchedSince: addDays(TODAY, -90) });
  expect((await search()).items).toMatchObject([
    { title: '통신 5', matchedLine: '현장체험학습 100%.txt' },
    { title: '알림 60', matchedLine: '내일은 현장 체험 학습 가는 날' },
  ]);
  expect(titlesOf((await timeline({ q: '%' })).items)).toEqual(['통신 5']);
  expect(titlesOf((await timeline({ q: '알림60 준비물' })).items)).toEqual([
    '알림 60',
  ]);
});
