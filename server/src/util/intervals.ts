import { SECOND } from '@notice-board/contract';
import type { Context } from '../context';

export type Timing = Pick<Context, 'clock' | 'settings'>;

/** Gaps between retries and re-reads are counted in poll intervals, so that they scale with that setting. */
export function intervals(
  { settings }: Pick<Context, 'settings'>,
  count: number,
): number {
  return Math.round(settings.POLL_INTERVAL_SECONDS * SECOND * count);
}
