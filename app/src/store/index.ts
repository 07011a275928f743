import {
  combineReducers,
  configureStore,
  createAction,
} from '@reduxjs/toolkit';
import { noop, throttle } from 'es-toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { postToast } from '../services/toasts';
import { i18n } from '../i18n';
import { backend } from '../sync/backend';
import { readStoredState, storeCache, storeKeptState } from './persistence';
import { reactions } from '../sync/reactions';
import { REDUCERS, type State } from './state';

const COMPLAINT_GAP_MS = 60_000;

/** Slices that are left out start afresh. */
export const stateReplaced = createAction<Partial<State>>('stateReplaced');

const reducer = combineReducers({ ...REDUCERS, backend: backend.reducer });

export const store = configureStore({
  reducer: (state: ReturnType<typeof reducer> | undefined, action) =>
    reducer(
      stateReplaced.match(action)
        ? { ...action.payload, backend: state?.backend }
        : state,
      action,
    ),
  // These two development checks walk thousands of notices on every action.
  middleware: defaults =>
    defaults({ immutableCheck: false, serializableCheck: false })
      .prepend(reactions.middleware)
      .concat(backend.middleware),
  // The default waits for a frame, and none is drawn in the background.
  enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
});

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

const complain = throttle(
  () => postToast({ tone: 'danger', title: i18n.t('common.storageFailed') }),
  COMPLAINT_GAP_MS,
  { edges: ['leading'] },
);

async function load(): Promise<void> {
  store.dispatch(stateReplaced(await readStoredState()));
  let before = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    storeKeptState(store.getState).catch(complain);
    if (state.cache !== before.cache || state.family !== before.family) {
      storeCache(store.getState).catch(noop);
    }
    before = state;
  });
}

let loading: Promise<void> | undefined;

/** The screens and the background tasks both wait for this before they use the store. */
export function loadStore(): Promise<void> {
  loading ??= load().catch(error => {
    loading = undefined;
    throw error;
  });
  return loading;
}
