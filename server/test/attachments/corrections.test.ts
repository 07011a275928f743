import { once } from 'node:events';
import { createServer } from 'node:http';
import { isReadAs, MINUTE } from '@notice-board/contract';
import { writeHwpx } from '@notice-board/stand-in';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { addressesIn, classWithFiles, pasted, picture } from './support';

const [red, blue] = await Promise.all([picture('red'), picture('blue')]);
const feeLetter = fee => ({
  name: '참가비.hwpx',
  bytes: writeHwpx({ title: '참가비', body: [`참가비는 ${fee}입니다.`] }),
});

test('a picture replaced at its address is a correction, under an address that no phone has cached', async () => {
  const { publish, anHourLater, pictures, imageAt, statusAt, phone } =
    await classWithFiles();
  pictures.set('/files/a.png', red);
  const { notice } = await publish({ body: '<img src="/files/a.png">' });
  await phone.takePushes();
  expect(await anHourLater()).toEqual(notice);

  pictures.set('/files/a.png', blue);
  const corrected = await anHourLater();
  expect(corrected).toMatchObject({
    edited: true,
    earlier: [{ picturesChanged: true }],
  });
  expect(isReadAs(notice.contentKey, corrected)).toBe(false);
  expect(await imageAt(addressesIn(corrected.bodyHtml)[0])).toMatchObject({
    colour: 'blue',
  });
  expect(await statusAt(addressesIn(notice.bodyHtml)[0])).toBe(404);
  expect(await phone.takePushes()).toEqual([]);
  // An emptied database stores the post as it stored the first.
  expect(isReadAs(corrected.contentKey, notice)).toBe(true);
});

test('a picture at a new address, or pasted anew, is a correction only with other bytes', async () => {
  const { publish, anHourLater, pictures } = await classWithFiles();
  pictures
    .set('/files/a.png', red)
    .set('/files/b.png', red)
    .set('/files/c.png', blue);
  const { post, notice } = await publish({
    body: `<img src="/files/a.png">${pasted(red)}`,
  });
  post.body = `<img src="/files/b.png">${pasted(red)}`;
  expect(await anHourLater()).toEqual(notice);
  post.body = `<img src="/files/c.png">${pasted(red)}`;
  await anHourLater();
  post.body = `<img src="/files/c.png">${pasted(blue)}`;
  const last = await anHourLater();
  expect(
    new Set([last, ...last.earlier].map(content => content.contentKey)).size,
  ).toBe(3);
});

test.each(['elementary', 'nttElementary'])(
  'a replaced file at %s is a correction that names it',
  async at => {
    const { publish, anHourLater, letter } = await classWithFiles({ at });
    const { post, notice } = await publish({
      body: '',
      files: [feeLetter('10,000원'), '명단.txt'],
    });
    post.files[0] = feeLetter('15,000원');
    const corrected = await anHourLater();
    expect(corrected).toMatchObject({
      preview: expect.stringContaining('15,000원'),
      earlier: [{ replacedFileNames: ['참가비.hwpx'], picturesChanged: false }],
    });
    expect((await letter(corrected.attachments[0])).body.text).toContain(
      '15,000원',
    );
    expect((await letter(notice.attachments[0])).status).toBe(404);
    expect(corrected.attachments[1]).toEqual(notice.attachments[1]);
  },
);

test('session ids, a picture that fails and one that differs on each visit are no correction', async () => {
  const { publish, anHourLater, pictures, server } = await classWithFiles();
  const body = session =>
    `<a href="/form;jsessionid=${session}?id=1">신청</a><img src="/files/a.png;jsessionid=${session}?t=${session}">`;
  const { post, notice } = await publish({ body: body('A1') });
  post.body = body('B2');
  for (const fault of [
    undefined,
    'error',
    'gone',
    'maintenance',
    Buffer.from('없는 파일'),
  ]) {
    pictures.set('/files/a.png', fault);
    expect(await anHourLater()).toEqual(notice);
  }
  let visits = 0;
  server.province.onRequest = () =>
    pictures.set('/files/a.png', Buffer.concat([red, Buffer.alloc(++visits)]));
  expect(await anHourLater()).toEqual(notice);
});

test('what another cleaner made of the same page is rewritten with no correction', async () => {
  const { publish, anHourLater, server } = await classWithFiles();
  const { notice } = await publish({ body: '<p>준비물 → 줄자</p>' });
  await server.context.db
    .updateTable('notices')
    .set({ bodyHtml: '<p>준비물 • 줄자</p>', bodyText: '준비물 • 줄자' })
    .where('id', '=', notice.id)
    .execute();
  expect(await anHourLater()).toEqual(notice);
});

test('an album is checked six pictures at a time, without downloading them, until each had its turn', async () => {
  const { publish, anHourLater, requestsFor } = await classWithFiles();
  await publish({
    body: range(12)
      .map(index => `<img src="/files/album${index}.png">`)
      .join(''),
  });
  await anHourLater();
  expect(requestsFor(/album/)).toHaveLength(12 + 6);
  await anHourLater();
  const checks = requestsFor(/album/).filter(
    ({ headers }) => headers['if-none-match'],
  );
  expect(new Set(checks.map(({ url }) => url)).size).toBe(12);
});

test('files whose addresses change with a renumbering are no correction, even those that cannot be compared', async () => {
  const { board, publish, anHourLater } = await classWithFiles();
  const { notice } = await publish({
    files: [feeLetter('10,000원'), { name: '명단.hwp', fault: 'login' }],
  });
  board.renumber();
  const moved = await anHourLater();
  expect(moved).toMatchObject({ version: 1, contentKey: notice.contentKey });
  expect(moved.attachments[0].url).not.toBe(notice.attachments[0].url);
});

test.each([
  [1, 'on opening', 2],
  [4, 'only hourly', 1],
])(
  'a %i MB picture that has to be downloaded whole is checked %s',
  async (megabytes, _when, downloads) => {
    const { server, phone, publish, anHourLater } = await classWithFiles();
    const site = { picture: red, downloads: 0 };
    const host = createServer(({ url }, response) => {
      site.downloads += Number(url === '/a.png');
      response.end(
        url === '/a.png'
          ? Buffer.concat([site.picture, Buffer.alloc(megabytes * 2 ** 20)])
          : '',
      );
    }).listen(0, '127.0.0.1');
    await once(host, 'listening');
    onTestFinished(() => host.close().closeAllConnections());

    const { notice } = await publish({
      body: `<img src="http://127.0.0.1:${host.address().port}/a.png">`,
    });
    server.clock.advance(10 * MINUTE);
    await phone.call('GET', `/notices/${notice.id}?wait=10`);
    expect(site.downloads).toBe(downloads);
    site.picture = blue;
    expect(await anHourLater()).toMatchObject({ edited: true });
  },
);
