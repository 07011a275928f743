import { expect } from 'vitest';
import { serverForTest } from '../server/test/support/scene';
import { Phone } from './phone';
import { DEFAULT_DATABASE } from './phone/modules/asyncStorage';

/** A fresh install on which a parent has just added a child in 3학년 2반. */
export async function parentWith(os) {
  const server = await serverForTest();
  const school = server.province.schools.elementary;
  const board = school.board('3학년 2반');
  [board, ...school.boards].forEach(followed => (followed.posts = []));
  const phone = new Phone(os, server);
  await phone.open();
  await phone.sees('Add a student to see notices');
  await phone.tap('Add student');
  await phone.type('Name or nickname', '민준');
  await phone.tap('Elementary', 'Find a school');
  await phone.type('School name', '가람초');
  await phone.tap('가람초등학교', '3학년', '3학년 2반', 'Save');
  await phone.sees('Today’s lunch');
  await server.runJob('poll');
  await expect
    .poll(() => server.context.db.selectFrom('devices').selectAll().execute())
    .toMatchObject([{ platform: os, pushToken: 'sync' }]);
  await phone.listens();

  return {
    server,
    phone,
    /** A teacher posts, and the server finds it. */
    post(title, body = title) {
      board.post({ title, body });
      return server.poll();
    },
    /** Waits until the app has also stored that it showed them. */
    async expectAlerts(...titles) {
      await expect.poll(() => phone.notifications.alerts).toEqual(titles);
      await expect
        .poll(() =>
          JSON.parse(phone.database(DEFAULT_DATABASE).get('v2/shownPushes')),
        )
        .toHaveLength(titles.length);
    },
  };
}
