import { seoulDate } from '@notice-board/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { durableStorage } from '../src/storage/databases';
import { store } from '../src/store';
import { loadState, writeDurableState } from '../src/store/persistence';
import { readMarks } from '../src/store/readMarks';
import { syncFamily } from '../src/sync/syncFamily';
import { freshInstall, openApp, showApp, tap } from './support/openApp';
import { NOTICE, STUDENT } from './support/standInApi';

const [BOARD] = STUDENT.subscriptions;

test('a refusal with a code that the app does not know is shown in the server’s words, and is not being offline', async () => {
  const { api } = await openApp();
  api.faults['PUT /devices/me/quiet-hours'] = {
    status: 409,
    data: { code: 'policy', message: 'The office sets these hours.' },
  };
  await tap('Settings');
  await tap('Quiet hours');
  expect(
    await screen.findByText('The office sets these hours.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('extra boards have switches, one of an unknown kind too, and a switch works offline', async () => {
  const subscriptions = [
    BOARD,
    { ...BOARD, id: 'u2', boardId: 'b2', kind: 'homeLetter', extra: true },
    {
      ...BOARD,
      id: 'u3',
      boardId: 'b3',
      kind: 'busRoute',
      extra: true,
      status: 'unavailable',
      reason: 'flood',
    },
  ];
  const { api } = await openApp({ students: [{ ...STUDENT, subscriptions }] });
  expect(screen.queryByText(/busRoute|flood/)).toBeNull();
  await tap('Settings');
  api.faults.all = 'timeout';
  await tap('Push for 민준 · Home letter');
  await tap('Push for 민준 · Board');
  expect(screen.getByLabelText('Push for 민준 · Board')).not.toBeChecked();
  expect(
    screen.getByText(/applies once you are back online/),
  ).toBeOnTheScreen();
  api.faults = {};
  await act(syncFamily);
  expect(api.students[0].subscriptions.map(board => board.pushEnabled)).toEqual(
    [true, false, false],
  );
});

test('when only the meals call answers 500, only lunch says so', async () => {
  await openApp({
    faults: { 'GET /schools/e1/meals': 500 },
    until: 'Could not load meals',
  });
  expect(screen.getByLabelText('Add student')).toBeEnabled();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('a phone that gets lunch with Home stores the week too', async () => {
  const lunch = { date: seoulDate(Date.now()), meal: null };
  await openApp({ students: [{ ...STUDENT, lunch }] });
  await waitFor(() =>
    expect(Object.keys(store.getState().cache.meals)).toHaveLength(1),
  );
});

test('nothing is claimed while the server hangs at start', async () => {
  const api = await freshInstall();
  await syncFamily();
  store.dispatch(readMarks.actions.read([NOTICE]));
  await loadState();
  const holding = api.holdAnswer('GET /students');
  await showApp('민준');
  const release = await holding;
  expect(screen.queryByText(/caught up/)).toBeNull();
  release();
  expect(await screen.findByText(/caught up/)).toBeOnTheScreen();
});

test('unreadable students are not shown as no students', async () => {
  const api = await freshInstall();
  await writeDurableState();
  await durableStorage.setItem('v2/child/s1', '{"lab');
  await loadState();
  api.faults.all = 'timeout';
  await showApp('Saved students could not be read');
  expect(screen.queryByText('Add a student to see notices')).toBeNull();
  api.faults = {};
  await act(syncFamily);
  expect(screen.getByText('민준')).toBeOnTheScreen();
  expect(screen.queryByText('Saved students could not be read')).toBeNull();
});
