import notifee, {
  AlarmType,
  AndroidGroupAlertBehavior,
  EventType,
} from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { durableStorage } from '../src/storage/databases';
import { store } from '../src/store';
import { cache } from '../src/store/cache';
import { family } from '../src/store/family';
import { keptNotices } from '../src/store/keptNotices';
import { readMarks } from '../src/store/readMarks';
import { selectStudents } from '../src/store/selectors';
import { settings } from '../src/store/settings';
import { matchService } from '../src/sync/push/service';
import { registerBackgroundTasks } from '../src/sync/push/backgroundTasks';
import { Listener } from '../src/sync/push/listener';
import { phoneGateway } from '../src/sync/push/phoneGateway';
import { syncFamily } from '../src/sync/syncFamily';
import { freshInstall, PUSH, showApp, tap } from './support/openApp';
import { NOTICE } from './support/standInApi';

// notifee's own check of a notification, which on a phone runs before the native call.
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
  isIOS: true,
}));
const validate =
  require('@notifee/react-native/dist/validators/validateNotification').default;
const validateTrigger =
  require('@notifee/react-native/dist/validators/validateTrigger').default;

registerBackgroundTasks();
const [[wakeUp]] = BackgroundFetch.registerHeadlessTask.mock.calls;
const [[runService]] = notifee.registerForegroundService.mock.calls;
const [[reportEvent]] = notifee.onBackgroundEvent.mock.calls;

let serial = 0;
const pushOf = (body, studentId = 's1') => {
  const id = `p${++serial}`;
  return { id, title: PUSH.title, body, data: { noticeId: id, studentId } };
};

let api;
let tray;
const alerts = () => [...tray.values()].filter(shown => shown.data?.noticeId);

beforeEach(async () => {
  Platform.OS = 'android';
  AppState.currentState = 'background';
  api = await freshInstall();
  store.dispatch(settings.actions.permissionAnswered('sync'));
  await syncFamily();
  tray = new Map();
  notifee.displayNotification.mockImplementation(async shown =>
    tray.set(shown.id, validate(shown) && shown),
  );
  notifee.cancelDisplayedNotification.mockImplementation(async id =>
    tray.delete(id),
  );
  notifee.getDisplayedNotifications.mockImplementation(async () =>
    [...tray.values()].map((notification, date) => ({ notification, date })),
  );
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('two posts while the phone is off and one after it make three alerts, each as typed', async () => {
  const [first, second, read] = [
    pushOf('<긴급> 휴업 안내'),
    pushOf('둘'),
    pushOf('이미 읽은 글'),
  ];
  store.dispatch(readMarks.actions.read([{ ...NOTICE, id: read.id }]));
  api.pushes = [first, second, read];
  await wakeUp({ taskId: 'fetch' });
  api.pushes = [first, pushOf('셋')];
  await wakeUp({ taskId: 'fetch' });

  expect(
    notifee.displayNotification.mock.calls.flatMap(
      ([shown]) => shown.body ?? [],
    ),
  ).toEqual(['&lt;긴급&gt; 휴업 안내', '둘', '셋']);
  expect(api.pushes).toEqual([]);
  expect(store.getState().cache.notices).toHaveProperty(first.id);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch'], ['fetch']]);
});

test('60 pushes at once are grouped by student within 24, with one sound and the newest in sight', async () => {
  api.pushes = Array.from({ length: 60 }, (_, index) =>
    pushOf(`글 ${index + 1}`, index < 5 ? 's2' : 's1'),
  );
  await wakeUp({ taskId: 'fetch' });
  expect(tray.size).toBe(23);
  expect(
    [...tray.values()].filter(shown => shown.android.groupSummary),
  ).toHaveLength(2);
  expect(
    alerts().filter(shown => shown.android.groupId === 's2'),
  ).toMatchObject([{ body: '글 5' }]);
  expect(
    alerts().filter(
      shown =>
        shown.ios.sound ||
        shown.android.groupAlertBehavior === AndroidGroupAlertBehavior.CHILDREN,
    ),
  ).toMatchObject([{ body: '글 60' }]);
});

test('without permission a closed app leaves its pushes on the server', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: 0,
  });
  api.pushes = [pushOf('글')];
  await wakeUp({ taskId: 'fetch' });
  expect(api.pushes).toHaveLength(1);
});

test('a restore that was turned away is made again with the app closed, quiet hours too', async () => {
  api.students = [];
  api.device.quietHours = { ...api.device.quietHours, end: '05:00' };
  api.faults = {
    'GET /students': [401],
    'POST /students': 429,
    'PUT /devices/me/quiet-hours': 429,
  };
  await wakeUp({ taskId: 'fetch' });
  expect(selectStudents(store.getState())).toMatchObject([
    { subscriptions: [{ status: 'ok' }] },
  ]);
  expect(api.calls.map(({ call }) => call)).not.toContain('POST /push/sync');

  api.faults = {};
  await wakeUp({ taskId: 'fetch' });
  expect(api).toMatchObject({
    students: [{ id: 's1' }],
    device: { quietHours: { end: '07:00' } },
  });
  expect(store.getState().serverCopy.unapplied).toEqual({});
});

test('a fault in Home alone does not stop the alerts', async () => {
  api.faults = { 'GET /students': 500 };
  api.pushes = [pushOf('글')];
  await wakeUp({ taskId: 'fetch' });
  expect(alerts()).toHaveLength(1);
});

test.each([
  [
    'android',
    {
      body: '5월 13일',
      android: { style: { text: '5월 13일<br>받아쓰기 &lt;9회&gt;' } },
    },
  ],
  ['ios', { body: '5월 13일\n받아쓰기 <9회>' }],
])('on %s the preview is the expanded text, as typed', async (os, shown) => {
  Platform.OS = os;
  api.pushes = [{ ...pushOf('5월 13일'), preview: '받아쓰기 <9회>' }];
  await wakeUp({ taskId: 'fetch' });
  expect(alerts()).toMatchObject([shown]);
});

