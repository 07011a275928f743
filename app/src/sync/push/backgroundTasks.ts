import { noop } from 'es-toolkit';
import BackgroundFetch from 'react-native-background-fetch';
import { runBackgroundFetch, runService } from './backgroundRunners';
import { notifier } from '../../services/push/notifier';
import { reportTap } from './taps';

const SHORTEST_INTERVAL_MINUTES = 15;

let wakeUp = new AbortController();

async function onWakeUp(taskId: string): Promise<void> {
  wakeUp = new AbortController();
  await runBackgroundFetch(wakeUp.signal).catch(noop);
  BackgroundFetch.finish(taskId);
}

function onTimeUp(taskId: string): void {
  wakeUp.abort();
  BackgroundFetch.finish(taskId);
}

/** Called as the bundle loads, since the system also starts it with no screen. */
export function registerBackgroundTasks(): void {
  notifier.watchTaps(reportTap);
  notifier.defineService(runService);
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? onTimeUp(taskId) : onWakeUp(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    onWakeUp,
    onTimeUp,
    // It rejects when the parent has turned Background App Refresh off.
  ).catch(noop);
}
