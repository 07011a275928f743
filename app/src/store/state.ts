import { combineSlices } from '@reduxjs/toolkit';
import { alertLog } from './alertLog';
import { cache } from './cache';
import { connection } from './connection';
import { delivery } from './delivery';
import { device } from './device';
import { family } from './family';
import { keptNotices } from './keptNotices';
import { readMarks } from './readMarks';
import { serverCopy } from './serverCopy';
import { settings } from './settings';
import { storageHealth } from './storageHealth';

export const slices = combineSlices(
  alertLog,
  cache,
  connection,
  delivery,
  device,
  family,
  keptNotices,
  readMarks,
  serverCopy,
  settings,
  storageHealth,
);

export type State = ReturnType<typeof slices>;
