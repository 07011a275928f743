import { MINUTE } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { pollNow } from '../../src/polling/poller';
import { pass, serverForTest, titlesOf } from '../support/scene';

test.each([
  [
    'count their posts apart',
    [6, 1],
    [7, 2, 8],
    ['schoolNotice', 'homeLetter'],
  ],
  ['both start at 1', [], [1, 1, 2], ['schoolNotice', 'homeLetter']],
  ['share a counter', [1, 2], [3, 4, 5], ['homeLetter', 'schoolNotice']],
])(
  'one day’s posts stand in their order where the boards %s',
  async (_how, oldIds, [first, second, third], polls) => {
    const server = await serverForTest();
    const school = server.province.schools.middle;
    const boards = [school.board('공지사항'), school.board('가정통신문')];
    const post = (index, id, draft) => (boards[index].post(draft).id = id);
    boards.forEach(board => (board.posts = []));
    oldIds.forEach((id, index) =>
      post(index, id, { title: '어제', date: '2026-05-12' }),
    );
    const phone = await server.newPhone();
    const { body } = await phone.addStudent('서연', school.id);
    await pass(server, 0);

    post(0, first, { title: '첫째' });
    post(1, second, { title: '둘째' });
    for (const kind of polls) {
      server.clock.advance(MINUTE);
      await pollNow(server.context, 0, [
        body.subscriptions.find(board => board.kind === kind).boardId,
      ]);
    }
    post(0, third, { title: '셋째' });
    await server.poll();
    const { items } = (await phone.call('GET', '/timeline?limit=3')).body;
    expect(titlesOf(items)).toEqual(['셋째', '둘째', '첫째']);
  },
);
