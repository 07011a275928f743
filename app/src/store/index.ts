import {
  configureStore,
  createAction,
  createDynamicMiddleware,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { slices, type State } from './state';

/** Slices that are left out start afresh. */
export const stateReplaced = createAction<Partial<State>>('stateReplaced');

/** Lets sync/ join the store, which knows nothing of it. */
export const laterMiddleware = createDynamicMiddleware();

export const store = configureStore({
  reducer: (state: State | undefined, action) =>
    slices(
      stateReplaced.match(action) ? (action.payload as State) : state,
      action,
    ),
  // These two development checks walk thousands of notices on every action.
  middleware: defaults =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(
      laterMiddleware.middleware,
    ),
  // The default waits for a frame, and none is drawn in the background.
  enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
});

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
