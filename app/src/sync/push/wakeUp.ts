import { notifier } from '../../services/push/notifier';
import { store } from '../../store';
import { writeDurableState } from '../../store/persistence';
import {
  selectHasUnsent,
  selectIsFamilyUnknown,
  selectStudents,
} from '../../store/selectors';
import { startStore } from '../start';
import { syncFamily } from '../syncFamily';
import { listener, syncOnce } from './pushLoop';
import { matchService } from './service';

/** One wake-up that the system granted. Without permission nothing is taken, so nothing is lost. */
export async function runWakeUp(signal: AbortSignal): Promise<void> {
  await startStore();
  const state = store.getState();
  if (selectHasUnsent(state) || selectIsFamilyUnknown(state)) {
    await syncFamily();
    await writeDurableState();
  }
  const canAlert =
    selectStudents(store.getState()).length > 0 &&
    (await notifier.isAllowed({ prompt: false }));
  // Asked for first, so that this run comes before the listener's next held request.
  const work = canAlert ? [syncOnce(signal), matchService()] : [];
  listener.retry();
  await Promise.allSettled(work);
}
