import { waitFor } from '@testing-library/react-native';
import { store } from '../src/store';
import { alertLog } from '../src/store/alertLog';
import { cache } from '../src/store/cache';
import { family } from '../src/store/family';
import { keptNotices } from '../src/store/keptNotices';
import { readMarks } from '../src/store/readMarks';
import {
  selectIsOffline,
  selectIsWaitingInLine,
  selectStudents,
} from '../src/store/selectors';
import { settings } from '../src/store/settings';
import { selectIsAlertWanted, selectIsUnread } from '../src/store/unread';
import { backend } from '../src/sync/backend';
import { eraseEverything } from '../src/sync/eraseEverything';
import { syncFamily } from '../src/sync/syncFamily';
import { freshInstall, PUSH } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

const { saveStudent, classes } = backend.endpoints;
const labelsOf = students => students.map(({ label }) => label).sort();
const bothSides = () =>
  [selectStudents(store.getState()), api.students].map(labelsOf);
const rename = label =>
  store.dispatch(
    saveStudent.initiate({ id: 's1', label, schoolId: 'e1', classId: 'c1' }),
  );

let api;

beforeEach(async () => {
  api = await freshInstall();
  api.students = [STUDENT, { ...STUDENT, id: 's2', label: '서연' }];
  await syncFamily();
});

test('a slow answer does not bring the students back after Delete my data', async () => {
  const holding = api.holdAnswer('GET /students');
  syncFamily();
  const release = await holding;
  await eraseEverything();
  api.students = [];
  release();
  await syncFamily();
  expect(bothSides()).toEqual([[], []]);
});

test('a save that waits in line is not made after Delete my data', async () => {
  api.faults = { 'PUT /students/s1': 'queued' };
  const saved = rename('첫째');
  await waitFor(() =>
    expect(selectIsWaitingInLine(store.getState(), 'saveStudent')).toBe(true),
  );
  await eraseEverything();
  Object.assign(api, { faults: {}, students: [] });
  await saved;
  await syncFamily();
  expect(bothSides()).toEqual([[], []]);
});

test('a student who is deleted during a restore stays deleted', async () => {
  Object.assign(api, { students: [], faults: { 'GET /students': [401] } });
  const holding = api.holdAnswer('POST /students');
  syncFamily();
  const release = await holding;
  store.dispatch(family.actions.deleted('s2'));
  release();
  await syncFamily();
  expect(bothSides()).toEqual([['민준'], ['민준']]);
});

test('an edit that finds the device forgotten is saved, and not overwritten by the restore', async () => {
  api.students = [];
  api.faults = { 'PUT /students/s1': [401, 404] };
  await rename('첫째').unwrap();
  await syncFamily();
  expect(bothSides()).toEqual(Array(2).fill(['서연', '첫째']));
});

test('a change that the server accepts but does not keep is reported, and not sent without end', async () => {
  api.pages['PATCH /subscriptions/u1'] = () => ({});
  store.dispatch(
    family.actions.alertsChanged({
      studentId: 's1',
      kind: 'classNotice',
      pushEnabled: false,
    }),
  );
  await syncFamily();
  expect(store.getState().serverCopy.unapplied['child/s1'].refusal).toBe(
    'The server did not keep this choice.',
  );
  expect(api.calls.filter(({ call }) => call.startsWith('PATCH'))).toHaveLength(
    2,
  );
});

test('a change that the server loses just after accepting it is sent again, with no complaint', async () => {
  const call = 'PUT /devices/me/quiet-hours';
  api.pages[call] = () => {
    delete api.pages[call];
    return {};
  };
  const chosen = { enabled: true, start: '22:00', end: '06:30' };
  store.dispatch(settings.actions.quietTimesChosen(chosen));
  await syncFamily();
  expect(api.device.quietHours).toMatchObject(chosen);
  expect(store.getState().serverCopy.unapplied).toEqual({});
});

test('a queued call is never offline, and is asked again for as long as a screen wants it', async () => {
  jest.useFakeTimers();
  const status = () => [
    selectIsWaitingInLine(store.getState(), 'classes'),
    selectIsOffline(store.getState()),
  ];
  api.faults = { all: 'queued' };
  const [kept, left] = ['e1', 'e2'].map(id =>
    store.dispatch(classes.initiate(id)),
  );
  await jest.advanceTimersByTimeAsync(100);
  expect(status()).toEqual([true, false]);

  left.unsubscribe();
  await jest.advanceTimersByTimeAsync(6000);
  Object.assign(api, { faults: {}, calls: [] });
  await jest.advanceTimersByTimeAsync(100);
  jest.useRealTimers();
  expect(api.calls).toMatchObject([{ call: 'GET /schools/e1/classes' }]);
  expect((await kept).isSuccess).toBe(true);
  expect(status()).toEqual([false, false]);
});

test('a notice of any age can be marked unread, brings no alert then, and stops counting once withdrawn', () => {
  const old = { ...NOTICE, id: 'old' };
  const unread = () =>
    ['n1', 'old'].filter(id => selectIsUnread(store.getState(), id));
  store.dispatch(readMarks.actions.read([NOTICE, old]));
  expect(unread()).toEqual([]);
  [NOTICE, old].forEach(notice =>
    store.dispatch(readMarks.actions.unread(notice)),
  );
  expect(unread()).toEqual(['n1', 'old']);
  expect(selectIsAlertWanted(store.getState(), PUSH.data)).toBe(false);
  store.dispatch(readMarks.actions.read([NOTICE]));
  store.dispatch(cache.actions.noticesFetched([{ ...old, withdrawn: true }]));
  expect(unread()).toEqual([]);
});

test('marks, kept notices and shown pushes follow notices that an emptied database names anew', async () => {
  const tell = async changes => {
    api.students = api.students.map(student => ({
      ...student,
      subscriptions: [
        { ...STUDENT.subscriptions[0], boardId: 'b9', ...changes },
      ],
    }));
    await syncFamily();
  };
  store.dispatch(readMarks.actions.read([NOTICE]));
  store.dispatch(keptNotices.actions.kept({ notice: NOTICE, studentId: 's1' }));
  store.dispatch(alertLog.actions.shown(['n1']));
  await tell({ status: 'pending', recentNotices: [] });
  await tell({
    recentNotices: [
      { ...NOTICE, id: 'n8', order: '2026-05-14' },
      { ...NOTICE, id: 'n9' },
    ],
  });
  const state = store.getState();
  expect(['n8', 'n9'].filter(id => selectIsUnread(state, id))).toEqual(['n8']);
  expect(Object.keys(state.keptNotices)).toEqual(['n9']);
  expect(state.alertLog.shownPushes).toContain('n9');
});

test('a switch that is tapped back and forth on a slow line is never reported as refused', async () => {
  const refusals = new Set();
  const stop = store.subscribe(() =>
    refusals.add(store.getState().serverCopy.unapplied['child/s1']?.refusal),
  );
  api.students = [STUDENT];
  store.dispatch(family.actions.deleted('s2'));
  let release;
  for (const pushEnabled of [false, true, false]) {
    const holding = api.holdAnswer('PATCH /subscriptions/u1');
    store.dispatch(
      family.actions.alertsChanged({
        studentId: 's1',
        kind: 'classNotice',
        pushEnabled,
      }),
    );
    release?.();
    release = await holding;
  }
  release();
  await syncFamily();
  stop();
  expect([...refusals]).toEqual([undefined]);
  expect(api.students[0].subscriptions[0].pushEnabled).toBe(false);
});
