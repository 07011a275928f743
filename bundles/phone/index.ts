import { memoize } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { AppProcess } from './appProcess';
import { Scheduler } from './modules/backgroundFetch';
import { Network } from './modules/networking';
import { Notifications } from './modules/notifee';
import { FRAME, INSETS } from './screen';

/** What outlives the app's process, and what a parent or the system can do to it. */
export class Phone {
  complaints = [];
  isBatteryOptimised = true;
  database = memoize(() => new Map());
  network = new Network(this);
  notifications = new Notifications(this);
  scheduler = new Scheduler(this);

  constructor(
    readonly os: 'android' | 'ios',
    readonly server,
  ) {
    const startedAt = Date.now();
    this.now = () => server.clock.now() + Date.now() - startedAt;
    onTestFinished(() => {
      this.kill();
      expect(this.complaints).toEqual([]);
    });
  }

  /** The app's process, which is launched if there is none. */
  running() {
    if (!this.app) {
      this.app = new AppProcess(this);
      this.app.load();
      // AppDelegate starts React Native at every launch, with or without a scene.
      if (this.os === 'ios') {
        this.app.mount();
      }
    }
    return this.app;
  }

  async open() {
    const app = this.running();
    app.setAppState('active');
    if (!app.hasActivity) {
      app.mount();
    }
    const provider = () =>
      app.screen.views.find(view => view.name === 'RNCSafeAreaProvider');
    await expect.poll(() => Boolean(provider())).toBe(true);
    app.screen.send(provider(), 'topInsetsChange', {
      insets: INSETS,
      frame: FRAME,
    });
  }

  leave() {
    this.app.setAppState('background');
  }

  kill() {
    this.app?.kill();
    this.app = undefined;
    this.network.dropRequests();
    this.notifications.stopService();
    this.scheduler.endProcess();
  }

  reboot() {
    this.kill();
    this.notifications.tray.clear();
    this.scheduler.boot();
  }

  sees(text) {
    return expect.poll(() => this.app.screen.text).toMatch(text);
  }

  listens() {
    return expect.poll(() => this.network.heldRequests.length).toBe(1);
  }

  async tap(...names) {
    for (const name of names) {
      await this.sendTo(name, 'topClick');
    }
  }

  type(name, text) {
    return this.sendTo(name, 'topChange', { text, eventCount: 1 });
  }

  private async sendTo(name, type, event?) {
    const { screen } = this.app;
    await expect
      .poll(() => (screen.control(name) ? name : screen.text))
      .toBe(name);
    screen.send(screen.control(name), type, event);
    await new Promise(setImmediate);
  }
}
