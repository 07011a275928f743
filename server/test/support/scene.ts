import { addDays } from '@notice-board/contract';
import { onTestFinished } from 'vitest';
import { startTestServer } from './server';

export async function serverForTest(options?) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

/** Every notice of a board, page by page as a phone scrolls. */
export async function allNotices(phone, boardId, query = '') {
  const notices = [];
  let cursor = '';
  do {
    const { status, body } = await phone.call(
      'GET',
      `/boards/${boardId}/notices?cursor=${cursor}&${query}`,
    );
    if (status !== 200) {
      throw new Error(`${status} ${body.message}`);
    }
    notices.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return notices;
}

/** A parent who follows 3학년 2반, after the board's first read. `prepare` sets the board up before that. */
export async function followedClass({
  prepare = undefined,
  at = 'elementary',
  ...options
} = {}) {
  const server = await serverForTest(options);
  const school = server.province.schools[at];
  const board = school.board('3학년 2반');
  prepare?.({ board, school, server });
  const phone = await server.newPhone();
  const { body: student } = await phone.addStudent(
    '민준',
    school.id,
    '3학년 2반',
  );
  await server.runJob('poll');
  await server.runJob('recheck');
  const subscription = async () =>
    (await phone.call('GET', '/students')).body.items[0].subscriptions[0];
  return {
    server,
    school,
    board,
    phone,
    student,
    subscription,
    notices: async (query?) =>
      allNotices(phone, (await subscription()).boardId, query),
    /** Polls, and gives the bodies of the pushes that came of it. */
    pollForAlerts: async () => {
      await server.poll();
      return (await phone.takePushes()).map(push => push.body);
    },
  };
}

export const titlesOf = posts => posts.map(post => post.title);

export const postMany = (board, count, draft = {}, name = '소식') =>
  Array.from({ length: count }, (_, index) =>
    board.post({ title: `${name} ${index + 1}`, ...draft }),
  );

/** Replaces a board's posts by one for each of the last days. Gives them newest first. */
export function postDaily(board, count, today = '2026-05-13') {
  board.posts = [];
  for (let age = count - 1; age >= 0; age--) {
    board.post({ title: `${age}일 전`, date: addDays(today, -age) });
  }
  return board.posts;
}

/** Lets time pass, once for each span, and does the reading that falls due. */
export async function pass(server, ...spans) {
  for (const milliseconds of spans) {
    server.clock.advance(milliseconds);
    for (const job of ['poll', 'sweep', 'recheck']) {
      await server.runJob(job);
    }
  }
}

/** From now on, the times at which the site is asked for an address that holds the text. */
export function requestsFor(server, text) {
  const times = [];
  server.province.onRequest = ({ url }) =>
    url.includes(text) && times.push(server.clock.now());
  return times;
}
