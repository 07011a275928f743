import { randomUUID } from 'node:crypto';
import { DEFAULT_QUIET_HOURS } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { untilHeld } from '../support/heldRequests';
import { followedClass, serverForTest } from '../support/scene';

test('a malformed request gets a 4xx that names the cause, and changes nothing', async () => {
  const { server, phone, student, subscription } = await followedClass();
  const before = await phone.call('GET', '/students');
  const valid = {
    id: 'new',
    label: '서연',
    schoolId: student.schoolId,
    classId: student.classId,
  };
  const notices = `/boards/${(await subscription()).boardId}/notices`;
  const requests = [
    ['POST', '/devices', { id: 'short', platform: 'ios' }, 400, 'id'],
    ['POST', '/students', { ...valid, label: ' ' }, 400, 'label'],
    ['POST', '/students', { ...valid, label: '\u3164 \u200b' }, 400, 'label'],
    [
      'POST',
      '/students',
      { ...valid, extraBoardIds: ['other'] },
      400,
      'extraBoardIds',
    ],
    ['PATCH', '/subscriptions/any', {}, 400, 'pushEnabled'],
    ['POST', '/students', { ...valid, label: '가'.repeat(21) }, 400, 'label'],
    ['POST', '/students', { ...valid, label: 'a\u0000b' }, 400, 'label'],
    ['POST', '/students', { ...valid, classId: null }, 400, 'classId'],
    [
      'POST',
      '/students',
      { ...valid, schoolId: server.province.schools.special.id },
      400,
      'classId',
    ],
    [
      'POST',
      '/students',
      { ...valid, schoolId: server.province.schools.high.id },
      400,
      'classId',
    ],
    ['POST', '/students', { ...valid, schoolId: '1' }, 404, 'school'],
    [
      'POST',
      '/students',
      { ...valid, label: 'a'.repeat(100_000) },
      413,
      'too large',
    ],
    [
      'PUT',
      '/devices/me/quiet-hours',
      { ...DEFAULT_QUIET_HOURS, end: '24:00' },
      400,
      'end',
    ],
    [
      'PUT',
      '/devices/me/quiet-hours',
      { ...DEFAULT_QUIET_HOURS, timeZone: 'Mars' },
      400,
      'timeZone',
    ],
    ['POST', '/push/sync', { wait: 56 }, 400, 'wait'],
    ['GET', '/schools?q=가', undefined, 400, 'q'],
    ['GET', `${notices}?cursor=%00`, undefined, 400, 'cursor'],
    ['GET', `${notices}?limit=0`, undefined, 400, 'limit'],
    [
      'GET',
      `/schools/${student.schoolId}/meals?from=2026-02-30&to=2026-03-01`,
      undefined,
      400,
      'from',
    ],
    [
      'GET',
      `/schools/${student.schoolId}/meals?from=2026-01-01&to=2026-12-31`,
      undefined,
      400,
      'to',
    ],
    ['GET', '/notices/%zz', undefined, 400, 'url'],
  ];
  for (const [method, path, body, status, cause] of requests) {
    expect({ path, ...(await phone.call(method, path, body)) }).toMatchObject({
      path,
      status,
      body: {
        message: expect.stringContaining(
          status === 400 && cause !== 'url' ? `(${cause}:` : cause,
        ),
      },
    });
  }
  const broken = await fetch(`${server.url}/students`, {
    method: 'POST',
    headers: { 'x-device-id': phone.id, 'content-type': 'application/json' },
    body: '{"id":',
  });
  expect(await broken.json()).toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('JSON'),
  });
  expect(await phone.call('GET', '/students')).toEqual(before);
});

test('the request rate is counted by device, so phones behind one address do not share it', async () => {
  const server = await serverForTest({
    environment: { DEVICE_REQUESTS_PER_MINUTE: '2' },
  });
  const [eager, neighbour] = [await server.newPhone(), await server.newPhone()];
  const statuses = [];
  for (const phone of [eager, eager, eager, neighbour]) {
    statuses.push((await phone.call('GET', '/students')).status);
  }
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test.each([
  ['loopback', [200, 429, 200]],
  ['192.0.2.1', [200, 429, 429]],
])(
  'with the trusted proxy %s, new devices by forwarded address get %j',
  async (proxy, expected) => {
    const server = await serverForTest({
      environment: {
        REGISTRATIONS_PER_ADDRESS_PER_HOUR: '1',
        TRUSTED_PROXIES: proxy,
      },
    });
    const statuses = [];
    for (const address of ['198.51.100.1', '198.51.100.1', '198.51.100.2']) {
      const headers = {
        'content-type': 'application/json',
        'x-forwarded-for': address,
      };
      statuses.push(
        (
          await fetch(`${server.url}/devices`, {
            method: 'POST',
            headers,
            body: JSON.stringify({ id: randomUUID(), platform: 'ios' }),
          })
        ).status,
      );
    }
    expect(statuses).toEqual(expected);
  },
);

test('past the limit of held requests a phone is told to come back, and can still sync without waiting', async () => {
  const server = await serverForTest({
    environment: { MAX_HELD_REQUESTS: '1' },
  });
  const [first, second] = [await server.newPhone(), await server.newPhone()];
  void first.call('POST', '/push/sync', { wait: 50 });
  await untilHeld(server.context);
  expect((await second.call('POST', '/push/sync', { wait: 50 })).status).toBe(
    429,
  );
  expect((await second.call('POST', '/push/sync', { wait: 0 })).status).toBe(
    200,
  );
});

test('OpenAPI describes the calls', async () => {
  const server = await serverForTest();
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(
    paths['/students'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(expect.arrayContaining(['id', 'label', 'schoolId']));
});
