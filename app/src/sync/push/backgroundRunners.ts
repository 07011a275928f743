import { AppState, Platform } from 'react-native';
import { notifier } from '../../services/push/notifier';
import { store } from '../../store';
import { writeDurableState } from '../../store/persistence';
import {
  selectHasUnsent,
  selectIsFamilyUnknown,
  selectStudents,
} from '../../store/selectors';
import type { State } from '../../store/state';
import { startStore } from '../start';
import { syncFamily } from '../syncFamily';
import { keepListening, listener, syncOnce } from './pushLoop';

// From Android 12 only an app that is exempt from battery optimisation may start a service unseen.
const FIRST_STRICT_API_LEVEL = 31;

let endService: (() => void) | undefined;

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
  endService?.();
  const release = keepListening();
  await new Promise<void>(resolve => (endService = resolve));
  release();
}

/** Starts or stops Android's foreground service, to match the settings. */
export async function matchService(): Promise<void> {
  if (!selectWantsService(store.getState())) {
    const end = endService;
    endService = undefined;
    end?.();
    return end && notifier.stopService();
  }
  const mayStart =
    AppState.currentState === 'active' ||
    Number(Platform.Version) < FIRST_STRICT_API_LEVEL ||
    !(await notifier.isBatteryOptimised());
  if (!endService && mayStart) {
    await notifier.startService();
  }
}

/** One wake-up that the system granted. Without permission nothing is taken, so nothing is lost. */
export async function runBackgroundFetch(signal: AbortSignal): Promise<void> {
  await startStore();
  const state = store.getState();
  if (selectHasUnsent(state) || selectIsFamilyUnknown(state)) {
    await syncFamily();
    await writeDurableState();
  }
  if (
    selectStudents(store.getState()).length === 0 ||
    !(await notifier.isAllowed({ prompt: false }))
  ) {
    return;
  }
  // Asked for first, so that this run comes before the listener's next held request.
  const synced = syncOnce(signal);
  listener.reconnect();
  await Promise.allSettled([synced, matchService()]);
}
