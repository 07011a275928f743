import { asyncNoop, noop } from 'es-toolkit';
import type { Notifier } from './notifierTypes';

/** A browser has no tray or service here: a push shows as a banner in the page. */
export const notifier: Notifier = {
  isAllowed: async () => true,
  show: asyncNoop,
  showGroup: asyncNoop,
  listShown: async () => [],
  remove: asyncNoop,
  watchTaps: noop,
  launchingTap: async () => undefined,
  defineService: noop,
  startService: asyncNoop,
  stopService: asyncNoop,
  isBatteryOptimised: async () => false,
  openBatterySettings: asyncNoop,
};
