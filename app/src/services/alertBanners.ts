import {
  SECOND,
  type Notice,
  type Push,
  type PushPayload,
} from '@notice-board/contract';
import { StackActions } from '@react-navigation/native';
import { countBy, uniqBy } from 'es-toolkit';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { navigationRef } from './navigationRef';
import { dismissToast, isPosted, postToast } from './toasts';

type Alert = PushPayload & Partial<Pick<Push, 'preview'>>;

const MOST_APART = 2;
const COUNT_KEY = 'alerts';
const LOOK = { tone: 'accent', icon: 'notifications' } as const;
// In a browser the banner is the only alert, so it stays.
const DURATION = Platform.OS === 'web' ? Infinity : 8 * SECOND;

let alerts: Alert[] = [];

const keyOf = ({ data }: Alert): string => `alert/${data.noticeId}`;

/** Those whose banner has not been tapped, closed or timed out. */
const stillShowing = (): Alert[] =>
  alerts.filter(alert => isPosted(COUNT_KEY) || isPosted(keyOf(alert)));

export function openAlertedNotice({ data }: PushPayload): void {
  navigationRef.dispatch(StackActions.push('NoticeDetail', data));
}

function postBanner(alert: Alert): void {
  postToast({
    ...LOOK,
    key: keyOf(alert),
    title: alert.title,
    message: alert.body,
    excerpt: alert.preview,
    durationMs: DURATION,
    onPress: () => openAlertedNotice(alert),
  });
}

function postCount(): void {
  postToast({
    ...LOOK,
    key: COUNT_KEY,
    title: i18n.t('push.many', { count: alerts.length }),
    message: Object.entries(countBy(alerts, alert => alert.title))
      .map(([title, count]) => i18n.t('push.share', { title, count }))
      .join(', '),
    durationMs: Infinity,
    onPress: () =>
      navigationRef.dispatch(
        StackActions.push('Timeline', { start: 'unread' }),
      ),
  });
}

/** More banners than a parent can take in become one, which counts them and opens the unread list. */
export function showAlertBanner(alert: Alert): void {
  alerts = uniqBy([...stillShowing(), alert], keyOf);
  if (alerts.length > MOST_APART || isPosted(COUNT_KEY)) {
    alerts.map(keyOf).forEach(dismissToast);
    postCount();
  } else {
    postBanner(alert);
  }
}

/** A banner that is still up takes its notice's corrected words. */
export function correctAlertBanners(notices: Record<string, Notice>): void {
  for (const alert of alerts) {
    const notice = notices[alert.data.noticeId];
    if (notice?.edited && isPosted(keyOf(alert))) {
      postBanner({ ...alert, body: notice.title, preview: notice.preview });
    }
  }
}

export function tidyAlertBanners(
  isWanted: (target: PushPayload['data']) => boolean,
): void {
  const showing = stillShowing();
  alerts = showing.filter(alert => isWanted(alert.data));
  showing
    .filter(alert => !alerts.includes(alert))
    .forEach(alert => dismissToast(keyOf(alert)));
  if (alerts.length === 0) {
    dismissToast(COUNT_KEY);
  } else if (isPosted(COUNT_KEY)) {
    postCount();
  }
}
