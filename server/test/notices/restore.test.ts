import { DAY, HOUR, isReadAs, MINUTE } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { tablesInOrder } from '../../src/db/tableOrder';
import {
  createReleasedDatabase,
  RELEASED,
  replayReleasedSites,
} from '../support/released';
import {
  allNotices,
  followedClass,
  pass,
  postDaily,
  serverForTest,
  titlesOf,
} from '../support/scene';
import { phoneWithId } from '../support/server';

/** Gives the way to put the database back as it is now. */
async function backUp(server) {
  const tables = [];
  for (const { name } of await tablesInOrder()) {
    // PostgreSQL takes no stored key for a device, and these tests keep theirs.
    if (name !== 'devices') {
      tables.push([
        name,
        await server.context.db.selectFrom(name).selectAll().execute(),
      ]);
    }
  }
  return async () => {
    await server.context.db.transaction().execute(async trx => {
      for (const [name] of tables.toReversed()) {
        await trx.deleteFrom(name).execute();
      }
      for (const [name, rows] of tables.filter(([, some]) => some.length > 0)) {
        await trx.insertInto(name).values(rows).execute();
      }
    });
    await server.restart();
  };
}

async function emptyAndSaveAgain(
  server,
  phone,
  { id, label, schoolId, classId, subscriptions },
) {
  for (const table of ['pushes', 'students', 'boards']) {
    await server.context.db.deleteFrom(table).execute();
  }
  const followedAt = { classNotice: subscriptions[0].followedAt };
  await phone.call('POST', '/students', {
    id,
    label,
    schoolId,
    classId,
    followedAt,
  });
  await pass(server, 0);
}

test('back up, post A, restore, post B: both are listed, and A’s push is the one already shown', async () => {
  const { server, board, phone, notices, subscription } = await followedClass();
  const restore = await backUp(server);
  const post = board.post({ title: 'A' });
  await server.poll();
  const [shown] = await phone.takePushes();
  const { revision } = await subscription();
  post.title = 'A (고침)';

  await restore();
  board.post({ title: 'B' });
  await server.poll();
  expect(titlesOf(await notices(`changedSince=${revision}`))).toEqual([
    'B',
    'A (고침)',
  ]);
  const pushes = await phone.takePushes();
  expect(pushes.filter(push => push.id !== shown.id)).toMatchObject([
    { body: 'B' },
  ]);
});

test('a correction after a restore has a version that no earlier one had', async () => {
  const { server, board, notices } = await followedClass();
  const restore = await backUp(server);
  board.posts[0].body = '10,000원';
  await pass(server, HOUR);
  const [read] = await notices();

  await restore();
  board.posts[0].body = '15,000원';
  await pass(server, MINUTE);
  const [corrected] = await notices();
  expect(corrected.version).toBeGreaterThan(read.version);
  expect(isReadAs(read.contentKey, corrected)).toBe(false);
});

test('after the database is emptied, the same notices are read and unread', async () => {
  const { server, board, phone, student, notices, subscription } =
    await followedClass({
      prepare: scene => (scene.board.posts = []),
    });
  server.clock.advance(45 * DAY);
  postDaily(board, 45, '2026-06-27');
  await pass(server, 0);
  board.posts[0].title = '고친 제목';
  await pass(server, HOUR);
  await phone.takePushes();
  const before = await subscription();
  const marks = new Map(
    (await notices())
      .slice(0, 44)
      .map(notice => [notice.id, notice.contentKey]),
  );

  await emptyAndSaveAgain(server, phone, student);
  const { boardId, recentNotices } = await subscription();
  expect(boardId).toBe(before.boardId);
  expect(
    recentNotices.filter(notice => !isReadAs(marks.get(notice.id), notice)),
  ).toEqual([before.recentNotices.at(-1)]);
  expect(await phone.takePushes()).toEqual([]);
});

test('the notices that 0.1.0 stored have the same order keys after the database is emptied', async () => {
  await replayReleasedSites();
  const server = await serverForTest({
    database: await createReleasedDatabase(),
    now: RELEASED.stoppedAt,
  });
  const phone = phoneWithId(() => server.url, RELEASED.deviceIds[0]);
  const firstChild = async () =>
    (await phone.call('GET', '/students')).body.items[0];
  const orders = async () =>
    (await allNotices(phone, (await firstChild()).subscriptions[0].boardId))
      .filter(notice => !notice.withdrawn)
      .map(notice => [notice.title, notice.order]);
  const before = await orders();
  await emptyAndSaveAgain(server, phone, await firstChild());
  expect(before.length).toBeGreaterThan(5);
  expect(await orders()).toEqual(before);
});
