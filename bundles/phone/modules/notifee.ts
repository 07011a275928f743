const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const PRESS = 1;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [ALL, DISPLAYED, TRIGGER] = [0, 1, 2];
const FIRST_EXACT_ALARM_TYPE = 2;
const SPECIAL_USE = 1 << 30;

/** After notifee 9.1.8: NotifeeApiModule, ForegroundService.java and NotifeeAlarmManager.java. */
export class Notifications {
  /** Undefined until the parent is asked. */
  isAllowed?: boolean;
  refusesService = false;
  tray = new Map();
  triggers = new Map();
  /** The body of each notice's alert that was ever shown. */
  alerts = [];
  /** Happens once, at the moment of the next alert. */
  atNextAlert?: () => void;
  /** The id of the foreground service's notification, while Android runs it. */
  service?: string;
  private channels = new Set();

  constructor(private readonly phone) {}

  /** The app is not told. */
  stopService() {
    this.tray.delete(this.service);
    this.service = undefined;
  }

  /** Needs no running app. The manifest has no permission for exact alarms. */
  showDueTriggers() {
    for (const [id, { notification, trigger }] of this.triggers) {
      const isRefused =
        this.phone.os === 'android' &&
        trigger.alarmManager?.type >= FIRST_EXACT_ALARM_TYPE;
      if (trigger.timestamp <= this.phone.now() && !isRefused) {
        this.triggers.delete(id);
        this.show(notification);
      }
    }
  }

  /** Android reports a tap twice. Under scenes iOS has no launch options, so only its event tells. */
  async tap(body) {
    const { phone } = this;
    const { notification } = [...this.tray.values()].find(shown =>
      shown.notification.body?.startsWith(body),
    );
    this.tray.delete(notification.id);
    const detail = { notification, pressAction: { id: 'default' } };
    if (phone.os === 'ios') {
      phone.running().emit(EVENT, { type: PRESS, detail });
    } else if (notification.android.pressAction?.launchActivity) {
      this.initial = detail;
      phone.running().startHeadlessTask(EVENT, { type: PRESS, detail });
    }
    await phone.open();
  }

  moduleFor(app) {
    const { phone } = this;
    let serviceTask;

    const startService = notification => {
      const { id, android } = notification;
      if (
        this.refusesService ||
        (app.appState !== 'active' && phone.isBatteryOptimised)
      ) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      if (android.foregroundServiceTypes.some(type => type !== SPECIAL_USE)) {
        phone.complaints.push('The manifest lacks the service’s type.');
      }
      if (serviceTask && !this.service) {
        phone.complaints.push('ForegroundServiceDidNotStartInTimeException');
      }
      this.service = id;
      if (!serviceTask) {
        serviceTask = id;
        app.startHeadlessTask(SERVICE_TASK, { notification }, endService);
      }
    };
    const endService = () => {
      serviceTask = undefined;
      this.stopService();
    };
    const cancel = async (ids, type) =>
      ids.forEach(id => {
        if (type !== TRIGGER) {
          this.tray.delete(id);
        }
        if (type !== DISPLAYED) {
          this.triggers.delete(id);
        }
      });
    const settings = async () => {
      const refused =
        this.isAllowed === undefined && phone.os === 'ios'
          ? NOT_DETERMINED
          : DENIED;
      return { authorizationStatus: this.isAllowed ? AUTHORIZED : refused };
    };

    return {
      getNotificationSettings: settings,
      requestPermission: () => {
        this.isAllowed ??= true;
        return settings();
      },
      displayNotification: async notification => {
        if (notification.android?.asForegroundService) {
          startService(notification);
        }
        this.show(notification);
      },
      getDisplayedNotifications: async () => [...this.tray.values()],
      createTriggerNotification: async (notification, trigger) =>
        void this.triggers.set(notification.id, { notification, trigger }),
      getTriggerNotificationIds: async () => [...this.triggers.keys()],
      // The activity's intent keeps it, also when Android restores the activity.
      getInitialNotification: async () => this.initial ?? null,
      ...(phone.os === 'ios'
        ? {
            cancelNotification: id => cancel([id], ALL),
            cancelDisplayedNotification: id => cancel([id], DISPLAYED),
          }
        : {
            ANDROID_API_LEVEL: 36,
            createChannel: async ({ id }) => void this.channels.add(id),
            isChannelBlocked: async () => false,
            cancelAllNotificationsWithIds: cancel,
            isBatteryOptimizationEnabled: async () => phone.isBatteryOptimised,
            openBatteryOptimizationSettings: async () => phone.leave(),
            stopForegroundService: async () => endService(),
          }),
    };
  }

  private show(notification) {
    const { id, body, android } = notification;
    if (this.isAllowed && (!android || this.channels.has(android.channelId))) {
      this.tray.set(id, { id, notification, date: String(this.phone.now()) });
      if (body) {
        this.alerts.push(body.split('\n')[0]);
        this.atNextAlert?.();
        this.atNextAlert = undefined;
      }
    }
  }
}
