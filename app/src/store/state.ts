import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { cache } from './cache';
import { connection } from './connection';
import { family } from './family';
import { readMarks } from './readMarks';
import { settings } from './settings';

export const REDUCERS = {
  cache: cache.reducer,
  connection: connection.reducer,
  family: family.reducer,
  readMarks: readMarks.reducer,
  settings: settings.reducer,
};

/** The app's state, less RTK Query's own records. */
export type State = {
  [Name in keyof typeof REDUCERS]: ReturnType<(typeof REDUCERS)[Name]>;
};

export interface StoreAccess {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  getState(): unknown;
}

export const stateOf = (access: StoreAccess): State =>
  access.getState() as State;
