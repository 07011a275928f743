import { SECOND } from '@notice-board/contract';
import { delay, noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../../store';
import { selectIsOffline } from '../../store/selectors';

const USUAL_GAP = 10 * SECOND;

/** Tells whether something is still to come. */
type Ask = (signal: AbortSignal, round: number) => Promise<boolean>;

/**
 * Asks at widening gaps while something is to come, and else at the usual gap.
 * It starts afresh when the topic changes or the network returns, and rests while there is no topic.
 */
export function useKeepAsking(topic: string | false, ask: Ask): void {
  const isOffline = useAppSelector(selectIsOffline);
  const askNow = useEffectEvent(ask);
  useEffect(() => {
    const stop = new AbortController();
    async function keepAsking({ signal }: AbortController): Promise<void> {
      for (let round = 0; !signal.aborted; round++) {
        const gap = (await askNow(signal, round))
          ? Math.min(SECOND * 1.5 ** round, USUAL_GAP)
          : USUAL_GAP;
        await delay(gap, { signal });
      }
    }
    if (topic) {
      keepAsking(stop).catch(noop);
    }
    return () => stop.abort();
  }, [isOffline, topic]);
}
