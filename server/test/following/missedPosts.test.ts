import { DAY, MINUTE } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { pass, postDaily, serverForTest } from '../support/scene';

test.each([
  { heard: 2, followed: 30, isRead: false, owed: 2 },
  { heard: 2, followed: 30, isRead: true, owed: 2 },
  { heard: 20, followed: 30, isRead: true, owed: 7 },
  { heard: 5, followed: 1, isRead: false, owed: 1 },
])(
  'a lost child, followed $followed and last heard of $heard days ago, is owed $owed days’ posts once (board read: $isRead)',
  async ({ heard, followed, isRead, owed }) => {
    const server = await serverForTest();
    const school = server.province.schools.elementary;
    postDaily(school.board('3학년 2반'), 20);
    const daysAgo = days =>
      new Date(server.clock.now() - days * DAY).toISOString();
    if (isRead) {
      await (
        await server.newPhone()
      ).addStudent('서준', school.id, '3학년 2반');
      await pass(server, 0, MINUTE);
    }
    const phone = await server.newPhone();
    const saveAndTakeAlerts = async () => {
      await phone.call('POST', '/students', {
        id: 'a',
        label: '민준',
        schoolId: school.id,
        classId: await phone.classId(school.id, '3학년 2반'),
        followedAt: { classNotice: daysAgo(followed) },
        heardAt: daysAgo(heard),
      });
      await pass(server, 0);
      return (await phone.takePushes()).map(push => push.body);
    };
    expect(await saveAndTakeAlerts()).toEqual(
      range(owed, -1, -1).map(age => `${age}일 전`),
    );
    expect(await saveAndTakeAlerts()).toEqual([]);
  },
);
