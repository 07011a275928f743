import { HOUR, MINUTE, SECOND } from '@notice-board/contract';
import { delay, mapValues, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { mostWithin } from '../../../bench/load/figures';
import { withApiDeadline } from '../../src/sites/apiDeadline';
import { SharedWork } from '../../src/sites/budget/sharedWork';
import { QueuedError } from '../../src/sites/errors';
import { BACKGROUND, parent, POLL, simulateBudgets } from './support';

const pass = milliseconds => vi.advanceTimersByTimeAsync(milliseconds);

function oneProcess() {
  const { newBudget, ...log } = simulateBudgets();
  return { ...newBudget(), ...log };
}

test.each([
  [{ poll: 65, parent: 25, background: 10 }],
  [{ poll: 75, parent: 25 }],
  [{ poll: 90, background: 10 }],
  [{ parent: 90, background: 10 }],
  [{ background: 100 }],
])('lanes that all want more get these percentages: %o', async expected => {
  const { flood, counts, turns } = oneProcess();
  Object.keys(expected).forEach(lane => flood(lane, { lane, deviceKey: 1 }));
  await pass(MINUTE);
  expect(turns.length).toBeGreaterThan(0.97 * 20 * 60);
  expect(
    mapValues(counts(), count => Math.round((100 * count) / turns.length)),
  ).toEqual(expected);
});

test('no second holds more than the rate, however requests come and however late the timers fire', async () => {
  const step = fc.record({
    count: fc.nat(30),
    rest: fc.nat(700),
    stall: fc.nat(120),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10 }), async steps => {
      const { flood, turns } = oneProcess();
      for (const { count, rest, stall } of steps) {
        vi.setSystemTime(Date.now() + stall);
        flood('poll', POLL, count);
        await pass(0);
        await pass(rest);
      }
      await vi.runAllTimersAsync();
      expect(turns).toHaveLength(
        steps.reduce((sum, { count }) => sum + count, 0),
      );
      expect(
        mostWithin(
          SECOND,
          turns.map(({ at }) => at),
        ),
      ).toBeLessThanOrEqual(20);
    }),
    { seed: 10, numRuns: 30 },
  );
});

test('each server has a rate of its own, and only the crowded one is busy, for those who crowd it', async () => {
  const { flood, counts, budget } = oneProcess();
  flood('one', BACKGROUND);
  flood('two', BACKGROUND, 19, 'two');
  await pass(SECOND);
  expect(counts().two).toBe(19);
  expect(budget.busyHosts(BACKGROUND)).toEqual(['one.test']);
  expect(budget.busyHosts({ ...BACKGROUND, purpose: 'files' })).toEqual([]);
  expect(budget.busyHosts(POLL)).toEqual([]);
});

test('a process that is busy half of the time still uses nine turns in ten', async () => {
  const { flood, turns } = oneProcess();
  flood('poll', POLL);
  const start = Date.now();
  for (const stall of fc.sample(fc.nat(100), {
    seed: 3,
    numRuns: 300,
    unbiased: true,
  })) {
    vi.setSystemTime(Date.now() + stall);
    await vi.advanceTimersToNextTimerAsync();
  }
  expect(turns.length).toBeGreaterThan(
    (0.9 * 20 * (Date.now() - start)) / SECOND,
  );
});

test('a request that is held up after its turn came still crowds no second', async () => {
  const { budget } = oneProcess();
  const departures = range(100).map(async index => {
    await budget.turn('one', 'one.test', POLL);
    vi.setSystemTime(Date.now() + (index % 30 === 5 ? 200 : 0));
    return Date.now();
  });
  await vi.runAllTimersAsync();
  expect(mostWithin(SECOND, await Promise.all(departures))).toBe(20);
});

test('a clock that is set back does not stop the turns', async () => {
  const { flood, turns } = oneProcess();
  flood('poll', POLL);
  await pass(SECOND);
  vi.setSystemTime(Date.now() - HOUR);
  await pass(SECOND);
  expect(turns.length).toBeGreaterThan(36);
});

test('devices share evenly, however much one asks', async () => {
  const { flood, counts } = oneProcess();
  flood('greedy', parent(1));
  flood('modest', parent(2), 100);
  await pass(10 * SECOND);
  expect(Math.abs(counts().greedy - counts().modest)).toBeLessThanOrEqual(6);
});

test('a parent who needs three pages in a row stands in line once', async () => {
  const { flood, turn, counts } = oneProcess();
  const readThree = async () => {
    for (let page = 0; page < 3; page++) {
      await turn('first', parent(0));
      await delay(200);
    }
  };
  readThree();
  range(1, 500).forEach(key => flood('later', parent(key), 1));
  await pass(SECOND);
  expect(counts().first).toBe(3);
});

test('a request that nobody waits for any more leaves the line', async () => {
  const { flood, turn, counts } = oneProcess();
  const caller = new AbortController();
  flood('others', parent(1), 4);
  const dropped = turn('dropped', parent(2, caller.signal));
  caller.abort();
  await expect(dropped).rejects.toThrow(QueuedError);
  await expect(turn('dropped', parent(2, caller.signal))).rejects.toThrow(
    QueuedError,
  );
  await pass(SECOND);
  expect(counts()).toEqual({ others: 4 });
});

test('shared work runs once, at the pace of whoever joins it, and outlasts who began it', async () => {
  const { flood, turn, counts } = oneProcess();
  const shared = new SharedWork();
  const work = joint =>
    shared.join('inner', joint, inner => turn('shared', inner));
  const starter = new AbortController();
  flood('backlog', BACKGROUND);
  const first = shared.join(
    'outer',
    { ...BACKGROUND, signal: starter.signal },
    work,
  );
  await pass(SECOND);
  expect(counts().shared).toBeUndefined();
  const second = shared.join('outer', parent(1), work);
  starter.abort();
  await pass(SECOND / 5);
  expect(counts().shared).toBe(1);
  expect(await second).toBe(await first);
});

test('a parent who asks again keeps their place, and one who does not costs no request', async () => {
  const { flood, turn, counts } = oneProcess();
  const shared = new SharedWork();
  const ask = (key, name) =>
    withApiDeadline(key, demand =>
      shared.join(name, demand, joint => turn(name, joint)),
    );
  const persist = () =>
    ask(1, 'patient').catch(() => delay(SECOND).then(persist));
  range(100, 700).forEach(key => flood('earlier', parent(key), 1));
  persist();
  ask(2, 'gone').catch(() => {});
  range(700, 1300).forEach(key => flood('later', parent(key), 1));
  await pass(32 * SECOND);
  expect(counts()).toEqual({
    earlier: 600,
    patient: 1,
    later: expect.any(Number),
  });
});