describe('a reminder', () => {
  const { kept, reminderSet, done } = keptNotices.actions;
  const tomorrow = Date.now() + 86_400_000;
  let triggers;
  const after = async action => {
    await act(async () => {
      store.dispatch(action);
      await new Promise(setImmediate);
    });
    return [...triggers.values()];
  };

  beforeEach(() => {
    triggers = new Map();
    notifee.createTriggerNotification.mockImplementation(
      async (notification, trigger) =>
        triggers.set(validate(notification).id, {
          notification,
          ...validateTrigger(trigger),
        }),
    );
    notifee.getTriggerNotificationIds.mockImplementation(async () => [
      ...triggers.keys(),
    ]);
    notifee.cancelNotification.mockImplementation(async id =>
      [triggers, tray].map(place => place.delete(id)),
    );
    store.dispatch(readMarks.actions.read([NOTICE]));
    store.dispatch(kept({ notice: NOTICE, studentId: 's1' }));
  });

  test('is an inexact alarm that follows its time, its notice and its child', async () => {
    await after(reminderSet({ noticeId: 'n1', remindAt: tomorrow - 1000 }));
    expect(
      await after(reminderSet({ noticeId: 'n1', remindAt: tomorrow })),
    ).toMatchObject([
      {
        timestamp: tomorrow,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        notification: { title: '민준 · To do', body: '내일 준비물' },
      },
    ]);
    expect(await after(cache.actions.cleared())).toHaveLength(1);
    expect(
      await after(
        cache.actions.noticesFetched([{ ...NOTICE, withdrawn: true }]),
      ),
    ).toMatchObject([
      { notification: { body: 'Withdrawn by the school: 내일 준비물' } },
    ]);
    expect(await after(family.actions.deleted('s1'))).toEqual([]);
  });

  test('opens its notice though that notice’s alert was tapped before, and stays in the tray until ticked off', async () => {
    const [{ notification }] = await after(
      reminderSet({ noticeId: 'n1', remindAt: tomorrow }),
    );
    triggers.clear();
    tray.set(notification.id, notification);
    const open = jest.fn();
    const stop = phoneGateway.onOpen(open);
    for (const { data } of [
      { data: { ...PUSH, ...PUSH.data } },
      notification,
      notification,
    ]) {
      await reportEvent({
        type: EventType.PRESS,
        detail: { notification: { data } },
      });
    }
    stop();
    expect(open.mock.calls).toMatchObject([[PUSH], [{ data: PUSH.data }]]);

    api.pushes = [pushOf('글')];
    await wakeUp({ taskId: 'fetch' });
    expect(tray.has(notification.id)).toBe(true);
    await after(done('n1'));
    expect(tray.has(notification.id)).toBe(false);
  });
});

test('a push that sounded in the background does not also wait as a banner', async () => {
  const showBanner = jest.fn();
  const stop = phoneGateway.onMessage(showBanner);
  api.pushes = [pushOf('글')];
  await wakeUp({ taskId: 'fetch' });
  stop();
  expect(alerts()).toHaveLength(1);
  expect(showBanner).not.toHaveBeenCalled();
});

test('background fetch restarts the service where Android allows it, and the service listens until it is switched off', async () => {
  notifee.isBatteryOptimizationEnabled
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false);
  await wakeUp({ taskId: 'fetch' });
  expect(tray.has('service')).toBe(false);
  await wakeUp({ taskId: 'fetch' });
  expect(tray.get('service').android.asForegroundService).toBe(true);

  api.pushes = [pushOf('서비스가 받은 글')];
  const service = runService();
  await waitFor(() => expect(alerts()).toHaveLength(1));
  store.dispatch(settings.actions.serviceSwitched(false));
  await Promise.all([matchService(), service]);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test('a tap that starts the app opens its notice once, clears its alert, and Back leads to Home', async () => {
  api.pushes = [pushOf('글')];
  await wakeUp({ taskId: 'fetch' });
  const [notification] = alerts();
  const tapped = { type: EventType.PRESS, detail: { notification } };
  await reportEvent(tapped);
  notifee.getInitialNotification.mockResolvedValue({ notification });

  AppState.currentState = 'active';
  await showApp('Open original', phoneGateway);
  await waitFor(() => expect(alerts()).toEqual([]));
  await tap('Back');
  await act(() => reportEvent(tapped));
  expect(screen.getByLabelText('Add student')).toBeOnTheScreen();
  expect(await durableStorage.getItem('v2/openedPushes')).toContain(
    notification.id,
  );
});

test('a sync that finds the channel blocked acknowledges nothing', async () => {
  notifee.isChannelBlocked
    .mockResolvedValueOnce(false)
    .mockResolvedValueOnce(true);
  api.pushes = [pushOf('글')];
  await wakeUp({ taskId: 'fetch' });
  expect(api.calls.some(({ call }) => call === 'POST /push/sync')).toBe(true);
  expect(api.pushes).toHaveLength(1);
});

test('the listener backs off while it fails, and reconnects at once when told', async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const start = Date.now();
  const seconds = [];
  const listener = new Listener({
    run: async () => Promise.reject(seconds.push((Date.now() - start) / 1000)),
  });
  const release = listener.hold();
  await jest.advanceTimersByTimeAsync(190_000);
  listener.reconnect();
  await jest.advanceTimersByTimeAsync(0);
  release();
  await jest.advanceTimersByTimeAsync(600_000);
  jest.useRealTimers();
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 190]);
});
