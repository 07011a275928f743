import type { Push } from '@notice-board/contract';

/** What a notification carries. It comes back from the system, so it is checked before use. */
export type NotificationData = Record<string, unknown> | undefined;

export interface Reminder extends Push {
  at: number;
}

/** The system's notifications. Only `notifier.ts` knows the library behind it. */
export interface Notifier {
  isAllowed(options: { prompt: boolean }): Promise<boolean>;
  show(push: Push, options: { aloud: boolean }): Promise<void>;
  /** Android groups a student's notifications only under a summary. */
  showGroup(id: string, newest: Push): Promise<void>;
  /** Oldest first. */
  listShown(): Promise<{ id: string; data: NotificationData }[]>;
  remove(ids: string[]): Promise<void>;
  /** Replaces the one with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Those that are still to come, and those in the tray. */
  listReminderIds(): Promise<string[]>;
  cancelReminder(id: string): Promise<void>;
  watchTaps(onTap: (data: NotificationData) => Promise<void>): void;
  launchingTap(): Promise<NotificationData>;
  defineService(run: () => Promise<void>): void;
  startService(): Promise<void>;
  isServiceShown(): Promise<boolean>;
  stopService(): Promise<void>;
  isBatteryOptimised(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
