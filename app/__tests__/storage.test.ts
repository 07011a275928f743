import { noticeSchema, studentSchema } from '@notice-board/contract';
import { mapValues, omit } from 'es-toolkit';
import released from '../../releases/0.1.0/phone.json';
import { cacheStorage, durableStorage } from '../src/storage/databases';
import { store } from '../src/store';
import { cache } from '../src/store/cache';
import { keptNotices } from '../src/store/keptNotices';
import { loadState, writeDurableState } from '../src/store/persistence';
import { readMarks } from '../src/store/readMarks';
import {
  selectIsFamilyUnknown,
  selectStudents,
  selectSubscriptions,
} from '../src/store/selectors';
import { settings } from '../src/store/settings';
import { selectUnreadIds, selectWasRead } from '../src/store/unread';
import { eraseEverything, finishWipe } from '../src/sync/eraseEverything';
import { syncFamily } from '../src/sync/syncFamily';
import { freshInstall } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

const OLD_FAMILY = JSON.parse(released.durable['v1/family']);
const OLD_MARKS = JSON.parse(released.durable['v1/readMarks']);
const REAL = [durableStorage, cacheStorage].map(storage => [
  storage,
  { ...storage },
]);

const settle = () => new Promise(setImmediate);
const mendDisk = () =>
  REAL.forEach(([storage, methods]) => Object.assign(storage, methods));
const textsIn = async storage => storage.getMany(await storage.getAllKeys());
const labels = () => selectStudents(store.getState()).map(({ label }) => label);

async function restart() {
  await settle();
  await loadState();
  await settle();
}

async function install(durable, cached = {}) {
  await settle();
  await Promise.all([durableStorage.clear(), cacheStorage.clear()]);
  await Promise.all([
    durableStorage.setMany(durable),
    cacheStorage.setMany(cached),
  ]);
}

/** Lets so many more keys be written or removed, as a full disk or a kill would. Tells whether it struck. */
function breakDiskAfter(count) {
  let left = count;
  const inTurn = async (keys, operate) => {
    for (const key of keys) {
      await (left-- > 0 ? operate(key) : Promise.reject(new Error('full')));
    }
  };
  durableStorage.setMany = texts =>
    inTurn(Object.keys(texts), key => durableStorage.setItem(key, texts[key]));
  durableStorage.removeMany = keys => inTurn(keys, durableStorage.removeItem);
  return () => left < 0;
}

function expectReleasedChoices() {
  const state = store.getState();
  expect(selectStudents(state)).toMatchObject(OLD_FAMILY.students);
  expect(selectUnreadIds(state, selectSubscriptions(state))).toEqual(
    [
      ...new Set(
        OLD_FAMILY.students
          .flatMap(student => student.subscriptions)
          .flatMap(board => board.recentNoticeIds),
      ),
    ].filter(id => !OLD_MARKS[id]),
  );
  expect(state).toMatchObject({
    device: { id: released.durable['v1/deviceId'] },
    settings: { quiet: { start: '23:00' }, pushToken: 'sync' },
    alertLog: { shownPushes: [released.durable['v1/shownPushes']] },
    serverCopy: { lastRefresh: OLD_FAMILY.lastRefresh },
    storageHealth: { unreadable: [] },
  });
}

let api;

beforeEach(async () => {
  mendDisk();
  api = await freshInstall();
  await install({});
  await restart();
});

