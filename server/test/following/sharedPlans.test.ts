import { expect, test } from 'vitest';
import { serverForTest } from '../support/scene';

test('siblings whose grades share a board of weekly plans get one alert', async () => {
  const server = await serverForTest();
  const school = server.province.schools.nttElementary;
  const plans = Object.assign(school.board('1학년'), { label: '1~2학년' });
  school.boards = school.boards.filter(({ label }) => label !== '2학년');
  const phone = await server.newPhone();
  const { body } = await phone.call('GET', `/schools/${school.id}/boards`);
  for (const [label, grade] of Object.entries({ 민준: 1, 서연: 2 })) {
    await phone.call('POST', '/students', {
      id: `child-${grade}`,
      label,
      schoolId: school.id,
      classId: (
        await phone.call('GET', `/schools/${school.id}/classes`)
      ).body.items.find(found => found.grade === grade).id,
      extraBoardIds: [body.items.find(board => board.grade === grade).id],
    });
  }
  await server.runJob('poll');

  ['12주 안내', '2학년 현장학습'].forEach(title => plans.post({ title }));
  await server.poll();

  expect(await phone.takePushes()).toMatchObject([
    { title: expect.stringMatching(/^민준, 서연 · /), body: '12주 안내' },
    { title: expect.stringMatching(/^서연 · /), body: '2학년 현장학습' },
  ]);
});
