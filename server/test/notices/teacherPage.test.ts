import { HOUR, MINUTE } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { followedClass, pass } from '../support/scene';

test('what the demo’s teacher posts, attaches, edits and deletes reaches the parent', async () => {
  const { server, board, notices } = await followedClass();
  const submit = async fields => {
    const body = new FormData();
    Object.entries({ board: board.id, ...fields }).forEach(([name, value]) =>
      body.set(name, value),
    );
    const { status } = await fetch(server.province.teacherUrl, {
      method: 'POST',
      body,
    });
    await pass(server, HOUR, 10 * MINUTE);
    return status === 200 ? (await notices())[0] : status;
  };

  const posted = await submit({
    title: '<긴급> 소풍',
    body: '9:30',
    file: new File(['내용'], '안내장.txt'),
  });
  expect(posted).toMatchObject({
    title: '<긴급> 소풍',
    attachments: [{ name: '안내장.txt' }],
  });
  expect(await (await fetch(posted.attachments[0].url)).text()).toBe('내용');

  const edit = {
    post: posted.sourcePostId,
    title: posted.title,
    body: '8:40',
    keep: 0,
  };
  expect(await submit(edit)).toMatchObject({
    bodyText: '8:40',
    edited: true,
    attachments: [{ name: '안내장.txt' }],
  });
  expect(await submit({ ...edit, delete: '' })).toMatchObject({
    id: posted.id,
    withdrawn: true,
  });
  expect(await submit(edit)).toBe(400);
});
