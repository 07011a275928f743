import { countBy } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { Budget } from '../../src/sites/budget/budget';
import { ignoreQueued } from '../../src/sites/errors';

export const POLL = { lane: 'poll' };
export const BACKGROUND = { lane: 'background' };
export const parent = (deviceKey, signal?) => ({
  lane: 'parent',
  deviceKey,
  signal,
});

/** Budgets of 20 requests a second on a simulated clock, and a log of the turns that they give. */
export function simulateBudgets() {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  onTestFinished(vi.useRealTimers);
  const turns = [];
  const newBudget = () => {
    const budget = new Budget(20, Date);
    const turn = (name, demand, server = 'one') =>
      budget
        .turn(server, `${server}.test`, demand)
        .then(() => turns.push({ name, at: Date.now() }));
    const flood = (name, demand, count = 3000, server?) =>
      Array.from({ length: count }, () =>
        turn(name, demand, server).catch(ignoreQueued),
      );
    return { budget, turn, flood };
  };
  return { turns, newBudget, counts: () => countBy(turns, ({ name }) => name) };
}
