import { noop, once } from 'es-toolkit';
import { v4 as randomUuid } from 'uuid';
import { stateReplaced, store } from '..';
import { storageHealth } from '../storageHealth';
import { cacheEntries, cacheMirror, readCachedState } from './cachedState';
import {
  durableEntries,
  durableMirror,
  readDurableState,
} from './durableState';

/** Tells whether all is stored. What is not stays in memory, and is tried again at the next change. */
export async function writeDurableState(): Promise<boolean> {
  const failed = await durableMirror
    .write(() => durableEntries(store.getState()))
    .then(
      () => false,
      () => true,
    );
  if (failed !== store.getState().storageHealth.isWriteFailing) {
    store.dispatch(storageHealth.actions.writeEnded({ failed }));
  }
  return !failed;
}

const writeCache = (): Promise<void> =>
  cacheMirror.write(() => cacheEntries(store.getState()));

/** Leaves nothing in storage but the present state. */
export async function removeAllElse(): Promise<void> {
  await durableMirror.keepOnly(() => durableEntries(store.getState()));
  await cacheMirror.keepOnly(() => cacheEntries(store.getState()));
}

const keepWriting = once(() => {
  let before = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    writeDurableState();
    if (state.cache !== before.cache || state.family !== before.family) {
      writeCache().catch(noop);
    }
    before = state;
  });
});

/** Fills the store from the phone's storage, and from then on stores its changes. */
export async function loadState(): Promise<void> {
  const [durable, cache] = await Promise.all([
    readDurableState(),
    readCachedState(),
  ]);
  const device = durable.device ?? { id: randomUuid(), erasedIds: [] };
  keepWriting();
  store.dispatch(stateReplaced({ ...durable, device, cache }));
}

/** For a browser, where another tab writes to the same storage. Two tabs would otherwise undo each other's changes. */
export async function rereadDurableState(): Promise<void> {
  const durable = await readDurableState();
  const state = store.getState();
  store.dispatch(
    stateReplaced({
      ...state,
      ...durable,
      device: durable.device ?? state.device,
    }),
  );
}
