import { SECOND } from '@notice-board/contract';
import { asyncNoop, noop } from 'es-toolkit';
import { dismissToast, postToast } from '../toasts';
import type { NotificationData, Notifier, Reminder } from './notifierTypes';

// A timer stands still while the computer sleeps, and cannot span a month.
const LONGEST_TIMER = 30 * SECOND;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let reportTap: (data: NotificationData) => unknown = noop;

function remindWhenDue(reminder: Reminder): void {
  const { id, at, title, body, preview, data } = reminder;
  clearTimeout(timers.get(id));
  if (Date.now() < at) {
    const pause = Math.min(at - Date.now(), LONGEST_TIMER);
    timers.set(
      id,
      setTimeout(() => remindWhenDue(reminder), pause),
    );
    return;
  }
  postToast({
    key: id,
    title,
    message: body,
    excerpt: preview,
    tone: 'warning',
    icon: 'alarm',
    durationMs: Infinity,
    onPress: () => reportTap({ ...data, title, body, reminderId: id }),
  });
}

/** A browser has no tray or service here: a push or a reminder shows as a banner in the open page. */
export const notifier: Notifier = {
  isAllowed: async () => true,
  show: asyncNoop,
  showGroup: asyncNoop,
  listShown: async () => [],
  remove: asyncNoop,
  scheduleReminder: async reminder => remindWhenDue(reminder),
  listReminderIds: async () => [...timers.keys()],
  async cancelReminder(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    dismissToast(id);
  },
  watchTaps(onTap) {
    reportTap = onTap;
  },
  launchingTap: async () => undefined,
  defineService: noop,
  startService: asyncNoop,
  isServiceShown: async () => false,
  stopService: asyncNoop,
  isBatteryOptimised: async () => false,
  openBatterySettings: asyncNoop,
};
