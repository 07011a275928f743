import { noop } from 'es-toolkit';
import type { WakeUps } from './wakeUpTypes';

/** Nothing runs a closed page. */
export const wakeUps: WakeUps = {
  define: noop,
  startPeriodic: noop,
  areAllowed: async () => true,
  setAlarm: noop,
  clearAlarm: noop,
};