test('what 0.1.0 stored opens whole, in the shapes that the screens use, and again after a restart', async () => {
  await install(
    { ...released.durable, 'v1/openedPushes': 'a b' },
    released.cache,
  );
  const cachedUnder = prefix =>
    Object.fromEntries(
      Object.entries(released.cache)
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]),
    );
  for (let start = 0; start < 2; start += 1) {
    await restart();
    expectReleasedChoices();
    const state = store.getState();
    expect(state.alertLog.openedPushes).toEqual(['a', 'b']);
    expect(state.cache).toMatchObject({
      notices: cachedUnder('v1/notice/'),
      meals: cachedUnder('v1/meals/'),
      boards: mapValues(cachedUnder('v1/board/'), page =>
        omit(page, ['revision']),
      ),
    });
    selectStudents(state).forEach(student => studentSchema.parse(student));
    Object.values(state.cache.notices).forEach(notice =>
      noticeSchema.parse(notice),
    );
  }
  const keys = [
    ...(await durableStorage.getAllKeys()),
    ...(await cacheStorage.getAllKeys()),
  ];
  expect(keys.filter(key => !key.startsWith('v2/'))).toEqual([]);
});

test('a migration that is cut short at any key loses nothing, and the app opens meanwhile', async () => {
  let cuts = 0;
  for (let hasStruck = () => true; hasStruck(); cuts += 1) {
    await install(released.durable);
    hasStruck = breakDiskAfter(cuts);
    await restart();
    expectReleasedChoices();
    expect(store.getState().storageHealth.isWriteFailing).toBe(hasStruck());
    mendDisk();
    await restart();
    expectReleasedChoices();
  }
  expect(cuts).toBeGreaterThan(20);
});

test('a change made on a full disk is stored once there is room', async () => {
  breakDiskAfter(0);
  store.dispatch(readMarks.actions.read([NOTICE]));
  expect(await writeDurableState()).toBe(false);
  await settle();
  mendDisk();
  await syncFamily();
  await restart();
  expect(selectWasRead(store.getState(), 'n1')).toBe(true);
});

test('an erasure that is cut short at any key has either not begun, or is finished at the next start', async () => {
  let cuts = 1;
  for (let hasStruck = () => true; hasStruck(); cuts += 1) {
    await install(
      { ...released.durable, 'unreadable/1/v1/family': '민준' },
      released.cache,
    );
    await restart();
    hasStruck = breakDiskAfter(cuts);
    await eraseEverything().catch(error => error);
    await settle();
    mendDisk();
    await restart();
    await finishWipe();
    expect(JSON.stringify(await textsIn(durableStorage))).not.toMatch(
      /민준|VvhKlQ|23:00/,
    );
    expect(await textsIn(cacheStorage)).toEqual({});
    expect(store.getState().device.erasedIds).toEqual([
      released.durable['v1/deviceId'],
    ]);
  }
  expect(cuts).toBeGreaterThan(15);
});

test.each([
  ['v1/family', '{"students":[{"label":"민준"'],
  ['v1/family', '{"students":[{"label":"민준"}],"lastRefresh":1}'],
  ['v2/child/s1', '{"label":"민준","alerts":7}'],
  ['v2/child/s1', 'null'],
])(
  'an unreadable %s (%s) is kept aside, and the child comes back from the server',
  async (key, text) => {
    await install({ [key]: text });
    await restart();
    await restart();
    expect(selectIsFamilyUnknown(store.getState())).toBe(true);
    await syncFamily();
    expect([labels(), api.students]).toEqual([['민준'], [STUDENT]]);
    expect(store.getState().storageHealth.unreadable).toEqual([]);
    const aside = Object.entries(await textsIn(durableStorage)).filter(
      ([name]) => name.startsWith('unreadable/'),
    );
    expect(aside).toHaveLength(1);
    expect(text).toContain(aside[0][1]);
  },
);

test('unreadable settings take the server’s quiet hours, and an unreadable id costs no child', async () => {
  await syncFamily();
  await settle();
  api.device.quietHours = { ...api.device.quietHours, start: '20:30' };
  api.students = [];
  await durableStorage.setMany({ 'v2/settings': '{', 'v2/device': '' });
  await restart();
  await syncFamily();
  expect(store.getState().settings.quiet.start).toBe('20:30');
  expect(api.students).toMatchObject([{ label: '민준' }]);
});

