import { createCipheriv } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { DAY } from '@notice-board/contract';
import { DEMO_FILES, drawQrCode, qrCodeOf } from '@notice-board/stand-in';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addressesIn, classWithFiles, pasted, picture } from './support';

const [red, blue] = await Promise.all([picture('red'), picture('blue')]);

test('pictures come through the backend as soon as a phone asks: resized, pasted ones too, and rasters only', async () => {
  const { server, board, pictures, listed, imageAt, statusAt, requestsFor } =
    await classWithFiles();
  pictures
    .set('/files/wide.png', await picture('red', 4000, 2000))
    .set('/files/gone.png', 'gone');
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  board.post({
    title: '그림',
    body: `<img src="/files/wide.png">${pasted(blue)}${pasted(svg)}<img src="/files/gone.png">`,
  });
  await server.poll();
  const [wide, inline, ...broken] = addressesIn(
    (await listed('그림')).bodyHtml,
  );
  expect(await Promise.all([wide, wide, inline].map(imageAt))).toMatchObject([
    { format: 'jpeg', width: 1600, height: 800 },
    { colour: 'red' },
    { colour: 'blue', width: 200 },
  ]);
  expect(requestsFor(/wide/)).toHaveLength(1);
  expect(
    await Promise.all(
      [...broken, `${wide}/1`, '/pictures/unknown'].map(statusAt),
    ),
  ).toEqual([424, 424, 404, 404]);
});

test('a fetched picture has its true shape, its strips and its QR links', async () => {
  const { publish, pictures, imageAt } = await classWithFiles();
  pictures.set('/files/tall.png', await picture('red', 1000, 6000));
  const code = drawQrCode(await qrCodeOf('https://forms.example/milk'));
  const { notice } = await publish({
    body: `<img src="/files/tall.png" width=500 height=500>${pasted(code)}`,
  });
  expect(notice.bodyHtml).toMatch(
    /^<figure>(<img src="[^"]+" width="500" height="1000">){3}<\/figure><img/,
  );
  expect(notice.links).toEqual(['https://forms.example/milk']);
  const [strip] = addressesIn(notice.bodyHtml);
  expect(await imageAt(strip)).toMatchObject({ width: 1000, height: 2000 });
  expect(await imageAt(strip.replace(/\/0$/, ''))).toMatchObject({
    width: 1000,
    height: 6000,
  });
});

test('a picture of many chunks reaches each of several readers whole', async () => {
  const { server, publish, pictures } = await classWithFiles();
  const seed = Buffer.alloc(16);
  const noise = createCipheriv('aes-128-ctr', seed, seed).update(
    Buffer.alloc(3e6),
  );
  const photo = await sharp(noise, {
    raw: { width: 1000, height: 1000, channels: 3 },
  })
    .png()
    .toBuffer();
  pictures.set('/files/a.png', photo);
  const { notice } = await publish({ body: '<img src="/files/a.png">' });
  const [prepared] = (
    await server.context.converter.run('readFile', [photo, ''])
  ).pictures;
  const [leaving, ...staying] = await Promise.all(
    Array.from({ length: 4 }, () =>
      fetch(server.url + addressesIn(notice.bodyHtml)[0]),
    ),
  );
  await leaving.body.cancel();
  for (const answer of staying) {
    expect(Buffer.compare(await answer.bytes(), prepared.bytes)).toBe(0);
  }
});

test('pictures that the disk lacks are made again, once for all who ask', async () => {
  const { server, publish, pictures, imageAt, requestsFor } =
    await classWithFiles();
  pictures.set('/files/a.png', red);
  const { notice } = await publish({
    body: `<img src="/files/a.png">${pasted(blue)}`,
  });
  await rm(server.context.settings.FILES_FOLDER, { recursive: true });
  const [linked, inline] = addressesIn(notice.bodyHtml);
  expect(
    await Promise.all([linked, linked, inline].map(imageAt)),
  ).toMatchObject([{ colour: 'red' }, { colour: 'red' }, { colour: 'blue' }]);
  expect(requestsFor(/a\.png/)).toHaveLength(2);
});

test('a withdrawn notice’s pictures and letters are hidden, come back with it, and are erased after 30 days', async () => {
  const { server, board, publish, anHourLater, letter, statusAt, filesOnDisk } =
    await classWithFiles();
  const before = await filesOnDisk();
  const { post, notice } = await publish({
    body: pasted(red),
    files: [{ name: '사진.png', bytes: blue }],
  });
  const statuses = async () => [
    await statusAt(addressesIn(notice.bodyHtml)[0]),
    (await letter(notice.attachments[0])).status,
  ];
  const withdraw = async () => {
    board.remove(post);
    await anHourLater();
    expect(await anHourLater()).toMatchObject({ withdrawn: true });
  };
  await withdraw();
  expect(await statuses()).toEqual([404, 404]);
  board.posts.unshift(post);
  await anHourLater();
  expect(await statuses()).toEqual([200, 200]);
  expect(await filesOnDisk()).not.toHaveLength(before.length);

  await withdraw();
  server.clock.advance(30 * DAY);
  await anHourLater();
  expect(await filesOnDisk()).toHaveLength(before.length);
  expect(
    await server.context.db.selectFrom('pastedPictures').selectAll().execute(),
  ).toEqual([]);
});

test('the purge frees a board’s letters, texts and files', async () => {
  const { server, phone, student, publish, filesOnDisk } =
    await classWithFiles();
  await publish({ body: pasted(red), files: [DEMO_FILES.counsellingPdf] });
  expect(await filesOnDisk()).not.toEqual([]);
  await phone.call('DELETE', `/students/${student.id}`);
  server.clock.advance(31 * DAY);
  await server.runJobs();
  expect(await filesOnDisk()).toEqual([]);
  for (const table of [
    'attachments',
    'pastedPictures',
    'conversions',
    'noticeTexts',
  ]) {
    expect(
      await server.context.db.selectFrom(table).selectAll().execute(),
    ).toEqual([]);
  }
});
