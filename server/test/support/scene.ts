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
