import { LIMITS } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SyncRoutine } from '../../../app/src/sync/push/syncRoutine';
import { untilHeld } from '../support/heldRequests';
import { followedClass } from '../support/scene';
import { phoneWithId } from '../support/server';

const bodiesOf = pushes => pushes.map(push => push.body);

/** A class whose parent's phone holds a stream. `post` gives the event that follows it. */
async function listeningClass(options?) {
  const scene = await followedClass(options);
  const events = scene.phone.stream({ wait: 50 });
  let coming = events.next();
  await untilHeld(scene.server.context);
  const nextEvent = async () => {
    const { value } = await coming;
    coming = events.next().catch(() => ({}));
    return value;
  };
  const publish = (...titles) => {
    titles.forEach(title => scene.board.post({ title }));
    return scene.server.poll();
  };
  const post = (...titles) => publish(...titles).then(nextEvent);
  return { ...scene, nextEvent, publish, post };
}

test('a stream brings each push once, and keeps it until it is acknowledged', async () => {
  const { phone, post } = await listeningClass();
  const [first] = await post('하나');
  expect(first).toMatchObject({ title: '민준 · 알림장', body: '하나' });
  expect(bodiesOf(await post('둘', '셋'))).toEqual(['둘', '셋']);

  const renewed = phone.stream({ ack: [first.id], wait: 50 });
  expect(bodiesOf((await renewed.next()).value)).toEqual(['둘', '셋']);
  await renewed.return();
});

test('a stream tells proxies to pass each event on as it is', async () => {
  const { server, phone } = await followedClass();
  const answer = await fetch(`${server.url}/push/stream`, {
    method: 'POST',
    headers: { 'x-device-id': phone.id, 'content-type': 'application/json' },
    body: '{}',
  });
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'content-encoding': 'identity',
    'x-accel-buffering': 'no',
  });
  expect(await answer.text()).toBe('data: {"items":[]}\n\n');
});

test('a post’s text cannot end its event or forge another', async () => {
  const { server, board, nextEvent } = await listeningClass();
  board.post({
    title: '안내',
    body: '<pre>가\n\ndata: {"items":[]}\n\n나</pre>',
  });
  await server.poll();
  expect(await nextEvent()).toMatchObject([
    { body: '안내', preview: expect.stringContaining('data: {"items":[]}') },
  ]);
});

test('an open stream goes by the label, the switch and the quiet hours of each moment', async () => {
  const { server, phone, student, post, publish, nextEvent } =
    await listeningClass({ now: '2026-05-13T21:00:00+09:00' });
  const setPush = pushEnabled =>
    phone.call('PATCH', `/subscriptions/${student.subscriptions[0].id}`, {
      pushEnabled,
    });
  await post('저녁 소식');
  await setPush(false);
  await publish('꺼진 동안');
  await setPush(true);
  server.clock.set('2026-05-13T23:00:00+09:00');
  await publish('밤 소식');
  await phone.call('PUT', `/students/${student.id}`, {
    ...student,
    label: '준',
  });
  await untilHeld(server.context);

  server.clock.set('2026-05-14T07:00:00+09:00');
  await server.runJob('release-quiet-pushes');
  expect(await nextEvent()).toMatchObject([
    { title: '준 · 알림장', body: '밤 소식' },
  ]);
});

test('a stream ends once it has brought as many as one call can acknowledge', async () => {
  const { server, phone, post, nextEvent } = await listeningClass();
  const pushes = await post('첫 글');
  const { db, signals } = server.context;
  const notice = await db.selectFrom('notices').selectAll().executeTakeFirst();
  const owed = await db.selectFrom('pushes').selectAll().executeTakeFirst();
  await db.transaction().execute(async trx => {
    for (const position of range(1, LIMITS.pushBatchSize + 2)) {
      const id = `copy${position}`;
      await trx
        .insertInto('notices')
        .values({ ...notice, id, sourcePostId: id, currentPostId: id })
        .execute();
      await trx
        .insertInto('pushes')
        .values({ ...owed, noticeId: id, position })
        .execute();
    }
  });
  signals.send('pushesChanged', [owed.deviceKey]);
  pushes.push(...(await nextEvent()));
  expect(pushes).toHaveLength(LIMITS.pushBatchSize);
  expect(await nextEvent()).toEqual([]);

  const ack = pushes.map(push => push.id);
  const { body } = await phone.call('POST', '/push/sync', { ack });
  expect(body.items.map(push => push.id)).toEqual(['copy500', 'copy501']);
});

test('a stream is refused like any call, and ends with its device', async () => {
  const { server, phone, nextEvent } = await listeningClass({
    environment: { MAX_HELD_REQUESTS: '1' },
  });
  const refusalOf = async (caller, body) =>
    (await caller.call('POST', '/push/stream', body)).body.code;
  const stranger = phoneWithId(() => server.url, 'nobody');
  expect(await refusalOf(stranger, {})).toBe('unknown_device');
  expect(await refusalOf(phone, { wait: 56 })).toBe('invalid_request');
  expect(await refusalOf(await server.newPhone(), { wait: 50 })).toBe(
    'rate_limited',
  );

  await phone.call('DELETE', '/devices/me');
  expect(await nextEvent()).toEqual([]);
  expect(await nextEvent()).toBeUndefined();
});

test('the app ends a stream whose push it cannot show, and acknowledges only what it showed', async () => {
  const [shown, refused] = [{ id: 'shown' }, { id: 'refused' }];
  const acks = [];
  const routine = new SyncRoutine({
    isNews: () => true,
    recordShown: async () => {},
    show: async pushes => {
      if (pushes.includes(refused)) {
        throw new Error('blocked');
      }
    },
    sync: async ({ ack, wait }, signal, onPushes) => {
      acks.push(ack);
      if (wait === 0) {
        return [];
      }
      onPushes([shown]);
      onPushes([shown, refused]);
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  });
  const { signal } = new AbortController();
  await expect(routine.run(50, signal)).rejects.toThrow('blocked');
  await routine.run(0, signal);
  expect(acks).toEqual([[], ['shown']]);
});
