import { MINUTE, seoulDate, type SeoulDate } from '@notice-board/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function readToday(): SeoulDate {
  return seoulDate(Date.now());
}

// Timers pause while a phone sleeps, so one set for midnight would fire late.
function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function waitForNextMinute(): void {
    timer = setTimeout(
      () => {
        onTick();
        waitForNextMinute();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  }
  waitForNextMinute();
  const resumes = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    resumes.remove();
  };
}

/** Today in Seoul, wherever the phone is. It moves on at midnight. */
export function useToday(): SeoulDate {
  return useSyncExternalStore(watchClock, readToday);
}
