import { MINUTE } from '@notice-board/contract';
import { expect } from 'vitest';

const FETCH = 'react-native-background-fetch';
const [DENIED, AVAILABLE] = [1, 2];

/** After TSBackgroundFetch 4.1: BackgroundFetch.java, BGTask.java and TSBackgroundFetch.m. */
export class Scheduler {
  isRefreshAllowed = true;
  /** The system's jobs and alarms. */
  scheduled = new Map();
  /** The tasks that keep the app awake. */
  running = new Set();
  /** The library's settings for each task, on disk and in the present process. */
  private saved = new Map();
  private loaded = new Map();

  constructor(private readonly phone) {}

  /** Of all that is scheduled, only this runs in Doze. */
  get alarm() {
    return [...this.scheduled.values()].find(
      task => task.forceAlarmManager && !task.periodic,
    );
  }

  grantFetch() {
    return this.run(FETCH);
  }

  ringAlarm() {
    return this.run(this.alarm.taskId);
  }

  endProcess() {
    this.running.clear();
    this.loaded.clear();
    this.isConfigured = false;
  }

  boot() {
    this.saved = new Map(
      [...this.saved].filter(
        ([, task]) => task.startOnBoot && task.stopOnTerminate === false,
      ),
    );
    this.scheduled = new Map(this.saved);
  }

  moduleFor(app) {
    const schedule = task => {
      if (this.loaded.has(task.taskId)) {
        this.cutShort(task.taskId);
      }
      [this.saved, this.loaded, this.scheduled].forEach(tasks =>
        tasks.set(task.taskId, task),
      );
    };
    const forget = taskId =>
      [this.saved, this.loaded].forEach(tasks => tasks.delete(taskId));
    return {
      status: async () => (this.isRefreshAllowed ? AVAILABLE : DENIED),
      configure: async options => {
        this.isConfigured = true;
        if (!this.isRefreshAllowed) {
          throw new Error(String(DENIED));
        }
        const delay = options.minimumFetchInterval * MINUTE;
        schedule({ ...options, taskId: FETCH, periodic: true, delay });
        if (this.phone.os === 'ios' && this.running.has(FETCH)) {
          app.emit('fetch', { taskId: FETCH, timeout: false });
        }
        return AVAILABLE;
      },
      scheduleTask: async task => schedule(task),
      finish: taskId => {
        this.running.delete(taskId);
        if (!this.loaded.get(taskId)?.periodic) {
          forget(taskId);
        }
      },
      stop: async taskId => {
        this.running.delete(taskId);
        this.scheduled.delete(taskId);
        forget(taskId);
      },
    };
  }

  private cutShort(taskId) {
    if (this.running.delete(taskId)) {
      this.phone.complaints.push(`Scheduling ${taskId} again ended its run.`);
    }
  }

  /** Lets the task's delay pass, and resolves once the app has finished it. */
  private async run(taskId) {
    const { delay, periodic } = this.scheduled.get(taskId);
    this.phone.server.clock.advance(delay);
    if (!periodic) {
      this.scheduled.delete(taskId);
    }
    this.running.add(taskId);
    this.deliver({ taskId, timeout: false });
    await expect.poll(() => [...this.running]).not.toContain(taskId);
  }

  private deliver(event) {
    const { phone } = this;
    if (phone.app?.hasActivity) {
      return this.isConfigured && phone.app.emit('fetch', event);
    }
    if (phone.os === 'ios') {
      return phone.running();
    }
    if (this.loaded.size === 0) {
      this.loaded = new Map(this.saved);
    }
    const task = this.loaded.get(event.taskId);
    if (task?.enableHeadless && task.stopOnTerminate === false) {
      phone.running().startHeadlessTask('BackgroundFetch', event);
    }
  }
}
