import { DAY, HOUR } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { checkSchools } from '../../src/checkup/province';
import { serverForTest } from '../support/scene';

async function check({ context }, most = Infinity) {
  const checked = [];
  for await (const school of checkSchools(context)) {
    if (checked.push(school) === most) {
      break;
    }
  }
  return checked;
}

test('each school is judged by what its type needs', async () => {
  const server = await serverForTest();
  const { schools } = server.province;
  const dropBoard = (school, label) =>
    (school.boards = school.boards.filter(board => board.label !== label));
  dropBoard(schools.middle, '공지사항');
  dropBoard(schools.elementary, '공지사항');
  schools.elementary.classPage('1학년 1반').membersOnly = true;
  schools.special.classes.forEach(page => (page.membersOnly = true));
  schools.kindergarten.board('가정통신문').fault = 'redesigned';
  schools.otherMiddle.board('공지사항').posts[0].fault = 'private';
  schools.high.fault = 'error';
  server.province.robots = 'User-agent: *\nDisallow: /dggb/board/';

  const rows = Object.fromEntries(
    (await check(server)).map(({ row }) => [row.name, row]),
  );
  expect(
    Object.values(rows).map(row => [row.name, row.verdict, row.cause]),
  ).toEqual([
    ['가람초등학교', 'ok', ''],
    ['누리초등학교', 'ok', ''],
    ['한울학교', 'partial', 'classNotice: loginNeeded'],
    ['가람중학교', 'partial', 'schoolNotice: notUnderstood'],
    ['누리중학교', 'ok', ''],
    ['미리내고등학교', 'failed', 'site: siteDown'],
    ['솔내초등학교', 'partial', 'classes: notUnderstood'],
    ['산마루중학교', 'ok', ''],
    ['갯마을초등학교', 'partial', 'classes: unsupportedPlatform'],
    ['여울중학교', 'partial', 'files: robots'],
    expect.anything(),
    expect.anything(),
  ]);
  expect(rows).toMatchObject({
    도담유치원: { verdict: 'partial', cause: 'homeLetter: notUnderstood' },
    가람초등학교병설유치원: { verdict: 'ok', classes: '2' },
    여울중학교: { detail: expect.stringContaining('bars /dggb/board/') },
    누리초등학교: {
      code: schools.nttElementary.id,
      type: 'elementary',
      platform: 'ntt',
      boards: 'schoolNotice homeLetter weeklyPlan classNotice',
      classes: '12',
      newestPost: '2026-05-13',
      meals: '5',
    },
  });
});

test('afterwards a parent’s classes, boards and meals need no request', async () => {
  const server = await serverForTest();
  await check(server);
  server.clock.advance(3 * HOUR);
  const requests = [];
  server.province.onRequest = ({ url }) => requests.push(url);
  const phone = await server.newPhone();
  const count = async path =>
    (
      await phone.call(
        'GET',
        `/schools/${server.province.schools.elementary.id}/${path}`,
      )
    ).body.items.length;
  expect(
    await Promise.all(
      ['classes', 'boards', 'meals?from=2026-05-10&to=2026-05-16'].map(count),
    ),
  ).toEqual([18, 3, 5]);
  await server.context.sites.settled();
  expect(requests).toEqual([]);
});

test('a run goes on from an unfinished one of the same day, but not for a school that was mended', async () => {
  const server = await serverForTest();
  const resumed = async () =>
    (await check(server)).slice(0, 3).map(school => school.isResumed);
  await check(server, 3);
  const { id, homepageUrl } = server.province.schools.elementary;
  await server.context.db
    .updateTable('schools')
    .set({ homepageUrl: `${homepageUrl}/index.do` })
    .where('id', '=', id)
    .execute();
  expect(await resumed()).toEqual([false, true, true]);
  expect(await resumed()).toEqual([false, false, false]);
  await check(server, 3);
  server.clock.advance(DAY + HOUR);
  expect(await resumed()).toEqual([false, false, false]);
});
