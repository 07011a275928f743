import { asyncNoop, noop, once } from 'es-toolkit';
import BackgroundFetch from 'react-native-background-fetch';
import type { WakeUps } from './wakeUpTypes';

const SHORTEST_INTERVAL_MINUTES = 15;
const ALARM = 'listen';
const WITH_APP_CLOSED = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const running = new Map<string, AbortController>();
let work: (signal: AbortSignal) => Promise<void> = asyncNoop;
let alarmDelay: number | undefined;

/** Setting an alarm that is ringing would end its run, and finishing that run would drop the new one. */
function scheduleAlarm(): void {
  if (alarmDelay !== undefined && !running.has(ALARM)) {
    BackgroundFetch.scheduleTask({
      ...WITH_APP_CLOSED,
      taskId: ALARM,
      delay: alarmDelay,
      // A job would wait for Doze to end.
      forceAlarmManager: true,
    }).catch(noop);
  }
}

function finish(taskId: string): void {
  running.get(taskId)?.abort();
  running.delete(taskId);
  BackgroundFetch.finish(taskId);
  if (taskId === ALARM) {
    scheduleAlarm();
  }
}

async function run(taskId: string): Promise<void> {
  const time = new AbortController();
  running.set(taskId, time);
  await work(time.signal).catch(noop);
  if (!time.signal.aborted) {
    finish(taskId);
  }
}

export const wakeUps: WakeUps = {
  define(task) {
    work = task;
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );
  },

  startPeriodic: once(() => {
    BackgroundFetch.configure(
      {
        ...WITH_APP_CLOSED,
        minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      run,
      finish,
      // It rejects while Background App Refresh is off.
    ).catch(noop);
  }),

  areAllowed: async () =>
    (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,

  setAlarm(milliseconds) {
    alarmDelay = Math.round(milliseconds);
    scheduleAlarm();
  },

  clearAlarm() {
    alarmDelay = undefined;
    BackgroundFetch.stop(ALARM).catch(noop);
  },
};
