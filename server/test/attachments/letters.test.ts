import { addDays, MINUTE, seoulDate } from '@notice-board/contract';
import { DEMO_FILES, writeHwpx, writePdf } from '@notice-board/stand-in';
import { expect, test, vi } from 'vitest';
import { classWithFiles } from './support';

const DOWNLOAD = /\d{30}/;
const milk = () => ({
  name: '신청서.hwpx',
  bytes: writeHwpx({
    title: '우유 급식',
    body: ['학부모님, 안녕하십니까?', '흰 우유를 신청받습니다.'],
  }),
});

test('a new post is alerted first, and its letter then fills in its preview and search with no correction', async () => {
  const {
    server,
    board,
    pollForAlerts,
    requestsFor,
    listed,
    notices,
    subscription,
    letter,
  } = await classWithFiles();
  board.post({ title: '우유 급식', body: '', files: [milk()] });
  expect(await pollForAlerts()).toEqual(['우유 급식']);
  expect(requestsFor(DOWNLOAD)).toEqual([]);
  const first = await listed('우유 급식');
  expect(first).toMatchObject({
    preview: '신청서.hwpx',
    attachments: [{ status: 'pending' }],
  });

  const { revision } = await subscription();
  await server.runJob('attachments');
  expect(await notices(`changedSince=${revision}`)).toEqual([
    {
      ...first,
      preview: expect.stringMatching(/^흰 우유를 신청받습니다/),
      attachments: [{ ...first.attachments[0], status: 'ready' }],
    },
  ]);
  expect(await notices('q=흰우유')).toMatchObject([{ id: first.id }]);
  expect((await letter(first.attachments[0])).body).toMatchObject({
    kind: 'hwpx',
    html: expect.stringContaining('흰 우유를'),
  });
  const stranger = await server.newPhone();
  expect(
    (await stranger.call('GET', `/attachments/${first.attachments[0].id}`))
      .status,
  ).toBe(404);
});

test('an older post’s letter is fetched only when a parent asks, with its pages and QR link', async () => {
  const { listed, letter, imageAt, phone, server } = await classWithFiles({
    prepare: scene =>
      scene.board.post({
        title: '지난 글',
        date: addDays(seoulDate(scene.server.clock.now()), -3),
        files: [DEMO_FILES.counsellingPdf, milk()],
      }),
  });
  const { id, attachments } = await listed('지난 글');
  expect(attachments).toMatchObject([
    { status: 'pending' },
    { status: 'pending' },
  ]);
  const { body } = await letter(attachments[0], '?wait=10');
  expect(body).toMatchObject({
    status: 'ready',
    kind: 'pdf',
    links: ['https://forms.example/counselling'],
  });
  const [{ url, ...size }] = body.pages;
  expect(await imageAt(url)).toMatchObject(size);

  await phone.call('GET', `/notices/${id}?wait=10`);
  await server.runJob('attachments');
  expect((await listed('지난 글')).attachments[1].status).toBe('ready');
});

test('the same bytes are converted once, under whatever names', async () => {
  const { server, publish } = await classWithFiles();
  const conversions = vi.spyOn(server.context.converter, 'run');
  const file = milk();
  await publish({
    title: '하나',
    files: [file, { ...file, name: '사본.hwp' }],
  });
  const { notice } = await publish({ files: [file] });
  expect(notice.attachments).toMatchObject([{ status: 'ready' }]);
  expect(conversions).toHaveBeenCalledOnce();
});

test('each file that cannot be read says why, and costs only itself', async () => {
  const { publish, letter } = await classWithFiles();
  const files = {
    locked: {
      bytes: await writePdf(
        { title: '비밀', body: ['비밀'] },
        { userPassword: 'x' },
      ),
    },
    damaged: { bytes: DEMO_FILES.counsellingHwp.bytes.subarray(0, 2000) },
    unknownFormat: { bytes: Buffer.from('그냥 글') },
    tooLarge: { bytes: Buffer.alloc(31 * 2 ** 20) },
    loginNeeded: { fault: 'login' },
    removed: { fault: 'gone' },
  };
  const { notice } = await publish({
    files: [
      milk(),
      ...Object.entries(files).map(([reason, file]) => ({
        name: `${reason}.hwp`,
        ...file,
      })),
    ],
  });
  expect(notice.attachments).toMatchObject([
    { status: 'ready', reason: null },
    ...Object.keys(files).map(reason => ({ status: 'unreadable', reason })),
  ]);
  expect((await letter(notice.attachments[1])).body).toMatchObject({
    status: 'unreadable',
    reason: 'locked',
  });
});

test('a file that robots.txt bars is not asked for', async () => {
  const { publish, requestsFor } = await classWithFiles({
    at: 'nttElementary',
    prepare: ({ server }) => {
      server.province.robots =
        'User-agent: *\nDisallow: /*ownload\nDisallow: /upload/';
    },
  });
  const { notice } = await publish({ files: [milk()] });
  expect(notice.attachments).toMatchObject([
    { status: 'unreadable', reason: 'robots' },
  ]);
  expect(requestsFor(DOWNLOAD)).toEqual([]);
});

test.each(['error', 'maintenance'])(
  'a passing failure (%s) is retried at widening gaps, however often a parent asks',
  async fault => {
    const { server, publish, letter, listed, requestsFor } =
      await classWithFiles();
    const file = { ...milk(), fault };
    const { notice } = await publish({ files: [file] });
    const after = async minutes => {
      server.clock.advance(minutes * MINUTE);
      await server.runJob('attachments');
      return (await listed('새 소식')).attachments[0];
    };
    for (let ask = 0; ask < 5; ask++) {
      expect((await letter(notice.attachments[0])).body.status).toBe('pending');
    }
    expect(requestsFor(DOWNLOAD)).toHaveLength(1);
    expect(await after(1)).toMatchObject({ status: 'pending' });
    expect(await after(4)).toMatchObject({
      status: 'unreadable',
      reason: 'siteDown',
    });
    file.fault = undefined;
    expect(await after(15)).toMatchObject({ status: 'unreadable' });
    expect(await after(1)).toMatchObject({ status: 'ready', reason: null });
    expect(await listed('새 소식')).toMatchObject({ version: 1 });
  },
);

test('a worker that fails to start blames no file, and the retry outlives a restart', async () => {
  const { server, publish, listed } = await classWithFiles();
  vi.spyOn(server.context.converter, 'run').mockRejectedValueOnce(
    new Error('no worker'),
  );
  const { notice } = await publish({ files: [milk()] });
  expect(notice.attachments).toMatchObject([{ status: 'pending' }]);
  await server.restart();
  server.clock.advance(2 * MINUTE);
  await server.runJob('attachments');
  expect((await listed('새 소식')).attachments).toMatchObject([
    { status: 'ready' },
  ]);
});

test('a first read fetches today’s letter, so that Home shows its words', async () => {
  const { subscription } = await classWithFiles({
    prepare: ({ board }) =>
      board.post({ title: '우유 급식', body: '', files: [milk()] }),
  });
  expect((await subscription()).newestNotice.preview).toContain('흰 우유');
});
