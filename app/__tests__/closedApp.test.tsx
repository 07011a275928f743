import notifee, {
  AndroidGroupAlertBehavior,
  EventType,
} from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { matchService } from '../src/services/push/backgroundRunners';
import { registerBackgroundTasks } from '../src/services/push/backgroundTasks';
import { Listener } from '../src/services/push/listener';
import { phoneGateway } from '../src/services/push/phoneGateway';
import { durableStorage } from '../src/services/storage';
import { store } from '../src/store';
import { family } from '../src/store/family';
import { readMarks } from '../src/store/readMarks';
import { settings } from '../src/store/settings';
import { freshInstall, openApp, PUSH, tap } from './support/openApp';
import { STUDENT } from './support/standInApi';

// notifee's own check of a notification, which on a phone runs before the native call.
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
  isIOS: true,
}));
const validate =
  require('@notifee/react-native/dist/validators/validateNotification').default;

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
  store.dispatch(family.actions.saved(STUDENT));
  store.dispatch(
    settings.actions.changed({ pushToken: 'sync', sentRegistration: '{}' }),
  );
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
  store.dispatch(readMarks.actions.marked([read.id]));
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
  api.faults = {
    'POST /push/sync': [401],
    'POST /students': 429,
    'PUT /devices/me/quiet-hours': 429,
  };
  await wakeUp({ taskId: 'fetch' });
  expect(store.getState().family).toMatchObject({
    unrestoredIds: ['s1'],
    students: [{ subscriptions: [{ status: 'ok' }] }],
  });

  Object.assign(api, { faults: {}, calls: [] });
  await wakeUp({ taskId: 'fetch' });
  expect(api.calls.map(({ call }) => call)).toEqual(
    expect.arrayContaining(['POST /students', 'PUT /devices/me/quiet-hours']),
  );
  expect(store.getState().family.unrestoredIds).toEqual([]);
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
  store.dispatch(settings.actions.changed({ backgroundService: false }));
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

  await openApp({ gateway: phoneGateway, until: 'Open original' });
  await waitFor(() => expect(alerts()).toEqual([]));
  await tap('Back');
  await act(() => reportEvent(tapped));
  expect(screen.getByLabelText('Add student')).toBeOnTheScreen();
  expect(await durableStorage.getItem('v1/openedPushes')).toContain(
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
