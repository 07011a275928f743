import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants, deflateRawSync } from 'node:zlib';
import { DEMO_FILES } from '@notice-board/stand-in';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { Converter } from '../../src/convert/converter';
import { MEGABYTE, MOST_MILLISECONDS } from '../../src/convert/limits';
import { UnreadableFile } from '../../src/convert/unreadable';
import { runCommand } from '../support/process';
import { rawPdf } from './support';

let converter: Converter;
let workers: ChildProcess[] = [];
subscribe('child_process', ({ process }) => workers.push(process));

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  [converter, workers] = [new Converter(), []];
});
afterEach(async () => {
  await converter.close();
  vi.useRealTimers();
});

const convert = (bytes = DEMO_FILES.fieldTrip.bytes, options?) =>
  converter
    .run('readFile', [bytes, '/pictures/'], options)
    .catch(error => error);
const LETTER = { text: expect.stringContaining('버스비 | 9,000원') };

test('a hang costs that one file, and holds up no other', async () => {
  await convert();
  process.kill(workers[0].pid, 'SIGSTOP');
  const hung = convert();
  expect(await convert()).toMatchObject(LETTER);

  vi.advanceTimersByTime(MOST_MILLISECONDS);
  expect(await hung).toMatchObject({
    reason: 'tooLarge',
    message: expect.stringContaining('60 seconds'),
  });
  expect(await convert()).toMatchObject(LETTER);
});

test('a file that swells its worker is stopped, and the next is read', async () => {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const bomb = rawPdf(
    `\x78\x9c${block.toString('latin1').repeat(900)}`,
    '/Filter/FlateDecode',
  );
  expect(await convert(bomb)).toMatchObject({
    reason: 'tooLarge',
    message: expect.stringContaining('MB to read'),
  });
  expect(await convert()).toMatchObject(LETTER);
});

test("a worker's death is not held against a sound file", async () => {
  await convert();
  process.kill(workers[0].pid, 'SIGKILL');
  expect(await convert()).toMatchObject(LETTER);
});

test('two workers serve any queue, a waiting parent first, and leave when idle', async () => {
  await convert();
  process.kill(workers[0].pid, 'SIGSTOP');
  const held = convert();
  const done = [];
  await Promise.all(
    [0, 1, 2, 3].map(index =>
      convert(undefined, { parentWaits: index === 3 }).then(() =>
        done.push(index),
      ),
    ),
  );
  expect(done).toEqual([0, 3, 1, 2]);
  process.kill(workers[0].pid, 'SIGCONT');
  await held;
  expect(workers).toHaveLength(2);

  const exits = Promise.all(workers.map(worker => once(worker, 'exit')));
  vi.advanceTimersByTime(30_000);
  await exits;
});

test('work that a shutdown interrupts is not called unreadable', async () => {
  await convert();
  process.kill(workers[0].pid, 'SIGSTOP');
  const interrupted = [convert(), convert(), convert()];
  await converter.close();
  for (const failure of await Promise.all(interrupted)) {
    expect(failure).not.toBeInstanceOf(UnreadableFile);
    expect(failure.message).toBe('The converter is closed.');
  }
});

test('read-file prints a letter and saves its pages, or exits 1 with the cause', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'notice-board-letter-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [file, pages] = [join(folder, '안내문.hwp'), join(folder, 'pages')];
  const pdf = rawPdf('BT /F 12 Tf 100 700 Td <C6B4B3D9D68C> Tj ET');

  await writeFile(file, pdf);
  const { stdout } = await runCommand(['read-file', file, '--pages', pages]);
  expect(JSON.parse(stdout)).toEqual({
    kind: 'pdf',
    html: '<p>운동회</p>',
    text: '운동회',
    pageCount: 1,
    links: [],
    pagesLead: false,
  });
  expect(await readdir(pages)).toEqual(['page-1.jpg']);

  await writeFile(file, pdf.subarray(0, 200));
  expect(await runCommand(['read-file', file])).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('cut short or damaged'),
  });
});
