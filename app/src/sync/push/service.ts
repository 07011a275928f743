import { AppState, Platform } from 'react-native';
import { notifier } from '../../services/push/notifier';
import { wakeUps } from '../../services/push/wakeUps';
import { store } from '../../store';
import { delivery } from '../../store/delivery';
import { selectStudents } from '../../store/selectors';
import type { State } from '../../store/state';
import { startStore } from '../start';
import { keepListening } from './pushLoop';

// From Android 12 only an app that is exempt from battery optimisation may start a service unseen.
const FIRST_STRICT_API_LEVEL = 31;

let endTask: (() => void) | undefined;

export function selectWantsService(state: State): boolean {
  const { settings } = state;
  return (
    Platform.OS === 'android' &&
    settings.backgroundService &&
    Boolean(settings.pushToken) &&
    selectStudents(state).length > 0
  );
}

/** The foreground service's task. It lasts until the service is no longer wanted. */
export async function runService(): Promise<void> {
  await startStore();
  if (!selectWantsService(store.getState())) {
    return notifier.stopService();
  }
  endTask?.();
  const release = keepListening(wakeUps.setAlarm);
  store.dispatch(delivery.actions.serviceChanged(true));
  await new Promise<void>(resolve => {
    endTask = () => {
      endTask = undefined;
      release();
      wakeUps.clearAlarm();
      store.dispatch(delivery.actions.serviceChanged(false));
      resolve();
    };
  });
}

/** Starts or stops Android's foreground service, to match the settings. */
export async function matchService(): Promise<void> {
  if (!selectWantsService(store.getState())) {
    if (endTask) {
      endTask();
      await notifier.stopService();
    }
    return;
  }
  const isSeen = AppState.currentState === 'active';
  // When Android stops the service, its task is not told. Only its notification goes.
  if (endTask && isSeen && !(await notifier.isServiceShown())) {
    endTask?.();
  }
  const mayStart =
    isSeen ||
    Number(Platform.Version) < FIRST_STRICT_API_LEVEL ||
    !(await notifier.isBatteryOptimised());
  if (!endTask && mayStart) {
    await notifier.startService();
  }
}
