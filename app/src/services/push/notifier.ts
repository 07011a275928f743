import type { Push } from '@notice-board/contract';
import notifee, {
  AndroidForegroundServiceType,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import { PALETTES } from '../../constants/theme';
import { i18n } from '../../i18n';
import type { Notifier } from './notifierTypes';

const NOTICES_CHANNEL = 'notices';
const SERVICE_CHANNEL = 'service';

const isAndroid = (): boolean => Platform.OS === 'android';

// Android reads a notification's texts as HTML.
const asText = (text: string): string => (isAndroid() ? escape(text) : text);

// Without a press action, a tap does nothing on Android.
const ANDROID_LOOK: NotificationAndroid = {
  channelId: NOTICES_CHANNEL,
  smallIcon: 'ic_notification',
  color: PALETTES.light.accent,
  onlyAlertOnce: true,
  pressAction: { id: 'default' },
};

export const notifier: Notifier = {
  async isAllowed({ prompt }) {
    await notifee.createChannel({
      id: NOTICES_CHANNEL,
      name: i18n.t('push.noticesChannel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const { authorizationStatus } = await (prompt
      ? notifee.requestPermission()
      : notifee.getNotificationSettings());
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(NOTICES_CHANNEL))
    );
  },

  async show({ id, title, body, data }: Push, { aloud }) {
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data: { ...data, title, body },
      // Leaving the alert to a summary that leaves it to its children makes a notification silent.
      android: {
        ...ANDROID_LOOK,
        groupId: data.studentId,
        showTimestamp: true,
        groupAlertBehavior: aloud
          ? AndroidGroupAlertBehavior.CHILDREN
          : AndroidGroupAlertBehavior.SUMMARY,
      },
      ios: {
        threadId: data.studentId,
        foregroundPresentationOptions: {
          alert: false,
          banner: false,
          sound: false,
          list: true,
        },
        ...(aloud ? { sound: 'default' } : { interruptionLevel: 'passive' }),
      },
    });
  },

  async showGroup(id, { title, data: { studentId } }) {
    if (isAndroid()) {
      await notifee.displayNotification({
        id,
        title: asText(title),
        data: { studentId },
        android: {
          ...ANDROID_LOOK,
          groupId: studentId,
          groupSummary: true,
          groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
        },
      });
    }
  },

  async listShown() {
    const shown = await notifee.getDisplayedNotifications();
    return shown
      .sort((a, b) => Number(a.date) - Number(b.date))
      .map(({ id = '', notification }) => ({
        id: notification.id ?? id,
        data: notification.data,
      }));
  },

  async remove(ids) {
    await Promise.all(ids.map(id => notifee.cancelDisplayedNotification(id)));
  },

  watchTaps(onTap) {
    const onEvent = async ({ type, detail }: Event): Promise<void> =>
      type === EventType.PRESS ? onTap(detail.notification?.data) : undefined;
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
  },

  launchingTap: async () =>
    (await notifee.getInitialNotification())?.notification.data,

  defineService: run => notifee.registerForegroundService(run),

  async startService() {
    await notifee.createChannel({
      id: SERVICE_CHANNEL,
      name: i18n.t('push.serviceChannel'),
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await notifee.displayNotification({
      id: SERVICE_CHANNEL,
      title: i18n.t('push.serviceTitle'),
      android: {
        ...ANDROID_LOOK,
        channelId: SERVICE_CHANNEL,
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ],
      },
    });
  },

  stopService: () => notifee.stopForegroundService(),
  isBatteryOptimised: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
