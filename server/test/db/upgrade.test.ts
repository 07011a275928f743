import { HOUR, isReadAs } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  createReleasedDatabase,
  RELEASED,
  replayReleasedSites,
} from '../support/released';
import { allRows } from '../support/rows';
import { allNotices, serverForTest } from '../support/scene';
import { phoneWithId } from '../support/server';

async function upgraded() {
  const sites = await replayReleasedSites();
  const database = await createReleasedDatabase();
  const before = await allRows(database.url);
  const server = await serverForTest({ database, now: RELEASED.stoppedAt });
  const phones = RELEASED.deviceIds.map(id =>
    phoneWithId(() => server.url, id),
  );
  const home = async phone => (await phone.call('GET', '/students')).body.items;
  const notices = async () => {
    const byId = {};
    for (const phone of phones) {
      for (const { subscriptions } of await home(phone)) {
        for (const { boardId } of subscriptions) {
          for (const notice of await allNotices(phone, boardId)) {
            byId[notice.id] = notice;
          }
        }
      }
    }
    return byId;
  };
  const passHours = async count => {
    for (let hour = 0; hour < count; hour++) {
      server.clock.advance(HOUR);
      await server.runJobs();
    }
  };
  return { sites, database, before, server, phones, home, notices, passHours };
}

test('0.1.0’s families, choices, notices, pictures and held pushes open whole', async () => {
  const { database, before, server, phones, home, notices } = await upgraded();
  expect(await allRows(database.url)).toMatchObject(
    pick(before, [
      'schools',
      'devices',
      'students',
      'subscriptions',
      'classes',
      'mealWeeks',
    ]),
  );
  expect(await home(phones[0])).toMatchObject([
    { label: '민준', className: '3학년 2반', grade: 3, schoolYear: 2026 },
    {
      label: '서연',
      subscriptions: [{ pushEnabled: false }, { pushEnabled: true }],
    },
    { label: '하늘' },
    { label: '도윤', subscriptions: [{ reason: 'siteDown' }] },
  ]);
  expect(await phones[1].takePushes()).toMatchObject([
    { title: '지우, 지호 · 알림장', body: '내일 준비물' },
  ]);

  const served = await notices();
  const followed = before.notices.filter(notice =>
    before.subscriptions.some(({ boardId }) => boardId === notice.boardId),
  );
  expect(followed.length).toBeGreaterThan(50);
  for (const row of followed) {
    expect(served[row.id]).toMatchObject({
      ...pick(row, [
        'boardId',
        'title',
        'author',
        'postedAt',
        'bodyText',
        'sourceUrl',
      ]),
      attachments: JSON.parse(row.attachments),
      pinned: row.pinned === 1,
      edited: row.edited === 1,
      withdrawn: row.withdrawn === 1,
    });
  }
  expect(before.pictures.some(picture => picture.bytes)).toBe(true);
  for (const { token } of before.pictures) {
    const picture = await fetch(`${server.url}/pictures/${token}`);
    expect((await picture.blob()).type).toMatch(/^image\//);
  }
});

test('after the upgrade, unchanged sites turn nothing unread, edited or alerted', async () => {
  const { before, phones, home, notices, passHours } = await upgraded();
  const recent = async () =>
    (await home(phones[0])).flatMap(({ subscriptions }) =>
      subscriptions.flatMap(board => board.recentNoticeIds),
    );
  const recentBefore = await recent();
  await phones[1].takePushes();
  await passHours(26);
  for (const { id } of before.notices) {
    for (const phone of phones) {
      await phone.call('GET', `/notices/${id}?wait=10`);
    }
  }
  await passHours(1);

  const all = Object.values(await notices());
  const titlesWhere = holds => all.filter(holds).map(notice => notice.title);
  expect(titlesWhere(notice => !isReadAs('', notice))).toEqual([]);
  expect(titlesWhere(notice => notice.edited)).toEqual(['체험학습비 안내']);
  expect(titlesWhere(notice => notice.withdrawn)).toEqual(['잘못 올린 글']);
  expect(titlesWhere(({ title }) => /^공지 \d+$/.test(title))).toHaveLength(45);
  expect(await recent()).toEqual(recentBefore);
  for (const phone of phones) {
    expect(await phone.takePushes()).toEqual([]);
  }
});

test('a fee that changed during the upgrade is a correction', async () => {
  const { sites, notices, passHours } = await upgraded();
  sites.rewrite = page =>
    page.replace('참가비는 15,000원', '참가비는 18,000원');
  await passHours(2);
  expect(
    Object.values(await notices()).filter(notice => !isReadAs('', notice)),
  ).toMatchObject([{ bodyText: '참가비는 18,000원입니다.' }]);
});
