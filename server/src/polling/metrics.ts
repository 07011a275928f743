import { Counter, Gauge } from 'prom-client';
import type { Context } from '../context';
import { countFollowedBoards, readPollingHealth } from './health';

export interface PollingMetrics {
  polls: Counter<'outcome'>;
  boards: Gauge<'status'>;
  overdue: Gauge;
}

export function createPollingMetrics(context: Context): PollingMetrics {
  const registers = [context.metrics];
  return {
    polls: new Counter({
      name: 'polls_total',
      help: 'Polls of boards',
      labelNames: ['outcome'],
      registers,
    }),
    boards: new Gauge({
      name: 'followed_boards',
      help: 'Boards that someone follows',
      labelNames: ['status'],
      registers,
      async collect() {
        const rows = await countFollowedBoards(context);
        this.reset();
        rows.forEach(({ status, count }) => this.set({ status }, count));
      },
    }),
    overdue: new Gauge({
      name: 'poll_overdue_seconds',
      help: 'How late the most overdue board is',
      registers,
      async collect() {
        this.set(
          (await readPollingHealth(context)).oldestOverdueBoard
            ?.overdueSeconds ?? 0,
        );
      },
    }),
  };
}