test('fields, kinds, reasons and keys that this release does not know are kept', async () => {
  const board = {
    ...STUDENT.subscriptions[0],
    kind: 'busRoute',
    status: 'paused',
    reason: 'flood',
    colour: 'red',
  };
  api.students = [
    {
      ...STUDENT,
      schoolType: 'academy',
      house: 'east',
      subscriptions: [board],
    },
  ];
  await syncFamily();
  await durableStorage.setMany({ 'v2/diary': '1', 'v9/child/s9': '{}' });
  await restart();
  store.dispatch(settings.actions.offerDismissed('letters'));
  await restart();
  expect(selectStudents(store.getState())).toMatchObject(api.students);
  expect(await textsIn(durableStorage)).toMatchObject({
    'v2/diary': '1',
    'v9/child/s9': '{}',
  });
});

test('a corrupt cache costs neither the device id, the students nor the read marks', async () => {
  await syncFamily();
  store.dispatch(readMarks.actions.read([NOTICE]));
  await restart();
  expect(store.getState().cache.notices).toHaveProperty('n1');
  await cacheStorage.setMany({
    'v2/notice/n1': '{"id":',
    'v2/meals/e1/2026-05-10': '[]',
  });
  await restart();
  const { notices, boards, meals } = store.getState().cache;
  expect([notices, boards, meals]).toEqual([{}, {}, {}]);

  await cacheStorage.setItem('v2/notice/n2', JSON.stringify(NOTICE));
  jest
    .spyOn(cacheStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('not a database'));
  await restart();
  expect(await cacheStorage.getItem('v2/notice/n2')).toBeNull();
  expect([
    labels(),
    selectWasRead(store.getState(), 'n1'),
    store.getState().device.id,
  ]).toEqual([['민준'], true, api.calls[0].deviceId]);
});

test('at the limits no call passes 500 keys, and no value reaches 1 MB', async () => {
  let mostKeys = 0;
  for (const [storage, methods] of REAL) {
    for (const name of ['getMany', 'setMany', 'removeMany']) {
      storage[name] = keys => {
        mostKeys = Math.max(mostKeys, Object.keys(keys).length);
        return methods[name](keys);
      };
    }
  }
  const subscriptions = Array.from({ length: 30 }, (_, board) => ({
    ...STUDENT.subscriptions[0],
    boardId: `board-${board}`,
    status: 'pending',
    recentNotices: Array.from({ length: 1000 }, (__, index) => ({
      id: `notice-${board}-${index}`.padEnd(16, '_'),
      version: 1,
      contentKey: 'k'.repeat(32),
      order: NOTICE.order,
    })),
  }));
  api.students = subscriptions.map((board, index) => ({
    ...STUDENT,
    id: `s${index}`,
    subscriptions: [board],
  }));
  await syncFamily();
  const huge = { ...NOTICE, bodyHtml: '가'.repeat(1_000_000) };
  const fetched = subscriptions.flatMap(({ boardId, recentNotices }) =>
    recentNotices.slice(0, 60).map(stamp => ({ ...NOTICE, ...stamp, boardId })),
  );
  store.dispatch(
    cache.actions.noticesFetched([
      ...fetched,
      { ...fetched[0], bodyHtml: huge.bodyHtml },
    ]),
  );
  store.dispatch(keptNotices.actions.kept({ notice: huge, studentId: 's1' }));
  store.dispatch(
    readMarks.actions.read(subscriptions.flatMap(board => board.recentNotices)),
  );
  await restart();

  const state = store.getState();
  expect(Object.keys(state.cache.notices)).toHaveLength(1800);
  expect(selectUnreadIds(state, subscriptions)).toEqual([]);
  expect(state.keptNotices.n1.notice).toMatchObject({
    title: NOTICE.title,
    bodyPending: true,
  });
  const texts = REAL.flatMap(([storage]) => [...storage.store.values()]);
  expect(Math.max(...texts.map(text => Buffer.byteLength(text)))).toBeLessThan(
    1_000_000,
  );
  store.dispatch(cache.actions.cleared());
  await settle();
  expect(mostKeys).toBe(500);
});
