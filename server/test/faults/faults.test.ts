import { execFileSync, spawnSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { deploy } from '../support/deployment';
import { hasPostgres, startPostgres } from '../support/postgres';
import { allNotices, titlesOf } from '../support/scene';

const ON_POSTGRES = Boolean(process.env.TEST_POSTGRES_URL);
const HAS_PRLIMIT = !spawnSync('prlimit', ['--version']).error;

/** Gives a way to post once on each board, and the sorted titles of all such posts. */
function poster(boards) {
  const titles = [];
  const post = () =>
    boards.forEach(board =>
      titles.push(board.post({ title: `글 ${titles.length}` }).title),
    );
  return { post, titles: () => titles.toSorted() };
}

async function expectNothingLostOrDoubled(
  { phone, boards, subscriptions, collectAlerts },
  titles,
) {
  await expect.poll(collectAlerts).toEqual(titles);
  for (const [index, { boardId }] of (await subscriptions()).entries()) {
    expect(titlesOf(await allNotices(phone, boardId))).toEqual(
      titlesOf(boards[index].posts),
    );
  }
  expect(await phone.takePushes()).toEqual([]);
}

async function expectKillsToLoseNothing(delays) {
  const scene = await deploy({ classCount: 8 });
  const { post, titles } = poster(scene.boards);
  const acknowledged = new Set();
  const received = new Set();
  const deliver = async () => {
    const { items } = (
      await scene.phone.call('POST', '/push/sync', { wait: 1 })
    ).body;
    items.forEach(push => received.add(push.body));
    expect.soft(items.filter(push => acknowledged.has(push.body))).toEqual([]);
    await scene.phone.call('POST', '/push/sync', {
      ack: items.map(push => push.id),
    });
    items.forEach(push => acknowledged.add(push.body));
    return [...received].sort();
  };

  let { serve } = scene;
  for (const delay of delays) {
    post();
    const delivering = deliver()
      .then(deliver)
      .catch(() => {});
    await new Promise(resolve => (scene.province.onRequest = resolve));
    await setTimeout(delay);
    await serve.stop('SIGKILL');
    await delivering;
    serve = await scene.start();
  }
  await expect.poll(deliver).toEqual(titles());
  await expectNothingLostOrDoubled(scene, []);
}

test(
  '50 kills at random points of polling and delivery lose and double nothing',
  { timeout: 900_000 },
  async () => {
    const delays = fc.sample(fc.nat(200), {
      seed: 9,
      numRuns: 50,
      unbiased: true,
    });
    // Most of the time goes on waiting out a dead process's leases, so five servers wait side by side.
    await Promise.all(chunk(delays, 10).map(expectKillsToLoseNothing));
  },
);

test.runIf(ON_POSTGRES)(
  'two processes share the boards, wake each other’s phones, and outlive one another',
  async () => {
    const scene = await deploy({ classCount: 10 });
    const { post, titles } = poster(scene.boards);
    const second = await scene.start();
    const changedPolls = serve =>
      serve.metric('polls_total{outcome="changed"}');
    const before = await changedPolls(scene.serve);
    while (
      (await changedPolls(scene.serve)) === before ||
      (await changedPolls(second)) === 0
    ) {
      post();
      await expect.poll(() => scene.collectAlerts(55)).toEqual(titles());
    }
    post();
    await scene.serve.stop('SIGKILL');
    await expectNothingLostOrDoubled(scene, titles());
  },
);

test.runIf(ON_POSTGRES && hasPostgres)(
  'a restart of PostgreSQL loses and doubles nothing',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.close);
    const scene = await deploy({ classCount: 3, postgresUrl: postgres.url });
    const { post, titles } = poster(scene.boards);
    post();
    await new Promise(resolve => (scene.province.onRequest = resolve));
    postgres.stop();
    expect((await scene.phone.call('GET', '/health')).status).toBe(500);
    post();
    await expect
      .poll(() => scene.serve.logs.map(entry => entry.msg))
      .toContain('a pass failed');
    postgres.start();
    await expectNothingLostOrDoubled(scene, titles());
  },
);

test.runIf(!ON_POSTGRES && HAS_PRLIMIT)(
  'while the disk takes no write parents still read, and afterwards nothing is missing',
  async () => {
    const scene = await deploy({ classCount: 2 });
    const { post, titles } = poster(scene.boards);
    const limitFileSize = size =>
      execFileSync('prlimit', [`--pid=${scene.serve.pid}`, `--fsize=${size}:`]);
    const [{ id, boardId }] = await scene.subscriptions();
    post();
    // Before the list is answered, or the poll could be over by the time that the limit holds.
    const { province, boards } = scene;
    const list = province.listUrlOf(province.schools.elementary, boards[0]);
    province.onRequest = ({ url }) => {
      if (province.url + url === list) {
        province.onRequest = undefined;
        limitFileSize(0);
      }
    };
    await expect
      .poll(() => scene.serve.logs.map(entry => entry.msg))
      .toContain('polling failed');
    expect(
      (
        await scene.phone.call('PATCH', `/subscriptions/${id}`, {
          pushEnabled: false,
        })
      ).status,
    ).toBe(500);
    expect(
      (await allNotices(scene.phone, boardId)).length,
    ).toBeGreaterThanOrEqual(5);
    limitFileSize('unlimited');
    await expectNothingLostOrDoubled(scene, titles());
  },
);

test('hanging and endless sites, under a memory cap, do not stop the healthy boards', async () => {
  const scene = await deploy({
    classCount: 10,
    environment: {
      NODE_OPTIONS: '--max-old-space-size=128',
      SOURCE_TIMEOUT_SECONDS: '600',
    },
  });
  const faults = ['hang', ...Array(6).fill('endless')];
  faults.forEach((fault, index) => (scene.boards[index].fault = fault));
  const { post, titles } = poster(scene.boards.slice(faults.length));
  while ((await scene.serve.metric('polls_total{outcome="failed"}')) < 18) {
    post();
    await expect.poll(scene.collectAlerts).toEqual(titles());
    expect(
      await scene.serve.metric('process_resident_memory_bytes'),
    ).toBeLessThan(400e6);
  }
});
