import { v4 as randomUuid } from 'uuid';
import { stateReplaced, store } from '../store';
import { device } from '../store/device';
import { clearOtherCaches } from '../store/otherCaches';
import { removeAllElse, writeDurableState } from '../store/persistence';
import { backend } from './backend';

/** The device gets its new id last, so a wipe that was cut short is made again at the next start. */
export async function finishWipe(): Promise<void> {
  const { device: identity } = store.getState();
  if (identity.erasedIds.includes(identity.id)) {
    store.dispatch(stateReplaced({ device: identity }));
    store.dispatch(backend.util.resetApiState());
    await Promise.all([removeAllElse(), clearOtherCaches()]);
    store.dispatch(device.actions.named(randomUuid()));
    await writeDurableState();
  }
}

/** Wipes the phone, which keeps only the old id until `syncFamily` has erased it on the server. Rejects when storage fails. */
export async function eraseEverything(): Promise<void> {
  store.dispatch(device.actions.erasureBegun());
  await writeDurableState();
  await finishWipe();
}
