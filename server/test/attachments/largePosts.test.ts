import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readPastedPicture } from '../../src/attachments/pastedPictures';
import { addressesIn, classWithFiles, pasted, picture } from './support';

const MEGABYTE = 2 ** 20;

test.each([
  [
    'styled cells',
    `<td style="${'border:.5pt solid black;'.repeat(16)}">12,000</td>`,
  ],
  ['more cells than a page may have', '<td>12,000</td>'],
])(
  'a 9 MB spreadsheet of %s is read once, and its start is shown as only that',
  async (_name, cell) => {
    const { server, publish, anHourLater, requestsFor } =
      await classWithFiles();
    const row = `<tr>${cell.repeat(10)}</tr>`;
    const { post } = await publish({
      body: `<p>수납 내역입니다.</p><table>${row.repeat((9 * MEGABYTE) / row.length)}</table>`,
    });
    await server.context.sites.settled();
    await anHourLater();
    expect(await anHourLater()).toMatchObject({
      bodyPending: false,
      bodyTooLarge: true,
      bodyText: expect.stringMatching(/^수납 내역입니다.\n\n12,000 \| /),
    });
    expect(requestsFor(new RegExp(post.id))).toHaveLength(1);
  },
);

test('three pasted 5 MB pictures keep the notice’s words, and are stored in small pieces', async () => {
  const { server, publish, listed, imageAt } = await classWithFiles();
  const red = await picture('red');
  const heavy = range(3).map(fill =>
    Buffer.concat([red, Buffer.alloc(5 * MEGABYTE, fill)]),
  );
  await publish({
    body: `<p>사진입니다.</p>${heavy.map(pasted).join('')}<p>물통을 챙겨요.</p>`,
  });
  await server.context.sites.settled();
  const notice = await listed('새 소식');
  expect(notice).toMatchObject({
    bodyTooLarge: false,
    bodyText: '사진입니다.\n\n물통을 챙겨요.',
  });
  expect(
    await Promise.all(addressesIn(notice.bodyHtml).map(imageAt)),
  ).toMatchObject(Array(3).fill({ colour: 'red' }));

  const { db } = server.context;
  const [, , id] = addressesIn(notice.bodyHtml)[2].split('/');
  expect((await readPastedPicture(db, id)).equals(heavy[2])).toBe(true);
  const pieces = await db.selectFrom('pastedPictures').selectAll().execute();
  expect(Math.max(...pieces.map(({ bytes }) => bytes.length))).toBeLessThan(
    MEGABYTE,
  );
});

test('an endless answer leaves a stored notice as it was', async () => {
  const { publish, anHourLater } = await classWithFiles();
  const { post, notice } = await publish({ body: '참가비는 10,000원' });
  post.fault = 'endless';
  expect(await anHourLater()).toEqual(notice);
});

test('of more pictures than a notice may have, the first are shown as only those', async () => {
  const { server, board, listed } = await classWithFiles();
  board.post({
    title: '사진첩',
    body: `${range(301)
      .map(index => `<img src="/files/${index}.png">`)
      .join('')}끝`,
  });
  await server.poll();
  const notice = await listed('사진첩');
  expect(notice).toMatchObject({ bodyTooLarge: true, bodyText: '끝' });
  expect(addressesIn(notice.bodyHtml)).toHaveLength(300);
});
