import type { Push } from '@notice-board/contract';
import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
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
const asText = (text: string): string =>
  isAndroid() ? escape(text).replace(/\n/g, '<br>') : text;

// Without a press action, a tap does nothing on Android.
const ANDROID_LOOK: NotificationAndroid = {
  channelId: NOTICES_CHANNEL,
  smallIcon: 'ic_notification',
  color: PALETTES.light.accent,
  onlyAlertOnce: true,
  pressAction: { id: 'default' },
};

/** Android shows the preview when the alert is expanded. iOS has no such text, so it follows the body. */
function contentOf({ id, title, body, preview, data }: Push): Notification {
  const expanded = asText(preview ? `${body}\n${preview}` : body);
  return {
    id,
    title: asText(title),
    body: isAndroid() ? asText(body) : expanded,
    data: { ...data, title, body },
    android: {
      ...ANDROID_LOOK,
      showTimestamp: true,
      ...(preview && { style: { type: AndroidStyle.BIGTEXT, text: expanded } }),
    },
  };
}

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

  async show(push, { aloud }) {
    const { data } = push;
    const content = contentOf(push);
    await notifee.displayNotification({
      ...content,
      // Leaving the alert to a summary that leaves it to its children makes a notification silent.
      android: {
        ...content.android,
        groupId: data.studentId,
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

  async scheduleReminder(reminder) {
    const content = contentOf(reminder);
    await notifee.createTriggerNotification(
      {
        ...content,
        data: { ...content.data, reminderId: reminder.id },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
        // An inexact alarm needs no permission, and this kind still rings in Doze.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  async listReminderIds() {
    const shown = await notifier.listShown();
    return [
      ...(await notifee.getTriggerNotificationIds()),
      ...shown.filter(({ data }) => data?.reminderId).map(({ id }) => id),
    ];
  },

  cancelReminder: id => notifee.cancelNotification(id),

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

  isServiceShown: async () =>
    (await notifier.listShown()).some(({ id }) => id === SERVICE_CHANNEL),

  stopService: () => notifee.stopForegroundService(),
  isBatteryOptimised: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
