import { HOUR, SECOND } from '@notice-board/contract';
import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mostWithin } from '../../../bench/load/figures';
import { clusterFeature } from '../../src/cluster/feature';
import { openDatabase } from '../../src/db/open';
import { divideRate, SHARES } from '../../src/sites/budget/shares';
import { createTestDatabase } from '../support/database';
import { BACKGROUND, parent, POLL, simulateBudgets } from './support';

/** Processes that have only a database in common. One that is `stalled` no longer reaches it. */
async function cluster() {
  const { url, drop } = await createTestDatabase();
  const { db, close } = await openDatabase(url, pino({ level: 'silent' }));
  onTestFinished(() => close().then(drop));
  const { newBudget, turns, counts } = simulateBudgets();
  vi.setSystemTime('2026-03-03T08:00:00+09:00');
  const processes = [];
  const beat = ({ feature }) => Promise.all(feature.jobs.map(job => job.run()));
  const start = async () => {
    const { budget, ...asking } = newBudget();
    // Turns are drawn by the id, so a fixed one makes each run the same.
    budget.rota.id = `process ${processes.length}`;
    const feature = clusterFeature({ db, clock: Date, sites: { budget } });
    budget.rota.onLapse = undefined;
    processes.push({ ...asking, budget, feature, stalled: false });
    await beat(processes.at(-1));
    return processes.at(-1);
  };
  const pass = async seconds => {
    for (let beats = 0; beats < seconds * 4; beats++) {
      for (const each of processes) {
        await vi.advanceTimersByTimeAsync(SECOND / 4 / processes.length);
        await (each.stalled || beat(each));
      }
    }
  };
  /** The turns of each name in so many seconds. */
  const measure = async seconds => {
    turns.length = 0;
    await pass(seconds);
    return counts();
  };
  const mostTurnsWithin = span =>
    mostWithin(
      span,
      turns.map(({ at }) => at),
    );
  return { start, pass, measure, counts, mostTurnsWithin, db };
}

test('idle processes leave the whole rate to the busy one, and get a parent’s turns within seconds', async () => {
  const { start, pass, measure, counts } = await cluster();
  const [busy, idle] = [await start(), await start(), await start()];
  busy.flood('poll', POLL);
  await pass(2);
  expect((await measure(5)).poll).toBeGreaterThanOrEqual(97);
  const page = () => idle.turn('parent', parent(1));
  page().then(page).then(page);
  await pass(3);
  expect(counts().parent).toBe(3);
});

test('lanes and devices get their shares wherever their requests wait', async () => {
  const { start, pass, measure } = await cluster();
  const [first, second] = [await start(), await start()];
  first.flood('poll', POLL);
  first.flood('one device', parent(0));
  range(1, 5).forEach(key => second.flood('four devices', parent(key), 200));
  second.flood('background', BACKGROUND);
  await pass(2);
  const counts = await measure(30);
  const total = sum(Object.values(counts));
  expect(total).toBeGreaterThan(0.96 * 20 * 30);
  const expected = {
    poll: 0.65,
    'one device': 0.05,
    'four devices': 0.2,
    background: 0.1,
  };
  for (const [name, share] of Object.entries(expected)) {
    expect(Math.abs(counts[name] / total / share - 1)).toBeLessThan(0.15);
  }
});

test('the rate is never exceeded while processes start, stall, come back and stop', async () => {
  const { start, pass, measure, mostTurnsWithin } = await cluster();
  const processes = [];
  for (const name of ['first', 'second', 'third']) {
    processes.push(await start());
    processes.at(-1).flood(name, POLL);
    await pass(2);
  }
  const stalls = fc.sample(
    fc.tuple(fc.nat(2), fc.integer({ min: 1, max: 10 })),
    { seed: 4, numRuns: 20 },
  );
  for (const [index, beats] of stalls) {
    processes[index].stalled = !processes[index].stalled;
    await pass(beats / 4);
  }
  const [survivor, killed, stopped] = processes;
  [survivor.stalled, killed.stalled, stopped.stalled] = [false, true, true];
  await stopped.feature.stop();
  await pass(3);
  expect(mostTurnsWithin(SECOND)).toBe(20);
  // Turns are 51 ms apart, and none is taken more than 25 ms late.
  expect(mostTurnsWithin(26)).toBe(1);
  expect(await measure(2)).toEqual({ first: expect.toBeOneOf([39, 40]) });
});

test('a process that is alone writes nothing, and its successor starts at once', async () => {
  const { start, pass, measure, db } = await cluster();
  const first = await start();
  await pass(3);
  expect(await db.selectFrom('ratePlans').selectAll().execute()).toHaveLength(
    1,
  );
  first.stalled = true;
  await first.feature.stop();
  (await start()).flood('poll', POLL);
  expect((await measure(1)).poll).toBeGreaterThanOrEqual(19);
});

test('a Retry-After binds every process, also one that starts later, and a 429 slows them all', async () => {
  const { start, pass, measure } = await cluster();
  const told = await start();
  const until = Date.now() + HOUR;
  told.budget.pauses.add({ site: 'school', until, slowsServer: 'one' });
  await pass(1);
  const later = await start();
  expect(later.budget.pauses.endOf('school')).toBe(until);
  later.flood('poll', POLL);
  await pass(2);
  expect((await measure(4)).poll).toBeOneOf([39, 40]);
  vi.setSystemTime(until);
  await pass(3);
  expect((await measure(4)).poll).toBeOneOf([78, 79]);
});

test('any division spends the whole rate, and gives each lane its share or all that it wants', () => {
  const want = fc.record({
    part: fc.nat(40).map(requests => requests / 20),
    owners: fc.integer({ min: 1, max: 50 }),
  });
  const wants = fc.option(
    fc.record({ poll: want, parent: want, background: want }),
    { nil: undefined },
  );
  fc.assert(
    fc.property(fc.array(wants, { minLength: 1, maxLength: 6 }), processes => {
      const portions = divideRate(processes);
      expect(sum(portions.map(({ part }) => part))).toBeCloseTo(1, 9);
      for (const [lane, share] of Object.entries(SHARES)) {
        const wanted = sum(processes.map(each => each?.[lane].part ?? 0));
        const given = sum(
          portions.map(({ part, shares }) => part * shares[lane]),
        );
        expect(given + 1e-9).toBeGreaterThan(Math.min(share, wanted));
      }
    }),
    { seed: 11 },
  );
});
